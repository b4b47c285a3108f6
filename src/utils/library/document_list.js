import once from 'lodash/once';
import {DOCUMENT_FORMATS, DocumentFormat} from '../files/formats';

const FILTER_FORMATS = {
  all: DOCUMENT_FORMATS,
  korean: [DocumentFormat.HWP, DocumentFormat.HWPX],
  pdf: [DocumentFormat.PDF],
};

// One shared instance: `localeCompare` builds a collator for each call on Android.
const getCollator = once(() => new Intl.Collator('ko', {numeric: true}));

/** ISO date-times in UTC sort as text. */
function compareNewestFirst(first, second) {
  if (first === second) {
    return 0;
  }
  return first > second ? -1 : 1;
}

/** An import counts as a use, so that a new document is listed first. */
function getLastUsedAt({lastOpenedAt, importedAt}) {
  return lastOpenedAt ?? importedAt;
}

const COMPARATORS = {
  recent: (a, b) => compareNewestFirst(getLastUsedAt(a), getLastUsedAt(b)),
  name: (a, b) => getCollator().compare(a.title, b.title),
  added: (a, b) => compareNewestFirst(a.importedAt, b.importedAt),
};

export const FILTER_NAMES = Object.keys(FILTER_FORMATS);
export const SORT_NAMES = Object.keys(COMPARATORS);

export function matchesFilter({format}, filterName) {
  return FILTER_FORMATS[filterName].includes(format);
}

export function filterDocuments(documents, filterName) {
  return documents.filter(document => matchesFilter(document, filterName));
}

export function sortDocuments(documents, sortName) {
  return [...documents].sort(COMPARATORS[sortName]);
}

/** From 0, never opened, to 1, on the last page. */
export function getReadingProgress({lastOpenedAt, lastPageIndex, pageCount}) {
  return lastOpenedAt ? Math.min(1, (lastPageIndex + 1) / pageCount) : 0;
}
