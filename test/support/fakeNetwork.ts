type NetworkListener = (state: { isConnected: boolean }) => void;

const listeners = new Set<NetworkListener>();
let isConnected = true;

/** Replaces the function of the same name in NetInfo. */
export function addEventListener(listener: NetworkListener) {
  listeners.add(listener);
  listener({ isConnected });
  return () => listeners.delete(listener);
}

export const configure = jest.fn();

export function setNetworkConnected(value: boolean) {
  isConnected = value;
  listeners.forEach((listener) => listener({ isConnected }));
}
