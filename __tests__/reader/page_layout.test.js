import fc from 'fast-check';
import {intersectFrames} from '../../src/utils/geometry/frames';
import {
  createPageLayout,
  findPageIndexes,
  getContentFrame,
} from '../../src/utils/layout/page_layout';

const PORTRAIT = {width: 600, height: 900};
const LANDSCAPE = {width: 900, height: 600};

const pageLength = fc.integer({min: 3, max: 14400});
const layouts = fc
  .tuple(
    fc.array(fc.record({width: pageLength, height: pageLength}), {
      minLength: 1,
    }),
    fc.constantFrom(1, 2),
  )
  .map(([pageSizes, columnCount]) => createPageLayout(pageSizes, columnCount));

test('pages of different sizes each fit the width', () => {
  const layout = createPageLayout([PORTRAIT, LANDSCAPE], 1);

  expect([0, 1].map(index => getContentFrame(layout, index, 1000))).toEqual([
    {x: 13, y: 13, width: 973, height: 1460},
    {x: 13, y: 1487, width: 973, height: 649},
  ]);
});

test('a row of two pages is as tall as its taller page', () => {
  const layout = createPageLayout([LANDSCAPE, PORTRAIT, PORTRAIT], 2);

  expect([0, 1, 2].map(index => getContentFrame(layout, index, 1000))).toEqual([
    {x: 13, y: 13, width: 480, height: 320},
    {x: 507, y: 13, width: 480, height: 720},
    {x: 13, y: 747, width: 480, height: 720},
  ]);
});

test('an extremely tall page is narrowed and centred', () => {
  const layout = createPageLayout([{width: 144, height: 14400}], 1);

  expect(getContentFrame(layout, 0, 1000)).toEqual({
    x: 400,
    y: 13,
    width: 200,
    height: 20000,
  });
});

test('no two pages overlap', () => {
  fc.assert(
    fc.property(layouts, ({frames}) => {
      const overlaps = frames.flatMap((frame, index) =>
        frames.slice(index + 1).filter(other => intersectFrames(frame, other)),
      );

      expect(overlaps).toEqual([]);
    }),
    {seed: 1},
  );
});

test('every page that reaches into a range is found', () => {
  const length = fc.integer({min: 1, max: 3000}).map(value => value / 100);
  fc.assert(
    fc.property(layouts, length, length, (layout, top, height) => {
      const rangeFrame = {x: 0, y: top, width: 1, height};
      const expectedIndexes = [...layout.frames.keys()].filter(index =>
        intersectFrames(layout.frames[index], rangeFrame),
      );

      const pageIndexes = findPageIndexes(layout, {top, bottom: top + height});

      expect(pageIndexes).toEqual(expect.arrayContaining(expectedIndexes));
    }),
    {seed: 2},
  );
});
