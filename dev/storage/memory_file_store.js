/**
 * The storage under the fake file system in Jest: `path` to
 * `{info, bytes}`. `indexed_db_file_store.js` has the same methods.
 */
export function createMemoryFileStore() {
  const entries = new Map();
  return {
    getInfo: async path => entries.get(path)?.info,
    getBytes: async (path, start, end) =>
      entries.get(path)?.bytes?.subarray(start, end),
    listDescendants: async directory =>
      [...entries.values()]
        .map(({info}) => info)
        .filter(({path}) => path.startsWith(`${directory}/`)),
    putEntry: async (info, bytes) => {
      entries.set(info.path, {info, bytes});
    },
    extendEntry: async (info, tail) => {
      const bytes = new Uint8Array(info.sizeBytes);
      bytes.set(entries.get(info.path).bytes);
      bytes.set(tail, info.sizeBytes - tail.length);
      entries.set(info.path, {info, bytes});
    },
    deleteEntries: async paths => paths.forEach(path => entries.delete(path)),
    renameEntries: async pathPairs => {
      for (const [sourcePath, path] of pathPairs) {
        const {info, bytes} = entries.get(sourcePath);
        entries.delete(sourcePath);
        entries.set(path, {info: {...info, path}, bytes});
      }
    },
    getUri: async ({path}) => `file://${path}`,
  };
}
