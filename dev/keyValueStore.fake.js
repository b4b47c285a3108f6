import AsyncStorage from '@react-native-async-storage/async-storage';

/** AsyncStorage under a key prefix, so that each preview device has its own. */
export function createFakeKeyValueStore(prefix) {
  return {
    getItem: key => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: key => AsyncStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await AsyncStorage.getAllKeys())
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    multiGet: async keys =>
      (await AsyncStorage.multiGet(keys.map(key => prefix + key))).map(
        ([key, value]) => [key.slice(prefix.length), value],
      ),
  };
}
