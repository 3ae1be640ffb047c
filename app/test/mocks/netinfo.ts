const listeners = new Set<(state: object) => void>();
let isConnected = true;

export function setConnected(connected: boolean) {
  isConnected = connected;
  listeners.forEach((listener) => listener({ isConnected }));
}

export default {
  configure() {},
  addEventListener(listener: (state: object) => void) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
