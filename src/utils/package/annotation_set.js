import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {createFormatError} from '../errors';
import {DRAWING_TOOLS} from '../ink/tools';
import {
  allowMissing,
  assertFields,
  isDateTime,
  isNonEmptyString,
  isNonNegativeInteger,
  isObject,
  isString,
  isVersionVector,
  parseJson,
} from '../validation';
import {PackagePart} from './entries';

// In page points. Far above the widest tool, and about the width of A4.
const MAX_STROKE_WIDTH = 600;

// Beyond any real count of saves, and low enough that more saves stay valid.
const MAX_REVISION = 2 ** 32;

function isFraction(value) {
  return typeof value === 'number' && value >= 0 && value <= 1;
}

const POINT_RULES = {
  x: isFraction,
  y: isFraction,
  pressure: isFraction,
  t: Number.isFinite,
};

const STROKE_RULES = {
  id: isNonEmptyString,
  documentId: isNonEmptyString,
  // A page beyond pageCount is valid: another engine can paginate differently.
  pageIndex: isNonNegativeInteger,
  tool: value => DRAWING_TOOLS.includes(value),
  color: value => isString(value) && /^#([0-9a-f]{3}){1,2}$/i.test(value),
  width: value =>
    typeof value === 'number' && value > 0 && value <= MAX_STROKE_WIDTH,
  opacity: isFraction,
  points: value => Array.isArray(value) && value.length > 0,
  createdAt: isDateTime,
};

const ANNOTATION_SET_RULES = {
  documentId: isNonEmptyString,
  strokes: Array.isArray,
  revision: isNonNegativeInteger,
  updatedAt: isDateTime,
  deviceId: isNonEmptyString,
  versionVector: allowMissing(isVersionVector),
  bookmarks: allowMissing(
    value => Array.isArray(value) && value.every(isNonNegativeInteger),
  ),
  engineVersion: allowMissing(isString),
  pageTextHashes: allowMissing(
    value => isObject(value) && Object.values(value).every(isString),
  ),
};

function assertStroke(stroke, strokeIndex) {
  const strokeName = `strokes[${strokeIndex}]`;
  assertFields(strokeName, stroke, STROKE_RULES);
  stroke.points.forEach((point, pointIndex) =>
    assertFields(`${strokeName}.points[${pointIndex}]`, point, POINT_RULES),
  );
}

export function assertAnnotationSet(annotationSet) {
  assertFields('annotations', annotationSet, ANNOTATION_SET_RULES);
  const {strokes} = annotationSet;
  strokes.forEach(assertStroke);
  const idCount = new Set(strokes.map(stroke => stroke.id)).size;
  if (idCount !== strokes.length) {
    throw createFormatError(
      `${strokes.length} strokes have only ${idCount} distinct ids`,
    );
  }
}

/** Validates annotations.json, and fills in the optional fields. */
export function parseAnnotationSet(text) {
  const annotationSet = parseJson(PackagePart.ANNOTATIONS.name, text);
  assertAnnotationSet(annotationSet);
  const {deviceId, revision, versionVector, bookmarks} = annotationSet;
  return {
    ...annotationSet,
    revision: Math.min(revision, MAX_REVISION),
    versionVector: versionVector ?? {[deviceId]: revision},
    bookmarks: sortBy(uniq(bookmarks)),
    engineVersion: annotationSet.engineVersion ?? null,
    pageTextHashes: annotationSet.pageTextHashes ?? {},
  };
}
