import { RuleError } from '@/domain/changes/rule-error';
import { hasPermission, type Permission } from '@/domain/has-permission';
import type { ErrorCode, Problem } from '@/domain/rows';

import type { Accounts, Caller } from './accounts';

export type RouteContext = {
  accounts: Accounts;
  url: URL;
  /** The value of `{id}` in the route's path. */
  id: string;
  request: Request;
  readJson<Body>(): Promise<Body>;
  /** Throws unless the request has a valid token, and the caller has `permission`. */
  requireCaller(permission?: Permission): Promise<Caller>;
};

/** Keyed by method and path as in the OpenAPI file, such as `GET /photos/{id}`. */
export type Routes = Record<string, (context: RouteContext) => Promise<Response>>;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  forbidden: 403,
  not_found: 404,
  edit_conflict: 409,
  custody_conflict: 409,
  insufficient_stock: 409,
  recount_required: 409,
  cursor_expired: 410,
  request_too_large: 413,
  not_implemented: 501,
  service_unavailable: 503,
};

export function createProblemResponse(
  { errorCode, details }: RuleError,
  overrides: Partial<Problem> = {},
): Response {
  const status = STATUS_BY_ERROR_CODE[errorCode] ?? 422;
  const problem: Problem = { status, title: errorCode, error_code: errorCode, ...details, ...overrides };
  return Response.json(problem, {
    status: problem.status,
    headers: { 'Content-Type': 'application/problem+json' },
  });
}

export function createEmptyResponse(status = 204): Response {
  return new Response(null, { status });
}

export function createRouteContext(accounts: Accounts, request: Request, id: string): RouteContext {
  return {
    accounts,
    url: new URL(request.url),
    id,
    request,
    readJson: async <Body>() => JSON.parse(await request.text()) as Body,
    async requireCaller(permission) {
      const caller = await accounts.findCaller(
        request.headers.get('authorization')?.replace('Bearer ', '') ?? '',
      );
      if (caller === null) throw new RuleError('unauthenticated');
      if (permission && !hasPermission(caller.actor.role, permission)) throw new RuleError('forbidden');
      return caller;
    },
  };
}
