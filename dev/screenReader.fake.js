/** The `screenReader` service. `setEnabled(true)` is VoiceOver or TalkBack. */
export function createFakeScreenReader() {
  const listeners = new Set();
  let isEnabled = false;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isEnabled);
      return () => listeners.delete(listener);
    },

    setEnabled(value) {
      isEnabled = value;
      listeners.forEach(listener => listener(value));
    },
  };
}
