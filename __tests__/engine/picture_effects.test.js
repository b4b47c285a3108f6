import {transformPixels} from '../../modules/page-renderer/engine/color_matrix';
import {parseFilter} from '../../modules/page-renderer/engine/hwp/picture_effects';

test.each([
  ['grayscale(100%)', [114, 114, 114, 128]],
  ['brightness(1.5000)', [255, 150, 0, 128]],
  ['contrast(0.5000)', [164, 114, 64, 128]],
  ['grayscale(100%) contrast(1000%)', [0, 0, 0, 128]],
])('%s turns a translucent orange into %j', (filter, expected) => {
  const pixels = new Uint8ClampedArray([200, 100, 0, 128]);

  parseFilter(filter).forEach(matrix => transformPixels(pixels, matrix));

  expect([...pixels]).toEqual(expected);
});
