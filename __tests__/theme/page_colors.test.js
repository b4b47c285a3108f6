import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import {DARK_PAGE_COLOR_MATRIX} from '../../src/theme/page_colors';

function applyDarkMatrix([red, green, blue]) {
  return chunk(DARK_PAGE_COLOR_MATRIX, 5)
    .slice(0, 3)
    .map(row => row[0] * red + row[1] * green + row[2] * blue + row[4] * 255)
    .map(value => clamp(Math.round(value), 0, 255));
}

test('white becomes the dark page background', () => {
  expect(applyDarkMatrix([255, 255, 255])).toEqual([0x20, 0x23, 0x28]);
});

test('black becomes the dark text colour', () => {
  expect(applyDarkMatrix([0, 0, 0])).toEqual([0xe8, 0xea, 0xee]);
});

test('dark red becomes light red, not cyan', () => {
  expect(applyDarkMatrix([160, 0, 0])).toEqual([255, 159, 164]);
});
