import {DAY_MS, HOUR_MS, MINUTE_MS} from '../units';

// From the largest unit to the smallest.
const UNIT_DURATIONS_MS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
];

/** Rounds down to whole units. Under a minute, the unit is `now`. */
export function roundElapsedTime(elapsedMs) {
  const unitDuration = UNIT_DURATIONS_MS.find(
    ([, unitMs]) => elapsedMs >= unitMs,
  );
  if (!unitDuration) {
    return {unit: 'now', count: 0};
  }
  const [unit, unitMs] = unitDuration;
  return {unit, count: Math.floor(elapsedMs / unitMs)};
}
