import fc from 'fast-check';
import {
  createSearchPages,
  findMatches,
  getMatchRange,
} from '../../src/utils/search/matcher';
import {createPattern, normalizeQuery} from '../../src/utils/search/pattern';
import {createSnippet, getSnippetText} from '../../src/utils/search/snippet';
import {
  createTextFilter,
  passesTextFilter,
} from '../../src/utils/search/text_filter';
import {findMatchedTexts, searchText} from '../support/text';

describe('a query matches', () => {
  test.each([
    ['a Korean word that wraps', '올해 예\n산안', '예산', '예\n산'],
    ['a spaced-out label', '신 청 인 성명', '신청인', '신 청 인'],
    ['text with a space that it lacks', '예산 편성', '예산편성', '예산 편성'],
    ['text without its space', '예산편성', '예산 편성', '예산편성'],
    ['an araea for a middle dot', '각 시ㆍ도', '시·도', '시ㆍ도'],
    ['a middle dot for an araea', '각 시·도', '시ㆍ도', '시·도'],
    ['a one-dot leader for a middle dot', '시\u2024도', '시·도', '시\u2024도'],
    ['a parenthesized syllable', '가 ㈜한국', '(주)한국', '㈜한국'],
    ['across a zero-width space', '예\u200B산', '예산', '예\u200B산'],
    ['across a soft hyphen', 'bud\u00ADget', 'budget', 'bud\u00ADget'],
    [
      'decomposed Hangul',
      '새 예산안'.normalize('NFD'),
      '예산',
      '예산'.normalize('NFD'),
    ],
    ['when it is decomposed itself', '예산', '예산'.normalize('NFD'), '예산'],
    ['a circled number', '제2조 ①항', '1항', '①항'],
    ['a squared unit', '면적 10㎡ 이상', '10m2', '10㎡'],
    ['a ligature', 'the oﬃce', 'office', 'oﬃce'],
    ['a hyphenated word', 'a bud-\nget', 'Budget', 'bud-\nget'],
    ['a compound that wraps', 'well-\nknown', 'well-known', 'well-\nknown'],
    [
      'a phrase that wraps',
      'annual\nbudget',
      'annual budget',
      'annual\nbudget',
    ],
    ['full-width letters', 'ＰＤＦ 파일', 'pdf', 'ＰＤＦ'],
    ['a curly apostrophe', '’24년', "'24년", '’24년'],
    ['a final sigma', 'ΟΔΟΣ', 'οδοσ', 'ΟΔΟΣ'],
    ['after characters that expand', '…㈜İ㎡ 😀 예산', '예산', '예산'],
    ['a syllable by its trailing consonant', '공공언어', '공공ㅇ', '공공언'],
  ])('%s', (_, text, query, expectedText) => {
    expect(findMatchedTexts(text, query)).toEqual([expectedText]);
  });
});

describe('a query does not match', () => {
  test.each([
    ['a syllable with another final consonant', '정복', '정보'],
    ['the same when it is decomposed', '정복'.normalize('NFD'), '정보'],
    ['across two English words', 'at her desk', 'the'],
    ['across two numbers', '1\n2', '12'],
    ['across a hyphen inside a line', 'bud-get', 'budget'],
    ['a syllable by a consonant alone', '예산', 'ㅇ'],
    ['as a regular expression', 'abc', 'a.c'],
    ['when it is blank', 'a b', ' \u200B'],
  ])('%s', (_, text, query) => {
    expect(findMatchedTexts(text, query)).toEqual([]);
  });
});

test.each(['.*', '[a-z]+', '(', '\\', '$1', 'a|b', '^', '{2}', '</script>"'])(
  'the query %s is literal text',
  query => {
    expect(findMatchedTexts(`x ${query} y`, query)).toEqual([query]);
  },
);

test('matches are in page order and stop at the limit', () => {
  const pages = createSearchPages(['a', 'b', 'a a', 'a']);

  const matches = findMatches(pages, createPattern('a'), 3);

  expect(matches.map(({page}) => page.pageIndex)).toEqual([0, 2, 2]);
});

