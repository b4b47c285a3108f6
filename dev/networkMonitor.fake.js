import {createValueSource} from './create_value_source';

/** The `networkMonitor` service. `setConnected(false)` is airplane mode. */
export function createFakeNetworkMonitor() {
  const {getValue, setValue, subscribe} = createValueSource(true);

  return {
    subscribe,
    setConnected: setValue,
    get isConnected() {
      return getValue();
    },
  };
}
