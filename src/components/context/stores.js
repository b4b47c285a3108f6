import {getEnv} from 'mobx-state-tree';
import {createContext, useContext} from 'react';

export const StoreContext = createContext(null);

/** Returns the root store. */
export function useStores() {
  return useContext(StoreContext);
}

/** Returns the services and the API objects. */
export function useEnvironment() {
  return getEnv(useStores());
}
