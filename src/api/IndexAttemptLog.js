const STORAGE_KEY = 'search-index-attempts';

/** A document that fails in this many launches is no longer indexed. */
const MAX_ATTEMPT_COUNT = 3;

/**
 * Counts the attempts to index each content hash. An attempt is recorded before
 * it starts, so a process termination during indexing also counts as a failure.
 */
export default class IndexAttemptLog {
  attemptCounts = {};

  constructor({keyValueStore, pageRenderer}) {
    this.keyValueStore = keyValueStore;
    this.cacheVersion = pageRenderer.cacheVersion;
  }

  /** Resolves to the hashes that reached MAX_ATTEMPT_COUNT with this engine build. */
  async loadFailedHashes() {
    const record = JSON.parse(await this.keyValueStore.getItem(STORAGE_KEY));
    if (record?.cacheVersion === this.cacheVersion) {
      this.attemptCounts = record.attemptCounts;
    }
    return Object.keys(this.attemptCounts).filter(
      contentHash => this.attemptCounts[contentHash] >= MAX_ATTEMPT_COUNT,
    );
  }

  addAttempt(contentHash) {
    const attemptCount = this.attemptCounts[contentHash] ?? 0;
    this.attemptCounts[contentHash] = attemptCount + 1;
    return this.saveRecord();
  }

  clearAttempts(contentHash) {
    delete this.attemptCounts[contentHash];
    return this.saveRecord();
  }

  saveRecord() {
    const {cacheVersion, attemptCounts} = this;
    return this.keyValueStore.setItem(
      STORAGE_KEY,
      JSON.stringify({cacheVersion, attemptCounts}),
    );
  }
}