test('a query of 100,000 characters is cut to 200', () => {
  const matchedTexts = findMatchedTexts('가'.repeat(200), '가'.repeat(100000));

  expect(matchedTexts).toEqual(['가'.repeat(200)]);
});

test('a snippet starts at a word and marks both cuts', () => {
  const text = `${'word '.repeat(20)}the\nBudget ${'next '.repeat(20)}`;

  const snippet = createSnippet(searchText(text, 'budget')[0]);

  expect(snippet).toEqual({
    prefix: '…word word the ',
    matchedText: 'Budget',
    suffix: `${' next'.repeat(11)} ne…`,
  });
});

test('a snippet shortens the dot leader of a contents line', () => {
  const [match] = searchText(`예산 ${'·'.repeat(90)} 12`, '예산');

  expect(getSnippetText(createSnippet(match))).toBe('예산 … 12');
});

test('a text filter rejects a word that the document lacks', () => {
  const filter = createTextFilter(createSearchPages(['올해 예산 편성 지침']));

  expect(passesTextFilter(filter, '도서관')).toBe(false);
});

describe('for any text', () => {
  const options = {seed: 20270108, numRuns: 300};
  const anyCharacter = fc.oneof(
    fc.constantFrom(
      ...'가각예산ㄱㄳㅏㆍ\u1100\u1161\u11A8aeΣİ1 \n-.㈜㎡ﬁ…\u0301\u00AD\u200B😀ｶﾞ',
    ),
    fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
  );
  const anyText = fc.string({unit: anyCharacter, maxLength: 120, size: 'max'});
  const anyPhrase = fc.string({unit: anyCharacter, maxLength: 12});
  const koreanWord = fc.array(fc.constantFrom(...'예산편성각가'), {
    minLength: 1,
  });
  const anyGap = fc.constantFrom('', ' ', '\n', ' \n', '\u3000', '\u200B');

  test('a match maps back to its exact offsets', () => {
    const property = fc.property(anyText, anyText, (before, after) => {
      const ranges = searchText(`${before}갈피 ${after}`, '갈피').map(
        getMatchRange,
      );

      expect(ranges).toContainEqual({
        start: before.length,
        end: before.length + 2,
      });
    });
    fc.assert(property, options);
  });

  test('a phrase finds itself', () => {
    const property = fc.property(anyPhrase, phrase => {
      const text = `<<${phrase}>>`;

      expect(findMatchedTexts(text, text)).toEqual([text]);
    });
    fc.assert(property, options);
  });

  test('spacing and decomposition never hide a Korean word', () => {
    const property = fc.property(
      koreanWord,
      anyGap,
      anyGap,
      (word, textGap, queryGap) => {
        const text = word.join(textGap).normalize('NFD');

        expect(findMatchedTexts(text, word.join(queryGap))).toEqual([text]);
      },
    );
    fc.assert(property, options);
  });

  test('a snippet has at most 80 characters and splits none', () => {
    const wordLength = fc.integer({min: 1, max: 120});
    const property = fc.property(
      anyText,
      wordLength,
      anyText,
      (before, length, after) => {
        const word = '갈'.repeat(length);
        const [match] = searchText(`${before}${word} ${after}`, word);

        const snippetText = getSnippetText(createSnippet(match));

        expect(snippetText.length).toBeLessThanOrEqual(80);
        expect(snippetText.isWellFormed()).toBe(true);
      },
    );
    fc.assert(property, options);
  });

  test('the text filter passes a phrase that the text contains', () => {
    const property = fc.property(anyText, anyPhrase, (before, phrase) => {
      const filter = createTextFilter(
        createSearchPages([`${before} ${phrase}`]),
      );

      expect(passesTextFilter(filter, normalizeQuery(phrase))).toBe(true);
    });
    fc.assert(property, options);
  });
});
