import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import {MAX_OUTLINE_LEVEL} from '../limits';
import {getBodyLines} from './body_lines';
import {clearContentsPages} from './contents_pages';
import {nestHeadings} from './heading_levels';
import {groupIntoSeries} from './heading_series';
import {
  getBodyStyle,
  getTextAfterMarker,
  isLabel,
  isLarger,
  isTitleText,
} from './heading_signals';
import {hasMarker, MarkerKind} from './markers';
import {selectHeadings} from './select_headings';
import {createTextBlocks} from './text_blocks';

/** Hancom's own symbols, which the app's font cannot show. */
const PRIVATE_USE_CHARACTERS = /\p{Co}/gu;

/** A remark such as `(제3조 관련)` or `<개정 2024. 1. 2.>`. */
const REMARKS = /\([^)]*\)|<[^>]*>/g;

/** How many blocks after a bare label may hold the title of the attachment. */
const LABEL_TITLE_DISTANCE = 2;

/** A longer form is a template for a report, and has real headings. */
const MAX_FORM_PAGE_COUNT = 5;

/** The last of five choices, or the score of a question. */
const EXAM_QUESTION_END = /^(?:[①-④].*)?⑤|\[\d(?:\.\d)? ?점\]$/;
const QUESTION = /\?|시오/;

/** An exam has a question and its choices or score on every page, on average. */
function isExam(blocks, pageCount) {
  return [EXAM_QUESTION_END, QUESTION].every(
    pattern =>
      blocks.filter(({text}) => pattern.test(text)).length >= pageCount,
  );
}

function findLabelTitle(label, blocks) {
  const lines = blocks
    .slice(label.index + 1, label.index + 1 + LABEL_TITLE_DISTANCE)
    .filter(({pageIndex, marker}) => pageIndex === label.pageIndex && !marker)
    .flatMap(block => block.lines)
    .filter(line => isTitleText(line) && isLarger(line, label));
  return maxBy(lines, 'fontSize')?.text ?? '';
}

function getTitle(heading, blocks) {
  if (hasMarker(heading, MarkerKind.ARTICLE)) {
    return heading.text.slice(0, heading.marker.length);
  }
  const isBareLabel =
    isLabel(heading) &&
    getTextAfterMarker(heading).replace(REMARKS, '').trim() === '';
  const title = isBareLabel
    ? `${heading.text} ${findLabelTitle(heading, blocks)}`
    : heading.text;
  return title.replace(PRIVATE_USE_CHARACTERS, '').trim();
}

function getLetters(heading) {
  return heading?.title.replace(/[^\p{L}\p{N}]/gu, '') ?? '';
}

/** A divider page, a banner or an announcement repeats an adjacent heading. */
function isRepetition(heading, previous, next) {
  const letters = getLetters(heading);
  if (heading.marker) {
    return letters === getLetters(isLabel(heading) ? next : previous);
  }
  return (
    getLetters(previous).endsWith(letters) ||
    (Boolean(next?.marker) && getLetters(next).endsWith(letters))
  );
}

/** A file that holds one part or annex of a larger work starts with its name. */
function isDocumentTitle(heading, index) {
  return (
    index === 0 &&
    heading.index <= 1 &&
    heading.series.length === 1 &&
    hasMarker(heading, MarkerKind.ATTACHMENT, MarkerKind.PART)
  );
}

/** The numbered lines of a form are its fields. */
function removeFormFields(headings) {
  const findForm = ({ancestors}) =>
    ancestors.find(ancestor => hasMarker(ancestor, MarkerKind.FORM));
  const longForms = new Set(
    headings
      .filter(
        heading =>
          heading.pageIndex - findForm(heading)?.pageIndex >=
          MAX_FORM_PAGE_COUNT,
      )
      .map(findForm),
  );
  return headings.filter(
    heading => !findForm(heading) || longForms.has(findForm(heading)),
  );
}

function findHeadings(blocks) {
  const context = {blocks, bodyStyle: getBodyStyle(blocks)};
  const headings = groupIntoSeries(blocks)
    .map(series => selectHeadings(series, context))
    .flatMap(series =>
      series.map(block => ({...block, series, title: getTitle(block, blocks)})),
    );
  return sortBy(headings, 'index').filter(
    (heading, index, list) =>
      !isDocumentTitle(heading, index) &&
      !isRepetition(heading, list[index - 1], list[index + 1]),
  );
}

/**
 * Finds the headings that an author typed as ordinary paragraphs or tables.
 * docs/headings.md describes the rules.
 *
 * @param {StyledLine[][]} pages
 * @returns {TocEntry[]}
 */
export function detectHeadings(pages) {
  const blocks = createTextBlocks(getBodyLines(clearContentsPages(pages)));
  if (pages.length < 2 || blocks.length === 0 || isExam(blocks, pages.length)) {
    return [];
  }
  const entries = removeFormFields(nestHeadings(findHeadings(blocks)))
    .map(({title, ancestors, pageIndex}) => ({
      title,
      level: ancestors.length + 1,
      pageIndex,
    }))
    .filter(({level}) => level <= MAX_OUTLINE_LEVEL);
  return entries.length > 1 ? entries : [];
}
