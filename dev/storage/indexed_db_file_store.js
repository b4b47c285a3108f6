import {openDB} from 'idb';

/**
 * The storage under the fake file system in the preview. It survives a reload
 * and is shared by all tabs that use the same `databaseName`.
 */
export async function openIndexedDbFileStore(databaseName) {
  const database = await openDB(databaseName, 1, {
    upgrade: db => db.createObjectStore('files', {keyPath: 'info.path'}),
  });
  // An object URL refers to the stored Blob, and holds no copy of its bytes.
  const objectUrls = new Map();

  function revokeObjectUrl(path) {
    URL.revokeObjectURL(objectUrls.get(path));
    objectUrls.delete(path);
  }

  async function runTransaction(items, changeItem) {
    const {store, done} = database.transaction('files', 'readwrite');
    await Promise.all([...items.map(item => changeItem(store, item)), done]);
  }

  const getBlob = async path => (await database.get('files', path))?.blob;

  return {
    getInfo: async path => (await database.get('files', path))?.info,
    getBytes: async (path, start, end) => {
      const blob = (await getBlob(path))?.slice(start, end);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    listDescendants: async directory => {
      const range = IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
      return (await database.getAll('files', range)).map(({info}) => info);
    },
    putEntry: async (info, bytes) => {
      revokeObjectUrl(info.path);
      await database.put('files', {info, blob: bytes && new Blob([bytes])});
    },
    extendEntry: async (info, bytes) => {
      // The new Blob refers to the stored one, and does not read it.
      const blob = new Blob([await getBlob(info.path), bytes]);
      revokeObjectUrl(info.path);
      await database.put('files', {info, blob});
    },
    deleteEntries: paths =>
      runTransaction(paths, (store, path) => {
        revokeObjectUrl(path);
        return store.delete(path);
      }),
    renameEntries: pathPairs =>
      runTransaction(pathPairs, async (store, [sourcePath, path]) => {
        const {info, blob} = await store.get(sourcePath);
        revokeObjectUrl(sourcePath);
        await Promise.all([
          store.delete(sourcePath),
          store.put({info: {...info, path}, blob}),
        ]);
      }),
    getUri: async ({path}) => {
      const blob = await getBlob(path);
      if (blob && !objectUrls.has(path)) {
        objectUrls.set(path, URL.createObjectURL(blob));
      }
      return objectUrls.get(path) ?? null;
    },
  };
}
