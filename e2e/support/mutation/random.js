import {createHash} from 'node:crypto';
import groupBy from 'lodash/groupBy';

/** Random choices that depend on `seed` alone. */
export function createRandom(seed) {
  let drawCount = 0;

  function pickIndex(length) {
    drawCount += 1;
    const digest = createHash('sha256').update(`${seed}/${drawCount}`).digest();
    return digest.readUInt32LE() % length;
  }

  function pickItem(items) {
    return items[pickIndex(items.length)];
  }

  /** Each kind is equally likely, so one page size is not lost among 1,000 lines. */
  function pickItemByKind(items, getKind) {
    return pickItem(pickItem(Object.values(groupBy(items, getKind))));
  }

  return {pickIndex, pickItem, pickItemByKind};
}
