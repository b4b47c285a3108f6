import debounce from 'lodash/debounce';
import {getRoot, types} from 'mobx-state-tree';
import {getDistance} from '../../utils/geometry/segments';
import {StrokeBuilder} from '../../utils/ink/stroke_builder';
import {reusePartPaths} from '../../utils/ink/stroke_path';

const HOLD_DURATION_MS = 500;

/** In on-screen points. Movement within this radius counts as a hold. */
const HOLD_TOLERANCE = 4;

/** A gap between sample timestamps that confirms the hold timer. */
const MIN_HOLD_SAMPLE_GAP_MS = HOLD_DURATION_MS * 0.8;

/** The stroke being drawn. It has the same contact actions as Eraser. */
export default types
  .model('ActiveStroke', {})
  .volatile(() => ({
    // The stroke without its points. It stays the same until the pen lifts.
    fields: null,
    // See `StrokeBuilder.getPreview`.
    parts: [],
    tail: null,
  }))
  .actions(self => {
    let builder = null;
    let holdSample = null;
    const scheduleStraighten = debounce(
      () => self.straightenStroke(),
      HOLD_DURATION_MS,
    );

    function getPageFrame() {
      return getRoot(self).viewport.getPageFrame(self.fields.pageIndex);
    }

    /** A contact that began beside the pages draws from the first one it reaches. */
    function startOnPage(samples) {
      const {viewport, ink} = getRoot(self);
      const pagePoints = samples.map(({x, y}) => viewport.locatePoint(x, y));
      const startIndex = pagePoints.findIndex(Boolean);
      if (startIndex >= 0) {
        const {pageIndex} = pagePoints[startIndex];
        self.fields = ink.createStrokeFields(ink.tools.drawingTool, pageIndex);
        builder = new StrokeBuilder(self.fields);
        holdSample = samples[startIndex];
        ink.pageText.prepareSnap(self.fields);
        extendStroke(samples.slice(startIndex));
      }
    }

    function trackHold(sample) {
      if (getDistance(holdSample, sample) <= HOLD_TOLERANCE) {
        return;
      }
      const hasPaused = sample.t - holdSample.t >= MIN_HOLD_SAMPLE_GAP_MS;
      // A busy thread runs the timer before the samples that it has queued.
      if (holdSample.isStraightened && !hasPaused) {
        builder.restoreFreehand();
      }
      holdSample = sample;
      scheduleStraighten();
    }

    function extendStroke(samples) {
      const pageFrame = getPageFrame();
      for (const sample of samples) {
        trackHold(sample);
        builder.addSample(sample, pageFrame);
      }
      Object.assign(self, builder.getPreview());
    }

    return {
      addSamples(samples) {
        if (builder) {
          extendStroke(samples);
        } else {
          startOnPage(samples);
        }
      },

      straightenStroke() {
        if (builder.straightenStroke(getPageFrame())) {
          holdSample = {...holdSample, isStraightened: true};
          Object.assign(self, builder.getPreview());
        }
      },

      /** One action adds the stroke and removes its preview: nothing flickers. */
      finish() {
        if (builder) {
          const {ink, pageSizes} = getRoot(self);
          const stroke = builder.getStroke();
          const parts = [...self.parts, self.tail];
          reusePartPaths(stroke, parts, pageSizes[stroke.pageIndex]);
          ink.addStrokes([stroke]);
          ink.pageText.snapStroke(stroke);
        }
        self.cancel();
      },

      cancel() {
        scheduleStraighten.cancel();
        builder = null;
        Object.assign(self, {fields: null, parts: [], tail: null});
      },
    };
  });
