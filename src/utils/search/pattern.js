import escapeRegExp from 'lodash/escapeRegExp';
import {normalizeText} from './normalization';

/** Longer queries are cut, which bounds the size of the regular expression. */
export const MAX_QUERY_LENGTH = 200;

// Soft hyphen, zero-width characters and direction marks.
const INVISIBLE = '\\u00AD\\u200B-\\u200F\\u2060\\uFEFF';
const INVISIBLE_CHARACTERS = new RegExp(`[${INVISIBLE}]`, 'g');

// Normalized characters that look alike, of which a keyboard offers one. The
// hyphen is first in its group, where a character class reads it literally.
const EQUIVALENT_CHARACTERS = [
  '·\u119E\u2022\u2027\u2219\u22C5\u30FB',
  '-\u2010\u2012\u2013\u2014\u2015\u2212',
  "'‘’",
  '"“”',
  '~\u223C\u301C',
  'σς',
];

// Digits and the Latin, Greek and Cyrillic alphabets, where spacing is reliable.
const ALPHANUMERIC = /^[0-9a-zß-öø-\u024F\u0370-\u052F]$/;

// What the page may hold between two characters of the query.
const SPACING_GAP = `[\\s${INVISIBLE}]*`;
const HYPHENATION_GAP = `(?:[-\\u2010\\u00AD] *\\n *)?[${INVISIBLE}]*`;

const INITIAL_CONSONANT = /^[\u1100-\u1112]$/;
const SYLLABLE = /[가-힣]/;

function getCharacterSource(character) {
  const group = EQUIVALENT_CHARACTERS.find(characters =>
    characters.includes(character),
  );
  return group ? `[${group}]` : escapeRegExp(character);
}

/** Matches `consonant` and each syllable that starts with it: ㅅ, 사 to 싷. */
function getIncompleteSyllableSource(consonant) {
  const firstSyllable = `${consonant}\u1161`.normalize();
  const lastSyllable = `${consonant}\u1175\u11C2`.normalize();
  return `[${consonant}${firstSyllable}-${lastSyllable}]`;
}

/**
 * Korean spacing varies between authors and a line wraps inside a word, so
 * spacing is ignored. An alphabetic word stays whole: "the" is not in "at her".
 */
function getGapSource(previousCharacter, character) {
  return ALPHANUMERIC.test(previousCharacter) && ALPHANUMERIC.test(character)
    ? HYPHENATION_GAP
    : SPACING_GAP;
}

export function normalizeQuery(query) {
  return normalizeText(query.slice(0, MAX_QUERY_LENGTH))
    .replace(INVISIBLE_CHARACTERS, '')
    .trim();
}

/**
 * Compiles a literal query into a global RegExp for normalized text. Returns
 * null for a query without a visible character.
 */
export function createPattern(query) {
  const text = normalizeQuery(query);
  const characters = [...text];
  const sources = characters.map((character, index) => {
    if (character.trim() === '') {
      return '';
    }
    const gap = index > 0 ? getGapSource(characters[index - 1], character) : '';
    // The keyboard shows 공공ㅇ on the way to 공공언어.
    const isIncompleteSyllable =
      index === characters.length - 1 &&
      INITIAL_CONSONANT.test(character) &&
      SYLLABLE.test(text);
    return isIncompleteSyllable
      ? gap + getIncompleteSyllableSource(character)
      : gap + getCharacterSource(character);
  });
  return text === '' ? null : new RegExp(sources.join(''), 'g');
}
