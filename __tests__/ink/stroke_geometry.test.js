import times from 'lodash/times';
import {getStrokeOutline} from '../../src/utils/ink/stroke_outline';
import {
  buildStroke,
  createBuilder,
  isInked,
  PAGE,
} from '../support/stroke_geometry';
import {createPoints, createStroke} from '../support/strokes';

/** Measures a horizontal stroke at y = 500, to a hundredth of a point. */
function measureWidth(stroke, x) {
  const outline = getStrokeOutline(stroke, PAGE);
  const inkFlags = times(2000, step =>
    isInked(outline, x, 490.005 + step / 100),
  );
  return inkFlags.filter(Boolean).length / 100;
}

test.each([
  ['pen', 0, 4],
  ['pen', 1, 4],
  ['highlighter', 0, 4],
  ['highlighter', 1, 4],
  ['pencil', 0, 2],
  ['pencil', 0.5, 4],
  ['pencil', 1, 6],
])('a %s of width 4 at pressure %d is %d wide', (tool, pressure, expected) => {
  const samples = [400, 450, 500].map(x => [x, 500, pressure]);

  expect(measureWidth(buildStroke(samples, {tool, width: 4}), 430)).toBe(
    expected,
  );
});

test('a dot is a disc of the stroke’s width', () => {
  const outline = getStrokeOutline(buildStroke([[500, 500]], {width: 4}), PAGE);

  const radii = outline.map(([x, y]) =>
    Math.hypot(x - 500, y - 500).toFixed(6),
  );
  expect(new Set(radii)).toEqual(new Set(['2.000000']));
});

test('a small, fast ㄱ keeps its corner', () => {
  const stroke = buildStroke(
    [
      [500, 500],
      [503, 500],
      [506, 500],
      [506, 503],
      [506, 506],
    ],
    {width: 0.5},
  );

  const outline = getStrokeOutline(stroke, PAGE);

  expect(isInked(outline, 506.1, 499.9)).toBe(true);
  expect(isInked(outline, 505.6, 500.4)).toBe(false);
});

test('a small, fast ㅇ stays round and open', () => {
  const getCirclePoint = turn => [
    500 + 4 * Math.cos(2 * Math.PI * turn),
    500 + 4 * Math.sin(2 * Math.PI * turn),
  ];
  const stroke = buildStroke(
    times(9, index => getCirclePoint(index / 8)),
    {width: 1},
  );

  const outline = getStrokeOutline(stroke, PAGE);

  const gaps = times(40, index => getCirclePoint(index / 40)).filter(
    ([x, y]) => !isInked(outline, x, y),
  );
  expect(gaps).toEqual([]);
  expect(isInked(outline, 500, 500)).toBe(false);
});

test('a sudden loss of pressure in a tight turn leaves no hole', () => {
  const points = createPoints([
    [0.5, 0.5, 0.5],
    [0.5, 0.50165, 0.25],
    [0.4991, 0.50196, 0.11],
    [0.4968, 0.4998, 0],
    [0.49481, 0.50125, 0],
    [0.4958, 0.5046, 0],
  ]);
  const stroke = createStroke({tool: 'pencil', width: 14, points});

  expect(isInked(getStrokeOutline(stroke, PAGE), 494.811, 501.251)).toBe(true);
});

test('a straight highlighter stroke ends flat at its end points', () => {
  const stroke = buildStroke(
    [
      [400, 500],
      [600, 500],
    ],
    {tool: 'highlighter', width: 14},
  );

  const positions = getStrokeOutline(stroke, PAGE).map(([x]) => x);

  expect([Math.min(...positions), Math.max(...positions)]).toEqual([400, 600]);
});

test('a stroke that leaves the page does not run along its edge', () => {
  const {points} = buildStroke([
    [990, 500],
    [1005, 505],
    [1100, 700],
  ]);

  expect(points).toMatchObject([
    {x: 0.99, y: 0.5},
    {x: 1, y: 0.505},
  ]);
});

test('the tail of a very long stroke stays short', () => {
  const samples = times(5000, index => [
    500 + 200 * Math.cos(index / 20),
    100 + index / 10,
  ]);

  const {tail} = createBuilder(samples).getPreview();

  expect(tail.points.length).toBeLessThan(30);
});
