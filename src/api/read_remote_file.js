import {ErrorCode, recoverFromError} from '../utils/errors';
import {isPackage} from '../utils/sync/drive_entries';
import {parseTombstone} from '../utils/sync/tombstone';
import {MEGABYTE} from '../utils/units';
import {assertFields} from '../utils/validation';

// A tombstone has one counter for each tablet.
const MAX_TOMBSTONE_SIZE_BYTES = MEGABYTE;

async function readTombstone({environment: {fileSystem}}, entry, path) {
  assertFields('tombstone', await fileSystem.getFileInfo(path), {
    sizeBytes: value => value <= MAX_TOMBSTONE_SIZE_BYTES,
  });
  const text = await fileSystem.readText(path);
  return {vector: parseTombstone(entry.documentId, text)};
}

async function readPackage(options, entry, path) {
  const {environment, stagingDirectory, expectedHash} = options;
  const {device, fileSystem, packageArchive} = environment;
  const directory = `${stagingDirectory}/${device.createUuid()}`;
  await fileSystem.createDirectory(directory);
  const contents = await packageArchive.extractPackage(path, directory);
  // The name only suggests the document. The manifest identifies it.
  assertFields('manifest', contents.manifest, {
    documentId: value => value === entry.documentId,
    contentHash: value => !expectedHash || value === expectedHash,
  });
  return {vector: contents.version.annotationSet.versionVector, contents};
}

function parseFile(options, entry, path) {
  const readFile = isPackage(entry) ? readPackage : readTombstone;
  return readFile(options, entry, path).catch(
    recoverFromError(ErrorCode.FILE_UNREADABLE, () => ({
      invalidSinceMs: Date.now(),
    })),
  );
}

/**
 * Downloads and validates one DriveEntry.
 *
 * @param {object} options `environment`, `session`, `onProgress`, and:
 * @param {string} options.stagingDirectory Receives a package's files.
 * @param {string} [options.expectedHash] The contentHash of the local copy.
 * @returns {Promise<?object>} A RemoteFile, or null if the file is gone.
 */
export async function readRemoteFile(options, entry) {
  const {fileSystem} = options.environment;
  const path = await options.session
    .downloadFile(entry, options.onProgress)
    .catch(recoverFromError(ErrorCode.FILE_NOT_FOUND, () => null));
  if (!path) {
    return null;
  }
  try {
    const {sizeBytes} = await fileSystem.getFileInfo(path);
    // Some Android providers list no size.
    const isHintStale = entry.sizeBytes > 0 && entry.sizeBytes !== sizeBytes;
    return {...entry, isHintStale, ...(await parseFile(options, entry, path))};
  } finally {
    await fileSystem.remove(path);
  }
}
