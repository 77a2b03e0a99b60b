import type { ErrorCode, Problem } from '@/domain/rows';

export type ProblemDetails = Omit<Problem, 'status' | 'title' | 'error_code'>;

/** A refusal by a business rule, with the code and details that the server uses for the same refusal. */
export class RuleError extends Error {
  constructor(
    readonly errorCode: ErrorCode,
    readonly details: ProblemDetails = {},
  ) {
    super(`Refused with ${errorCode}: ${JSON.stringify(details)}`);
    this.name = 'RuleError';
  }
}
