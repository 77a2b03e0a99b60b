import createClient, { type Client } from 'openapi-fetch';

import type { Schemas } from '@/domain/rows';
import { hasStatus } from '@/services/api/errors';
import type { paths } from '@/services/api/schema';
import { sendRequest, type RequestOptions } from '@/services/api/send-request';
import type { NetworkService } from '@/services/services';

export type Session = Schemas['Session'];

/** The typed client for JSON routes. A call throws `ApiError` or `NetworkError`; wrap it in `getData` for its body. */
export type JsonClient = Client<paths>;

export type ApiClient = JsonClient & {
  /** For multipart and binary routes, and for a longer timeout. `path` starts with a slash. */
  sendRequest<Body>(path: string, options: RequestOptions<Body>): Promise<Body>;
  getSession(): Session;
  /** Adopts a session that another route returned, as changing the password does. */
  replaceSession(session: Session): Promise<void>;
};

export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error('The response has no body');
  return data;
}

type Transport = <Body>(url: string, options: RequestOptions<Body>) => Promise<Body>;

const BODILESS_STATUSES = [202, 204];

/** Parses the body so that a truncated one is a `NetworkError`: on Android a lost connection ends it without an error. */
async function readJsonResponse(response: Response): Promise<Response> {
  const { status } = response;
  const body = BODILESS_STATUSES.includes(status) ? null : JSON.stringify(await response.json());
  return new Response(body, { status });
}

function createJsonClient(serverUrl: string, send: Transport): JsonClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    fetch: async (request) =>
      send(request.url, {
        method: request.method,
        ...(request.method === 'GET'
          ? {}
          : { headers: { 'Content-Type': 'application/json' }, body: await request.text() }),
        readBody: readJsonResponse,
      }),
  });
}

/** For the routes that need no token. */
export function createPublicClient(network: NetworkService, serverUrl: string): JsonClient {
  return createJsonClient(serverUrl, (url, options) => sendRequest(network, url, options));
}

export type ApiClientOptions = {
  network: NetworkService;
  serverUrl: string;
  session: Session;
  /** Aborts the requests in flight and every later one. */
  signal: AbortSignal;
  saveSession(session: Session): Promise<void>;
  /** The server rejected the refresh token. An unreachable server never causes this. */
  onSessionRejected(): void;
};

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { network, serverUrl, signal } = options;
  const publicClient = createJsonClient(serverUrl, (url, init) =>
    sendRequest(network, url, { ...init, signal }),
  );
  let { session } = options;
  let pendingRefresh: Promise<void> | null = null;

  async function replaceSession(newSession: Session): Promise<void> {
    if (signal.aborted) return;
    await options.saveSession(newSession);
    session = newSession;
  }

  async function refreshSession(): Promise<void> {
    const { refresh_token } = session;
    try {
      await replaceSession(await getData(publicClient.POST('/auth/refresh', { body: { refresh_token } })));
    } catch (error) {
      if (session.refresh_token !== refresh_token) return;
      if (hasStatus(error, 401)) options.onSessionRejected();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  const sendWithToken: Transport = (url, init) => {
    const headers = { ...init.headers, Authorization: `Bearer ${session.access_token}` };
    return sendRequest(network, url, { ...init, headers, signal });
  };

  const sendWithRefresh: Transport = async (url, init) => {
    const usedToken = session.access_token;
    try {
      return await sendWithToken(url, init);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      // Concurrent 401s share one refresh, and a 401 for an already replaced token needs none.
      if (session.access_token === usedToken) await (pendingRefresh ??= refreshSession());
      return sendWithToken(url, init);
    }
  };

  return {
    ...createJsonClient(serverUrl, sendWithRefresh),
    sendRequest: (path, init) => sendWithRefresh(serverUrl + path, init),
    getSession: () => session,
    replaceSession,
  };
}
