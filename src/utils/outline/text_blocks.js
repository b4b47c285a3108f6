import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import {groupConsecutiveItems} from '../collections';
import {isTitleText} from './heading_signals';
import {MarkerKind, parseMarker} from './markers';

/**
 * @typedef {object} TextBlock A paragraph or a table, with the fields of its
 *   longest StyledLine and these:
 * @property {number} index Its index among the blocks of the document.
 * @property {number} pageIndex
 * @property {StyledLine[]} lines
 * @property {?Marker} marker
 * @property {boolean} isBoxed Whether it is a table that holds only a title.
 * @property {boolean} isTableBody Whether it is any other table.
 */

/** A title table may have empty rows that draw rules above and below. */
const MAX_TITLE_TABLE_ROW_COUNT = 5;

/** Shares of the page's width. Running text this far right is a second column. */
const SECOND_COLUMN = {minLeft: 0.48, minWidth: 0.25};

/** A numeral that is this much larger than the text beside it is decoration. */
const MAX_MARKER_SIZE_RATIO = 3;

/** A running header repeats within this many pages: odd and even ones differ. */
const RUNNING_HEADER_PAGE_DISTANCE = 2;

function isLoneMarker({text}) {
  const marker = parseMarker(text);
  return marker?.length === text.length && marker.kind !== MarkerKind.BULLET;
}

/** A number and its title are often separate cells, text boxes or paragraphs. */
function isTitleOfMarker(line, markerLine) {
  return (
    isLoneMarker(markerLine) &&
    !parseMarker(line.text) &&
    isTitleText(line) &&
    markerLine.fontSize < line.fontSize * MAX_MARKER_SIZE_RATIO
  );
}

function continuesGroup([first, second], line) {
  return first.table || line.table
    ? first.table?.id === line.table?.id
    : !second && isTitleOfMarker(line, first);
}

/** A title table may hold a subtitle under its numbered title. */
function removeSubtitle(lines) {
  const [first] = lines;
  const hasSubtitle =
    lines.length === 2 &&
    !isLoneMarker(first) &&
    parseMarker(first.text)?.ordinal > 0;
  return hasSubtitle ? [first] : lines;
}

/** One paragraph, or a marker's cell and a title of up to two paragraphs. */
function isTitleTable(lines) {
  const {isNested, rowCount} = lines[0].table;
  const maxLineCount = isLoneMarker(lines[0]) ? 3 : 1;
  return (
    !isNested &&
    rowCount <= MAX_TITLE_TABLE_ROW_COUNT &&
    lines.length <= maxLineCount
  );
}

function createBlock(lines, pageIndex) {
  const [first] = lines;
  const isBoxed = Boolean(first.table) && isTitleTable(lines);
  const isTableBody = Boolean(first.table) && !isBoxed;
  return {
    ...maxBy(lines, 'text.length'),
    text: lines.map(({text}) => text).join(' '),
    rect: first.rect,
    marker: isTableBody ? null : parseMarker(first.text),
    lines,
    pageIndex,
    isBoxed,
    isTableBody,
  };
}

/** The engine lists floating boxes last. With one column, the position tells. */
function sortPageBlocks(blocks) {
  const hasSecondColumn = blocks.some(
    ({table, rect, lineCount}) =>
      !table &&
      lineCount > 1 &&
      rect.x > SECOND_COLUMN.minLeft &&
      rect.w > SECOND_COLUMN.minWidth,
  );
  return hasSecondColumn ? blocks : sortBy(blocks, 'rect.y');
}

/** Catches the headers that a master page or a repeated table puts in the body. */
function removeRunningHeaders(pages) {
  const getKey = ({rect, text}) => `${rect.y.toFixed(2)} ${text}`;
  const keysByPage = pages.map(blocks => new Set(blocks.map(getKey)));
  return pages.map((blocks, pageIndex) => {
    const startIndex = Math.max(0, pageIndex - RUNNING_HEADER_PAGE_DISTANCE);
    const previousKeys = keysByPage.slice(startIndex, pageIndex);
    return blocks.filter(
      block => !previousKeys.some(keys => keys.has(getKey(block))),
    );
  });
}

/**
 * @param {StyledLine[][]} pages
 * @returns {TextBlock[]} The blocks of all pages, in reading order.
 */
export function createTextBlocks(pages) {
  const blocksByPage = pages.map((lines, pageIndex) =>
    sortPageBlocks(
      groupConsecutiveItems(lines, continuesGroup)
        .map(removeSubtitle)
        .map(group => createBlock(group, pageIndex)),
    ),
  );
  return removeRunningHeaders(blocksByPage)
    .flat()
    .map((block, index) => ({...block, index}));
}
