import {createStoragePaths} from '../../src/api/storage_paths';
import {AppError, ErrorCode} from '../../src/utils/errors';

/** Reads a file for the engine, which on iOS can read only the library directory. */
export async function readLibraryFile(fileSystem, path) {
  const {libraryDirectory} = createStoragePaths(fileSystem);
  if (!path.startsWith(`${libraryDirectory}/`) || path.includes('/../')) {
    throw new AppError(
      ErrorCode.FILE_NOT_FOUND,
      `path ${path} is outside ${libraryDirectory}`,
    );
  }
  return fileSystem.readAllBytes(path);
}
