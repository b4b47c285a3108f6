/**
 * Memoizes a function of one immutable object. A result is released together
 * with its argument, so the cache needs no size limit.
 */
export function memoizeWeakly(computeValue) {
  const values = new WeakMap();
  return function getValue(key) {
    if (!values.has(key)) {
      values.set(key, computeValue(key));
    }
    return values.get(key);
  };
}
