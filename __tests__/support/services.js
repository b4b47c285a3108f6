import {createHash, randomUUID} from 'node:crypto';
import {View} from 'react-native';
import {createFakeCloudDrive} from '../../dev/cloudDrive.fake';
import {createFakeEngine} from '../../dev/engine.fake';
import {createFakeFileSystem} from '../../dev/fileSystem.fake';
import {createFakeIncomingFiles} from '../../dev/incomingFiles.fake';
import {createFakeNetworkMonitor} from '../../dev/networkMonitor.fake';
import {createFakeScreenReader} from '../../dev/screenReader.fake';
import {createMemoryFileStore} from '../../dev/storage/memory_file_store';
import {createFakeZipArchive} from '../../dev/zipArchive.fake';

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function createMemoryFileSystem() {
  const fileSystem = createFakeFileSystem(createMemoryFileStore());
  const {readAllBytes} = fileSystem;
  // Web Crypto answers from another thread, so the order of events would vary.
  fileSystem.hashFile = async path => hashBytes(await readAllBytes(path));
  return fileSystem;
}

function createMemoryKeyValueStore() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, values.get(key) ?? null]),
  };
}

/**
 * The services of one tablet, in memory. Tablets that get the same
 * `driveFileSystem` share a cloud drive.
 */
export function createTestServices({
  driveFileSystem = createMemoryFileSystem(),
} = {}) {
  const fileSystem = createMemoryFileSystem();
  const networkMonitor = createFakeNetworkMonitor();
  const engine = createFakeEngine(fileSystem);
  return {
    fileSystem,
    networkMonitor,
    engine,
    keyValueStore: createMemoryKeyValueStore(),
    zipArchive: createFakeZipArchive(fileSystem),
    documentPicker: {pickFiles: async () => [], saveFile: async () => true},
    shareSheet: {shareFile: async () => true},
    incomingFiles: createFakeIncomingFiles(),
    cloudDrive: createFakeCloudDrive({
      driveFileSystem,
      fileSystem,
      networkMonitor,
    }),
    pdfRasterizer: engine.pdfRasterizer,
    clipboard: {setText: () => {}},
    toast: {showMessage: () => {}},
    screenReader: createFakeScreenReader(),
    splashScreen: {hide: () => {}},
    device: {
      languageCode: 'en',
      appVersion: '1.0.0',
      createUuid: () => randomUUID(),
      setColorScheme: () => {},
    },
    ContextMenu: View,
    EngineHost: engine.EngineHost,
    StylusInput: View,
  };
}
