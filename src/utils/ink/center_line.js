/** A sharper turn is a corner, as in ㄱ or ㄹ, and is not rounded off. */
const MIN_CORNER_ANGLE = (70 * Math.PI) / 180;

/** The maximum error of the flattened curve, in page points: 0.5 px at 400%. */
const CURVE_TOLERANCE = 0.03;

/** Bounds the work for one turn, whatever the page size and stroke width. */
const MAX_STEPS_PER_TURN = 16;

/** Keeps each step below the right angle at which perfect-freehand adds a cap. */
const MAX_STEP_ANGLE = Math.PI / 6;

/** Over the length of one width. A faster change tears holes in a pencil line. */
const MAX_PRESSURE_CHANGE = 0.4;

/** Returns `angle` in the range from -π to π. */
function normalizeAngle(angle) {
  return angle - 2 * Math.PI * Math.round(angle / (2 * Math.PI));
}

/** A vertex also describes the segment that ends at it. */
function createVertex(previous, {x, y, pressure}, maxSlope) {
  const length = Math.hypot(x - previous.x, y - previous.y);
  const angle = Math.atan2(y - previous.y, x - previous.x);
  const slope = (pressure - previous.pressure) / length;
  const pressureSlope = Math.max(-maxSlope, Math.min(maxSlope, slope));
  return {
    x,
    y,
    pressure: previous.pressure + pressureSlope * length,
    pressureSlope,
    length,
    angle,
  };
}

function getVertices({points, width}, pageSize) {
  const vertices = [];
  for (const point of points) {
    const x = point.x * pageSize.width;
    const y = point.y * pageSize.height;
    const position = {x, y, pressure: point.pressure};
    const previous = vertices[vertices.length - 1];
    if (!previous) {
      vertices.push(position);
    } else if (x !== previous.x || y !== previous.y) {
      vertices.push(
        createVertex(previous, position, MAX_PRESSURE_CHANGE / width),
      );
    }
  }
  return vertices;
}

/**
 * Appends the turn at `vertex` as a quadratic curve that extends `tangentLength`
 * to both sides of it. At a corner that length is 0, and only the angle changes.
 */
function appendTurn(centerLine, vertex, next, radius) {
  const {x, y, pressure, angle} = vertex;
  const turn = normalizeAngle(next.angle - angle);
  const turnSize = Math.abs(turn);
  const tangentLength =
    turnSize < MIN_CORNER_ANGLE ? Math.min(vertex.length, next.length) / 2 : 0;
  const sagitta = ((2 * tangentLength + radius * turnSize) * turnSize) / 8;
  const neededStepCount = Math.ceil(
    Math.max(Math.sqrt(sagitta / CURVE_TOLERANCE), turnSize / MAX_STEP_ANGLE),
  );
  if (neededStepCount <= 1) {
    centerLine.push({x, y, pressure, angle: angle + turn / 2});
    return;
  }
  const stepCount = Math.min(neededStepCount, MAX_STEPS_PER_TURN);
  for (let step = 0; step <= stepCount; step++) {
    const progress = step / stepCount;
    const before = tangentLength * (1 - progress) * (1 - progress);
    const after = tangentLength * progress * progress;
    centerLine.push({
      x: x - before * Math.cos(angle) + after * Math.cos(next.angle),
      y: y - before * Math.sin(angle) + after * Math.sin(next.angle),
      pressure:
        pressure - before * vertex.pressureSlope + after * next.pressureSlope,
      angle: angle + turn * progress,
    });
  }
}

/**
 * Returns the smooth curve along a stroke, as `{x, y, pressure, angle}` in page
 * points. It keeps both end points and every corner. perfect-freehand's own
 * `getStrokePoints` lags behind the pen and skips the start of a stroke, which
 * deforms strokes as short as those of Hangul.
 */
export function getCenterLine(stroke, pageSize) {
  const vertices = getVertices(stroke, pageSize);
  if (vertices.length < 2) {
    return vertices;
  }
  const radius = stroke.width / 2;
  const centerLine = [{...vertices[0], angle: vertices[1].angle}];
  for (let index = 1; index < vertices.length - 1; index++) {
    appendTurn(centerLine, vertices[index], vertices[index + 1], radius);
  }
  centerLine.push(vertices[vertices.length - 1]);
  return centerLine;
}
