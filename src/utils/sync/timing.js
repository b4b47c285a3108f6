import {MINUTE_MS, SECOND_MS} from '../units';

/** Drives send no change events. An idle run costs one listing. */
export const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** An upload carries the whole original, so it waits for a pause in writing. */
export const WRITING_PAUSE_MS = 10 * SECOND_MS;

/** Joins the changes of one Library action, such as importing several files. */
export const LIBRARY_CHANGE_DELAY_MS = SECOND_MS;

/** An invalid package may be another tablet's upload that is still arriving. */
export const INVALID_PACKAGE_TIMEOUT_MS = 5 * MINUTE_MS;

export const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Doubles with each consecutive failure. */
export function getRetryDelayMs(failureCount) {
  const delayMs = MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_RETRY_DELAY_MS);
}
