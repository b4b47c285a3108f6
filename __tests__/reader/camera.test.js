import fc from 'fast-check';
import {
  clampCamera,
  createAnchoredCamera,
  getLayoutPoint,
} from '../../src/utils/layout/camera';
import {getDoubleTapZoom, snapZoom} from '../../src/utils/layout/zoom';

const BOUNDS = {width: 1000, height: 800, layoutHeight: 30};
const FITTED_CAMERA = {contentWidth: 1000, x: 0, y: 10000};

function zoomAround(viewportPoint, zoom) {
  const layoutPoint = getLayoutPoint(FITTED_CAMERA, viewportPoint);
  return createAnchoredCamera({zoom, layoutPoint, viewportPoint}, BOUNDS);
}

test('zooming in keeps the same point under the fingers', () => {
  const points = fc.record({x: fc.nat(1000), y: fc.nat(800)});
  const zooms = fc.double({min: 1, max: 4, noNaN: true});
  fc.assert(
    fc.property(points, zooms, (point, zoom) => {
      const expected = getLayoutPoint(FITTED_CAMERA, point);

      const actual = getLayoutPoint(zoomAround(point, zoom), point);

      expect(actual.x).toBeCloseTo(expected.x, 9);
      expect(actual.y).toBeCloseTo(expected.y, 9);
    }),
    {seed: 3},
  );
});

test.each([
  [0.1, 500],
  [9, 4000],
])('a zoom of %d is limited to a content width of %d', (zoom, expected) => {
  expect(zoomAround({x: 500, y: 400}, zoom).contentWidth).toBe(expected);
});

test('content that is narrower than the viewport is centred', () => {
  expect(zoomAround({x: 900, y: 400}, 0.5).x).toBe(-250);
});

test('the last page can scroll clear of the floating controls', () => {
  expect(clampCamera({...FITTED_CAMERA, y: 99999}, BOUNDS).y).toBe(29288);
});

test.each([
  [0.97, 1],
  [1.03, 1],
  [1.1, 1.1],
])('a pinch to %d settles at %d', (zoom, expected) => {
  expect(snapZoom(zoom)).toBe(expected);
});

test.each([
  [1, 2],
  [3, 1],
  [0.5, 1],
])('a double tap at a zoom of %d zooms to %d', (zoom, expected) => {
  expect(getDoubleTapZoom(zoom)).toBe(expected);
});
