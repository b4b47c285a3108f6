import findLastIndex from 'lodash/findLastIndex';
import last from 'lodash/last';
import {getStyleKey, isNumbered} from './heading_series';
import {isLabel, isStandardTitle} from './heading_signals';
import {hasMarker, MarkerKind} from './markers';

/** These divide a whole document, however small they are printed. */
const DIVISION_KINDS = [
  MarkerKind.PART,
  MarkerKind.CHAPTER,
  MarkerKind.SECTION,
  MarkerKind.ROMAN,
];

/** The conventional order of numbering in Korean documents, outermost first. */
const NUMBERING_ORDER = [
  ...DIVISION_KINDS,
  MarkerKind.ARTICLE,
  MarkerKind.NUMBER,
  MarkerKind.TWO_NUMBERS,
  MarkerKind.THREE_NUMBERS,
  MarkerKind.FOUR_NUMBERS,
  MarkerKind.HANGUL,
  MarkerKind.NUMBER_WITH_PARENTHESIS,
  MarkerKind.HANGUL_WITH_PARENTHESIS,
];

/** Points. A box raises a heading above an unboxed one of the next size. */
const BOX_SIZE_INCREMENT = 1.5;

function getEffectiveSize({fontSize, isBoxed}) {
  return Math.round(fontSize) + (isBoxed ? BOX_SIZE_INCREMENT : 0);
}

function isDivision(heading) {
  return hasMarker(heading, ...DIVISION_KINDS);
}

function isOutsideBody(heading) {
  return isLabel(heading) || isStandardTitle(heading);
}

function isContinuedAfter({series}, heading) {
  return last(series).index > heading.index;
}

/** Whether `heading` looks like a lower level than `other`. */
function isSubordinate(heading, other) {
  if (isDivision(heading) !== isDivision(other)) {
    return isDivision(other);
  }
  const order = NUMBERING_ORDER.indexOf(heading.marker?.kind);
  const otherOrder = NUMBERING_ORDER.indexOf(other.marker?.kind);
  const difference = getEffectiveSize(heading) - getEffectiveSize(other);
  if (order < 0 || otherOrder < 0) {
    const isNumberAfterBullet =
      hasMarker(heading, MarkerKind.NUMBER) &&
      hasMarker(other, MarkerKind.SQUARE_BULLET);
    return difference < 0 || (difference === 0 && !isNumberAfterBullet);
  }
  return order > otherOrder || (difference < 0 && !isDivision(heading));
}

/** Whether `heading`, which has no open sibling, is in the section of `parent`. */
function isInSection(heading, parent) {
  // Whatever lies between sections 1 and 2 is part of section 1.
  if (
    isNumbered(parent) &&
    isContinuedAfter(parent, heading) &&
    !isDivision(heading)
  ) {
    return true;
  }
  if (isOutsideBody(heading)) {
    return false;
  }
  return isLabel(parent) || isSubordinate(heading, parent);
}

/** A sibling is in the same series, or in an ended one of the same style. */
function findSiblingDepth(heading, openHeadings) {
  const depth = findLastIndex(
    openHeadings,
    ({series}) => series === heading.series,
  );
  const isPredecessor = other =>
    isDivision(heading)
      ? hasMarker(other, heading.marker.kind)
      : getStyleKey(other) === getStyleKey(heading) &&
        !isContinuedAfter(other, heading);
  return depth >= 0 ? depth : findLastIndex(openHeadings, isPredecessor);
}

function getDepth(heading, openHeadings, topLevelStyles) {
  // In a bundle of reports, the next report follows the attachments of the last.
  if (isDivision(heading) && topLevelStyles.has(getStyleKey(heading))) {
    return 0;
  }
  const siblingDepth = findSiblingDepth(heading, openHeadings);
  return siblingDepth >= 0
    ? siblingDepth
    : findLastIndex(openHeadings, parent => isInSection(heading, parent)) + 1;
}

/** Adds `ancestors` to headings that are in reading order and have a `series`. */
export function nestHeadings(headings) {
  const topLevelStyles = new Set();
  let openHeadings = [];
  return headings.map(heading => {
    const ancestors = openHeadings.slice(
      0,
      getDepth(heading, openHeadings, topLevelStyles),
    );
    openHeadings = [...ancestors, heading];
    topLevelStyles.add(getStyleKey(openHeadings[0]));
    return {...heading, ancestors};
  });
}
