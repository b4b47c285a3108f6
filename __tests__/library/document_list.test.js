import {getDateLabelKey} from '../../src/utils/library/date_label';
import {
  filterDocuments,
  getReadingProgress,
  sortDocuments,
} from '../../src/utils/library/document_list';
import {getGridLayout} from '../../src/utils/library/grid_layout';

const DOCUMENTS = [
  {
    title: 'A',
    format: 'hwp',
    importedAt: '2027-01-01',
    lastOpenedAt: '2027-01-05',
  },
  {
    title: 'B',
    format: 'hwpx',
    importedAt: '2027-01-02',
    lastOpenedAt: '2027-01-03',
  },
  {title: 'C', format: 'pdf', importedAt: '2027-01-04', lastOpenedAt: null},
];

const getTitles = documents => documents.map(({title}) => title);

test('the recent sort uses the import date of an unopened document', () => {
  expect(getTitles(sortDocuments(DOCUMENTS, 'recent'))).toEqual([
    'A',
    'C',
    'B',
  ]);
});

test('the date-added sort lists the newest import first', () => {
  expect(getTitles(sortDocuments(DOCUMENTS, 'added'))).toEqual(['C', 'B', 'A']);
});

test('the name sort uses Korean collation and numeric order', () => {
  const documents = ['Zoo', '제10장', 'apple', '제2장', '가계부'].map(
    title => ({title}),
  );

  expect(getTitles(sortDocuments(documents, 'name'))).toEqual([
    '가계부',
    '제2장',
    '제10장',
    'apple',
    'Zoo',
  ]);
});

test.each([
  ['all', ['A', 'B', 'C']],
  ['korean', ['A', 'B']],
  ['pdf', ['C']],
])('the filter %s keeps %j', (filterName, titles) => {
  expect(getTitles(filterDocuments(DOCUMENTS, filterName))).toEqual(titles);
});

test.each([
  [null, 0, 0],
  ['2027-01-05', 0, 0.25],
  ['2027-01-05', 3, 1],
  ['2027-01-05', 9, 1],
])(
  'lastOpenedAt %s and lastPageIndex %i of 4 pages give progress %d',
  (lastOpenedAt, lastPageIndex, progress) => {
    expect(
      getReadingProgress({lastOpenedAt, lastPageIndex, pageCount: 4}),
    ).toBe(progress);
  },
);

test.each([
  ['2027-01-08T00:00', '2027-01-08T23:59', 'today'],
  ['2026-12-31T23:59', '2027-01-01T00:01', 'yesterday'],
  ['2027-01-06T23:59', '2027-01-08T00:01', 'thisYear'],
  ['2026-01-08T12:00', '2027-01-08T12:00', 'otherYear'],
])('the date %s is labelled, at %s, as %s', (date, now, key) => {
  expect(getDateLabelKey(new Date(date), new Date(now))).toBe(key);
});

test.each([
  [320, 2],
  [599, 2],
  [600, 3],
  [768, 4],
  [1194, 5],
  [1366, 6],
  [2000, 6],
])('a window %i pt wide has %i columns', (width, columnCount) => {
  expect(getGridLayout(width).columnCount).toBe(columnCount);
});

test.each([
  [320, 1],
  [768, 2],
  [1194, 3],
])(
  'with text at 200%%, a window %i pt wide has %i columns',
  (width, columnCount) => {
    expect(getGridLayout(width, 2).columnCount).toBe(columnCount);
  },
);
