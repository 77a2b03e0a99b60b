import type { Socket, SocketListeners } from '@/services/services';

export function openSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = () => listeners.onMessage();
  // A failed connection also ends with a close event, so errors need no listener.
  socket.onclose = (event) => listeners.onClose(event.code);
  return { send: (message) => socket.send(message), close: () => socket.close() };
}
