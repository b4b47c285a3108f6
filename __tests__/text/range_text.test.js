import {createFakeTextLayer} from '../../dev/engine/fake_document';
import {findLineBreaks, getRangeText} from '../../src/utils/text/range_text';
import {getWordRange} from '../../src/utils/text/word_range';
import {createTextLayer} from '../support/text';

const getLineBreaks = text => findLineBreaks(createFakeTextLayer(text));

describe('a copy from a PDF', () => {
  test.each([
    [
      'joins a Korean word that wrapped',
      '올해 도서관의 예\n산안 심의',
      '올해 도서관의 예산안 심의',
    ],
    [
      'restores the space after a particle',
      '도서관의 예산안을\n심의한다',
      '도서관의 예산안을 심의한다',
    ],
    [
      'joins a particle to its word',
      '문서 형식에 대해서\n도 공개한다',
      '문서 형식에 대해서도 공개한다',
    ],
    [
      'joins what the page spells as one word',
      '회의록과 지난 회의\n록 비교',
      '회의록과 지난 회의록 비교',
    ],
    [
      'keeps a space that ends a line',
      '올해 도서관 운영 \n예산 심의',
      '올해 도서관 운영 예산 심의',
    ],
    [
      'joins English lines with a space',
      'the annual\nbudget',
      'the annual budget',
    ],
    [
      'drops the hyphen of a split word',
      'the annual bud-\nget',
      'the annual budget',
    ],
    ['keeps the hyphen of a code', 'document KS-\n6101', 'document KS-6101'],
    [
      'keeps the break after a sentence',
      'It was approved.\nNext',
      'It was approved.\nNext',
    ],
    [
      'keeps the break before a list item',
      '도서관 운영 계획 수립\n○ 예산',
      '도서관 운영 계획 수립\n○ 예산',
    ],
    [
      'keeps the break after a heading',
      '도서관 운영 계획\n올해 도서관은 장서를 늘리고 시간을 연장',
      '도서관 운영 계획\n올해 도서관은 장서를 늘리고 시간을 연장',
    ],
    ['keeps the break between short cells', '성명\n주소', '성명\n주소'],
    ['drops invisible characters', '예\u200B산\uF53A', '예산'],
  ])('%s', (_, text, expectedText) => {
    const range = {start: 0, end: text.length};

    expect(getRangeText(text, range, getLineBreaks(text))).toBe(expectedText);
  });
});

test('a copy from a PDF keeps the rows of a table apart', () => {
  const textLayer = createTextLayer(
    ['A ', 1000, 1000],
    ['first value\n', 3000, 1000],
    ['B ', 1000, 1300],
    ['next value', 3000, 1300],
  );
  const range = {start: 0, end: textLayer.text.length};

  const text = getRangeText(textLayer.text, range, findLineBreaks(textLayer));

  expect(text).toBe('A first value\nB next value');
});

test.each([
  ['올해 예산안을 심의', 4, '예산안을'],
  ['(예산), 결산', 1, '예산'],
  ["we don't go", 4, "don't"],
  ['총 1,250.5억', 3, '1,250.5억'],
  ['○ 예산', 0, '○'],
  ['올해 도서관의 예\n산안 심의', 8, '예\n산안'],
  ['the annual bud-\nget plan', 17, 'bud-\nget'],
])('the word of %j at offset %i is %j', (text, offset, expectedWord) => {
  const {start, end} = getWordRange(text, offset, getLineBreaks(text));

  expect(text.slice(start, end)).toBe(expectedWord);
});
