import { WebSocket } from 'ws';

import type { NetworkService } from '@/services/services';

/** Stands between a device and the server. `send` performs the real request, and may be skipped or repeated. */
export type RequestInterceptor = (
  request: { url: string; init: RequestInit },
  send: () => Promise<Response>,
) => Promise<Response>;

export type TestNetwork = NetworkService & {
  setConnected(isConnected: boolean): void;
  /** Null removes the interceptor. */
  setInterceptor(interceptor: RequestInterceptor | null): void;
};

export function createTestNetwork(
  fetchResponse: NetworkService['fetch'] = (url, init) => fetch(url, init),
): TestNetwork {
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  let interceptor: RequestInterceptor | null = null;

  return {
    async fetch(url, init) {
      if (!isConnected) throw new TypeError('Network request failed');
      const send = (): Promise<Response> => fetchResponse(url, init);
      return interceptor ? interceptor({ url, init }, send) : send();
    },
    openSocket(url, listeners) {
      const socket = new WebSocket(url);
      socket.on('open', listeners.onOpen).on('message', listeners.onMessage).on('close', listeners.onClose);
      // Every error is followed by a close event.
      socket.on('error', () => undefined);
      return { send: (message) => socket.send(message), close: () => socket.terminate() };
    },
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      listener(isConnected);
      return () => connectivityListeners.delete(listener);
    },
    setConnected(isNowConnected) {
      isConnected = isNowConnected;
      connectivityListeners.forEach((listener) => listener(isConnected));
    },
    setInterceptor(newInterceptor) {
      interceptor = newInterceptor;
    },
  };
}

/** The next request to `path` reaches the server, and its response is lost. */
export function loseNextResponse(network: TestNetwork, path: string): void {
  network.setInterceptor(async ({ url }, send) => {
    const response = await send();
    if (new URL(url).pathname !== path) return response;
    network.setInterceptor(null);
    await response.arrayBuffer();
    throw new TypeError('Network request failed');
  });
}

export function createProblemResponse(status: number, errorCode: string): Response {
  return new Response(JSON.stringify({ status, title: errorCode, error_code: errorCode }), {
    status,
    headers: { 'Content-Type': 'application/problem+json' },
  });
}
