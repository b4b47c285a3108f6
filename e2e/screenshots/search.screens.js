import times from 'lodash/times';
import {createPdfFile} from '../support/pdf_files';
import {goToPage, waitForSharpPages} from '../support/reader';
import {
  dragSelectionHandle,
  interruptTextExtraction,
  searchDocument,
  searchLibrary,
  selectWord,
  typeSearchQuery,
  waitForSearchIndex,
} from '../support/text';
import {captureState} from './capture_state';

const MAIN_SCREEN = {isMainScreen: true};

async function searchReport(app, query) {
  await app.openSample('report');
  await searchDocument(app, query);
}

async function searchSamples(app, query) {
  for (const sampleName of ['form', 'minutes', 'report']) {
    await app.importSample(sampleName);
  }
  await waitForSearchIndex(app);
  await searchLibrary(app, query);
}

captureState('search-before-typing', ({app}) => searchReport(app, ''));

captureState('search-in-progress', async ({app}) => {
  await interruptTextExtraction(app, {pageIndex: 1});
  await app.openSample('report');
  await typeSearchQuery(app, '도서관');
  await app.page.getByTestId('search-current-match').waitFor();
});

captureState(
  'search-results',
  ({app}) => searchReport(app, '도서관'),
  MAIN_SCREEN,
);

captureState(
  'search-after-jump',
  async ({app, page}) => {
    await searchReport(app, '도서관');
    await page
      .getByRole('button', {name: /: .*도서관/})
      .nth(4)
      .click();
    await waitForSharpPages(app);
  },
  MAIN_SCREEN,
);

captureState('search-limit', async ({app}) => {
  const text = 'The committee reviewed the expenses of each department. ';
  const pages = times(20, () => ({text: text.repeat(8)}));
  await app.openFile(await createPdfFile('Expenses.pdf', pages));
  await searchDocument(app, 'e');
});

captureState('search-no-matches', async ({app}) => {
  await searchReport(app, '우주선');
  await app.getText('search.noMatches.title').waitFor();
});

captureState('search-no-text-layer', async ({app}) => {
  await app.openFile(await createPdfFile('스캔 문서.pdf', [{}]));
  await searchDocument(app, '예산');
  await app.getText('search.noMatches.title').waitFor();
});

captureState('search-failed', async ({app}) => {
  await interruptTextExtraction(app, {pageIndex: 0, isFailure: true});
  await searchReport(app, '도서관');
});

captureState(
  'text-selected',
  async ({app, page}) => {
    await app.openSample('report');
    await goToPage(app, 3);
    await selectWord(app, 2, '도서관');
    const {width} = page.viewportSize();
    await dragSelectionHandle(app, 'end', {x: width * 0.1, y: width * 0.035});
  },
  MAIN_SCREEN,
);

captureState(
  'library-search-results',
  ({app}) => searchSamples(app, '도서관'),
  MAIN_SCREEN,
);

captureState('library-search-consonants', ({app}) =>
  searchSamples(app, 'ㄷㅅㄱ'),
);

captureState('library-search-none', async ({app}) => {
  await searchSamples(app, '우주선');
  await app.getText('search.noMatches.title').waitFor();
});

captureState('library-search-indexing', async ({app}) => {
  await app.importSample('minutes');
  await waitForSearchIndex(app);
  await interruptTextExtraction(app, {pageIndex: 0});
  await app.importSample('report');
  await searchLibrary(app, '도서관');
});
