import {useCallback, useMemo, useRef, useState} from 'react';
import {PixelRatio} from 'react-native';
import {RenderPriority} from '../../api/RenderQueue';
import {getErrorCode} from '../../utils/errors';
import {
  createBaseImage,
  createTileImages,
  stackImages,
} from '../../utils/layout/page_images';
import {createTileGrid, getTileRange} from '../../utils/layout/tiles';
import {useTheme} from '../context/theme';
import {useComputed} from './use_computed';

const VISIBLE_MARGINS = {marginX: 0, marginY: 0};

/** Tiles this near the viewport are sharp before slow scrolling reveals them. */
const PREFETCH_MARGINS = {marginX: 128, marginY: 400};

/** An image that arrives sooner replaces nothing that the user has looked at. */
const FADE_THRESHOLD_MS = 250;

function useTiles({viewport, page, grid, pageWidth}, margins) {
  const tileRange = useComputed(
    useCallback(() => {
      const region = viewport.getPageRegion(page.pageIndex, margins);
      return getTileRange(grid, region, pageWidth);
    }, [viewport, page, grid, pageWidth, margins]),
  );
  return useMemo(
    () => createTileImages(page, grid, tileRange),
    [page, grid, tileRange],
  );
}

/** The images that the page needs at the current position, zoom and theme. */
function useRequiredImages({viewport, pageSizes}, pageIndex) {
  const {isDark} = useTheme();
  const pageSize = pageSizes[pageIndex];
  const pageWidth = viewport.getContentFrame(pageIndex).width;
  const page = useMemo(() => ({pageIndex, isDark}), [pageIndex, isDark]);
  const grid = useMemo(
    () => createTileGrid(pageSize, pageWidth * PixelRatio.get()),
    [pageSize, pageWidth],
  );
  const tileSource = {viewport, page, grid, pageWidth};
  return {
    baseImage: useMemo(() => createBaseImage(page, pageSize), [page, pageSize]),
    tiles: useTiles(
      tileSource,
      viewport.isPrefetching ? PREFETCH_MARGINS : VISIBLE_MARGINS,
    ),
    visibleTiles: useTiles(tileSource, VISIBLE_MARGINS),
    tileScale: grid.scale,
  };
}

function getBasePriority(viewport, isVisible) {
  if (isVisible) {
    return RenderPriority.VISIBLE_BASE;
  }
  // Scrolling keeps revealing tiles, which would starve the pages ahead.
  return viewport.isScrolling
    ? RenderPriority.VISIBLE_TILE
    : RenderPriority.NEXT_PAGE;
}

function getTilePriority(viewport, isVisible) {
  if (viewport.isScrollingFast) {
    return null;
  }
  return isVisible ? RenderPriority.VISIBLE_TILE : RenderPriority.NEXT_PAGE;
}

function includesImage(images, image) {
  return images.some(({key}) => key === image.key);
}

/**
 * Decides which images a page mounts, and the priority with which each is
 * requested. A null priority suspends the request. Call it from an observer.
 */
export function usePageImages(reader, pageIndex) {
  const {visibleTiles, ...required} = useRequiredImages(reader, pageIndex);
  const [shownImages, setShownImages] = useState([]);
  const [errorCode, setErrorCode] = useState(null);
  const firstShowTimeRef = useRef(Infinity);
  const handlers = useMemo(
    () => ({
      // The first image of a page is never late: a fade would prolong the blank.
      isLate: requestTime =>
        Date.now() - Math.max(requestTime, firstShowTimeRef.current) >
        FADE_THRESHOLD_MS,
      onShow: image => {
        firstShowTimeRef.current = Math.min(
          firstShowTimeRef.current,
          Date.now(),
        );
        setShownImages(images => [...images, image]);
      },
      onHide: image =>
        setShownImages(images => images.filter(({key}) => key !== image.key)),
      onError: error => setErrorCode(getErrorCode(error)),
    }),
    [],
  );

  const isVisible = visibleTiles.length > 0;
  const isSharp =
    isVisible && visibleTiles.every(tile => includesImage(shownImages, tile));

  function getPriority(image) {
    if (errorCode || includesImage(shownImages, image)) {
      return null;
    }
    return image === required.baseImage
      ? getBasePriority(reader.viewport, isVisible)
      : getTilePriority(reader.viewport, includesImage(visibleTiles, image));
  }

  const images = stackImages({
    ...required,
    shownImages: isSharp ? [] : shownImages,
  });
  return {
    images: images.map(image => ({image, priority: getPriority(image)})),
    handlers,
    isBlank: shownImages.length === 0,
    isSharp,
    errorCode,
    clearError: () => setErrorCode(null),
  };
}
