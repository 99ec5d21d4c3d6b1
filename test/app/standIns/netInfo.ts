const listeners = new Set();

export const networkState = { isConnected: true };

export function setConnected(isConnected) {
  networkState.isConnected = isConnected;
  listeners.forEach((listener) => listener(networkState));
}

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    listener(networkState);
    return () => listeners.delete(listener);
  },
};
