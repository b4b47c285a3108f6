import clamp from 'lodash/clamp';
import {compareShallow, computed} from 'mobx';
import {getRoot, types} from 'mobx-state-tree';
import {
  containsPoint,
  expandFrame,
  intersectFrames,
  snapFrame,
} from '../../utils/geometry/frames';
import {normalizeToPage} from '../../utils/geometry/page_coordinates';
import {getMaxOffsetY} from '../../utils/layout/camera';
import {
  createPageLayout,
  findPageIndexes,
  getContentFrame,
} from '../../utils/layout/page_layout';

// Mounted rows outside the viewport. Three ahead last for one second of fast
// scrolling, which is several times what a base image takes to render.
const ROWS_AHEAD = 3;
const ROWS_BEHIND = 1;

/**
 * The read-only half of Viewport: where the pages are. Viewport coordinates
 * are points from the top left corner of the page area.
 */
export default types
  .model('ViewportGeometry', {})
  .volatile(() => ({
    width: 0,
    height: 0,
    columnCount: 1,
    zoom: 1,
    offsetX: 0,
    offsetY: 0,
    isScrollingForward: true,
    // Off until the first page is shown, which anything offscreen would delay.
    isPrefetching: false,
  }))
  .views(self => ({
    get layout() {
      return createPageLayout(getRoot(self).pageSizes, self.columnCount);
    },

    /** False until both the page sizes and the viewport's size are known. */
    get hasLayout() {
      return self.width > 0 && self.layout.frames.length > 0;
    },

    get contentWidth() {
      return self.width * self.zoom;
    },

    get camera() {
      const {contentWidth, offsetX, offsetY} = self;
      return {contentWidth, x: offsetX, y: offsetY};
    },

    get bounds() {
      const {width, height, layout} = self;
      return {width, height, layoutHeight: layout.height};
    },

    get maxOffsetY() {
      return getMaxOffsetY(self.contentWidth, self.bounds);
    },

    /** 0 at the document's start and 1 at its end. */
    get scrollFraction() {
      return clamp(self.offsetY / Math.max(1, self.maxOffsetY), 0, 1);
    },

    get frame() {
      return {x: 0, y: 0, width: self.width, height: self.height};
    },

    /** A page's frame in the scrolled content. Scrolling does not change it. */
    getContentFrame(pageIndex) {
      return getContentFrame(self.layout, pageIndex, self.contentWidth);
    },

    /** A page's frame in viewport coordinates. */
    getPageFrame(pageIndex) {
      const frame = self.getContentFrame(pageIndex);
      return {...frame, x: frame.x - self.offsetX, y: frame.y - self.offsetY};
    },

    /**
     * The part of a page within a margin of the viewport, in on-screen points
     * from the page's corner, or null. It grows to a grid of `cellSize`.
     */
    getPageRegion(pageIndex, {marginX = 0, marginY = 0, cellSize = 1} = {}) {
      const {x, y, width, height} = self.getPageFrame(pageIndex);
      const viewportFrame = {...self.frame, x: -x, y: -y};
      return intersectFrames(
        snapFrame(expandFrame(viewportFrame, marginX, marginY), cellSize),
        {x: 0, y: 0, width, height},
      );
    },

    /** @returns {?{pageIndex: number, x: number, y: number}} x and y are 0..1. */
    locatePoint(x, y) {
      const pageIndex = self.visiblePageIndexes.find(index =>
        containsPoint(self.getPageFrame(index), x, y),
      );
      if (pageIndex === undefined) {
        return null;
      }
      const frame = self.getPageFrame(pageIndex);
      return {pageIndex, ...normalizeToPage({x, y}, frame)};
    },
  }))
  .views(self => {
    function findNearbyPages(rowsBefore, rowsAfter) {
      if (!self.hasLayout) {
        return [];
      }
      const top = self.offsetY / self.contentWidth;
      const bottom = (self.offsetY + self.height) / self.contentWidth;
      return findPageIndexes(self.layout, {top, bottom, rowsBefore, rowsAfter});
    }

    function findVisiblePages() {
      return findNearbyPages(0, 0).filter(index => self.getPageRegion(index));
    }

    function findMountedPages() {
      if (!self.isPrefetching) {
        return findVisiblePages();
      }
      return self.isScrollingForward
        ? findNearbyPages(ROWS_BEHIND, ROWS_AHEAD)
        : findNearbyPages(ROWS_AHEAD, ROWS_BEHIND);
    }

    // Compared by content, so that observers do not run on every scroll event.
    const visiblePages = computed(findVisiblePages, {equals: compareShallow});
    const mountedPages = computed(findMountedPages, {equals: compareShallow});

    return {
      get visiblePageIndexes() {
        return visiblePages.get();
      },
      get mountedPageIndexes() {
        return mountedPages.get();
      },
    };
  });
