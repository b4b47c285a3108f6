import debounce from 'lodash/debounce';
import {translateFrame} from '../../utils/geometry/frames';
import {getRectFrame} from '../../utils/geometry/page_coordinates';
import {
  clampCamera,
  createAnchoredCamera,
  getLayoutPoint,
} from '../../utils/layout/camera';
import {PAGE_GAP} from '../../utils/layout/page_layout';
import {
  getRevealDistance,
  selectCurrentPage,
} from '../../utils/layout/reading_position';
import ViewportGeometry from './ViewportGeometry';

/** Above this speed, in points a millisecond, a tile leaves before it renders. */
const FAST_SCROLL_SPEED = 2;

/** How long a scroll event counts as scrolling, and a fast one as fast. */
const SCROLL_TIMEOUT_MS = 100;

/** Scroll events that were queued arrive together, but are a frame apart. */
const MIN_SCROLL_INTERVAL_MS = 8;

/** A ScrollView stops on a whole pixel, up to this far from an exact edge. */
const EDGE_TOLERANCE = 1;

/**
 * The zoom and scroll position. The view reports scrolling with `handleScroll`.
 * Every other move starts here, and reaches the view as a `cameraRequest`.
 */
export default ViewportGeometry.named('Viewport')
  .volatile(() => ({
    currentPageIndex: 0,
    /** @type {?{id: number, camera: Camera}} */
    cameraRequest: null,
    isScrolling: false,
    isScrollingFast: false,
  }))
  .views(self => ({
    /**
     * The reading position in a form that outlasts a change of size, zoom or
     * columns: the middle of the viewport's top edge, relative to a page.
     */
    get position() {
      const pageIndex = self.currentPageIndex;
      if (!self.hasLayout) {
        return {pageIndex};
      }
      const frame = self.layout.frames[pageIndex];
      const point = getLayoutPoint(self.camera, {x: self.width / 2, y: 0});
      const distanceFromTop =
        (point.y - frame.y + PAGE_GAP) * self.contentWidth;
      const isAtPageTop = Math.abs(distanceFromTop) < EDGE_TOLERANCE;
      return {
        pageIndex,
        x: (point.x - frame.x) / frame.width,
        y: isAtPageTop ? undefined : (point.y - frame.y) / frame.height,
      };
    },
  }))
  .actions(self => {
    let lastScrollTime = 0;
    let lastFastScrollTime = 0;
    const scheduleScrollEnd = debounce(
      () => self.endScroll(),
      SCROLL_TIMEOUT_MS,
    );

    function trackScrollSpeed(distance) {
      const now = Date.now();
      const intervalMs = Math.max(MIN_SCROLL_INTERVAL_MS, now - lastScrollTime);
      lastScrollTime = now;
      if (distance !== 0) {
        self.isScrollingForward = distance > 0;
      }
      if (Math.abs(distance) / intervalMs > FAST_SCROLL_SPEED) {
        lastFastScrollTime = now;
      }
      self.isPrefetching = true;
      self.isScrolling = true;
      self.isScrollingFast = now - lastFastScrollTime < SCROLL_TIMEOUT_MS;
      scheduleScrollEnd();
    }

    function updateCurrentPage() {
      const pages = self.visiblePageIndexes.map(pageIndex => ({
        pageIndex,
        frame: self.getPageFrame(pageIndex),
      }));
      self.currentPageIndex = selectCurrentPage(
        pages,
        self.frame,
        self.currentPageIndex,
      );
    }

    /** Several short pages are equally visible at either end of a document. */
    function preferEdgePage(distance) {
      const previousY = self.offsetY - distance;
      const endY = Math.max(EDGE_TOLERANCE, self.maxOffsetY - EDGE_TOLERANCE);
      if (self.offsetY < EDGE_TOLERANCE && previousY >= EDGE_TOLERANCE) {
        self.currentPageIndex = 0;
      } else if (self.offsetY > endY && previousY <= endY) {
        self.currentPageIndex = self.layout.frames.length - 1;
      }
    }

    function trackScroll(distance) {
      trackScrollSpeed(distance);
      preferEdgePage(distance);
      updateCurrentPage();
    }

    function requestOffset(x, y) {
      const camera = clampCamera({...self.camera, x, y}, self.bounds);
      self.offsetX = Math.round(camera.x);
      self.offsetY = Math.round(camera.y);
      const id = (self.cameraRequest?.id ?? 0) + 1;
      self.cameraRequest = {id, camera: self.camera};
    }

    return {
      /** Keeps the reading position. */
      resize({width, height, columnCount = 1}) {
        const {position} = self;
        Object.assign(self, {width, height, columnCount});
        self.showPosition(position);
      },

      /** Without `y` the page's top is shown. Without `x` it is centred. */
      showPosition({pageIndex, x = 0.5, y}) {
        self.currentPageIndex = pageIndex;
        if (!self.hasLayout) {
          return;
        }
        const frame = self.layout.frames[pageIndex];
        const top = y === undefined ? -PAGE_GAP : y * frame.height;
        requestOffset(
          (frame.x + x * frame.width) * self.contentWidth - self.width / 2,
          (frame.y + top) * self.contentWidth,
        );
      },

      showPage(pageIndex) {
        self.showPosition({pageIndex, x: self.position.x});
      },

      /** Scrolls only if needed. `rect` is normalized to the page. */
      showRect(pageIndex, rect) {
        self.currentPageIndex = pageIndex;
        if (!self.hasLayout) {
          return;
        }
        const pageFrame = self.getPageFrame(pageIndex);
        const rectFrame = translateFrame(
          getRectFrame(rect, pageFrame),
          pageFrame,
        );
        const distance = getRevealDistance(rectFrame, self.frame);
        requestOffset(self.offsetX + distance.x, self.offsetY + distance.y);
      },

      /** `fraction` is 0 at the document's start and 1 at its end. */
      scrollToFraction(fraction) {
        const previousOffsetY = self.offsetY;
        requestOffset(self.offsetX, fraction * self.maxOffsetY);
        trackScroll(self.offsetY - previousOffsetY);
      },

      /** Takes over the result of a zoom gesture. */
      setCamera({contentWidth, x, y}) {
        self.zoom = contentWidth / self.width;
        requestOffset(x, y);
        updateCurrentPage();
      },

      /** Zooms around the middle of the viewport. */
      setZoom(zoom) {
        const viewportPoint = {x: self.width / 2, y: self.height / 2};
        const layoutPoint = getLayoutPoint(self.camera, viewportPoint);
        self.setCamera(
          createAnchoredCamera({zoom, layoutPoint, viewportPoint}, self.bounds),
        );
      },

      /**
       * `requestId` is the last request that the view has applied. An event
       * from before the current request would undo a jump, so it is ignored.
       */
      handleScroll({requestId, x, y}) {
        const distance = y - self.offsetY;
        const hasMoved = distance !== 0 || x !== self.offsetX;
        if (requestId === self.cameraRequest.id && hasMoved) {
          self.offsetX = x;
          self.offsetY = y;
          trackScroll(distance);
        }
      },

      startPrefetching() {
        self.isPrefetching = true;
      },

      endScroll() {
        scheduleScrollEnd.cancel();
        self.isScrolling = false;
        self.isScrollingFast = false;
      },
    };
  });
