import {isMainPackage, isPackage} from './drive_entries';
import {isDeletedBy} from './tombstone';
import {
  VectorOrder,
  compareVectors,
  coversVector,
  mergeVectors,
} from './version_vector';

/**
 * A DriveEntry with what reading it gave.
 *
 * @typedef {object} RemoteFile
 * @property {object} [vector] Absent when the file is invalid.
 * @property {number} [invalidSinceMs]
 * @property {object} [contents] The extracted package, if it was downloaded now.
 * @property {boolean} [isHintStale] The download was not the file in the listing.
 */

function getTombstoneVector(files) {
  const vectors = files
    .filter(file => file.vector && !isPackage(file))
    .map(file => file.vector);
  return vectors.length > 0 ? vectors.reduce(mergeVectors) : undefined;
}

function isSuperseded(file, packages) {
  return packages.some(
    other => compareVectors(file.vector, other.vector) === VectorOrder.BEHIND,
  );
}

/**
 * Reduces a document's RemoteFiles to the `remote` of planSyncAction. It takes
 * a package with changes that `localVector` lacks, and otherwise the main one.
 */
export function selectRemoteState(files, localVector) {
  const tombstoneVector = getTombstoneVector(files);
  const packages = files
    .filter(isPackage)
    .filter(({vector}) => vector && !isDeletedBy(vector, tombstoneVector));
  const unseenPackage = packages
    .filter(candidate => !isSuperseded(candidate, packages))
    .find(({vector}) => !localVector || !coversVector(localVector, vector));
  const file = unseenPackage ?? packages.find(isMainPackage);
  return {
    files,
    file,
    vector: file?.vector,
    version: file?.contents?.version,
    tombstoneVector,
  };
}

function isRedundantDuplicate(file, files) {
  const mainFile = files.find(
    other => other.kind === file.kind && !other.isDuplicate,
  );
  return (
    file.isDuplicate &&
    Boolean(mainFile?.vector) &&
    coversVector(mainFile.vector, file.vector)
  );
}

/** Returns the files whose changes are all deleted or in the main file. */
export function listObsoleteFiles(files, tombstoneVector) {
  return files.filter(file => {
    if (!file.vector) {
      return isMainPackage(file) && Boolean(tombstoneVector);
    }
    const isDeleted =
      isPackage(file) && isDeletedBy(file.vector, tombstoneVector);
    return isDeleted || isRedundantDuplicate(file, files);
  });
}
