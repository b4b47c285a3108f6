import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

/** Drops what differs between copies of the same ink: documentId and order. */
function normalizeStrokes(strokes) {
  return sortBy(strokes, 'id').map(stroke => ({...stroke, documentId: null}));
}

/** Whether two AnnotationSets hold the same strokes and bookmarks. */
export function hasSameAnnotations(first, second) {
  return (
    first.strokes.length === second.strokes.length &&
    isEqual(first.bookmarks, second.bookmarks) &&
    isEqual(normalizeStrokes(first.strokes), normalizeStrokes(second.strokes))
  );
}

/** Whether two DocumentVersions look the same to the user. */
export function hasSameContent(first, second) {
  return (
    first.title === second.title &&
    hasSameAnnotations(first.annotationSet, second.annotationSet)
  );
}
