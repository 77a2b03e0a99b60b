import type { Socket, Unsubscribe } from '@/services/services';
import { getBackoffDelay } from '@/services/sync/retry-loop';
import type { SyncContext } from '@/services/sync/sync-context';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** Keeps a socket open to the server, and calls `requestSync` whenever the server says that there is news. */
export function openLiveConnection(
  { services, serverUrl, api }: SyncContext,
  requestSync: () => void,
): Unsubscribe {
  let socket: Socket;
  let isClosed = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function connectSocket(): void {
    socket = services.network.openSocket(`${serverUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () => socket.send(JSON.stringify({ access_token: api.getSession().access_token })),
      onMessage() {
        failureCount = 0;
        requestSync();
      },
      onClose(code) {
        if (isClosed) return;
        // A sync refreshes the token, or ends the session.
        if (code === TOKEN_REFUSED_CLOSE_CODE) requestSync();
        failureCount += 1;
        timer = setTimeout(connectSocket, getBackoffDelay(failureCount));
      },
    });
  }

  connectSocket();
  return () => {
    isClosed = true;
    clearTimeout(timer);
    socket.close();
  };
}
