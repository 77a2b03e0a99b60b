import type { Problem } from '@/domain/rows';
import { ApiError, NetworkError } from '@/services/api/errors';
import type { NetworkService } from '@/services/services';

export const DEFAULT_TIMEOUT_MS = 30_000;

export type RequestOptions<Body> = {
  method?: string;
  headers?: Record<string, string>;
  body?: string | FormData;
  /** Covers reading the response body too. */
  timeoutMs?: number;
  signal?: AbortSignal;
  readBody(response: Response): Promise<Body>;
};

async function readProblem(response: Response): Promise<Problem> {
  if (response.headers.get('content-type')?.includes('application/problem+json')) {
    return (await response.json()) as Problem;
  }
  // A proxy or a captive portal answered. Only its size limit says anything about the request.
  const title = `HTTP ${response.status} without a problem body`;
  return response.status === 413
    ? { status: 413, title, error_code: 'request_too_large' }
    : { status: 503, title, error_code: 'service_unavailable' };
}

/** Resolves to the body of a successful response. Throws `ApiError` or `NetworkError`. */
export async function sendRequest<Body>(
  network: NetworkService,
  url: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal, readBody, ...init }: RequestOptions<Body>,
): Promise<Body> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const response = await network.fetch(url, { ...init, signal: controller.signal });
    if (!response.ok) throw new ApiError(await readProblem(response));
    return await readBody(response);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new NetworkError(controller.signal.aborted && !signal?.aborted, error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
