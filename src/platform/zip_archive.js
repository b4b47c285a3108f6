import {BEST_SPEED, listContents, unzip, zip} from 'react-native-zip-archive';
import {ErrorCode} from '../utils/errors';
import {rethrowAs} from './native_errors';
import {rethrowWriteErrorAs} from './write_errors';

export const zipArchive = {
  async listEntries(zipPath) {
    const entries = await listContents(zipPath).catch(
      rethrowAs(ErrorCode.FILE_UNREADABLE),
    );
    return entries.map(({path, size, isDirectory}) => ({
      path,
      sizeBytes: size,
      isDirectory,
    }));
  },

  async extractEntries(zipPath, outputDirectory, entryPaths) {
    await unzip(zipPath, outputDirectory, {entries: entryPaths}).catch(
      rethrowWriteErrorAs(ErrorCode.FILE_UNREADABLE),
    );
  },

  async createArchive(sourceDirectory, zipPath) {
    // The original is most of a package, and is already compressed.
    await zip(sourceDirectory, zipPath, BEST_SPEED).catch(
      rethrowWriteErrorAs(ErrorCode.IO_FAILED),
    );
  },
};
