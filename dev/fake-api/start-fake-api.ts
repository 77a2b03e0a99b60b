import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import { WebSocketServer } from 'ws';

import { RuleError } from '@/domain/changes/rule-error';

import { Accounts } from './accounts';
import { createEmptyResponse, createProblemResponse, createRouteContext } from './route';
import { ROUTES } from './routes/routes';
import { serveLive } from './serve-live';

export const NETWORK_MODES = ['online', 'slow', 'offline', 'refusing'] as const;
export type NetworkMode = (typeof NETWORK_MODES)[number];

export type FakeApi = { url: string; accounts: Accounts; stop(): Promise<void> };

const SLOW_DELAY_MS = 2500;
const ID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
};

async function routeRequest(accounts: Accounts, request: Request): Promise<Response> {
  if (request.method === 'OPTIONS') return createEmptyResponse();
  const { pathname } = new URL(request.url);
  const route = ROUTES[`${request.method} ${pathname.replace(ID_PATTERN, '{id}')}`];
  try {
    if (route === undefined) throw new RuleError('not_implemented');
    return await route(createRouteContext(accounts, request, ID_PATTERN.exec(pathname)?.[0] ?? ''));
  } catch (error) {
    const refusal =
      error instanceof RuleError ? error : new RuleError('invalid_request', { detail: String(error) });
    return createProblemResponse(refusal);
  }
}

async function readRequest(message: IncomingMessage): Promise<Request> {
  const body = await buffer(message);
  return new Request(`http://localhost${message.url}`, {
    method: message.method,
    headers: message.headers as Record<string, string>,
    body: body.length > 0 ? new Uint8Array(body) : undefined,
  });
}

/**
 * Serves the API from memory. `POST /dev/network/<mode>` switches every client to one of `NETWORK_MODES`.
 * Port 0 picks a free port; without `host`, phones on the local network can connect.
 */
export async function startFakeApi(port: number, host?: string): Promise<FakeApi> {
  const accounts = new Accounts();
  let networkMode: NetworkMode = 'online';
  const isReachable = (): boolean => networkMode === 'online' || networkMode === 'slow';

  async function createResponse(request: Request): Promise<Response | null> {
    const requestedMode = NETWORK_MODES.find((mode) => request.url.endsWith(`/dev/network/${mode}`));
    if (requestedMode) {
      networkMode = requestedMode;
      if (!isReachable()) socketServer.clients.forEach((socket) => socket.terminate());
      return createEmptyResponse();
    }
    if (networkMode === 'offline') return null;
    if (networkMode === 'slow') await delay(SLOW_DELAY_MS);
    const isRefused = networkMode === 'refusing' && request.method !== 'OPTIONS';
    return isRefused
      ? createProblemResponse(new RuleError('service_unavailable'))
      : routeRequest(accounts, request);
  }

  async function handleRequest(message: IncomingMessage, output: ServerResponse): Promise<void> {
    const response = await createResponse(await readRequest(message));
    if (response === null) return void output.destroy();
    output.writeHead(response.status, {
      ...CORS_HEADERS,
      'Content-Type': response.headers.get('content-type') ?? '',
    });
    output.end(Buffer.from(await response.arrayBuffer()));
  }

  const server = createServer(
    (message, output) => void handleRequest(message, output).catch(() => output.destroy()),
  );
  const socketServer = new WebSocketServer({ server, path: '/live', verifyClient: isReachable });
  socketServer.on('connection', (socket) => serveLive(accounts, socket));
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    accounts,
    async stop() {
      socketServer.clients.forEach((socket) => socket.terminate());
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
