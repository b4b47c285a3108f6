import inRange from 'lodash/inRange';
import {getUprightEdges} from './direction';
import {getTextLines} from './geometry';
import {isWordBoundary} from './korean_spacing';

// Shorter lines above one another are more often table cells than a paragraph.
const MIN_WRAPPED_LINE_LENGTH = 8;

// A very short second line can end within the first line's indent.
const MAX_INDENT_LENGTH = 1;

// Lines of one paragraph are at most this many line heights apart.
const MAX_LINE_GAP_RATIO = 1.5;

const LIST_MARKER =
  /^(?:[-*·•※ㅇ\u2460-\u24FF\u25A0-\u25FF]|\(?(?:\d[\d.]*|[가-힣])[.)] )/;
const SENTENCE_END = /[.!?:]$/;

// Invisible characters, and private-use symbols that no other app can show.
const UNPRINTABLE_CHARACTERS = /[\u00AD\u200B\uFEFF\uFFFC\p{Co}]/gu;

/** The space below `line` in line heights. It is -1 for a line beside it. */
function getGapRatio(line, nextLine) {
  const {top, bottom} = getUprightEdges(line.rect, line.direction);
  const nextTop = getUprightEdges(nextLine.rect, line.direction).top;
  return (nextTop - bottom) / (bottom - top);
}

/** A line wrapped if the first word of the line below would not have fit. */
function isWrapped(line, nextLine) {
  const edges = getUprightEdges(line.rect, line.direction);
  const nextEdges = getUprightEdges(nextLine.rect, line.direction);
  const characterWidth = (edges.right - edges.left) / line.text.length;
  const [nextWord] = nextLine.text.split(' ');
  return (
    line.text.length >= MIN_WRAPPED_LINE_LENGTH &&
    inRange(getGapRatio(line, nextLine), -0.5, MAX_LINE_GAP_RATIO) &&
    nextEdges.left < edges.right &&
    nextEdges.right > edges.left - MAX_INDENT_LENGTH * characterWidth &&
    nextEdges.right < edges.right + (nextWord.length + 1) * characterWidth &&
    !SENTENCE_END.test(line.text) &&
    !startsListItem(nextLine.text)
  );
}

/** "다." at the start of a line more often ends a sentence than numbers an item. */
function startsListItem(text) {
  return LIST_MARKER.test(text) && !text.startsWith('다.');
}

/** Returns what replaces the break between two visual lines of a PDF. */
function getLineSeparator(pageText, line, nextLine) {
  if (!isWrapped(line, nextLine)) {
    const isSameRow = Math.round(getGapRatio(line, nextLine)) === -1;
    return isSameRow ? ' ' : '\n';
  }
  if (/[가-힣\d·)]$/.test(line.text) && /^[가-힣]/.test(nextLine.text)) {
    const hasTrailingSpace = pageText.startsWith(' \n', line.end);
    return hasTrailingSpace ||
      isWordBoundary(line.text, nextLine.text, pageText)
      ? ' '
      : '';
  }
  return /\S-$/.test(line.text) ? '' : ' ';
}

/**
 * Lists the breaks between the visual lines of a PDF page, each with the text
 * that replaces it in a copy. A break includes the hyphen of a split word.
 *
 * @returns {{start, end, separator}[]}
 */
export function findLineBreaks(textLayer) {
  const {text} = textLayer;
  const lines = getTextLines(textLayer).map(line => ({
    ...line,
    text: text.slice(line.start, line.end),
  }));
  return lines.slice(1).map((nextLine, lineIndex) => {
    const line = lines[lineIndex];
    const separator = getLineSeparator(text, line, nextLine);
    const isHyphenated =
      separator === '' &&
      /\p{Ll}-$/u.test(line.text) &&
      /^\p{Ll}/u.test(nextLine.text);
    const start = isHyphenated ? line.end - 1 : line.end;
    return {start, end: nextLine.start, separator};
  });
}

/** Returns the text in [start, end) for the clipboard, with wrapped lines joined. */
export function getRangeText(text, {start, end}, lineBreaks) {
  let result = '';
  let offset = start;
  for (const lineBreak of lineBreaks) {
    if (lineBreak.start >= start && lineBreak.end <= end) {
      result += text.slice(offset, lineBreak.start) + lineBreak.separator;
      offset = lineBreak.end;
    }
  }
  result += text.slice(offset, end);
  return result.replace(UNPRINTABLE_CHARACTERS, '').normalize().trim();
}
