import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import i18n from '../../locales';
import {DocumentFormat} from '../../utils/files/formats';
import {MAX_QUERY_LENGTH} from '../../utils/search/pattern';
import {getRangeLines, getTextLines} from '../../utils/text/geometry';
import {findCaretOffset, findGlyph} from '../../utils/text/hit_test';
import {findLineBreaks, getRangeText} from '../../utils/text/range_text';
import {getHandles} from '../../utils/text/selection_layout';
import {getWordRange} from '../../utils/text/word_range';

// On-screen points. A long press between two lines still selects a word.
const MAX_PRESS_DISTANCE = 16;

/** A range of text on one page. */
export default types
  .model('Selection', {})
  .volatile(() => ({
    pageIndex: null,
    textLayer: null,
    lineBreaks: [],
    range: null,
    // {anchorOffset, caret, touchOrigin} at the start of a handle's drag.
    drag: null,
    // The long press whose text layer is being read.
    pendingPoint: null,
  }))
  .views(self => ({
    get isActive() {
      return self.range !== null;
    },
    get isDragging() {
      return self.drag !== null;
    },
    get lines() {
      return self.isActive
        ? getRangeLines(self.textLayer, self.range.start, self.range.end)
        : [];
    },
    get text() {
      return self.isActive
        ? getRangeText(self.textLayer.text, self.range, self.lineBreaks)
        : '';
    },
  }))
  .actions(self => {
    const {clipboard, toast} = getEnv(self);

    function getPageFrame(pageIndex) {
      return getRoot(self).viewport.getPageFrame(pageIndex);
    }

    function selectWord(textLayer, pagePoint) {
      const {document} = getRoot(self);
      const frame = getPageFrame(pagePoint.pageIndex);
      const glyph = findGlyph(textLayer, pagePoint, frame, MAX_PRESS_DISTANCE);
      if (!glyph) {
        return;
      }
      self.pageIndex = pagePoint.pageIndex;
      self.textLayer = textLayer;
      // Only the text of a PDF has a break where a line merely wraps.
      self.lineBreaks =
        document.format === DocumentFormat.PDF ? findLineBreaks(textLayer) : [];
      self.range = getWordRange(textLayer.text, glyph.offset, self.lineBreaks);
    }

    return {
      selectWordAt: flow(function* (pagePoint) {
        self.clear();
        self.pendingPoint = pagePoint;
        const textLayer = yield getRoot(self)
          .session.getTextLayer(pagePoint.pageIndex)
          .catch(() => null);
        if (!textLayer || self.pendingPoint !== pagePoint) {
          return;
        }
        if (getTextLines(textLayer).length === 0) {
          toast.showMessage(i18n.t('search.selection.noText'));
        } else {
          selectWord(textLayer, pagePoint);
        }
      }),

      clear() {
        self.pageIndex = null;
        self.textLayer = null;
        self.range = null;
        self.drag = null;
        self.pendingPoint = null;
      },

      /** @param {'start' | 'end'} edge The end of the range that will move. */
      beginDrag(edge, touchOrigin) {
        if (!self.isActive) {
          return;
        }
        const handles = getHandles(self.lines, getPageFrame(self.pageIndex));
        self.drag = {
          anchorOffset: edge === 'start' ? self.range.end : self.range.start,
          caret: handles.find(handle => handle.edge === edge).caret,
          touchOrigin,
        };
      },

      /**
       * The caret moves as far as the finger does, which therefore never hides
       * it. It may cross the anchor, but the range is never left empty.
       */
      updateDrag(touchPoint) {
        if (!self.isDragging) {
          return;
        }
        const {anchorOffset, caret, touchOrigin} = self.drag;
        const pageFrame = getPageFrame(self.pageIndex);
        const point = {
          x: (caret.x + touchPoint.x - touchOrigin.x) / pageFrame.width,
          y: (caret.y + touchPoint.y - touchOrigin.y) / pageFrame.height,
        };
        const offset = findCaretOffset(self.textLayer, point, pageFrame);
        const start = Math.min(offset, anchorOffset);
        const end = Math.max(offset, anchorOffset);
        const hasChanged = start !== self.range.start || end !== self.range.end;
        if (
          hasChanged &&
          getRangeLines(self.textLayer, start, end).length > 0
        ) {
          self.range = {start, end};
        }
      },

      endDrag() {
        self.drag = null;
      },

      copyText() {
        clipboard.setText(self.text);
        toast.showMessage(i18n.t('search.selection.copied'));
        self.clear();
      },

      highlightText() {
        const rects = self.lines.map(({rect, isVertical}) => ({
          ...rect,
          isVertical,
        }));
        getRoot(self).ink.highlightRects(self.pageIndex, rects);
        self.clear();
      },

      searchText() {
        const {text, pageIndex, range} = self;
        self.clear();
        return getRoot(self).search.open({
          query: text.replace(/\s+/g, ' ').slice(0, MAX_QUERY_LENGTH),
          pageIndex,
          matchOffset: range.start,
        });
      },
    };
  });
