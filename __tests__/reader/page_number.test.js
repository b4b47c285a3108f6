import {parsePageIndex} from '../../src/utils/layout/page_number';

test.each([
  ['1', 0],
  [' 48 ', 47],
  ['007', 6],
  ['１２', 11],
])('%j is page index %d of 48 pages', (text, expected) => {
  expect(parsePageIndex(text, 48)).toBe(expected);
});

test.each(['', '0', '49', '-1', '1.5', '1e1', 'ten'])(
  '%j is not one of 48 pages',
  text => {
    expect(parsePageIndex(text, 48)).toBeNull();
  },
);
