import {SHA256} from 'crypto-es';
import {reaction} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {DocumentFormat} from '../../utils/files/formats';
import {createBand, findSnapRect} from '../../utils/ink/highlight_band';
import {Tool} from '../../utils/ink/tools';

/** In hex digits. Every save writes all hashes, and they only detect a change. */
const TEXT_HASH_LENGTH = 16;

/** What ink needs a page's text for: highlighter snap and page text hashes. */
export default types.model('InkPageText', {}).actions(self => {
  const hashingPageIndexes = new Set();
  let snapRequest = null;
  let disposeHashReaction = null;
  let isStopped = false;

  /** Ink works without the text, so a failure resolves to null. */
  async function readTextLayer(pageIndex) {
    const {session} = getRoot(self);
    const textLayer = await session.getTextLayer(pageIndex).catch(() => null);
    return isStopped ? null : textLayer;
  }

  function getUnhashedPageIndexes() {
    const {annotationSet, pageCount} = getRoot(self);
    const {annotatedPageIndexes, pageTextHashes} = annotationSet;
    return annotatedPageIndexes.filter(
      pageIndex => pageIndex < pageCount && !pageTextHashes[pageIndex],
    );
  }

  async function hashPage(pageIndex) {
    const textLayer = await readTextLayer(pageIndex);
    if (textLayer) {
      getRoot(self).annotationSet.addPageTextHash(
        pageIndex,
        SHA256(textLayer.text).toString().slice(0, TEXT_HASH_LENGTH),
        getEnv(self).pageRenderer.engineVersion,
      );
    }
  }

  /** Asks for one page at a time, so that tiles never wait behind many. */
  async function hashPages(pageIndexes) {
    const newIndexes = pageIndexes.filter(
      pageIndex => !hashingPageIndexes.has(pageIndex),
    );
    newIndexes.forEach(pageIndex => hashingPageIndexes.add(pageIndex));
    for (const pageIndex of newIndexes) {
      await hashPage(pageIndex);
      hashingPageIndexes.delete(pageIndex);
    }
  }

  return {
    /** A PDF's layout is fixed, so only the Korean formats get hashes. */
    start() {
      if (getRoot(self).document.format !== DocumentFormat.PDF) {
        disposeHashReaction = reaction(getUnhashedPageIndexes, hashPages, {
          fireImmediately: true,
        });
      }
    },

    stop() {
      isStopped = true;
      disposeHashReaction?.();
    },

    /** Requests the text at pen down, so that it is there at pen up. */
    prepareSnap({tool, pageIndex}) {
      const {isHighlighterSnapEnabled} = getEnv(self).root.settings;
      const canSnap = tool === Tool.HIGHLIGHTER && isHighlighterSnapEnabled;
      snapRequest = canSnap ? readTextLayer(pageIndex) : null;
    },

    /** Replaces the stroke that was just added, if it follows a line of text. */
    snapStroke: flow(function* (stroke) {
      const textLayer = snapRequest && (yield snapRequest);
      if (!textLayer || isStopped) {
        return;
      }
      const {annotationSet, ink, pageSizes} = getRoot(self);
      const pageSize = pageSizes[stroke.pageIndex];
      const rect = findSnapRect(stroke, textLayer, pageSize);
      if (rect && annotationSet.removeStrokes([stroke]).length > 0) {
        const id = getEnv(self).device.createUuid();
        const band = {...stroke, ...createBand(rect, pageSize), id};
        annotationSet.restoreStrokes([band]);
        ink.history.replaceAddedStroke(stroke, band);
      }
    }),
  };
});
