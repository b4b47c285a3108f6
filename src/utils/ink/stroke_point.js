import {DEFAULT_PRESSURE} from './tools';

/** Steps across the page. One step is 0.15 px of an A4 page at 400%. */
const POSITION_STEP_COUNT = 100000;
const PRESSURE_STEP_COUNT = 100;

function quantizeFraction(value, stepCount) {
  return Math.round(Math.min(1, Math.max(0, value)) * stepCount) / stepCount;
}

/** Returns a point as it is stored: within range, and with no needless digits. */
export function createStrokePoint({x, y, pressure, t = 0}) {
  return {
    x: quantizeFraction(x, POSITION_STEP_COUNT),
    y: quantizeFraction(y, POSITION_STEP_COUNT),
    pressure: Number.isFinite(pressure)
      ? quantizeFraction(pressure, PRESSURE_STEP_COUNT)
      : DEFAULT_PRESSURE,
    t: t > 0 ? Math.round(t) : 0,
  };
}

/** `ratio` is 0 at `start` and 1 at `end`. The result has the time of `end`. */
export function interpolatePoints(start, end, ratio) {
  return createStrokePoint({
    x: start.x + (end.x - start.x) * ratio,
    y: start.y + (end.y - start.y) * ratio,
    pressure: start.pressure + (end.pressure - start.pressure) * ratio,
    t: end.t,
  });
}
