/**
 * A version vector maps each deviceId to the number of changes that the device
 * has saved. A missing deviceId counts as 0.
 */

export const VectorOrder = Object.freeze({
  EQUAL: 'equal',
  AHEAD: 'ahead',
  BEHIND: 'behind',
  CONCURRENT: 'concurrent',
});

function getCounter(vector, deviceId) {
  return Object.hasOwn(vector, deviceId) ? vector[deviceId] : 0;
}

export function incrementVector(vector, deviceId) {
  return {...vector, [deviceId]: getCounter(vector, deviceId) + 1};
}

/** Returns the smallest vector that covers both arguments. */
export function mergeVectors(first, second) {
  return Object.fromEntries(
    Object.keys({...first, ...second}).map(deviceId => [
      deviceId,
      Math.max(getCounter(first, deviceId), getCounter(second, deviceId)),
    ]),
  );
}

/** Whether `vector` includes every change that `other` counts. */
export function coversVector(vector, other) {
  return Object.entries(other).every(
    ([deviceId, counter]) => getCounter(vector, deviceId) >= counter,
  );
}

/** Returns the VectorOrder of `first` relative to `second`. */
export function compareVectors(first, second) {
  const isFirstCovered = coversVector(second, first);
  if (coversVector(first, second)) {
    return isFirstCovered ? VectorOrder.EQUAL : VectorOrder.AHEAD;
  }
  return isFirstCovered ? VectorOrder.BEHIND : VectorOrder.CONCURRENT;
}

/** Returns the same string for equal vectors, whatever their key order. */
export function serializeVector(vector) {
  return Object.keys(vector)
    .filter(deviceId => vector[deviceId] > 0)
    .sort()
    .map(deviceId => `${deviceId}:${vector[deviceId]}`)
    .join(',');
}
