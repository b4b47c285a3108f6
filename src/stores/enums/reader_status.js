export const ReaderStatus = Object.freeze({
  OPENING: 'opening',
  LOCKED: 'locked',
  READY: 'ready',
  FAILED: 'failed',
});
