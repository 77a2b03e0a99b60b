import type { WebSocket } from 'ws';

import type { Accounts } from './accounts';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

export function serveLive(accounts: Accounts, socket: WebSocket): void {
  async function subscribeSocket(message: string): Promise<void> {
    const { access_token } = JSON.parse(message) as { access_token: string };
    const caller = await accounts.findCaller(access_token);
    if (caller === null) throw new Error('The access token is not valid');
    const sendPull = (): void => socket.send(JSON.stringify({ type: 'pull' }));
    caller.store.writeListeners.add(sendPull);
    socket.on('close', () => caller.store.writeListeners.delete(sendPull));
    sendPull();
  }

  socket.on('error', () => socket.terminate());
  socket.once(
    'message',
    (data) => void subscribeSocket(String(data)).catch(() => socket.close(TOKEN_REFUSED_CLOSE_CODE)),
  );
}
