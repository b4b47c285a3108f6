import fc from 'fast-check';
import times from 'lodash/times';
import {getCenterLine} from '../../src/utils/ink/center_line';
import {findTouchedStrokes} from '../../src/utils/ink/eraser';
import {StrokeBuilder} from '../../src/utils/ink/stroke_builder';
import {getStrokeOutline} from '../../src/utils/ink/stroke_outline';
import {assignStrokesToTiles} from '../../src/utils/ink/stroke_tiles';
import {containsPoint} from '../../src/utils/geometry/frames';
import {createPoints, createStroke} from '../support/strokes';

// One unit of a test's coordinates is one page point and one on-screen point.
const PAGE = {x: 0, y: 0, width: 1000, height: 1000};

const PROPERTY_OPTIONS = {seed: 20260302, numRuns: 80};

const arbitrarySamples = fc
  .record({
    stepSize: fc.constantFrom(0.02, 0.2, 3),
    steps: fc.array(
      fc.tuple(
        fc.integer({min: -20, max: 20}),
        fc.integer({min: -20, max: 20}),
        fc.integer({min: 0, max: 100}),
      ),
      {maxLength: 80, size: 'max'},
    ),
  })
  .map(({stepSize, steps}) =>
    steps.reduce(
      (samples, [stepX, stepY, percent]) => {
        const [x, y] = samples[samples.length - 1];
        return [
          ...samples,
          [x + stepX * stepSize, y + stepY * stepSize, percent / 100],
        ];
      },
      [[500, 500, 0.5]],
    ),
  );

function createBuilder(samples, fields) {
  const builder = new StrokeBuilder(createStroke(fields));
  createPoints(samples).forEach(sample => builder.addSample(sample, PAGE));
  return builder;
}

function buildStroke(samples, fields) {
  return createBuilder(samples, fields).getStroke();
}

function createArbitraryStroke(...tools) {
  return fc
    .tuple(
      arbitrarySamples,
      fc.constantFrom(...tools),
      fc.constantFrom(0.5, 1.5, 14),
    )
    .map(([samples, tool, width]) => buildStroke(samples, {tool, width}));
}

/** Whether the nonzero rule fills the point. */
function isInked(outline, x, y) {
  let winding = 0;
  outline.forEach((start, index) => {
    const end = outline[(index + 1) % outline.length];
    const ratio = (y - start[1]) / (end[1] - start[1]);
    const isCrossed = start[1] <= y !== end[1] <= y;
    if (isCrossed && start[0] + ratio * (end[0] - start[0]) > x) {
      winding += end[1] > start[1] ? 1 : -1;
    }
  });
  return winding !== 0;
}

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

test('a stroke starts where the pen landed and ends where it lifted', () => {
  const arbitraryPageSamples = arbitrarySamples.filter(samples =>
    samples.every(([x, y]) => containsPoint(PAGE, x, y)),
  );
  fc.assert(
    fc.property(arbitraryPageSamples, samples => {
      const centerLine = getCenterLine(buildStroke(samples), PAGE);

      const [endX, endY] = samples[samples.length - 1];
      expect(centerLine[0]).toMatchObject({x: 500, y: 500});
      expect(centerLine[centerLine.length - 1]).toMatchObject({
        x: expect.closeTo(endX, 1),
        y: expect.closeTo(endY, 1),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('an outline has only finite coordinates', () => {
  fc.assert(
    fc.property(
      createArbitraryStroke('pen', 'pencil', 'highlighter'),
      stroke => {
        const coordinates = getStrokeOutline(stroke, PAGE).flat();

        expect(coordinates.length).toBeGreaterThan(0);
        expect(coordinates.filter(value => !Number.isFinite(value))).toEqual(
          [],
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('pen ink has no gap along its centre line, however it turns', () => {
  fc.assert(
    fc.property(createArbitraryStroke('pen'), stroke => {
      const outline = getStrokeOutline(stroke, PAGE);

      const gaps = getCenterLine(stroke, PAGE).filter(
        ({x, y}) => !isInked(outline, x + 0.0013, y + 0.0007),
      );
      expect(gaps).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the eraser finds a stroke at every point of its outline', () => {
  fc.assert(
    fc.property(
      createArbitraryStroke('pen', 'pencil', 'highlighter'),
      fc.nat(),
      (stroke, index) => {
        const outline = getStrokeOutline(stroke, PAGE);
        const [x, y] = outline[index % outline.length];
        const path = [{x: x / PAGE.width, y: y / PAGE.height}];

        expect(
          findTouchedStrokes([stroke], {path, radius: 9, pageSize: PAGE}),
        ).toEqual([stroke]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a stroke is assigned to every tile that its outline reaches', () => {
  const scale = 8;
  const region = {x: 0, y: 0, width: 8000, height: 8000};
  fc.assert(
    fc.property(
      createArbitraryStroke('pen', 'pencil', 'highlighter'),
      stroke => {
        const tiles = assignStrokesToTiles([stroke], {
          pageSize: PAGE,
          scale,
          region,
        });

        const isInTile = ([x, y]) =>
          tiles.some(tile =>
            containsPoint(
              {...tile, width: 256, height: 256},
              x * scale,
              y * scale,
            ),
          );
        const clippedPoints = getStrokeOutline(stroke, PAGE)
          .filter(([x, y]) => containsPoint(PAGE, x, y))
          .filter(point => !isInTile(point));
        expect(clippedPoints).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
