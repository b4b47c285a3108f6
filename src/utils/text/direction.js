/**
 * The direction in which a line advances on the displayed page. Upright text
 * advances to the right; a page rotated by 90 degrees clockwise, downwards.
 */
export const Direction = Object.freeze({
  RIGHT: 'right',
  DOWN: 'down',
  LEFT: 'left',
  UP: 'up',
});

export function isVertical(direction) {
  return direction === Direction.DOWN || direction === Direction.UP;
}

/**
 * Rotates a rect into the frame where text of `direction` is upright, so that
 * one rule serves all four directions.
 */
export function getUprightEdges({x, y, w, h}, direction) {
  switch (direction) {
    case Direction.DOWN:
      return {left: y, right: y + h, top: -x - w, bottom: -x};
    case Direction.LEFT:
      return {left: -x - w, right: -x, top: -y - h, bottom: -y};
    case Direction.UP:
      return {left: -y - h, right: -y, top: x, bottom: x + w};
    default:
      return {left: x, right: x + w, top: y, bottom: y + h};
  }
}

/** The unit vector along which a line of each direction advances. */
export const DIRECTION_VECTORS = Object.freeze({
  [Direction.RIGHT]: {x: 1, y: 0},
  [Direction.DOWN]: {x: 0, y: 1},
  [Direction.LEFT]: {x: -1, y: 0},
  [Direction.UP]: {x: 0, y: -1},
});
