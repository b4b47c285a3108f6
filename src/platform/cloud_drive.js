import {pickDirectory as openDirectoryPicker} from '@react-native-documents/picker';
import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import {createStoragePaths} from '../api/storage_paths';
import {AppError, ErrorCode} from '../utils/errors';
import {device} from './device';
import {
  assignListedNames,
  findAbandonedUploads,
  findListedFile,
} from './drive_listing';
import {fileSystem} from './file_system';
import {rethrowAs, toAppError} from './native_errors';
import {isPickerCancellation} from './picker_cancellation';
import {isOutOfSpaceError, toWriteError} from './write_errors';

const NativeDrive = requireNativeModule('CloudDrive');
const {downloadDirectory} = createStoragePaths(fileSystem);

function getDriveInfo() {
  return NativeDrive.getDriveInfo().then(
    driveInfo => driveInfo ?? null,
    rethrowAs(ErrorCode.DRIVE_UNAVAILABLE),
  );
}

/** Every operation lists again, because another tablet's upload changes an id. */
function listNativeFiles() {
  return NativeDrive.listFiles().catch(rethrowAs(ErrorCode.DRIVE_UNREACHABLE));
}

/**
 * Lists the app's directory, which has no subdirectories. A file that iCloud
 * refused for lack of space is not in the drive yet, so it is left out.
 */
async function list() {
  return assignListedNames(await listNativeFiles())
    .filter(file => !file.isOverQuota)
    .map(({listedName, sizeBytes, modifiedAtMs}) => ({
      name: listedName,
      sizeBytes,
      modifiedAtMs,
    }));
}

async function download(name, onProgress) {
  const file = findListedFile(await listNativeFiles(), name);
  if (!file) {
    throw new AppError(
      ErrorCode.FILE_NOT_FOUND,
      `name ${name} is not in the drive`,
    );
  }
  const targetPath = `${downloadDirectory}/${device.createUuid()}`;
  const subscription = NativeDrive.addListener('onDownloadProgress', event => {
    if (event.targetPath === targetPath && file.sizeBytes > 0) {
      onProgress?.(Math.min(event.receivedBytes / file.sizeBytes, 1));
    }
  });
  try {
    // The system can clear the cache directory while the app runs.
    await fileSystem.createDirectory(downloadDirectory);
    await NativeDrive.downloadFile(file.id, targetPath);
  } catch (error) {
    const appError = await toWriteError(error, ErrorCode.DRIVE_UNREACHABLE);
    await fileSystem.remove(targetPath);
    throw appError;
  } finally {
    subscription.remove();
  }
  onProgress?.(1);
  return targetPath;
}

async function upload(name, sourcePath) {
  const files = await listNativeFiles();
  const replacedFile = findListedFile(files, name);
  try {
    await NativeDrive.uploadFile(name, sourcePath, replacedFile?.id ?? null);
  } catch (error) {
    const code = isOutOfSpaceError(error)
      ? ErrorCode.DRIVE_FULL
      : ErrorCode.DRIVE_UNREACHABLE;
    throw toAppError(error, code);
  }
  // iCloud accepts every write, and reports its quota only afterwards.
  if (replacedFile?.isOverQuota) {
    throw new AppError(ErrorCode.DRIVE_FULL, `name ${name} exceeds the quota`);
  }
  await Promise.allSettled(
    findAbandonedUploads(files, Date.now()).map(({id}) =>
      NativeDrive.removeFile(id),
    ),
  );
}

async function remove(name) {
  const file = findListedFile(await listNativeFiles(), name);
  if (file) {
    await NativeDrive.removeFile(file.id).catch(
      rethrowAs(ErrorCode.DRIVE_UNREACHABLE),
    );
  }
}

async function pickDirectory() {
  try {
    const result = await openDirectoryPicker({requestLongTermAccess: true});
    if (result.bookmarkStatus === 'error') {
      throw new Error(result.bookmarkError);
    }
    await NativeDrive.setDirectory(result.uri);
    return true;
  } catch (error) {
    if (isPickerCancellation(error)) {
      return false;
    }
    throw toAppError(error, ErrorCode.DRIVE_UNAVAILABLE);
  }
}

function subscribe(listener) {
  const subscription = NativeDrive.addListener('onDriveChange', () =>
    listener(),
  );
  return () => subscription.remove();
}

export const cloudDrive = {
  isSignedIn: async () => (await getDriveInfo()) !== null,
  getDriveInfo,
  list,
  download,
  upload,
  remove,
  canPickDirectory: Platform.OS === 'android',
  pickDirectory,
  subscribe,
};
