import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

// Korean authors type U+2024 as a middle dot, and NFKC would make it a period.
const ONE_DOT_LEADER = /\u2024/g;

// Normalization keeps the length of ASCII, Hanja and complete Hangul syllables.
const UNSTABLE_RUN = /[^\n -~\u4E00-\u9FFF가-힣]+/g;

// A character with the marks and jamo that NFKC may compose with it.
const CLUSTER = /[^][\p{M}\u1160-\u11FF\u3131-\u318E\uFF9E-\uFFDC]*/gu;

/** Folds case, composes Hangul, and expands ㈜, ①, ㎡ and ligatures. */
export function normalizeText(text) {
  return text.replace(ONE_DOT_LEADER, '·').normalize('NFKC').toLowerCase();
}

/**
 * Lists the clusters of `text` whose length normalizeText changes. Between
 * them, normalized and original offsets advance together.
 *
 * @returns {{start, end, normalizedStart, normalizedEnd}[]}
 */
export function findLengthChanges(text) {
  const changes = [];
  let shift = 0;
  for (const {0: run, index} of text.matchAll(UNSTABLE_RUN)) {
    // The run may begin with a mark that belongs to the preceding character.
    let start = Math.max(0, index - 1);
    const clusters = text.slice(start, index + run.length).match(CLUSTER);
    for (const cluster of clusters) {
      const end = start + cluster.length;
      const growth = normalizeText(cluster).length - cluster.length;
      if (growth !== 0) {
        const normalizedStart = start + shift;
        shift += growth;
        changes.push({start, end, normalizedStart, normalizedEnd: end + shift});
      }
      start = end;
    }
  }
  return changes;
}

/** Returns the original range that produced one unit of the normalized text. */
export function getSourceRange(lengthChanges, normalizedOffset) {
  const nextChangeIndex = sortedLastIndexBy(
    lengthChanges,
    {normalizedStart: normalizedOffset},
    'normalizedStart',
  );
  const change = lengthChanges[nextChangeIndex - 1];
  if (change && normalizedOffset < change.normalizedEnd) {
    return change;
  }
  const shift = change ? change.normalizedEnd - change.end : 0;
  return {start: normalizedOffset - shift, end: normalizedOffset - shift + 1};
}
