import times from 'lodash/times';
import {when} from 'mobx';
import {flushPromises, suspendNextCall} from '../support/calls';
import {openTestReader} from '../support/reader';

const BUDGET_PAGES = ['Intro', 'The budget', 'Staff', 'Hours', 'BUDGET notes'];

async function openSearch(pages = BUDGET_PAGES) {
  const {reader} = await openTestReader({pages});
  await reader.search.open();
  return {reader, search: reader.search};
}

async function typeQuery(search, query) {
  search.setQuery(query);
  await flushPromises();
}

function getMatchedPageIndexes(search) {
  return search.matches.map(({page}) => page.pageIndex);
}

test('typing jumps to the first match', async () => {
  const {reader, search} = await openSearch();

  await typeQuery(search, 'Budget');

  expect(getMatchedPageIndexes(search)).toEqual([1, 4]);
  expect(reader.currentPageIndex).toBe(1);
});

test('Next wraps from the last match to the first', async () => {
  const {reader, search} = await openSearch();
  await typeQuery(search, 'Budget');

  await search.selectNextMatch();
  await search.selectNextMatch();

  expect(reader.currentPageIndex).toBe(1);
});

test('Previous wraps from the first match to the last', async () => {
  const {reader, search} = await openSearch();
  await typeQuery(search, 'Budget');

  await search.selectPreviousMatch();

  expect(reader.currentPageIndex).toBe(4);
});

test('the return control leads to the page where typing began', async () => {
  const {reader, search} = await openSearch();

  await typeQuery(search, 'budget');
  await typeQuery(search, 'budget n');
  reader.returnFromJump();

  expect(reader.currentPageIndex).toBe(0);
});

test('a new query cancels the jump of the old one', async () => {
  const {reader, search} = await openSearch();

  search.setQuery('notes');
  await typeQuery(search, 'notes x');

  expect(reader.currentPageIndex).toBe(0);
});

test('matches appear before the last page is extracted', async () => {
  const {tablet, reader} = await openTestReader({
    pages: times(200, () => 'budget'),
  });
  const {search} = reader;
  const {methods} = tablet.services.engine;
  const {getPageTexts} = methods;
  jest.spyOn(methods, 'getPageTexts').mockImplementationOnce(getPageTexts);
  const secondBatch = suspendNextCall(methods, 'getPageTexts');

  search.open();
  search.setQuery('budget');
  await secondBatch;
  await flushPromises();

  expect(search).toMatchObject({status: 'searching', currentIndex: 0});
});

test.each([
  [1000, false],
  [1001, true],
])('%i matches list 1,000, truncated: %s', async (matchCount, isTruncated) => {
  const {search} = await openSearch(['x '.repeat(matchCount - 1), 'x']);

  await typeQuery(search, 'x');

  expect(search.matches).toHaveLength(1000);
  expect(search.isTruncated).toBe(isTruncated);
});

test('results stay while a Hangul syllable is being composed', async () => {
  const {search} = await openSearch(['올해 예산']);

  const matchCounts = ['예', '옛', '예사', '예산'].map(query => {
    search.setQuery(query);
    return search.matches.length;
  });

  expect(matchCounts).toEqual([1, 1, 1, 1]);
});

test('a Korean query without matches says so once typing pauses', async () => {
  const {search} = await openSearch(['정복']);
  search.setQuery('정');

  search.setQuery('정보');
  await jest.advanceTimersByTimeAsync(600);

  expect(search.status).toBe('complete');
  expect(search.matches).toEqual([]);
});

test('a document of blank pages has no text layer', async () => {
  const {search} = await openSearch(['', ' \n']);

  expect(search.text.isBlank).toBe(true);
});

test('a retry after a failed extraction lists each match once', async () => {
  const {tablet, reader} = await openTestReader({
    pages: times(200, () => 'budget'),
  });
  const {search} = reader;
  const {methods} = tablet.services.engine;
  const {getPageTexts} = methods;
  jest
    .spyOn(methods, 'getPageTexts')
    .mockImplementationOnce(getPageTexts)
    .mockRejectedValueOnce(new Error('Out of memory'));
  search.open({query: 'budget'});
  await when(() => search.status === 'failed');

  await search.loadText();

  expect(getMatchedPageIndexes(search)).toEqual(times(200));
});

test('closing removes the highlights and keeps the query', async () => {
  const {search} = await openSearch();
  await typeQuery(search, 'Budget');

  search.close();

  expect(search.getPageMatches(1)).toEqual([]);
  expect(search.query).toBe('Budget');
});

test('opening at an offset makes that match the current one', async () => {
  const {search} = await openSearch(['plan', '㈜ plan, plan, plan']);

  await search.open({query: 'plan', pageIndex: 1, matchOffset: 8});

  expect(search.currentIndex).toBe(2);
});

test('the text is ready soon after a document opens', async () => {
  const {reader} = await openTestReader({pages: BUDGET_PAGES});

  await jest.advanceTimersByTimeAsync(1000);

  expect(reader.search.text.isComplete).toBe(true);
});
