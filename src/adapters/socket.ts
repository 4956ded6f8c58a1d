import type { SocketHandlers } from './types';

export function openWebSocket(
  url: string,
  firstMessage: string,
  handlers: SocketHandlers,
): () => void {
  const socket = new WebSocket(url);
  socket.onopen = () => socket.send(firstMessage);
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = (event) => handlers.onClose(event.code);
  return () => socket.close();
}
