import AsyncStorage from '@react-native-async-storage/async-storage';
import {ErrorCode} from '../utils/errors';
import {rethrowAs} from './native_errors';
import {rethrowWriteErrorAs} from './write_errors';

const rethrowReadError = rethrowAs(ErrorCode.IO_FAILED);
const rethrowWriteError = rethrowWriteErrorAs(ErrorCode.IO_FAILED);

export const keyValueStore = {
  getItem: key => AsyncStorage.getItem(key).catch(rethrowReadError),
  getAllKeys: () => AsyncStorage.getAllKeys().catch(rethrowReadError),
  multiGet: keys => AsyncStorage.multiGet(keys).catch(rethrowReadError),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(rethrowWriteError),
  removeItem: key => AsyncStorage.removeItem(key).catch(rethrowWriteError),
};
