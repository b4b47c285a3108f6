import {strFromU8, strToU8} from 'fflate';
import {AppError, ErrorCode} from '../../src/utils/errors';

// Real signatures and a real trailer, so that format detection accepts the file.
const SIGNATURES = {
  hwp: [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1],
  pdf: strToU8('%PDF-1.7'),
};
const SIGNATURE_LENGTH = 8;
const TRAILER = '\nstartxref\n0\n%%EOF\n';

const A4_SIZE = {width: 595, height: 842};

// The fixed character grid, in 1/10000 of the page.
const MARGIN = 1000;
const CHARACTER_WIDTH = 200;
const CHARACTER_HEIGHT = 200;
const LINE_PITCH = 300;

/**
 * A file for the fake engine.
 * @param {object} content
 * @param {'hwp' | 'pdf'} content.format
 * @param {string[]} content.pages The text of each page.
 * Optional: `pageSizes`, `outline`, `fontSubstitutions`, `password`,
 * `isProtected`, `annotatedPageIndexes` (pages with the PDF's own annotations),
 * and `links` and `styledLines`, which are indexed by page.
 */
export function createFakeDocumentBytes({format = 'hwp', ...content}) {
  const body = strToU8(`\n${JSON.stringify(content)}${TRAILER}`);
  const bytes = new Uint8Array(SIGNATURE_LENGTH + body.length);
  bytes.set(SIGNATURES[format]);
  bytes.set(body, SIGNATURE_LENGTH);
  return bytes;
}

function parseContent(bytes) {
  try {
    return JSON.parse(
      strFromU8(bytes.subarray(SIGNATURE_LENGTH, -TRAILER.length)),
    );
  } catch (error) {
    throw new AppError(ErrorCode.FILE_UNREADABLE, error.message);
  }
}

export function parseFakeDocument(bytes, password) {
  const content = parseContent(bytes);
  if (content.isProtected) {
    throw new AppError(ErrorCode.DOCUMENT_PROTECTED, 'isProtected is true');
  }
  if (content.password && content.password !== password) {
    throw new AppError(ErrorCode.PASSWORD_REQUIRED, 'password does not match');
  }
  return {
    pageSizes: content.pages.map(() => A4_SIZE),
    outline: [],
    fontSubstitutions: [],
    annotatedPageIndexes: [],
    links: [],
    styledLines: [],
    ...content,
  };
}

/** Each line of `text` is one row of the grid. */
export function createFakeTextLayer(text) {
  const boxes = text
    .split('\n')
    .flatMap((line, lineIndex) => [
      ...(lineIndex > 0 ? [0, 0, 0, 0] : []),
      ...line
        .split('')
        .flatMap((_, columnIndex) => [
          MARGIN + columnIndex * CHARACTER_WIDTH,
          MARGIN + lineIndex * LINE_PITCH,
          CHARACTER_WIDTH,
          CHARACTER_HEIGHT,
        ]),
    ]);
  return {text, boxes};
}
