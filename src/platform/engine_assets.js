import {Mutex} from 'async-mutex';
import {unzipAssets} from 'react-native-zip-archive';
import {createStoragePaths} from '../api/storage_paths';
import ENGINE_BUILD from '../generated/engine_build.json';
import {ErrorCode} from '../utils/errors';
import {fileSystem} from './file_system';
import {rethrowWriteErrorAs} from './write_errors';

// An iOS WebView can read one directory, so the engine lives with the documents.
export const LIBRARY_DIRECTORY =
  createStoragePaths(fileSystem).libraryDirectory;
const ENGINE_DIRECTORY = `${LIBRARY_DIRECTORY}/engine`;
const BUILD_DIRECTORY = `${ENGINE_DIRECTORY}/${ENGINE_BUILD.buildHash}`;
const COMPLETION_MARKER_PATH = `${BUILD_DIRECTORY}/complete`;

/** Relative to LIBRARY_DIRECTORY. */
export const ENGINE_PAGE_PATH = `engine/${ENGINE_BUILD.buildHash}/index.html`;

// The host can restart while the first installation is running.
const installationMutex = new Mutex();

/** Unpacks engine.zip once for each build, and removes earlier builds. */
export function installEngine() {
  return installationMutex.runExclusive(async () => {
    if (await fileSystem.exists(COMPLETION_MARKER_PATH)) {
      return;
    }
    await fileSystem.remove(ENGINE_DIRECTORY);
    await fileSystem.createDirectory(ENGINE_DIRECTORY, {
      excludeFromBackup: true,
    });
    await fileSystem.createDirectory(BUILD_DIRECTORY);
    await unzipAssets('engine.zip', BUILD_DIRECTORY).catch(
      rethrowWriteErrorAs(ErrorCode.ENGINE_FAILED),
    );
    await fileSystem.writeText(COMPLETION_MARKER_PATH, ENGINE_BUILD.buildHash);
  });
}
