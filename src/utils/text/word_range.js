// Letters and digits, which "don't", "3.5" and "1,000" join with punctuation.
// Any other visible character is a word by itself.
const WORD =
  /(?:\d[.,](?=\d)|[a-z]['’](?=[a-z])|[\p{L}\p{Nd}\p{M}\u00AD])+|\S/gu;

function findWord(text, offset) {
  const words = [...text.matchAll(WORD)].map(({0: word, index}) => ({
    start: index,
    end: index + word.length,
  }));
  return words.find(({end}) => end > offset);
}

/**
 * Returns the word around the visible character at `offset`. It continues
 * across those of `lineBreaks` (see findLineBreaks) that split a word.
 */
export function getWordRange(text, offset, lineBreaks) {
  const {start, end} = findWord(text, offset);
  const wordBreaks = lineBreaks.filter(({separator}) => separator === '');
  const breakBefore = wordBreaks.find(lineBreak => lineBreak.end === start);
  const breakAfter = wordBreaks.find(lineBreak => lineBreak.start === end);
  return {
    start: breakBefore ? findWord(text, breakBefore.start - 1).start : start,
    end: breakAfter ? findWord(text, breakAfter.end).end : end,
  };
}
