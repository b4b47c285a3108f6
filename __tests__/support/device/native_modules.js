// Replaces the native side of every library. Their JavaScript runs unchanged.
import {randomUUID} from 'node:crypto';
import {NativeModules} from 'react-native';
import {createMemoryFileSystem} from '../services';
import {installLocalModule} from './local_module';
import {createNativeFileSystem} from './native_file_system';

const EVENT_EMITTER = {addListener: () => {}, removeListeners: () => {}};

/** The tablet's files. */
export const storage = createMemoryFileSystem();

const storedValues = new Map();

export const nativeFileSystem = createNativeFileSystem(storage);
export const nativeDrive = installLocalModule('CloudDrive');
export const nativeIncomingFiles = installLocalModule('IncomingFiles');
export const nativeRenderer = installLocalModule('PageRenderer');

export const nativeAsyncStorage = {
  getAllKeys: callback => callback(null, [...storedValues.keys()]),
  multiGet: (keys, callback) =>
    callback(
      null,
      keys.map(key => [key, storedValues.get(key) ?? null]),
    ),
  multiSet: jest.fn((entries, callback) => {
    entries.forEach(([key, value]) => storedValues.set(key, value));
    callback(null);
  }),
  multiRemove(keys, callback) {
    keys.forEach(key => storedValues.delete(key));
    callback(null);
  },
};

export const nativePicker = {
  pick: jest.fn(),
  pickDirectory: jest.fn(),
  saveDocument: jest.fn(async () => ({uri: 'content://downloads/1'})),
  writeDocuments: jest.fn(async () => [{error: null}]),
  isKnownType: jest.fn(() => ({isKnown: false, UTType: null})),
};

export const nativeZip = {
  ...EVENT_EMITTER,
  listContents: jest.fn(),
  unzip: jest.fn(),
  unzipAssets: jest.fn((assetName, path) => storage.createDirectory(path)),
  zipFolder: jest.fn(),
};

export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};

const nativeNetInfo = {
  ...EVENT_EMITTER,
  configure: () => {},
  getCurrentState: async () => ({type: 'wifi', isConnected: true}),
};

export const nativeSplashScreen = {
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
};

const nativeToast = {getConstants: () => ({SHORT: 0}), show: () => {}};

const TURBO_MODULES = {
  ImageLoader: {getSize: async () => ({width: 300, height: 424})},
  ReactNativeFs: nativeFileSystem,
  RNCAsyncStorage: nativeAsyncStorage,
  RNCClipboard: EVENT_EMITTER,
  RNCNetInfo: nativeNetInfo,
  RNCWebViewModule: {},
  RNDocumentPicker: nativePicker,
  RNShare: nativeShare,
  RNSimpleToast: nativeToast,
  RNZipArchive: nativeZip,
  ToastAndroid: nativeToast,
};

// jest-expo defines some of these names as getters.
for (const [name, value] of Object.entries(TURBO_MODULES)) {
  Object.defineProperty(NativeModules, name, {value});
}
globalThis.expo.modules.ExpoSplashScreen = nativeSplashScreen;

// jest-expo gives these two packages mocks that return fixed values.
jest.doMock('expo-crypto', () => ({randomUUID}));
jest.doMock('expo-localization', () => ({
  getLocales: () => [{languageCode: 'en'}],
}));

beforeEach(async () => {
  storedValues.clear();
  for (const directory of [storage.documentDirectory, storage.cacheDirectory]) {
    await storage.remove(directory);
    await storage.createDirectory(directory);
  }
  nativeDrive.getDriveInfo.mockResolvedValue(null);
  nativeDrive.listFiles.mockResolvedValue([]);
  nativeIncomingFiles.takeFiles.mockResolvedValue([]);
});
