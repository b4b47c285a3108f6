import {findConflictFocuses} from '../../src/utils/sync/conflict_preview';
import {hasSameAnnotations} from '../../src/utils/sync/content';
import {roundElapsedTime} from '../../src/utils/sync/elapsed_time';
import {planSyncAction} from '../../src/utils/sync/plan_sync_action';
import {getRetryDelayMs} from '../../src/utils/sync/timing';
import {getRestoredVector} from '../../src/utils/sync/tombstone';
import {
  compareVectors,
  mergeVectors,
} from '../../src/utils/sync/version_vector';
import {createPoints, createStroke} from '../support/strokes';

function createState(vector, title = 'Report') {
  return {vector, version: {title, annotationSet: createSet([])}};
}

function createSet(strokes, bookmarks = []) {
  return {strokes, bookmarks};
}

function createDot(pageIndex, y) {
  return createStroke({pageIndex, points: createPoints([[0.5, y]])});
}

test.each([
  [{a: 1, b: 0}, {a: 1}, 'equal'],
  [{a: 2}, {a: 1}, 'ahead'],
  [{}, {b: 1}, 'behind'],
  [{a: 8}, {a: 5, b: 1}, 'concurrent'],
  [{}, {constructor: 1}, 'behind'],
])('the vector %j compared with %j is %s', (first, second, expectedOrder) => {
  expect(compareVectors(first, second)).toBe(expectedOrder);
});

test('a merged vector has the higher counter of each device', () => {
  expect(mergeVectors({a: 3, b: 1}, {b: 2, c: 1})).toEqual({a: 3, b: 2, c: 1});
});

test.each([
  [
    'equal vectors and content',
    createState({a: 1}),
    createState({a: 1}),
    'none',
  ],
  ['a newer local copy', {vector: {a: 2}}, {vector: {a: 1}}, 'upload'],
  ['no remote file', {vector: {}}, {}, 'upload'],
  ['a newer package', createState({}), createState({b: 1}, 'B'), 'applyRemote'],
  [
    'concurrent equal content',
    createState({a: 1}),
    createState({b: 1}),
    'mergeVectors',
  ],
  [
    'concurrent different content',
    createState({a: 9}),
    createState({b: 1}, 'B'),
    'conflict',
  ],
  [
    'equal vectors with different content',
    createState({a: 1}),
    createState({a: 1}, 'B'),
    'conflict',
  ],
  ['no local copy', {}, {vector: {}}, 'download'],
  [
    'a tombstone that covers the local copy',
    {vector: {a: 1}},
    {tombstoneVector: {a: 1}},
    'removeLocal',
  ],
  [
    'an edit after a tombstone',
    {vector: {a: 2}},
    {tombstoneVector: {a: 1}},
    'upload',
  ],
  [
    'a queued delete',
    {deletedVector: {a: 1}, isDeleteQueued: true},
    {vector: {a: 1}},
    'uploadTombstone',
  ],
  [
    'a queued delete of an edited package',
    {deletedVector: {}, isDeleteQueued: true},
    {vector: {b: 1}},
    'download',
  ],
  ['a delete with sync off', {deletedVector: {a: 1}}, {vector: {a: 1}}, 'none'],
])('the plan for %s', (_, local, remote, expectedAction) => {
  expect(planSyncAction(local, remote)).toBe(expectedAction);
});

test('a document that returns never reuses a counter of its deleted version', () => {
  expect(getRestoredVector({a: 3, b: 1}, {a: 5}, 'a')).toEqual({a: 6, b: 1});
});

test('a document that returns with every local change keeps its vector', () => {
  expect(getRestoredVector({a: 5, b: 1}, {a: 5}, 'a')).toEqual({a: 5, b: 1});
});

test('annotations are the same in any order and in any document', () => {
  const [first, second] = [createStroke(), createStroke()];
  const copies = [second, {...first, documentId: 'copy'}];

  expect(
    hasSameAnnotations(createSet([first, second]), createSet(copies)),
  ).toBe(true);
});

test('a stroke with the same id and another colour is different', () => {
  const stroke = createStroke();

  expect(
    hasSameAnnotations(
      createSet([stroke]),
      createSet([{...stroke, color: '#000000'}]),
    ),
  ).toBe(false);
});

test.each([
  [
    'one view of a page that both sides changed',
    createSet([createDot(0, 0.5), createDot(4, 0.25)]),
    createSet([createDot(4, 0.5)]),
    [
      {pageIndex: 4, y: 0.375},
      {pageIndex: 4, y: 0.375},
    ],
  ],
  [
    'the page that each side changed',
    createSet([createDot(1, 0.5)]),
    createSet([createDot(7, 0.9)]),
    [
      {pageIndex: 1, y: 0.5},
      {pageIndex: 7, y: 0.9},
    ],
  ],
  [
    'the position of a stroke that one side erased',
    createSet([]),
    createSet([createDot(2, 0.8)]),
    [
      {pageIndex: 2, y: 0.8},
      {pageIndex: 2, y: 0.8},
    ],
  ],
  [
    'a page whose bookmark differs',
    createSet([], [1, 3]),
    createSet([], [1]),
    [
      {pageIndex: 3, y: 0},
      {pageIndex: 3, y: 0},
    ],
  ],
])('a conflict shows %s', (_, first, second, expectedFocuses) => {
  expect(findConflictFocuses(first, second)).toEqual(expectedFocuses);
});

test('the retry delay stops growing at 15 minutes', () => {
  expect(getRetryDelayMs(2000)).toBe(900000);
});

test.each([
  [-5000, {unit: 'now', count: 0}],
  [150000, {unit: 'minutes', count: 2}],
  [3600000, {unit: 'hours', count: 1}],
  [180000000, {unit: 'days', count: 2}],
])('%i ms since the last sync is %j', (elapsedMs, expectedTime) => {
  expect(roundElapsedTime(elapsedMs)).toEqual(expectedTime);
});
