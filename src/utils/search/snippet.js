import {getMatchRange} from './matcher';

const MAX_SNIPPET_LENGTH = 80;

// Short enough that the match starts on the first line of a result row.
const MAX_PREFIX_LENGTH = 16;

const ELLIPSIS = '…';

// Control characters and private-use symbols have no glyph in the UI font.
const BLANK_RUN = /[\s\p{Cc}\p{Co}\uFFFC\uFFFD]+/gu;

// The dots between a title and its page number in a printed contents page.
const LEADER_RUN = /[.·…]{4,}/g;

// Context is cleaned before it is cut, so more is read than can be shown.
const CONTEXT_LENGTH = 4 * MAX_SNIPPET_LENGTH;

function cleanText(text) {
  return text.replace(BLANK_RUN, ' ').replace(LEADER_RUN, ELLIPSIS).normalize();
}

/** Cuts the start of `text`, at a word boundary where there is one. */
function truncateStart(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const tail = text.slice(text.length - maxLength + ELLIPSIS.length);
  return ELLIPSIS + tail.replace(/^\S* (?=\S)|^[\uDC00-\uDFFF]/, '');
}

function truncateEnd(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const head = text.slice(0, maxLength - ELLIPSIS.length);
  return head.replace(/[ \uD800-\uDBFF]$/, '') + ELLIPSIS;
}

/** Returns a match in its context. The parts total at most 80 characters. */
export function createSnippet(match) {
  const {text} = match.page;
  const {start, end} = getMatchRange(match);
  const textBefore = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const textAfter = text.slice(end, end + CONTEXT_LENGTH);

  const prefix = truncateStart(
    cleanText(textBefore).trimStart(),
    MAX_PREFIX_LENGTH,
  );
  const matchedText = truncateEnd(
    cleanText(text.slice(start, end)),
    MAX_SNIPPET_LENGTH - prefix.length - ELLIPSIS.length,
  );
  const suffix = truncateEnd(
    cleanText(textAfter).trimEnd(),
    MAX_SNIPPET_LENGTH - prefix.length - matchedText.length,
  );
  return {prefix, matchedText, suffix};
}

export function getSnippetText({prefix, matchedText, suffix}) {
  return prefix + matchedText + suffix;
}
