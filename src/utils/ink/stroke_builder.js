import meanBy from 'lodash/meanBy';
import {containsPoint} from '../geometry/frames';
import {normalizeToPage} from '../geometry/page_coordinates';
import {alignToAxis, isRoughlyStraight} from './straighten';
import {createStrokePoint, interpolatePoints} from './stroke_point';

/** In on-screen points. A smaller movement is sensor noise. */
const MIN_STEP_DISTANCE = 1.5;

/**
 * In on-screen points. The stroke follows a smaller step only in part, which
 * steadies a slow line. It follows a larger one fully, so fast writing has no lag.
 */
const UNSMOOTHED_STEP_DISTANCE = 3;

/** Bounds the points whose outline is computed again for each new sample. */
const POINTS_PER_PART = 24;

/** A shorter tail would be drawn as a dot or as a highlighter band. */
const MIN_TAIL_POINT_COUNT = 3;

/**
 * Turns the samples of one stylus or finger contact into a stroke. For display
 * the stroke is cut into `parts`, which never change, and a short tail.
 */
export class StrokeBuilder {
  /** @param {object} fields Every field of the stroke but `points`. */
  constructor(fields) {
    this.fields = fields;
    this.parts = [];
    this.points = [];
    this.tailIndex = 0;
    // The latest position, unsmoothed: the stroke ends where the pen is.
    this.tip = null;
    // `[start, end]` while the stroke is straightened.
    this.line = null;
    this.startTime = null;
    this.isOnPage = true;
    this.pendingPoints = [];
  }

  /** `sample` and `pageFrame` are in viewport coordinates. */
  addSample(sample, pageFrame) {
    this.startTime ??= sample.t;
    const {x, y} = normalizeToPage(sample, pageFrame);
    const t = sample.t - this.startTime;
    const point = createStrokePoint({x, y, pressure: sample.pressure, t});
    if (this.line) {
      this.setLine(this.line[0], point, pageFrame);
      return;
    }
    // Off the page, points lie on its edge. They count only if the pen returns.
    const wasOnPage = this.isOnPage;
    this.isOnPage = containsPoint(pageFrame, sample.x, sample.y);
    this.pendingPoints.push(point);
    if (wasOnPage || this.isOnPage) {
      this.pendingPoints.forEach(pending => this.addPoint(pending, pageFrame));
      this.pendingPoints = [];
    }
  }

  /**
   * Makes a roughly straight stroke a line, whose end then follows the pen.
   * Returns whether the stroke changed.
   */
  straightenStroke(pageFrame) {
    const points = this.getPoints();
    if (this.line || !isRoughlyStraight(points, pageFrame)) {
      return false;
    }
    const pressure = meanBy(points, 'pressure');
    const start = createStrokePoint({...points[0], pressure});
    this.setLine(start, this.tip, pageFrame);
    return true;
  }

  restoreFreehand() {
    this.line = null;
  }

  /** @returns {{parts: object[], tail: object}} Each is shaped like a stroke. */
  getPreview() {
    if (this.line) {
      return {parts: [], tail: this.getStroke()};
    }
    const points = this.appendTip(this.getTailPoints());
    return {parts: this.parts, tail: {...this.fields, points}};
  }

  getStroke() {
    return {...this.fields, points: this.getPoints()};
  }

  getPoints() {
    return this.line ?? this.appendTip(this.points);
  }

  getTailPoints() {
    const joint = this.parts[this.parts.length - 1]?.points.slice(-1) ?? [];
    return joint.concat(this.points.slice(this.tailIndex));
  }

  appendTip(points) {
    const last = points[points.length - 1];
    const isAtTip = last.x === this.tip.x && last.y === this.tip.y;
    return points.concat(isAtTip ? [] : [this.tip]);
  }

  setLine(start, end, pageFrame) {
    const {pressure} = start;
    this.line = [start, {...alignToAxis(start, end, pageFrame), pressure}];
  }

  addPoint(point, pageFrame) {
    const {points} = this;
    const last = points[points.length - 1];
    this.tip = point;
    if (!last) {
      points.push(point);
      return;
    }
    const step = Math.hypot(
      (point.x - last.x) * pageFrame.width,
      (point.y - last.y) * pageFrame.height,
    );
    if (step >= MIN_STEP_DISTANCE) {
      const ratio = Math.min(1, step / UNSMOOTHED_STEP_DISTANCE);
      points.push(interpolatePoints(last, point, ratio));
      this.cutPart();
    } else if (point.pressure > last.pressure) {
      // Pressure builds up after the pen lands, and a dot must show it.
      points[points.length - 1] = {...last, pressure: point.pressure};
    }
  }

  /** Cuts in the middle of a segment, where both sides have the same direction. */
  cutPart() {
    const endIndex = this.tailIndex + POINTS_PER_PART;
    if (this.points.length < endIndex + MIN_TAIL_POINT_COUNT) {
      return;
    }
    const points = [
      ...this.getTailPoints().slice(0, -MIN_TAIL_POINT_COUNT),
      interpolatePoints(this.points[endIndex - 1], this.points[endIndex], 0.5),
    ];
    const id = `${this.fields.id}/${this.parts.length}`;
    this.parts = this.parts.concat({...this.fields, id, points});
    this.tailIndex = endIndex;
  }
}
