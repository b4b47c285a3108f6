import differenceBy from 'lodash/differenceBy';
import xor from 'lodash/xor';
import {getPointBounds} from '../ink/stroke_bounds';

// As a fraction of the page's height. Closer changes fit in one preview.
const MAX_SHARED_FOCUS_DISTANCE = 0.3;

function getStrokeFocus({pageIndex, points}) {
  const {top, bottom} = getPointBounds(points);
  return {pageIndex, y: (top + bottom) / 2};
}

/** Prefers a page that both sides changed, then this side's own change. */
function findFocusStroke(ownStrokes, otherStrokes) {
  const otherPageIndexes = new Set(
    otherStrokes.map(stroke => stroke.pageIndex),
  );
  return (
    ownStrokes.find(stroke => otherPageIndexes.has(stroke.pageIndex)) ??
    ownStrokes[0] ??
    otherStrokes[0]
  );
}

/**
 * Chooses what the conflict dialog shows of each of two AnnotationSets.
 *
 * @returns {{pageIndex: number, y: number}[]} `y` is from 0 to 1 down the page.
 */
export function findConflictFocuses(first, second) {
  const firstStrokes = differenceBy(first.strokes, second.strokes, 'id');
  const secondStrokes = differenceBy(second.strokes, first.strokes, 'id');
  if (firstStrokes.length + secondStrokes.length === 0) {
    const [pageIndex = 0] = xor(first.bookmarks, second.bookmarks);
    return [
      {pageIndex, y: 0},
      {pageIndex, y: 0},
    ];
  }
  const firstFocus = getStrokeFocus(
    findFocusStroke(firstStrokes, secondStrokes),
  );
  const secondFocus = getStrokeFocus(
    findFocusStroke(secondStrokes, firstStrokes),
  );
  const areClose =
    firstFocus.pageIndex === secondFocus.pageIndex &&
    Math.abs(firstFocus.y - secondFocus.y) <= MAX_SHARED_FOCUS_DISTANCE;
  const sharedFocus = {...firstFocus, y: (firstFocus.y + secondFocus.y) / 2};
  return areClose ? [sharedFocus, sharedFocus] : [firstFocus, secondFocus];
}
