import sortBy from 'lodash/sortBy';
import {observable} from 'mobx';
import {types} from 'mobx-state-tree';
import {
  assignSetFields,
  groupStrokesByPage,
} from '../../utils/ink/document_version';

const NO_STROKES = Object.freeze([]);

/**
 * A DocumentVersion in memory, observable page by page. Strokes and their
 * arrays are immutable plain objects. The `apply` actions are AnnotationSet's
 * building blocks: each is idempotent, and valid on any version.
 */
export default types
  .model('AnnotationContent', {})
  .volatile(() => ({
    header: null,
    pages: observable.map([], {deep: false}),
  }))
  .views(self => ({
    get annotatedPageIndexes() {
      return sortBy([...self.pages.keys()]);
    },
    get bookmarks() {
      return self.header.annotationSet.bookmarks;
    },
    get pageTextHashes() {
      return self.header.annotationSet.pageTextHashes;
    },
    getPageStrokes(pageIndex) {
      return self.pages.get(pageIndex) ?? NO_STROKES;
    },
    isBookmarked(pageIndex) {
      return self.bookmarks.includes(pageIndex);
    },
  }))
  .actions(self => {
    function setPageStrokes(pageIndex, strokes) {
      if (strokes.length > 0) {
        self.pages.set(pageIndex, strokes);
      } else {
        self.pages.delete(pageIndex);
      }
    }

    /** Returns the page's strokes that have the id of one of `strokes`. */
    function findPageStrokes(pageIndex, strokes) {
      const ids = new Set(strokes.map(stroke => stroke.id));
      return self.getPageStrokes(pageIndex).filter(({id}) => ids.has(id));
    }

    function addToPage(pageIndex, strokes, mergeStrokes) {
      const knownIds = new Set(
        findPageStrokes(pageIndex, strokes).map(stroke => stroke.id),
      );
      const added = strokes.filter(({id}) => !knownIds.has(id));
      if (added.length > 0) {
        const pageStrokes = self.getPageStrokes(pageIndex);
        setPageStrokes(pageIndex, mergeStrokes(pageStrokes, added));
      }
      return added;
    }

    function removeFromPage(pageIndex, strokes) {
      const removed = new Set(findPageStrokes(pageIndex, strokes));
      if (removed.size > 0) {
        setPageStrokes(
          pageIndex,
          self.getPageStrokes(pageIndex).filter(stroke => !removed.has(stroke)),
        );
      }
      return [...removed];
    }

    return {
      applyContent({header, pages}) {
        self.header = header;
        self.pages.replace(pages);
      },

      applyFields(fields) {
        self.header = assignSetFields(self.header, fields);
      },

      /** Returns the strokes that were not there yet. */
      applyAddition(strokes, mergeStrokes) {
        return [...groupStrokesByPage(strokes)].flatMap(([pageIndex, group]) =>
          addToPage(pageIndex, group, mergeStrokes),
        );
      },

      /** Returns the strokes that were there. */
      applyRemoval(strokes) {
        return [...groupStrokesByPage(strokes)].flatMap(([pageIndex, group]) =>
          removeFromPage(pageIndex, group),
        );
      },

      applyBookmark(pageIndex, isBookmarked) {
        const others = self.bookmarks.filter(index => index !== pageIndex);
        self.applyFields({
          bookmarks: isBookmarked ? sortBy([...others, pageIndex]) : others,
        });
      },

      /** Existing values stay: they describe the text at the time of the first stroke. */
      applyPageTextHash(pageIndex, hash, engineVersion) {
        self.applyFields({
          engineVersion:
            self.header.annotationSet.engineVersion ?? engineVersion,
          pageTextHashes: {[pageIndex]: hash, ...self.pageTextHashes},
        });
      },
    };
  });
