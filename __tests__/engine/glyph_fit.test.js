import {fitGlyph} from '../../modules/page-renderer/engine/hwp/glyph_fit';

test.each([
  ['a wide letter is condensed', 'M', 10.8, 5, {offsetX: 0, scaleX: 0.5}],
  ['a narrow letter is centred', 'i', 3, 5, {offsetX: 1, scaleX: 1}],
  ['a letter before a space is unchanged', 'i', 3, 8, {offsetX: 0, scaleX: 1}],
  [
    'a half-width opening bracket moves left',
    '「',
    10,
    5,
    {offsetX: -5, scaleX: 1},
  ],
])('%s', (_, text, width, advance, expected) => {
  expect(fitGlyph({text, width, fontSize: 10}, advance)).toEqual(expected);
});
