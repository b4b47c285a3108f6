/** The `networkMonitor` service. `setConnected(false)` is airplane mode. */
export function createFakeNetworkMonitor() {
  const listeners = new Set();
  return {
    isConnected: true,

    subscribe(listener) {
      listeners.add(listener);
      listener(this.isConnected);
      return () => listeners.delete(listener);
    },

    setConnected(isConnected) {
      this.isConnected = isConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}
