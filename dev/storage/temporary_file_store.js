import {createMemoryFileStore} from './memory_file_store';

/** A store for the preview that a reload empties. It is faster than IndexedDB. */
export function createTemporaryFileStore() {
  const store = createMemoryFileStore();
  return {
    ...store,
    getUri: async ({path}) =>
      URL.createObjectURL(new Blob([await store.getBytes(path)])),
  };
}
