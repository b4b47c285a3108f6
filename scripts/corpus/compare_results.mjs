// The app lists deeper outline entries at this level.
const MAX_OUTLINE_LEVEL = 6;

// `expected.headings` covers the top two levels.
const MAX_HEADING_LEVEL = 2;

function normalizeTitle(title) {
  return title.replace(/^[^\p{L}\p{N}]+|\s/gu, '');
}

function isSameHeading(first, second) {
  return (
    first.pageIndex === second.pageIndex &&
    normalizeTitle(first.title) === normalizeTitle(second.title)
  );
}

function compareValue(name, actual, expected) {
  return expected === undefined || actual === expected
    ? []
    : [`${name} is ${actual}, expected ${expected}`];
}

/** The app ignores Korean spacing, so it may find more pages than expected. */
function compareSearch(actual, expected = []) {
  return expected.flatMap(({query, pageIndexes}, index) =>
    pageIndexes
      .filter(pageIndex => !actual[index].pageIndexes.includes(pageIndex))
      .map(pageIndex => `query "${query}" misses pageIndex ${pageIndex}`),
  );
}

function compareOutline(actual, {entryCount, sampleEntries = []} = {}) {
  const hasEntry = expected =>
    actual.some(
      entry =>
        isSameHeading(entry, expected) &&
        entry.level === Math.min(expected.level, MAX_OUTLINE_LEVEL),
    );
  return [
    ...compareValue('outline entryCount', actual.length, entryCount),
    ...sampleEntries
      .filter(entry => !hasEntry(entry))
      .map(entry => `outline misses ${JSON.stringify(entry)}`),
  ];
}

/** Returns {message, isKnown} for each difference from a manifest entry. */
export function findDifferences(actual, {expected, tags = []}) {
  const toDifferences = (messages, knownTag) =>
    messages.map(message => ({message, isKnown: tags.includes(knownTag)}));

  if (actual.result !== expected.result) {
    return toDifferences(
      compareValue('result', actual.result, expected.result),
    );
  }
  return [
    ...toDifferences(
      compareValue('pageCount', actual.pageCount, expected.pageCount),
      'engine-page-count-mismatch',
    ),
    ...toDifferences(
      compareSearch(actual.search, expected.search),
      'engine-search-mismatch',
    ),
    ...toDifferences(compareOutline(actual.outline, expected.outline)),
  ];
}

/** Pairs each expected heading with at most one entry of `outline`. */
export function matchHeadings(outline, expectedHeadings) {
  const extra = outline.filter(({level}) => level <= MAX_HEADING_LEVEL);
  const matched = [];
  const missing = [];
  for (const heading of expectedHeadings) {
    const index = extra.findIndex(entry => isSameHeading(entry, heading));
    if (index >= 0) {
      matched.push(...extra.splice(index, 1));
    } else {
      missing.push(heading);
    }
  }
  return {matched, missing, extra};
}

/** Combines results of matchHeadings. */
export function scoreHeadings(results) {
  const getCount = key => results.flatMap(result => result[key]).length;
  const matchCount = getCount('matched');
  return {
    recall: matchCount / (matchCount + getCount('missing')),
    precision: matchCount / (matchCount + getCount('extra')),
  };
}
