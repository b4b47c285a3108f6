/** Resolves to `[key, value]` for each stored key that starts with `keyPrefix`. */
export async function readPrefixedEntries(keyValueStore, keyPrefix) {
  const keys = await keyValueStore.getAllKeys();
  return keyValueStore.multiGet(keys.filter(key => key.startsWith(keyPrefix)));
}
