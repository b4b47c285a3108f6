import {assertFields, isVersionVector, parseJson} from '../validation';
import {coversVector} from './version_vector';

export function serializeTombstone(documentId, versionVector) {
  return JSON.stringify({documentId, versionVector});
}

/** Returns the vector of the version that was deleted. */
export function parseTombstone(documentId, text) {
  const tombstone = parseJson('tombstone', text);
  assertFields('tombstone', tombstone, {
    documentId: value => value === documentId,
    versionVector: isVersionVector,
  });
  return tombstone.versionVector;
}

/** A delete applies only to changes that the deleting tablet had received. */
export function isDeletedBy(vector, tombstoneVector) {
  return Boolean(tombstoneVector) && coversVector(tombstoneVector, vector);
}

/**
 * Returns the vector under which a tablet stores a document that it had removed
 * at `deletedVector`. Its counter continues above the deleted version's: a
 * reused value would make other tablets mistake a new change for a known one.
 */
export function getRestoredVector(vector, deletedVector, deviceId) {
  const lastCounter = deletedVector?.[deviceId] ?? 0;
  const isCounterBehind = (vector[deviceId] ?? 0) < lastCounter;
  return isCounterBehind || isDeletedBy(vector, deletedVector)
    ? {...vector, [deviceId]: lastCounter + 1}
    : vector;
}
