export function getDistance(first, second) {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getDistanceToSegment(point, start, end) {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  if (squaredLength === 0) {
    return getDistance(point, start);
  }
  const projection = (point.x - start.x) * dx + (point.y - start.y) * dy;
  const ratio = Math.min(1, Math.max(0, projection / squaredLength));
  return Math.hypot(
    start.x + ratio * dx - point.x,
    start.y + ratio * dy - point.y,
  );
}

/** The sign tells on which side of the line through the segment `point` is. */
function getSide(point, start, end) {
  return (
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x)
  );
}

export function getDistanceBetweenSegments(startA, endA, startB, endB) {
  const isCrossing =
    getSide(startA, startB, endB) * getSide(endA, startB, endB) < 0 &&
    getSide(startB, startA, endA) * getSide(endB, startA, endA) < 0;
  if (isCrossing) {
    return 0;
  }
  return Math.min(
    getDistanceToSegment(startA, startB, endB),
    getDistanceToSegment(endA, startB, endB),
    getDistanceToSegment(startB, startA, endA),
    getDistanceToSegment(endB, startA, endA),
  );
}
