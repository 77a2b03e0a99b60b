import { openSocket } from './open-socket';

it('reports the close code', () => {
  const nativeSocket = {} as WebSocket;
  Object.assign(globalThis, { WebSocket: jest.fn(() => nativeSocket) });
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  openSocket('wss://tagstead.example/live', listeners);

  nativeSocket.onclose?.({ code: 4401 } as CloseEvent);

  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});
