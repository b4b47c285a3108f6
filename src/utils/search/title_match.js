import {disassemble, getChoseong} from 'es-hangul';
import {createSearchPages, findMatches, getMatchRange} from './matcher';
import {createPattern} from './pattern';

/** ㅇㅁㄱㅎ stands for 업무계획. */
export function isInitialConsonantQuery(query) {
  return /[ㄱ-ㅎ]/.test(query) && !/[가-힣]/.test(query);
}

/** Keeps every offset, because each syllable becomes one consonant. */
function getInitialConsonants(title) {
  return title.replace(/[가-힣]+/g, syllables => getChoseong(syllables));
}

/**
 * Returns a function from a title to {prefix, matchedText, suffix}, or to null
 * when the title does not match `query`.
 */
export function createTitleMatcher(query) {
  const usesConsonants = isInitialConsonantQuery(query);
  // A keyboard joins ㅂ and ㅅ into ㅄ, which disassemble undoes.
  const pattern = createPattern(usesConsonants ? disassemble(query) : query);

  return function matchTitle(title) {
    const text = usesConsonants ? getInitialConsonants(title) : title;
    const [match] = findMatches(createSearchPages([text]), pattern, 1);
    if (!match) {
      return null;
    }
    const {start, end} = getMatchRange(match);
    return {
      prefix: title.slice(0, start),
      matchedText: title.slice(start, end),
      suffix: title.slice(end),
    };
  };
}
