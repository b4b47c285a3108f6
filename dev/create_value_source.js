/** A value whose subscribers get it at once, and again after each change. */
export function createValueSource(initialValue) {
  const listeners = new Set();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,

    setValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
  };
}
