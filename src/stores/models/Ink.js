import debounce from 'lodash/debounce';
import {reaction} from 'mobx';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import {createBand} from '../../utils/ink/highlight_band';
import {getToolOpacity, Tool} from '../../utils/ink/tools';
import {InputPhase, InputToolType} from '../enums/input';
import ActiveStroke from './ActiveStroke';
import Eraser from './Eraser';
import InkHistory from './InkHistory';
import InkPageText from './InkPageText';
import InkTools from './InkTools';

/** Longer than the pen is lifted between the strokes of one syllable. */
const PALM_REJECTION_TIMEOUT_MS = 400;

function hasPosition({x, y}) {
  return Number.isFinite(x) && Number.isFinite(y);
}

/** Annotation mode. It routes each contact to the active stroke or the eraser. */
export default types
  .model('Ink', {
    isAnnotating: false,
    tools: types.optional(InkTools, {}),
    history: types.optional(InkHistory, {}),
    activeStroke: types.optional(ActiveStroke, {}),
    eraser: types.optional(Eraser, {}),
    pageText: types.optional(InkPageText, {}),
  })
  .volatile(() => ({
    /** @type {?{isFinger: boolean, target: object}} The pointer that is down. */
    contact: null,
    isTouchBlocked: false,
  }))
  .views(self => ({
    get isStylusDown() {
      return self.contact !== null && !self.contact.isFinger;
    },
    get isFingerHintVisible() {
      const {fingerDrawing, isFingerHintDismissed} = getEnv(self).root.settings;
      return self.isAnnotating && !fingerDrawing && !isFingerHintDismissed;
    },
  }))
  .actions(self => ({
    /** Returns a new stroke with the tool's preset and no points. */
    createStrokeFields(tool, pageIndex) {
      const {device, root} = getEnv(self);
      const {color, width} = root.settings.toolPresets[tool];
      return {
        id: device.createUuid(),
        documentId: getRoot(self).documentId,
        pageIndex,
        tool,
        color,
        width,
        opacity: getToolOpacity(tool),
        createdAt: new Date().toISOString(),
      };
    },

    /** Adds `strokes` as one action of the history. */
    addStrokes(strokes) {
      const added = getRoot(self).annotationSet.addStrokes(strokes);
      self.history.recordAction({added});
    },

    /** Covers each Rect of a text selection with a highlighter band. */
    highlightRects(pageIndex, rects) {
      const pageSize = getRoot(self).pageSizes[pageIndex];
      self.addStrokes(
        rects.map(rect => ({
          ...self.createStrokeFields(Tool.HIGHLIGHTER, pageIndex),
          ...createBand(rect, pageSize),
        })),
      );
    },

    dismissFingerHint() {
      getEnv(self).root.settings.update({isFingerHintDismissed: true});
    },

    enableFingerDrawing() {
      getEnv(self).root.settings.update({
        fingerDrawing: true,
        isFingerHintDismissed: true,
      });
    },
  }))
  .actions(self => {
    let disposeAppReaction = null;
    const scheduleTouchUnblock = debounce(
      () => self.unblockTouch(),
      PALM_REJECTION_TIMEOUT_MS,
    );

    /** `target` is fixed here, so a later change of `buttons` has no effect. */
    function beginContact({toolType, buttons}) {
      // Palm rejection: a new contact cancels a finger contact in progress.
      endContact({isCancelled: self.contact?.isFinger});
      const isFinger = toolType === InputToolType.FINGER;
      const isErasing =
        self.tools.isEraserSelected ||
        toolType === InputToolType.ERASER ||
        buttons === 1;
      const target = isErasing ? self.eraser : self.activeStroke;
      self.contact = {isFinger, target};
      getRoot(self).annotationSet.setStrokeInProgress(true);
      if (isFinger) {
        return;
      }
      scheduleTouchUnblock.cancel();
      self.isTouchBlocked = true;
      if (self.isFingerHintVisible) {
        self.dismissFingerHint();
      }
    }

    function endContact({isCancelled = false} = {}) {
      if (!self.contact) {
        return;
      }
      const {isFinger, target} = self.contact;
      self.contact = null;
      if (isCancelled) {
        target.cancel();
      } else {
        target.finish();
      }
      getRoot(self).annotationSet.setStrokeInProgress(false);
      if (!isFinger) {
        scheduleTouchUnblock();
      }
    }

    return {
      start() {
        const {root} = getEnv(self);
        disposeAppReaction = reaction(
          () => root.isAppActive,
          () => self.finishContact(),
        );
        self.pageText.start();
      },

      stop() {
        endContact();
        self.isAnnotating = false;
        scheduleTouchUnblock.flush();
        disposeAppReaction?.();
        self.pageText.stop();
      },

      toggleAnnotating() {
        endContact();
        self.isAnnotating = !self.isAnnotating;
      },

      /** Keeps what the pointer has drawn so far, and ignores it from now on. */
      finishContact() {
        endContact();
      },

      /**
       * @param {object} event An event of the StylusInput service, or the same
       *   with the toolType FINGER. Its samples are in viewport coordinates.
       */
      handleInput(event) {
        const isFinger = event.toolType === InputToolType.FINGER;
        if (!self.isAnnotating || (isFinger && self.isTouchBlocked)) {
          return;
        }
        if (event.phase === InputPhase.BEGIN) {
          beginContact(event);
        }
        if (self.contact?.isFinger !== isFinger) {
          return;
        }
        if (event.phase === InputPhase.CANCEL) {
          endContact({isCancelled: true});
          return;
        }
        const samples = event.samples.filter(hasPosition);
        if (samples.length > 0) {
          self.contact.target.addSamples(samples);
        }
        if (event.phase === InputPhase.END) {
          endContact();
        }
      },

      unblockTouch() {
        self.isTouchBlocked = false;
      },
    };
  });
