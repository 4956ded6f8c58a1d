import type { SocketHandlers } from '../../src/adapters/types';
import type { SocketMessage } from '../../src/sagas/staleTags';

const ABNORMAL_CLOSE_CODE = 1006;

type Connection = {
  url: string;
  sentMessages: object[];
  handlers: SocketHandlers;
  isOpen: boolean;
};

/** Records each connection that the app opens, and emits scripted events on the open one. */
export function createFakeSocket() {
  const connections: Connection[] = [];
  let completesHandshakes = true;
  const findOpenConnection = () => connections.find(({ isOpen }) => isOpen);

  return {
    connections,
    open(url: string, handlers: SocketHandlers) {
      const connection: Connection = { url, sentMessages: [], handlers, isOpen: true };
      connections.push(connection);
      if (completesHandshakes) handlers.onOpen();
      return {
        send: (data: string) => connection.sentMessages.push(JSON.parse(data)),
        close() {
          connection.isOpen = false;
        },
      };
    },
    stallHandshakes() {
      completesHandshakes = false;
    },
    emitMessage: (message: SocketMessage) =>
      findOpenConnection()?.handlers.onMessage(JSON.stringify(message)),
    dropConnection: (code = ABNORMAL_CLOSE_CODE) => findOpenConnection()?.handlers.onClose(code),
  };
}
