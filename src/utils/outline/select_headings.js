import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import {
  getTextAfterMarker,
  hasHeadingStyle,
  isEmphasized,
  isHeavy,
  isLarger,
  isBelowBodySize,
  isStandardTitle,
  isTitleText,
} from './heading_signals';
import {hasMarker, MarkerKind} from './markers';

/** The share of a series that decides for all of its members. */
const MAJORITY_RATIO = 0.6;

/** Above 2/3, to reject the three items of a letter, of which two are short. */
const PLAIN_MAJORITY_RATIO = 0.7;

/** Characters. Without emphasis, only a title this short differs from an item. */
const MAX_PLAIN_TITLE_LENGTH = 30;
const MAX_BULLET_TITLE_LENGTH = 20;
const MAX_UNNUMBERED_TITLE_LENGTH = 40;
const MAX_LABEL_LENGTH = 90;

/** Characters. Weaker evidence needs more text under the heading. */
const MIN_SECTION_LENGTH = {emphasized: 1, plain: 30, unnumbered: 50};
const MAX_MEASURED_BLOCK_COUNT = 8;

/** Text this much larger than the body needs no other emphasis. */
const DISPLAY_SIZE_RATIO = 1.25;

/** An attachment starts within this share of the page's height. */
const PAGE_TOP_RATIO = 0.2;

/** Fewer articles are a quotation from a law. */
const MIN_ARTICLE_COUNT = 3;

/** Unlike `1)` or `①`, these number sections more often than list items. */
const SECTION_KINDS = [
  MarkerKind.PART,
  MarkerKind.CHAPTER,
  MarkerKind.SECTION,
  MarkerKind.ROMAN,
  MarkerKind.NUMBER,
  MarkerKind.TWO_NUMBERS,
  MarkerKind.THREE_NUMBERS,
  MarkerKind.SQUARED_NUMBER,
  MarkerKind.HANGUL,
];

