import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import {
  createBaseImage,
  createTileImages,
  stackImages,
} from '../../src/utils/layout/page_images';
import {
  createTileGrid,
  getTileRange,
  listTileRegions,
} from '../../src/utils/layout/tiles';

const PAGE_SIZE = {width: 600, height: 900};

const pageLength = fc.double({min: 200, max: 2000, noNaN: true});
const grids = fc
  .tuple(
    fc.record({width: pageLength, height: pageLength}),
    fc.integer({min: 150, max: 11000}),
  )
  .map(([pageSize, widthPx]) => createTileGrid(pageSize, widthPx));

function getFullRange(grid) {
  const {width, height} = grid;
  return getTileRange(grid, {x: 0, y: 0, width, height}, width);
}

/** The base image and the single tile of a small page. */
function createImages({widthPx, isDark = false}) {
  const page = {pageIndex: 0, isDark};
  const grid = createTileGrid(PAGE_SIZE, widthPx);
  return {
    baseImage: createBaseImage(page, PAGE_SIZE),
    tiles: createTileImages(page, grid, getFullRange(grid)),
    tileScale: grid.scale,
  };
}

test('no tile is empty or larger than 1024 px', () => {
  fc.assert(
    fc.property(grids, grid => {
      const regions = listTileRegions(grid, getFullRange(grid));

      const lengths = regions.flatMap(({width, height}) => [width, height]);
      expect(Math.min(...lengths)).toBeGreaterThan(0);
      expect(Math.max(...lengths)).toBeLessThanOrEqual(1024);
    }),
    {seed: 4},
  );
});

test('the tiles add up to exactly the page', () => {
  fc.assert(
    fc.property(grids, grid => {
      const regions = listTileRegions(grid, getFullRange(grid));

      const area = sumBy(regions, ({width, height}) => width * height);
      expect(area).toBe(grid.width * grid.height);
    }),
    {seed: 5},
  );
});

test('only the tiles under the visible part of a page are listed', () => {
  const grid = createTileGrid(PAGE_SIZE, 8000);
  const visibleFrame = {x: 1100, y: 2100, width: 800, height: 300};

  const regions = listTileRegions(grid, getTileRange(grid, visibleFrame, 4000));

  expect(regions).toEqual([
    {x: 2000, y: 4000, width: 1000, height: 1000},
    {x: 3000, y: 4000, width: 1000, height: 1000},
  ]);
});

test('tiles of the previous zoom stay between the base and the new tiles', () => {
  const previous = createImages({widthPx: 300});
  const current = createImages({widthPx: 600});
  const shownImages = [previous.baseImage, ...previous.tiles];

  expect(stackImages({...current, shownImages})).toEqual([
    current.baseImage,
    ...previous.tiles,
    ...current.tiles,
  ]);
});

test('images of the previous theme stay below the new base image', () => {
  const previous = createImages({widthPx: 600});
  const current = createImages({widthPx: 600, isDark: true});
  const shownImages = [previous.baseImage, ...previous.tiles];

  expect(stackImages({...current, shownImages})).toEqual([
    ...shownImages,
    current.baseImage,
    ...current.tiles,
  ]);
});
