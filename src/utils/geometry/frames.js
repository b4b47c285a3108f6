/** @typedef {{x: number, y: number, width: number, height: number}} Frame */

/** Returns null when the frames share no area. */
export function intersectFrames(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? {x, y, width, height} : null;
}

/** Also moves a point. */
export function translateFrame(frame, offset) {
  return {...frame, x: frame.x + offset.x, y: frame.y + offset.y};
}

export function expandFrame(frame, marginX, marginY) {
  return {
    x: frame.x - marginX,
    y: frame.y - marginY,
    width: frame.width + 2 * marginX,
    height: frame.height + 2 * marginY,
  };
}

/** The smallest frame on a grid of `cellSize` that contains `frame`. */
export function snapFrame(frame, cellSize) {
  const x = Math.floor(frame.x / cellSize) * cellSize;
  const y = Math.floor(frame.y / cellSize) * cellSize;
  return {
    x,
    y,
    width: Math.ceil((frame.x + frame.width) / cellSize) * cellSize - x,
    height: Math.ceil((frame.y + frame.height) / cellSize) * cellSize - y,
  };
}

export function containsPoint(frame, x, y) {
  return (
    x >= frame.x &&
    x <= frame.x + frame.width &&
    y >= frame.y &&
    y <= frame.y + frame.height
  );
}
