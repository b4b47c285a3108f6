/**
 * Memoizes `computeValue(key, context)` by the immutable object `key`, for
 * which `context` must be constant. A result is released together with its key,
 * so the cache needs no size limit.
 */
export function memoizeWeakly(computeValue) {
  const values = new WeakMap();
  return function getValue(key, context) {
    if (!values.has(key)) {
      values.set(key, computeValue(key, context));
    }
    return values.get(key);
  };
}
