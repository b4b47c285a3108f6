import {detectHeadings} from '../../src/utils/outline/detect_headings';

export const BOLD = {isBold: true};
export const LARGE = {fontSize: 18, isBold: true};

/** A 12 pt line of the body, unless `fields` differ. */
export function createLine(text, fields) {
  return {
    text,
    lineCount: 1,
    fontSize: 12,
    isBold: false,
    fontName: '바탕',
    styleName: '바탕글',
    isPageMargin: false,
    table: null,
    ...fields,
  };
}

let paragraphCount = 0;

/** Running text that differs from every other paragraph. */
export function createParagraph() {
  paragraphCount++;
  const text = `마을 도서관은 ${paragraphCount}번째 달에도 주민이 쉽게 찾아와 책을 읽고 이웃과 이야기를 나눌 수 있도록 문을 엽니다.`;
  return createLine(text, {lineCount: 3});
}

/** `rows` holds the text of each cell. */
export function createTable(rows, fields) {
  const table = {
    id: rows.join(),
    rowCount: rows.length,
    columnCount: rows[0].length,
    isNested: false,
  };
  return rows.flat().map(text => createLine(text, {...fields, table}));
}

/** A heading candidate and a paragraph under it. */
export function createSection(title, fields) {
  return [createLine(title, fields), createParagraph()];
}

/** Stacks the lines of a page, given in nested arrays, from its top. */
export function layOutPage(lines) {
  return lines.flat().map((line, index) => ({
    rect: {x: 0.1, y: 0.1 + index * 0.04, w: 0.8, h: 0.02},
    ...line,
  }));
}

/** Returns `[level, title, pageIndex]` for pages followed by a last, plain one. */
export function listHeadings(...pages) {
  const entries = detectHeadings(
    [...pages, [createParagraph()]].map(layOutPage),
  );
  return entries.map(({level, title, pageIndex}) => [level, title, pageIndex]);
}
