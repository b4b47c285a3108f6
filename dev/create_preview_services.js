import {version} from '../package.json';
import {createFakeCloudDrive} from './cloudDrive.fake';
import FakeContextMenu from './contextMenu.fake';
import {createFakeDocumentPicker} from './documentPicker.fake';
import {downloadFile} from './download_file';
import {createFakeEngineHost} from './engineHost.fake';
import {createFakeFileSystem} from './fileSystem.fake';
import {createFakeIncomingFiles} from './incomingFiles.fake';
import {createFakeKeyValueStore} from './keyValueStore.fake';
import {createFakeNetworkMonitor} from './networkMonitor.fake';
import {createFakePdfRasterizer} from './pdfRasterizer.fake';
import {createFakeScreenReader} from './screenReader.fake';
import {openIndexedDbFileStore} from './storage/indexed_db_file_store';
import {createTemporaryFileStore} from './storage/temporary_file_store';
import FakeStylusInput from './stylusInput.fake';
import {fakeToast} from './toast.fake';
import {createFakeZipArchive} from './zipArchive.fake';

async function openFileSystem(databaseName) {
  return createFakeFileSystem(await openIndexedDbFileStore(databaseName));
}

/** The device "temporary" is for tests that import thousands of files. */
function openDeviceFileSystem(deviceName) {
  return deviceName === 'temporary'
    ? createFakeFileSystem(createTemporaryFileStore())
    : openFileSystem(`galpi-device-${deviceName}`);
}

/** Each `deviceName` has its own storage. All of them share one cloud drive. */
export async function createPreviewServices({deviceName, languageCode}) {
  const [fileSystem, driveFileSystem] = await Promise.all([
    openDeviceFileSystem(deviceName),
    openFileSystem('galpi-drive'),
  ]);
  const networkMonitor = createFakeNetworkMonitor();
  return {
    fileSystem,
    networkMonitor,
    keyValueStore: createFakeKeyValueStore(`${deviceName}/`),
    zipArchive: createFakeZipArchive(fileSystem),
    documentPicker: createFakeDocumentPicker(fileSystem),
    shareSheet: {shareFile: file => downloadFile(fileSystem, file)},
    incomingFiles: createFakeIncomingFiles(),
    cloudDrive: createFakeCloudDrive({
      driveFileSystem,
      fileSystem,
      networkMonitor,
    }),
    pdfRasterizer: createFakePdfRasterizer(fileSystem),
    clipboard: {setText: text => navigator.clipboard.writeText(text)},
    toast: fakeToast,
    screenReader: createFakeScreenReader(),
    splashScreen: {hide: () => {}},
    device: {
      languageCode,
      appVersion: version,
      createUuid: () => crypto.randomUUID(),
      setColorScheme: scheme => {
        document.documentElement.style.colorScheme = scheme;
      },
    },
    ContextMenu: FakeContextMenu,
    EngineHost: createFakeEngineHost(fileSystem),
    StylusInput: FakeStylusInput,
  };
}
