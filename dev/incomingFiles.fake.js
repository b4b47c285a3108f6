/** The `incomingFiles` service. `receiveFiles` acts as another app. */
export function createFakeIncomingFiles() {
  const queuedBatches = [];
  let listener = null;

  function deliverBatches() {
    while (listener && queuedBatches.length > 0) {
      listener(queuedBatches.shift());
    }
  }

  return {
    subscribe(newListener) {
      listener = newListener;
      deliverBatches();
      return () => {
        listener = null;
      };
    },

    receiveFiles(sourceFiles) {
      queuedBatches.push(sourceFiles);
      deliverBatches();
    },
  };
}
