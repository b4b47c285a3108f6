import sortBy from 'lodash/sortBy';

/**
 * Everything about a document that changes after its import.
 *
 * @typedef {object} DocumentVersion
 * @property {string} title
 * @property {object} annotationSet The fields of `createEmptyVersion`, and any
 *   that a later release added.
 * @property {object} manifestExtras Manifest fields that this release does not
 *   know.
 */

/** @returns {DocumentVersion} */
export function createEmptyVersion({documentId, title, deviceId}) {
  return {
    title,
    manifestExtras: {},
    annotationSet: {
      documentId,
      strokes: [],
      revision: 0,
      updatedAt: new Date().toISOString(),
      deviceId,
      versionVector: {},
      engineVersion: null,
      pageTextHashes: {},
      bookmarks: [],
    },
  };
}

/** Returns a copy of `version` that belongs to another document. */
export function reassignVersion(version, documentId) {
  const strokes = version.annotationSet.strokes.map(stroke => ({
    ...stroke,
    documentId,
  }));
  return assignSetFields(version, {documentId, strokes});
}

/** @returns {Map<number, object[]>} The strokes of each page, in their order. */
export function groupStrokesByPage(strokes) {
  const pages = new Map();
  for (const stroke of strokes) {
    if (!pages.has(stroke.pageIndex)) {
      pages.set(stroke.pageIndex, []);
    }
    pages.get(stroke.pageIndex).push(stroke);
  }
  return pages;
}

/**
 * Splits a version into `pages` (see `groupStrokesByPage`) and `header`, which
 * is the version without its strokes.
 */
export function splitVersion(version) {
  const {strokes, ...annotationSet} = version.annotationSet;
  return {
    header: {...version, annotationSet},
    pages: groupStrokesByPage(strokes),
  };
}

/** The inverse of `splitVersion`. Strokes are ordered by page. */
export function joinVersion({header, pages}) {
  const strokes = sortBy([...pages.keys()]).flatMap(pageIndex =>
    pages.get(pageIndex),
  );
  return assignSetFields(header, {strokes});
}

/** Returns a copy of a version or header with `fields` in its annotationSet. */
export function assignSetFields(version, fields) {
  return {...version, annotationSet: {...version.annotationSet, ...fields}};
}