/** A bracketed table caption, a form field, or the addressee of a form. */
const CAPTION_OR_FIELD = /^[<(〈《[【]|:|귀 ?[하중]$/;
const ENCLOSURE_COUNT = /\d ?부\.?(?: ?끝\.?)?$/;
const ADDENDA = /^부 ?칙/;

function isMajority(series, predicate, ratio = MAJORITY_RATIO) {
  return series.filter(predicate).length >= series.length * ratio;
}

function isShortTitle(block, maxLength) {
  const text = getTextAfterMarker(block);
  return isTitleText(block) && text.length <= maxLength && !text.includes(':');
}

/** Measures the start of the text between a member and the next one. */
function getSectionLength(series, memberIndex, blocks) {
  const start = series[memberIndex].index + 1;
  const nextIndex = series[memberIndex + 1]?.index ?? blocks.length;
  const end = Math.min(nextIndex, start + MAX_MEASURED_BLOCK_COUNT);
  return sumBy(blocks.slice(start, end), 'text.length');
}

/** Headings have text between them, and list items follow one another. */
function hasSections(series, blocks, minLength) {
  return isMajority(
    series.slice(0, -1),
    (_, index) => getSectionLength(series, index, blocks) >= minLength,
  );
}

/** A single heading has no series to confirm that its number counts. */
function isValidSingleHeading(block) {
  const isOutOfSequence =
    hasMarker(block, MarkerKind.NUMBER) &&
    block.marker.ordinal !== 1 &&
    !block.isBoxed;
  return hasMarker(block, ...SECTION_KINDS) && !isOutOfSequence;
}

/** A numbered title box may also hold a slogan, which is a whole sentence. */
function isNumberedTitle(block) {
  return (
    isTitleText(block) ||
    (block.isBoxed && block.lineCount === 1 && getTextAfterMarker(block) !== '')
  );
}

function selectEmphasizedHeadings(series, blocks) {
  const isAccepted =
    (series.length > 1 || isValidSingleHeading(series[0])) &&
    isMajority(series, isNumberedTitle) &&
    hasSections(series, blocks, MIN_SECTION_LENGTH.emphasized);
  return isAccepted ? series.filter(isNumberedTitle) : [];
}

function selectPlainHeadings(series, blocks) {
  const isAccepted =
    series.length > 1 &&
    hasMarker(series[0], ...SECTION_KINDS) &&
    isMajority(
      series,
      block => isShortTitle(block, MAX_PLAIN_TITLE_LENGTH),
      PLAIN_MAJORITY_RATIO,
    ) &&
    hasSections(series, blocks, MIN_SECTION_LENGTH.plain);
  return isAccepted ? series.filter(isTitleText) : [];
}

function selectNumberedHeadings(series, {blocks, bodyStyle}) {
  if (isMajority(series, block => isBelowBodySize(block, bodyStyle))) {
    return [];
  }
  return isMajority(series, block => isEmphasized(block, bodyStyle))
    ? selectEmphasizedHeadings(series, blocks)
    : selectPlainHeadings(series, blocks);
}

/** A letter ends with `붙임 1. 계획서 1부.` and perhaps `2. ...` under it. */
function isEnclosureList({text, index}, blocks) {
  return ENCLOSURE_COUNT.test(text) || blocks[index + 1]?.marker?.ordinal === 2;
}

/** A label in the middle of running text is a note or a cross-reference. */
function selectLabels(series, {blocks}) {
  const startsPage = ({index, pageIndex, rect, isBoxed}) =>
    rect.y < PAGE_TOP_RATIO &&
    (isBoxed || blocks[index - 1]?.pageIndex !== pageIndex);
  const isTitleBox = ({isBoxed, lines}) => isBoxed && lines.length === 2;
  return series.filter(
    block =>
      block.text.length <= MAX_LABEL_LENGTH &&
      !isEnclosureList(block, blocks) &&
      (startsPage(block) || isTitleBox(block) || ADDENDA.test(block.text)),
  );
}

function selectArticles(series) {
  return series.length >= MIN_ARTICLE_COUNT && series[0].marker.ordinal === 1
    ? series
    : [];
}

/** Most documents use `□` for statements, and some for short titles. */
function selectSquareBullets(series, {blocks, bodyStyle}) {
  const isAccepted =
    series.length > 1 &&
    isEmphasized(series[0], bodyStyle) &&
    isMajority(series, block => isShortTitle(block, MAX_BULLET_TITLE_LENGTH)) &&
    hasSections(series, blocks, MIN_SECTION_LENGTH.plain);
  return isAccepted
    ? series.filter(block => isTitleText(block) && block.lineCount === 1)
    : [];
}

function hasStrongEmphasis(block, bodyStyle) {
  const signals = [
    block.isBoxed,
    isHeavy(block),
    hasHeadingStyle(block),
    isLarger(block, bodyStyle),
    block.fontSize >= bodyStyle.fontSize * DISPLAY_SIZE_RATIO,
  ];
  return !isLarger(bodyStyle, block) && signals.filter(Boolean).length >= 2;
}

/** A style that recurs on several pages, each time with new text under it. */
function selectUnnumberedHeadings(series, {blocks, bodyStyle}) {
  const titles = series.filter(
    (block, index) =>
      hasStrongEmphasis(block, bodyStyle) &&
      isShortTitle(block, MAX_UNNUMBERED_TITLE_LENGTH) &&
      !CAPTION_OR_FIELD.test(block.text) &&
      series[index - 1]?.index !== block.index - 1 &&
      blocks[block.index + 1]?.pageIndex === block.pageIndex &&
      getSectionLength(series, index, blocks) >= MIN_SECTION_LENGTH.unnumbered,
  );
  const distinctTitles = new Set(uniqBy(titles, 'text'));
  if (
    uniqBy(titles, 'pageIndex').length > 1 &&
    isMajority(series, block => distinctTitles.has(block))
  ) {
    return titles;
  }
  return series.filter(
    block => isStandardTitle(block) && isEmphasized(block, bodyStyle),
  );
}

const RULES_BY_MARKER_KIND = {
  [MarkerKind.ATTACHMENT]: selectLabels,
  [MarkerKind.FORM]: selectLabels,
  [MarkerKind.ARTICLE]: selectArticles,
  [MarkerKind.SQUARE_BULLET]: selectSquareBullets,
  [MarkerKind.BULLET]: () => [],
};

/**
 * Returns the members of a series that are headings.
 * @param {{blocks: TextBlock[], bodyStyle: object}} context The whole document.
 */
export function selectHeadings(series, context) {
  const {marker} = series[0];
  if (!marker) {
    return selectUnnumberedHeadings(series, context);
  }
  const applyRule = RULES_BY_MARKER_KIND[marker.kind] ?? selectNumberedHeadings;
  return applyRule(series, context);
}
