/** The two timers that start a sync: one after a local change, one to poll. */
export default class SyncScheduler {
  #runSync;
  #changeTimer = null;
  #pollTimer = null;

  constructor(runSync) {
    this.#runSync = runSync;
  }

  /** Each further change restarts the delay. */
  scheduleAfterChange(delayMs) {
    clearTimeout(this.#changeTimer);
    this.#changeTimer = setTimeout(() => {
      this.#changeTimer = null;
      this.#runSync();
    }, delayMs);
  }

  /** A poll is skipped during a series of changes, whose end starts a sync. */
  schedulePoll(delayMs) {
    clearTimeout(this.#pollTimer);
    this.#pollTimer = setTimeout(() => {
      if (this.#changeTimer === null) {
        this.#runSync();
      }
    }, delayMs);
  }

  clearTimers() {
    clearTimeout(this.#changeTimer);
    clearTimeout(this.#pollTimer);
    this.#changeTimer = null;
  }
}
