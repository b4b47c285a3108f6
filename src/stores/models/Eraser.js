import {getRoot, types} from 'mobx-state-tree';
import {normalizeToPage} from '../../utils/geometry/page_coordinates';
import {findTouchedStrokes} from '../../utils/ink/eraser';
import {ERASER_RADIUS} from '../../utils/ink/tools';

/** One eraser swipe. It has the same contact actions as ActiveStroke. */
export default types
  .model('Eraser', {})
  .volatile(() => ({
    /** @type {?{x: number, y: number}} In viewport coordinates. */
    position: null,
  }))
  .actions(self => {
    let erasedStrokes = [];

    function findPageStrokes(pageIndex, positions) {
      const {annotationSet, pageSizes, viewport} = getRoot(self);
      const pageFrame = viewport.getPageFrame(pageIndex);
      const pageSize = pageSizes[pageIndex];
      return findTouchedStrokes(annotationSet.getPageStrokes(pageIndex), {
        path: positions.map(position => normalizeToPage(position, pageFrame)),
        radius: (ERASER_RADIUS * pageSize.width) / pageFrame.width,
        pageSize,
      });
    }

    function resetSwipe() {
      erasedStrokes = [];
      self.position = null;
    }

    return {
      addSamples(samples) {
        const {annotationSet, viewport} = getRoot(self);
        const positions = self.position ? [self.position, ...samples] : samples;
        const touchedStrokes = viewport.visiblePageIndexes.flatMap(pageIndex =>
          findPageStrokes(pageIndex, positions),
        );
        erasedStrokes = erasedStrokes.concat(
          annotationSet.removeStrokes(touchedStrokes),
        );
        self.position = samples[samples.length - 1];
      },

      finish() {
        getRoot(self).ink.history.recordAction({removed: erasedStrokes});
        resetSwipe();
      },

      cancel() {
        getRoot(self).annotationSet.restoreStrokes(erasedStrokes);
        resetSwipe();
      },
    };
  });
