import range from 'lodash/range';

/** The sidebar's filters. Each `name` is also a locale key. */
export const PAGE_FILTERS = [
  {
    name: 'all',
    icon: 'documents',
    getPageIndexes: reader => range(reader.pageCount),
  },
  {
    name: 'annotated',
    icon: 'annotate',
    getPageIndexes: reader => reader.annotationSet.annotatedPageIndexes,
  },
  {
    name: 'bookmarked',
    icon: 'bookmark',
    getPageIndexes: reader => reader.annotationSet.bookmarks,
  },
];
