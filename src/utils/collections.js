import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

/** Compares two arrays item by item, by identity. */
export function hasSameItems(first, second) {
  if (first.length !== second.length) {
    return false;
  }
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) {
      return false;
    }
  }
  return true;
}

/** Splits `items` into runs. `continuesGroup(group, item)` extends the last one. */
export function groupConsecutiveItems(items, continuesGroup) {
  const groups = [];
  for (const item of items) {
    const group = groups[groups.length - 1];
    if (group && continuesGroup(group, item)) {
      group.push(item);
    } else {
      groups.push([item]);
    }
  }
  return groups;
}

/** Returns the value with the largest total weight. `items` must not be empty. */
export function getDominantValue(items, getValue, getWeight) {
  const groups = Object.values(groupBy(items, getValue));
  return getValue(maxBy(groups, group => sumBy(group, getWeight))[0]);
}
