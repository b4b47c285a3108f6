import {getRoot, types} from 'mobx-state-tree';
import {intersectFrames} from '../../utils/geometry/frames';
import {getStrokeFrame, getStrokeRect} from '../../utils/ink/stroke_bounds';

const MAX_ACTION_COUNT = 100;

/**
 * Undo and redo. An action is `{added, removed}`, two lists of strokes.
 * Reverting works by stroke id and only where it changes something, so the
 * stacks stay valid when sync replaces the annotations.
 */
export default types
  .model('InkHistory', {})
  .volatile(() => ({undoStack: [], redoStack: []}))
  .views(self => ({
    get canUndo() {
      return self.undoStack.length > 0;
    },
    get canRedo() {
      return self.redoStack.length > 0;
    },
  }))
  .actions(self => {
    function isInView(stroke) {
      const {viewport, pageSizes} = getRoot(self);
      const {pageIndex} = stroke;
      if (!viewport.visiblePageIndexes.includes(pageIndex)) {
        return false;
      }
      const pageSize = pageSizes[pageIndex];
      const scale = viewport.getPageFrame(pageIndex).width / pageSize.width;
      const visibleFrame = intersectFrames(
        getStrokeFrame(stroke, pageSize, scale),
        viewport.getPageRegion(pageIndex),
      );
      return visibleFrame !== null;
    }

    function revealStrokes(strokes) {
      if (!strokes.some(isInView)) {
        const [stroke] = strokes;
        getRoot(self).revealRect(stroke.pageIndex, getStrokeRect(stroke));
      }
    }

    /** Returns both stacks after reverting the last action that has an effect. */
    function revertLastAction(stack, oppositeStack) {
      const {annotationSet} = getRoot(self);
      const remainingActions = [...stack];
      while (remainingActions.length > 0) {
        const action = remainingActions.pop();
        const removed = annotationSet.removeStrokes(action.added);
        const added = annotationSet.restoreStrokes(action.removed);
        if (added.length + removed.length > 0) {
          revealStrokes([...added, ...removed]);
          return [remainingActions, [...oppositeStack, {added, removed}]];
        }
      }
      return [remainingActions, oppositeStack];
    }

    return {
      recordAction({added = [], removed = []}) {
        if (added.length + removed.length > 0) {
          const actions = [...self.undoStack, {added, removed}];
          self.undoStack = actions.slice(-MAX_ACTION_COUNT);
          self.redoStack = [];
        }
      },

      /** Makes the action that added `stroke` the one that added `replacement`. */
      replaceAddedStroke(stroke, replacement) {
        self.undoStack = self.undoStack.map(({added, removed}) => ({
          added: added.map(item => (item === stroke ? replacement : item)),
          removed,
        }));
      },

      undo() {
        [self.undoStack, self.redoStack] = revertLastAction(
          self.undoStack,
          self.redoStack,
        );
      },

      redo() {
        [self.redoStack, self.undoStack] = revertLastAction(
          self.redoStack,
          self.undoStack,
        );
      },
    };
  });
