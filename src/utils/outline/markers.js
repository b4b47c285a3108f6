/**
 * @typedef {object} Marker The number, label or bullet that starts a paragraph.
 * @property {string} kind A MarkerKind. Markers of one kind count together.
 * @property {?number} ordinal 1 for the first of its kind. Null if it does not count.
 * @property {number} length Its length in the paragraph's text.
 */

/** Each value is an example of its kind. */
export const MarkerKind = Object.freeze({
  ATTACHMENT: '붙임',
  FORM: '별지',
  PART: '제1편',
  CHAPTER: '제1장',
  SECTION: '제1절',
  ARTICLE: '제1조',
  ROMAN: 'Ⅰ.',
  NUMBER: '1.',
  TWO_NUMBERS: '1.1',
  THREE_NUMBERS: '1.1.1',
  FOUR_NUMBERS: '1.1.1.1',
  NUMBER_WITH_PARENTHESIS: '1)',
  PARENTHESIZED_NUMBER: '(1)',
  BRACKETED_NUMBER: '[1]',
  SQUARED_NUMBER: '\u{F02B1}',
  CIRCLED_NUMBER: '①',
  FILLED_CIRCLED_NUMBER: '❶',
  HANGUL: '가.',
  HANGUL_WITH_PARENTHESIS: '가)',
  LATIN: 'A.',
  SQUARE_BULLET: '□',
  BULLET: '○',
});

const ROMAN_NUMERALS =
  'I II III IV V VI VII VIII IX X XI XII XIII XIV XV'.split(' ');
const FULL_WIDTH_CHARACTERS = /[！-～]+/g;
const HANGUL_LETTERS = '가나다라마바사아자차카타파하';

// Hancom's private-use digits in squares: U+F02B1 is 1, and U+F02BA starts 10.
const SQUARED_DIGIT_ZERO = 0xf02b0;
const SQUARED_SECOND_DIGIT_ZERO = 0xf02c3;

const parseNumeral = text =>
  Number(text) || ROMAN_NUMERALS.indexOf(text.normalize('NFKC')) + 1;
const parseHangul = text => HANGUL_LETTERS.indexOf(text) + 1;
const createOrdinalParser = first => text =>
  text.codePointAt(0) - first.codePointAt(0) + 1;

function parseSquaredNumber(text) {
  const [first, second] = [...text].map(digit => digit.codePointAt(0));
  const units = second ? second - SQUARED_SECOND_DIGIT_ZERO : 0;
  return first - SQUARED_DIGIT_ZERO + units;
}

/** Matches a label such as `붙임 2`, `[별표 1의2]` or `■ 규칙 [별지 제1호서식]`. */
function createLabelPattern(words) {
  const number = '[ #]?제? ?[\\dA-ZⅠ-Ⅻ]{0,2}(?:[-의]\\d+)?';
  const bracketed = `(?:■[^[]{0,60})?[[<(【〔〈] ?(?:${words})${number}(?:[ 호서(][^\\]>】〕〉]{0,20}?)?[\\]>)】〕〉]+`;
  const plain = `(?:${words})${number}(?:[.:]|(?= |$))`;
  return new RegExp(`^(?:${bracketed}|${plain})`);
}

function createDivisionPattern(unit) {
  return new RegExp(`^제 ?(\\d+|[Ⅰ-Ⅻ]|[IVX]+) ?${unit}(?:의\\d)?(?:[. ]|$)`);
}

function createDottedPattern(numberCount) {
  return new RegExp(
    `^(?:\\d{1,2}[.-]){${numberCount - 1}}(\\d{1,2})(?: ?\\.(?!\\d)| |$)`,
  );
}

/** [kind, pattern, parser of the pattern's group]. The first match applies. */
const MARKER_RULES = [
  [MarkerKind.FORM, createLabelPattern('별 ?지|서 ?식|양 ?식')],
  [
    MarkerKind.ATTACHMENT,
    createLabelPattern(
      '붙 ?임|별 ?첨|첨 ?부|참 ?고|부 ?록|별 ?표|부 ?칙|부속서|Appendix',
    ),
  ],
  [MarkerKind.PART, createDivisionPattern('[편부]')],
  [MarkerKind.CHAPTER, createDivisionPattern('장')],
  [MarkerKind.CHAPTER, /^(\d{1,2})장[. ]/],
  [MarkerKind.CHAPTER, /^Chapter (\d+)\.?/i],
  [MarkerKind.SECTION, createDivisionPattern('절')],
  [
    MarkerKind.ARTICLE,
    /^제 ?(\d+) ?조(?:의 ?\d+)? ?[(【[][^)】\]]{1,60}[)】\]]/,
  ],
  [MarkerKind.TWO_NUMBERS, /^[Ⅰ-Ⅻ]-(\d{1,2})\.?/],
  [MarkerKind.ROMAN, /^([Ⅰ-Ⅻ]|[IVX]{1,4}(?=\.|$| [가-힣])) ?\.?/],
  [MarkerKind.FOUR_NUMBERS, createDottedPattern(4)],
  [MarkerKind.THREE_NUMBERS, createDottedPattern(3)],
  [MarkerKind.TWO_NUMBERS, createDottedPattern(2)],
  [MarkerKind.NUMBER, createDottedPattern(1)],
  [MarkerKind.NUMBER_WITH_PARENTHESIS, /^(\d{1,2})\)/],
  [MarkerKind.PARENTHESIZED_NUMBER, /^\((\d{1,2})\)/],
  [MarkerKind.BRACKETED_NUMBER, /^[[<](\d{1,2})[\]>]/],
  [
    MarkerKind.HANGUL,
    new RegExp(`^([${HANGUL_LETTERS}])(?:\\.|$)`),
    parseHangul,
  ],
  [
    MarkerKind.HANGUL_WITH_PARENTHESIS,
    new RegExp(`^\\(?([${HANGUL_LETTERS}])\\)`),
    parseHangul,
  ],
  [MarkerKind.LATIN, /^([A-H])\. /, createOrdinalParser('A')],
  [MarkerKind.CIRCLED_NUMBER, /^([①-⑳])/, createOrdinalParser('①')],
  [MarkerKind.CIRCLED_NUMBER, /^([➀-➉])/, createOrdinalParser('➀')],
  [MarkerKind.FILLED_CIRCLED_NUMBER, /^([❶-❿])/, createOrdinalParser('❶')],
  [MarkerKind.FILLED_CIRCLED_NUMBER, /^([➊-➓])/, createOrdinalParser('➊')],
  [
    MarkerKind.SQUARED_NUMBER,
    /^([\u{F02B1}-\u{F02B9}]|\u{F02BA}[\u{F02C3}-\u{F02CC}])/u,
    parseSquaredNumber,
  ],
  [MarkerKind.SQUARE_BULLET, /^[□■▣❏❑❐◈◆◎]/],
  [
    MarkerKind.BULLET,
    /^(?:[^\p{L}\p{N}[<(【〔〈《「『｢‘’“'"]|[ㅇㆍo](?![a-z]))/u,
  ],
];

/** @returns {?Marker} */
export function parseMarker(text) {
  const halfWidthText = text.replace(FULL_WIDTH_CHARACTERS, match =>
    match.normalize('NFKC'),
  );
  for (const [kind, pattern, parseOrdinal = parseNumeral] of MARKER_RULES) {
    const match = pattern.exec(halfWidthText);
    if (match) {
      const ordinal = match[1] ? parseOrdinal(match[1]) : null;
      return {kind, ordinal, length: match[0].length};
    }
  }
  return null;
}

export function hasMarker({marker}, ...kinds) {
  return kinds.includes(marker?.kind);
}
