import {createTitleMatcher} from '../../src/utils/search/title_match';
import {flushPromises, suspendNextCall} from '../support/calls';
import {importProtectedPdf} from '../support/library';
import {launchTablet} from '../support/tablet';

const waitForIndexing = () => jest.advanceTimersByTimeAsync(2000);

/** Resolves to the titles of the results. */
async function searchLibrary({root: {library, librarySearch}}, query) {
  librarySearch.setQuery(query);
  await flushPromises();
  return librarySearch.results.map(
    ({documentId}) => library.getDocument(documentId).title,
  );
}

async function launchWithReport() {
  const tablet = await launchTablet();
  const document = await tablet.importDocument({
    name: 'Report.hwp',
    pages: ['Intro', 'budget and budget', 'The budget'],
  });
  return {tablet, document, librarySearch: tablet.root.librarySearch};
}

test.each([
  ['ㅇㅁㄱㅎ', '2027년 업무 계획', '업무 계획'],
  ['2027ㄴ', '2027년 업무계획', '2027년'],
  ['ㅄ', '성과 분석', '분석'],
  ['업무ㄱ', '2027년 업무계획', '업무계'],
  ['annual', 'Library Annual Review', 'Annual'],
  ['ㅇㅁㄱㅎ', '회의록', undefined],
])('the query %s in the title %s matches %s', (query, title, expectedText) => {
  expect(createTitleMatcher(query)(title)?.matchedText).toBe(expectedText);
});

test('title matches come before text matches', async () => {
  const tablet = await launchTablet();
  await tablet.importDocument({name: 'Budget.hwp', pages: ['Numbers']});
  await waitForIndexing();
  await tablet.importDocument({name: 'Minutes.hwp', pages: ['The budget']});
  await tablet.importDocument({name: 'Form.hwp', pages: ['Name']});
  await waitForIndexing();

  expect(await searchLibrary(tablet, 'budget')).toEqual(['Budget', 'Minutes']);
});

test('a result counts every match and shows one snippet a page', async () => {
  const {tablet, librarySearch} = await launchWithReport();
  await waitForIndexing();

  await searchLibrary(tablet, 'budget');

  expect(librarySearch.results[0].textResult).toMatchObject({
    matchCount: 3,
    hits: [
      {pageIndex: 1, matchOffset: 0},
      {pageIndex: 2, matchOffset: 4},
    ],
  });
});

test('a snippet opens the Reader at its match', async () => {
  const {tablet, librarySearch} = await launchWithReport();
  await waitForIndexing();
  await searchLibrary(tablet, 'budget');
  const [result] = librarySearch.results;

  await librarySearch.openResult(result, result.textResult.hits[1]);
  await flushPromises();

  expect(tablet.root.reader.currentPageIndex).toBe(2);
  expect(tablet.root.reader.search.currentIndex).toBe(2);
});

test('a document joins the results when it is indexed', async () => {
  const {tablet, librarySearch} = await launchWithReport();
  expect(await searchLibrary(tablet, 'budget')).toEqual([]);

  await waitForIndexing();

  expect(librarySearch.results).toHaveLength(1);
});

test('a deleted document leaves the results', async () => {
  const {tablet, document, librarySearch} = await launchWithReport();
  await waitForIndexing();
  await searchLibrary(tablet, 'budget');

  await tablet.root.library.removeDocument(document.id);
  await flushPromises();

  expect(librarySearch.results).toEqual([]);
});

test('the index survives a restart', async () => {
  const {tablet} = await launchWithReport();
  await waitForIndexing();

  const restartedTablet = await tablet.restart();

  expect(await searchLibrary(restartedTablet, 'budget')).toEqual(['Report']);
});

test('an emptied cache is indexed again', async () => {
  const {tablet, librarySearch} = await launchWithReport();
  await waitForIndexing();
  const {fileSystem, paths} = tablet.environment;
  await fileSystem.remove(paths.pageCacheDirectory);

  await searchLibrary(tablet, 'budget');
  await waitForIndexing();

  expect(librarySearch.results).toHaveLength(1);
});

test('a query does not read the text of a document that lacks it', async () => {
  const {tablet} = await launchWithReport();
  await waitForIndexing();
  const readText = jest.spyOn(tablet.services.fileSystem, 'readText');

  await searchLibrary(tablet, 'holiday');

  expect(readText.mock.calls).toEqual([
    [expect.stringMatching(/filter\.json$/)],
  ]);
});

test('nothing is indexed while a Reader is open', async () => {
  const {tablet, document, librarySearch} = await launchWithReport();
  await tablet.root.openReader(document.id);

  await waitForIndexing();

  expect(librarySearch.index.pendingDocuments).toEqual([document]);
});

test('an import interrupts indexing, which resumes afterwards', async () => {
  const {tablet} = await launchWithReport();
  const restartedTablet = await tablet.restart();
  const parse = suspendNextCall(tablet.services.engine.methods, 'openDocument');
  await Promise.all([waitForIndexing(), parse]);

  await Promise.all([
    restartedTablet.importDocument({name: 'Plan.hwp', pages: ['budget']}),
    jest.advanceTimersByTimeAsync(1000),
  ]);
  await waitForIndexing();

  expect(await searchLibrary(restartedTablet, 'budget')).toEqual([
    'Plan',
    'Report',
  ]);
});

test('a password-protected PDF is searched by title only', async () => {
  const tablet = await launchTablet();
  await importProtectedPdf(tablet, {pages: ['budget']});

  await waitForIndexing();

  expect(await searchLibrary(tablet, 'budget')).toEqual([]);
  expect(await searchLibrary(tablet, 'payslip')).toEqual(['Payslip']);
});

test('a large PDF is not indexed before the first search', async () => {
  const tablet = await launchTablet();
  const document = await tablet.importDocument({name: 'Atlas.pdf'});
  await document.update({fileSizeBytes: 100 * 1024 * 1024});
  const restartedTablet = await tablet.restart();
  await waitForIndexing();
  expect(await searchLibrary(restartedTablet, 'pdf 2')).toEqual([]);

  await waitForIndexing();

  expect(restartedTablet.root.librarySearch.results).toHaveLength(1);
});

test('a document that fails in three launches is not indexed again', async () => {
  let {tablet} = await launchWithReport();
  const getPageTexts = jest
    .spyOn(tablet.services.engine.methods, 'getPageTexts')
    .mockRejectedValue(new Error('Damaged page'));

  for (let launchCount = 0; launchCount < 5; launchCount++) {
    await jest.advanceTimersByTimeAsync(60000);
    tablet = await tablet.restart();
  }

  expect(getPageTexts).toHaveBeenCalledTimes(3);
});
