function isSameDay(first, second) {
  return first.toDateString() === second.toDateString();
}

/**
 * Chooses how to show `date`, by the calendar of the tablet's time zone.
 *
 * @returns {'today' | 'yesterday' | 'thisYear' | 'otherYear'}
 */
export function getDateLabelKey(date, now) {
  const yesterday = new Date(now);
  yesterday.setDate(now.getDate() - 1);
  if (isSameDay(date, now)) {
    return 'today';
  }
  if (isSameDay(date, yesterday)) {
    return 'yesterday';
  }
  return date.getFullYear() === now.getFullYear() ? 'thisYear' : 'otherYear';
}
