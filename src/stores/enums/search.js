export const SearchStatus = Object.freeze({
  IDLE: 'idle',
  SEARCHING: 'searching',
  COMPLETE: 'complete',
  FAILED: 'failed',
});
