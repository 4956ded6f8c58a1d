import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { openWebSocket } from '../../src/adapters/socket';
import { foregroundApp } from '../support/device';
import { createFakeAdapters } from '../support/fakeAdapters';
import { listRequestBodies } from '../support/fakeServer';
import { advanceTime, renderScreen } from '../support/renderApp';

const { connect, send, close } = NativeModules.WebSocketModule;

const getSocketId = (index: number): number => connect.mock.calls[index][3];

async function emitNativeEvent(name: string, socketIndex: number, event: object = {}) {
  act(() => DeviceEventEmitter.emit(name, { id: getSocketId(socketIndex), ...event }));
  await advanceTime();
}

async function acceptSocket(socketIndex: number) {
  await emitNativeEvent('websocketOpen', socketIndex);
  await emitNativeEvent('websocketMessage', socketIndex, {
    type: 'text',
    data: '{"type":"ready","isCurrent":false,"refetchDelayMs":0}',
  });
}

describe('after an hour in the background, without a close event', () => {
  beforeEach(async () => {
    jest.clearAllMocks();
    globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;
    const adapters = createFakeAdapters({ token: 'token-1' });
    Object.assign(adapters, { openSocket: openWebSocket });
    await renderScreen('Tabs', undefined, { adapters });
    await acceptSocket(0);
    jest.setSystemTime(Date.now() + 3_600_000);
    await foregroundApp();
  });

  it('closes the old socket', () => {
    expect(close.mock.calls).toEqual([[1000, '', getSocketId(0)]]);
  });

  it('authenticates a new socket', async () => {
    await acceptSocket(1);

    expect(send).toHaveBeenLastCalledWith(
      expect.stringContaining('"token":"token-1"'),
      getSocketId(1),
    );
  });

  it('refetches what the new socket can have missed', async () => {
    const requestCount = listRequestBodies('get', '/dashboard').length;

    await acceptSocket(1);
    await advanceTime(10_000);

    expect(listRequestBodies('get', '/dashboard')).toHaveLength(requestCount + 1);
  });

  it('ignores a late failure of the old socket', async () => {
    await acceptSocket(1);

    await emitNativeEvent('websocketFailed', 0, { message: 'Software caused connection abort' });
    await advanceTime(10_000);

    expect(connect).toHaveBeenCalledTimes(2);
  });

  it('connects again when the new socket fails', async () => {
    await emitNativeEvent('websocketFailed', 1, { message: 'Unable to resolve host' });
    await advanceTime(2000);

    expect(connect).toHaveBeenCalledTimes(3);
  });
});
