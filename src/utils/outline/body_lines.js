import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

/** Points. Larger text in a margin is a title that overflowed the body. */
const MAX_MARGIN_FONT_SIZE = 15;

/** A paragraph across this share of the page's width is running text. */
const WIDE_LINE_RATIO = 0.65;
const MIN_FRAME_LINE_COUNT = 10;

/** Frames count only where they hold this many times the text outside tables. */
const MIN_FRAME_TEXT_FACTOR = 3;

const getTextLength = lines => sumBy(lines, 'text.length');

function isFrame(tableLines) {
  const wideLines = tableLines.filter(({rect}) => rect.w > WIDE_LINE_RATIO);
  return (
    tableLines.length >= MIN_FRAME_LINE_COUNT &&
    getTextLength(wideLines) > getTextLength(tableLines) / 2
  );
}

/** Some authors type a whole document into a table that only frames the page. */
function unwrapFrames(pages) {
  const lines = pages.flat();
  const tables = groupBy(
    lines.filter(({table}) => table && !table.isNested),
    'table.id',
  );
  const framedLines = Object.values(tables).filter(isFrame).flat();
  const unframedLength = getTextLength(lines.filter(({table}) => !table));
  if (getTextLength(framedLines) <= unframedLength * MIN_FRAME_TEXT_FACTOR) {
    return pages;
  }
  const framedLineSet = new Set(framedLines);
  const getTable = line =>
    line.table && !framedLineSet.has(line)
      ? {...line.table, isNested: false}
      : null;
  return pages.map(page =>
    page.map(line => ({...line, table: getTable(line)})),
  );
}

/** Returns each page's lines without headers, footers, frames and extra spaces. */
export function getBodyLines(pages) {
  return unwrapFrames(
    pages.map(lines =>
      lines
        .filter(
          line => !line.isPageMargin || line.fontSize > MAX_MARGIN_FONT_SIZE,
        )
        .map(line => ({
          ...line,
          text: line.text.normalize('NFC').replace(/\s+/g, ' ').trim(),
        })),
    ),
  );
}
