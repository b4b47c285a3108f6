import {flow, getRoot, types} from 'mobx-state-tree';
import {createSearchPages} from '../../utils/search/matcher';

/** The open document's text, prepared for the matcher as it streams in. */
export default types
  .model('SearchText', {})
  .volatile(() => ({
    pages: [],
    isLoading: false,
    hasFailed: false,
    abortController: new AbortController(),
  }))
  .views(self => ({
    get progress() {
      return self.pages.length / getRoot(self).pageSizes.length;
    },
    get isComplete() {
      return self.progress >= 1;
    },
    get isBlank() {
      return self.pages.every(({text}) => text.trim() === '');
    },
  }))
  .actions(self => ({
    /** A retry streams from the first page again, so known pages are skipped. */
    appendPages(firstPageIndex, texts, onPages) {
      const pageCount = self.pages.length;
      const newTexts = texts.slice(pageCount - firstPageIndex);
      const newPages = createSearchPages(newTexts, pageCount);
      self.pages = self.pages.concat(newPages);
      onPages(newPages);
    },

    /** Calls `onPages` with each batch of new pages, in page order. */
    load: flow(function* (onPages) {
      if (self.isLoading || self.isComplete) {
        return;
      }
      self.isLoading = true;
      self.hasFailed = false;
      try {
        yield getRoot(self).session.readPageTexts({
          signal: self.abortController.signal,
          onPageTexts: (firstPageIndex, texts) =>
            self.appendPages(firstPageIndex, texts, onPages),
        });
      } catch {
        self.hasFailed = true;
      }
      self.isLoading = false;
    }),

    stop() {
      self.abortController.abort();
    },
  }));
