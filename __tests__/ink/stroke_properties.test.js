import fc from 'fast-check';
import {getCenterLine} from '../../src/utils/ink/center_line';
import {findTouchedStrokes} from '../../src/utils/ink/eraser';
import {getStrokeOutline} from '../../src/utils/ink/stroke_outline';
import {assignStrokesToTiles} from '../../src/utils/ink/stroke_tiles';
import {containsPoint} from '../../src/utils/geometry/frames';
import {buildStroke, isInked, PAGE} from '../support/stroke_geometry';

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

function createArbitraryStroke(...tools) {
  return fc
    .tuple(
      arbitrarySamples,
      fc.constantFrom(...tools),
      fc.constantFrom(0.5, 1.5, 14),
    )
    .map(([samples, tool, width]) => buildStroke(samples, {tool, width}));
}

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
