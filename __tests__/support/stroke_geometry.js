import {StrokeBuilder} from '../../src/utils/ink/stroke_builder';
import {createPoints, createStroke} from './strokes';

// One unit of a test's coordinates is one page point and one on-screen point.
export const PAGE = {x: 0, y: 0, width: 1000, height: 1000};

export function createBuilder(samples, fields) {
  const builder = new StrokeBuilder(createStroke(fields));
  createPoints(samples).forEach(sample => builder.addSample(sample, PAGE));
  return builder;
}

export function buildStroke(samples, fields) {
  return createBuilder(samples, fields).getStroke();
}

/** Whether the nonzero rule fills the point. */
export function isInked(outline, x, y) {
  let winding = 0;
  outline.forEach((start, index) => {
    const end = outline[(index + 1) % outline.length];
    const ratio = (y - start[1]) / (end[1] - start[1]);
    const isCrossed = start[1] <= y !== end[1] <= y;
    if (isCrossed && start[0] + ratio * (end[0] - start[0]) > x) {
      winding += end[1] > start[1] ? 1 : -1;
    }
  });
  return winding !== 0;
}
