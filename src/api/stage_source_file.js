import sumBy from 'lodash/sumBy';
import {ErrorCode, rejectOnAbort} from '../utils/errors';
import {detectFileType, HEADER_SIZE_BYTES} from '../utils/files/file_signature';
import {
  DocumentFormat,
  getOriginalPath,
  PACKAGE_EXTENSION,
} from '../utils/files/formats';
import {assertWithinLimit, MAX_FILE_SIZE_BYTES} from '../utils/limits';
import {isPackageListing, PackagePart} from '../utils/package/entries';

const MAX_PACKAGE_SIZE_BYTES = sumBy(
  Object.values(PackagePart),
  'maxSizeBytes',
);

/**
 * @typedef {object} StagedFile
 * @property {string} originalPath
 * @property {'hwp' | 'hwpx' | 'pdf'} format
 * @property {string} originalFileName
 * @property {number} fileSizeBytes
 * @property {string} contentHash
 * @property {?object} version The title and annotations of a package.
 */

function assertFileSize(sizeBytes, maxSizeBytes) {
  assertWithinLimit(
    'sizeBytes',
    sizeBytes,
    maxSizeBytes,
    ErrorCode.FILE_TOO_LARGE,
  );
}

async function detectFormat({fileSystem, zipArchive}, path) {
  const header = await fileSystem.readBytes(path, 0, HEADER_SIZE_BYTES);
  const fileType = detectFileType(header);
  if (fileType !== 'zip') {
    return fileType;
  }
  return isPackageListing(await zipArchive.listEntries(path))
    ? PACKAGE_EXTENSION
    : DocumentFormat.HWPX;
}

async function stagePackage({fileSystem, packageArchive}, path, directory) {
  const outputDirectory = `${directory}/package`;
  await fileSystem.createDirectory(outputDirectory);
  const {manifest, originalPath, fileSizeBytes, version} =
    await packageArchive.extractPackage(path, outputDirectory);
  return {
    originalPath,
    format: manifest.format,
    originalFileName: manifest.originalFileName,
    fileSizeBytes,
    contentHash: manifest.contentHash,
    version,
  };
}

/**
 * Copies `sourceFile` into the new `directory`, which the caller removes, and
 * identifies it by its content.
 *
 * @returns {Promise<StagedFile>}
 */
export async function stageSourceFile(
  environment,
  {sourceFile, directory, signal},
) {
  const {fileSystem} = environment;
  // A package is larger than its original, which is what the limit applies to.
  const hasPackageName = /\.hopa\b/i.test(sourceFile.name);
  assertFileSize(
    sourceFile.sizeBytes ?? 0,
    hasPackageName ? MAX_PACKAGE_SIZE_BYTES : MAX_FILE_SIZE_BYTES,
  );

  const path = `${directory}/source`;
  await fileSystem.createDirectory(directory);
  // A cloud provider downloads the file during the copy, which can stall.
  await rejectOnAbort(sourceFile.copyTo(path), signal);
  const format = await detectFormat(environment, path);
  if (format === PACKAGE_EXTENSION) {
    return stagePackage(environment, path, directory);
  }

  // Some providers report no size, or a wrong one.
  const {sizeBytes} = await fileSystem.getFileInfo(path);
  assertFileSize(sizeBytes, MAX_FILE_SIZE_BYTES);
  const originalPath = getOriginalPath(directory, format);
  await fileSystem.moveFile(path, originalPath);
  return {
    originalPath,
    format,
    originalFileName: sourceFile.name.normalize('NFC'),
    fileSizeBytes: sizeBytes,
    contentHash: await fileSystem.hashFile(originalPath),
    version: null,
  };
}
