import {getStrokeOutlinePoints} from 'perfect-freehand';
import {getCenterLine} from './center_line';
import {getStrokeRadius, Tool} from './tools';

/**
 * perfect-freehand drops the last 3 units of a line as noise, so lengths are
 * passed in units that make this distance invisible.
 */
const LENGTH_UNITS_PER_POINT = 1000;

/** With this thinning, perfect-freehand's width is size × (0.5 + pressure). */
const PENCIL_THINNING = 0.5;

/** Outline points closer than this share of the width are merged. */
const OUTLINE_SMOOTHING = 0.04;

/** A straight highlighter stroke has flat ends from this length-to-width ratio. */
export const MIN_BAND_ASPECT_RATIO = 0.25;

/** The corner radius of such a band, as a fraction of its width. */
const BAND_CORNER_RATIO = 0.14;

const STEPS_PER_QUADRANT = 8;

/** A rectangle with round corners, rotated by `angle` around `center`. */
function getRoundedRectangle({center, angle, length, width, radius}) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const cornerSigns = [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
  ];
  return cornerSigns.flatMap(([signX, signY], quadrant) =>
    Array.from({length: STEPS_PER_QUADRANT + 1}, (_, step) => {
      const arcAngle = ((quadrant + step / STEPS_PER_QUADRANT) * Math.PI) / 2;
      const x = signX * (length / 2 - radius) + radius * Math.cos(arcAngle);
      const y = signY * (width / 2 - radius) + radius * Math.sin(arcAngle);
      return [center.x + x * cos - y * sin, center.y + x * sin + y * cos];
    }),
  );
}

function getDotOutline(stroke, center) {
  const radius = getStrokeRadius(stroke, center.pressure);
  const width = 2 * radius;
  return getRoundedRectangle({center, angle: 0, length: width, width, radius});
}

function isBand({tool, width}, centerLine) {
  return (
    tool === Tool.HIGHLIGHTER &&
    centerLine.length === 2 &&
    centerLine[1].length >= width * MIN_BAND_ASPECT_RATIO
  );
}

function getBandOutline({width}, [start, end]) {
  return getRoundedRectangle({
    center: {x: (start.x + end.x) / 2, y: (start.y + end.y) / 2},
    angle: end.angle,
    length: end.length,
    width,
    radius: Math.min(width * BAND_CORNER_RATIO, end.length / 2),
  });
}

/** Converts to perfect-freehand's StrokePoint, whose vector points backward. */
function toStrokePoints(centerLine) {
  let previous = centerLine[0];
  let runningLength = 0;
  return centerLine.map(current => {
    const {x, y, pressure, angle} = current;
    const distance =
      Math.hypot(x - previous.x, y - previous.y) * LENGTH_UNITS_PER_POINT;
    runningLength += distance;
    previous = current;
    const vector = [-Math.cos(angle), -Math.sin(angle)];
    return {point: [x, y], pressure, vector, distance, runningLength};
  });
}

/**
 * Returns the polygon that a stroke covers, as `[x, y]` in page points. It may
 * cross itself, so it is filled with the nonzero rule.
 */
export function getStrokeOutline(stroke, pageSize) {
  const centerLine = getCenterLine(stroke, pageSize);
  if (centerLine.length === 0) {
    return [];
  }
  if (centerLine.length === 1) {
    return getDotOutline(stroke, centerLine[0]);
  }
  if (isBand(stroke, centerLine)) {
    return getBandOutline(stroke, centerLine);
  }
  return getStrokeOutlinePoints(toStrokePoints(centerLine), {
    size: stroke.width,
    thinning: stroke.tool === Tool.PENCIL ? PENCIL_THINNING : 0,
    smoothing: OUTLINE_SMOOTHING,
    simulatePressure: false,
    last: true,
  });
}
