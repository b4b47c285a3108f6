import maxBy from 'lodash/maxBy';
import {intersectFrames} from '../geometry/frames';
import {CONTROL_INSET} from './camera';

/** A revealed frame lands this far down the viewport, above a keyboard. */
const REVEAL_HEIGHT_FRACTION = 1 / 3;

/** Clears the home bar, the page indicator, and a note or toolbar above it. */
const BOTTOM_CONTROLS_INSET = 164;

/** Visibility is rounded to a percent, so that equally visible pages tie. */
const VISIBILITY_PRECISION = 100;

/** How much of what could fit in `viewportFrame` is inside it, in percent. */
function getVisibility(frame, viewportFrame) {
  const visibleFrame = intersectFrames(frame, viewportFrame);
  if (!visibleFrame) {
    return 0;
  }
  const maxArea =
    Math.min(frame.width, viewportFrame.width) *
    Math.min(frame.height, viewportFrame.height);
  const visibleArea = visibleFrame.width * visibleFrame.height;
  return Math.round((visibleArea / maxArea) * VISIBILITY_PRECISION);
}

/**
 * The most visible page. A tie keeps `currentPageIndex`, or else goes to the
 * first page.
 *
 * @param {{pageIndex: number, frame: Frame}[]} pages
 */
export function selectCurrentPage(pages, viewportFrame, currentPageIndex) {
  const bestPage = maxBy(pages, ({pageIndex, frame}) => {
    const tieBreaker = pageIndex === currentPageIndex ? 0.5 : 0;
    return getVisibility(frame, viewportFrame) + tieBreaker;
  });
  return bestPage?.pageIndex ?? currentPageIndex;
}

/**
 * The scroll distance that brings `frame`, in viewport coordinates, into view.
 * It is 0 along an axis where the frame is already clear of edges and controls.
 */
export function getRevealDistance(frame, {width, height}) {
  const isInsideX = frame.x >= 0 && frame.x + frame.width <= width;
  const isInsideY =
    frame.y >= CONTROL_INSET &&
    frame.y + frame.height <= height - BOTTOM_CONTROLS_INSET;
  const targetX = Math.max(0, width - frame.width) / 2;
  const targetY = Math.max(0, height - frame.height) * REVEAL_HEIGHT_FRACTION;
  return {
    x: isInsideX ? 0 : frame.x - targetX,
    y: isInsideY ? 0 : frame.y - targetY,
  };
}
