import {groupConsecutiveItems} from '../collections';
import {memoizeWeakly} from '../memoize_weakly';
import {PATH_UNITS_PER_POINT} from './stroke_path';

/** The share of the page below which a step is invisible in a page preview. */
const MIN_STEP_DISTANCE = 1 / 250;

/** Keeps the path that one more stroke changes short. */
const MAX_STROKES_PER_PATH = 100;

const getLinePath = memoizeWeakly(({points}, pageSize) => {
  const numbers = [];
  let previous = null;
  points.forEach((point, index) => {
    const isNeeded =
      !previous ||
      index === points.length - 1 ||
      Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y) >=
        MIN_STEP_DISTANCE;
    if (isNeeded) {
      numbers.push(
        Math.round(point.x * pageSize.width * PATH_UNITS_PER_POINT),
        Math.round(point.y * pageSize.height * PATH_UNITS_PER_POINT),
      );
      previous = point;
    }
  });
  // A dot needs some length for its caps to be drawn.
  return `M${numbers.join(' ')}${points.length === 1 ? 'h1' : ''}`;
});

function canJoinGroup(group, {color, width, opacity}) {
  const [first] = group;
  return (
    group.length < MAX_STROKES_PER_PATH &&
    first.color === color &&
    first.width === width &&
    first.opacity === opacity
  );
}

/**
 * Returns strokes at the level of detail of a thumbnail: centre lines without
 * outlines, with neighbours of one style in one path.
 *
 * @returns {{stroke: object, path: string}[]} `stroke` gives the path's style.
 */
export function getPreviewPaths(strokes, pageSize) {
  return groupConsecutiveItems(strokes, canJoinGroup).map(group => ({
    stroke: group[0],
    path: group.map(stroke => getLinePath(stroke, pageSize)).join(''),
  }));
}
