import {unzipSync, zipSync} from 'fflate';
import {AppError, ErrorCode} from '../src/utils/errors';

/** The `zipArchive` service over the fake file system. */
export function createFakeZipArchive(fileSystem) {
  async function unzipFile(zipPath, filter) {
    const bytes = await fileSystem.readAllBytes(zipPath);
    try {
      return unzipSync(bytes, {filter});
    } catch (error) {
      throw new AppError(
        ErrorCode.FILE_UNREADABLE,
        `zipPath ${zipPath} is unreadable: ${error.message}`,
      );
    }
  }

  return {
    async listEntries(zipPath) {
      const entries = [];
      await unzipFile(zipPath, ({name, originalSize}) => {
        entries.push({
          path: name,
          sizeBytes: originalSize,
          isDirectory: name.endsWith('/'),
        });
        return false;
      });
      return entries;
    },

    async extractEntries(zipPath, outputDirectory, entryPaths) {
      const files = await unzipFile(zipPath, ({name}) =>
        entryPaths.includes(name),
      );
      for (const [entryPath, bytes] of Object.entries(files)) {
        const path = `${outputDirectory}/${entryPath}`;
        await fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
        await fileSystem.writeAllBytes(path, bytes);
      }
    },

    async createArchive(sourceDirectory, zipPath) {
      if (await fileSystem.exists(zipPath)) {
        throw new AppError(
          ErrorCode.FILE_EXISTS,
          `zipPath ${zipPath} already exists`,
        );
      }
      const files = {};
      for (const path of await fileSystem.listFilePaths(sourceDirectory)) {
        files[path.slice(sourceDirectory.length + 1)] =
          await fileSystem.readAllBytes(path);
      }
      await fileSystem.writeAllBytes(zipPath, zipSync(files, {level: 0}));
    },
  };
}
