import {createStoragePaths} from '../src/api/storage_paths';
import {AppError, ErrorCode} from '../src/utils/errors';
import {createDriveStorage} from './drive/drive_storage';

const PROGRESS_STEP_COUNT = 10;

const DEFAULT_CONDITIONS = {
  accountName: 'personal',
  transferDurationMs: 0,
  isSignedOut: false,
  isRefusing: false,
  isFull: false,
  // As on Android: the drive is unavailable until a directory is picked.
  needsDirectory: false,
  hasDirectory: false,
};

/**
 * The `cloudDrive` service. Tablets with the same `driveFileSystem` share a
 * drive. `setConditions` makes it slow, signed out, refusing or full for this
 * tablet, and it is offline whenever `networkMonitor` is.
 */
export function createFakeCloudDrive({
  driveFileSystem,
  fileSystem,
  networkMonitor,
}) {
  const {downloadDirectory} = createStoragePaths(fileSystem);
  const conditions = {...DEFAULT_CONDITIONS};
  const listeners = new Set();

  function getStorage() {
    return createDriveStorage(driveFileSystem, conditions.accountName);
  }

  function hasAccess() {
    const {isSignedOut, needsDirectory, hasDirectory} = conditions;
    return !isSignedOut && (hasDirectory || !needsDirectory);
  }

  function assertReachable() {
    if (!hasAccess() || conditions.isRefusing) {
      throw new AppError(ErrorCode.DRIVE_UNAVAILABLE, 'Access is denied');
    }
    if (!networkMonitor.isConnected) {
      throw new AppError(ErrorCode.DRIVE_UNREACHABLE, 'isConnected is false');
    }
  }

  async function simulateTransfer(onProgress) {
    const stepDurationMs = conditions.transferDurationMs / PROGRESS_STEP_COUNT;
    for (let step = 0; step < PROGRESS_STEP_COUNT; step += 1) {
      assertReachable();
      onProgress?.(step / PROGRESS_STEP_COUNT);
      if (stepDurationMs > 0) {
        await new Promise(resolve => setTimeout(resolve, stepDurationMs));
      }
    }
    onProgress?.(1);
  }

  function setConditions(changes) {
    Object.assign(conditions, changes);
    listeners.forEach(listener => listener());
  }

  return {
    isSignedIn: async () => hasAccess(),

    getDriveInfo: async () =>
      hasAccess()
        ? {driveId: conditions.accountName, providerName: 'Preview Drive'}
        : null,

    async list() {
      assertReachable();
      return getStorage().listFiles();
    },

    async download(name, onProgress) {
      const storage = getStorage();
      await simulateTransfer(onProgress);
      await fileSystem.createDirectory(downloadDirectory);
      const path = `${downloadDirectory}/${crypto.randomUUID()}`;
      await fileSystem.writeAllBytes(path, await storage.readFile(name));
      return path;
    },

    async upload(name, sourcePath) {
      const storage = getStorage();
      await simulateTransfer();
      if (conditions.isFull) {
        throw new AppError(ErrorCode.DRIVE_FULL, `No space for name ${name}`);
      }
      await storage.writeFile(name, await fileSystem.readAllBytes(sourcePath));
    },

    async remove(name) {
      assertReachable();
      await getStorage().removeFile(name);
    },

    get canPickDirectory() {
      return conditions.needsDirectory;
    },

    async pickDirectory() {
      conditions.hasDirectory = true;
      return true;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    // For the control panel and for tests. The device adapter has none of these.
    conditions,
    setConditions,
    getStorage,
  };
}
