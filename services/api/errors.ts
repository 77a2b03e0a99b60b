import { RuleError } from '@/domain/changes/rule-error';
import type { ErrorCode, Problem } from '@/domain/rows';

/** The server answered with a problem. */
export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(`The server answered ${problem.status} ${problem.error_code}: ${problem.detail ?? problem.title}`);
    this.name = 'ApiError';
  }
}

/** No answer of the server arrived, so the outcome of the request is unknown. */
export class NetworkError extends Error {
  constructor(
    readonly isTimeout: boolean,
    cause: unknown,
  ) {
    super(isTimeout ? 'The request timed out' : 'The server could not be reached', { cause });
    this.name = 'NetworkError';
  }
}

/** The server's error codes, and the failures that only a device knows. */
export type FailureCode = ErrorCode | 'network_unreachable' | 'storage_full';
export type Failure = Omit<Partial<Problem>, 'error_code'> & { error_code: FailureCode };

/** Reduces anything that a query or an action throws to a code that can be translated, with its details. */
export function describeFailure(error: unknown): Failure {
  if (error instanceof ApiError) return error.problem;
  if (error instanceof RuleError) return { ...error.details, error_code: error.errorCode };
  if (error instanceof NetworkError) return { error_code: 'network_unreachable' };
  const isStorageFull = /disk is full|no space left|enough space/i.test(String(error));
  return { error_code: isStorageFull ? 'storage_full' : 'internal_error' };
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.problem.status === status;
}
