import partition from 'lodash/partition';
import {createBaseGrid, listTileRegions} from './tiles';

/**
 * @typedef {object} PageImage A base image or a tile.
 * @property {string} key Equal for equal pixels of one page.
 * @property {number} pageIndex
 * @property {number} scale
 * @property {Frame} region In pixels of the scaled page.
 * @property {number} pageWidthPx The width of the scaled page.
 * @property {boolean} isDark
 */

/** Covers the viewport, and bounds memory when zooming is faster than rendering. */
const MAX_OUTDATED_IMAGE_COUNT = 24;

function createImage({pageIndex, isDark}, grid, region) {
  const {scale, width: pageWidthPx} = grid;
  const key = [isDark, scale, region.x, region.y].join();
  return {key, pageIndex, scale, region, pageWidthPx, isDark};
}

/** @param {{pageIndex: number, isDark: boolean}} page */
export function createBaseImage(page, pageSize) {
  const grid = createBaseGrid(pageSize);
  const region = {x: 0, y: 0, width: grid.width, height: grid.height};
  return {...createImage(page, grid, region), key: `${page.isDark},base`};
}

export function createTileImages(page, grid, tileRange) {
  return listTileRegions(grid, tileRange).map(region =>
    createImage(page, grid, region),
  );
}

/**
 * Orders a page's images from the bottom up. Those of `shownImages` that belong
 * to an earlier zoom or theme stay below their replacements, so that the page
 * is never blank, and is blurry only where it has to be.
 */
export function stackImages({baseImage, tiles, tileScale, shownImages}) {
  const outdatedImages = shownImages
    .filter(({key}) => key !== baseImage.key)
    .filter(
      ({scale, isDark}) => scale !== tileScale || isDark !== baseImage.isDark,
    )
    .slice(-MAX_OUTDATED_IMAGE_COUNT);
  const [sameThemeImages, otherThemeImages] = partition(outdatedImages, {
    isDark: baseImage.isDark,
  });
  return [...otherThemeImages, baseImage, ...sameThemeImages, ...tiles];
}
