import {expect} from '../support/fixtures';
import {
  getFilterChip,
  selectDocumentAction,
  submitPassword,
} from '../support/library';
import {createPdfFile} from '../support/pdf_files';
import {getSampleTitle, readSample} from '../support/samples';
import {captureState} from './capture_state';

const SAMPLE_NAMES = ['minutes', 'worksheet', 'form', 'review', 'report'];
const REPORT_TITLE = getSampleTitle('report');
const LONG_TITLE =
  '[붙임 3] 2027년도 공공도서관 개관시간 연장 지원사업 운영 지침 및 정산 서식 일체(최종_수정_진짜최종)';
const MAIN_SCREEN = {isMainScreen: true};

/** Imports the samples, and gives all but the first a reading history. */
async function fillLibrary({app, page}) {
  await app.pickFiles(SAMPLE_NAMES.map(readSample));
  await page.waitForFunction(
    count => window.galpi.root.library.documents.size === count,
    SAMPLE_NAMES.length,
  );
  await page.evaluate(() => {
    const documents = window.galpi.root.library.sortedDocuments.slice(0, -1);
    documents.forEach((document, index) =>
      document.update({
        lastOpenedAt: new Date(
          Date.now() - index ** 2 * 86400000,
        ).toISOString(),
        lastPageIndex: Math.floor(document.pageCount / (3 + index)),
      }),
    );
  });
}

async function addUnusualDocuments({app, page}) {
  await fillLibrary({app, page});
  await app.importFile(
    await createPdfFile(`${LONG_TITLE}.pdf`, [
      {text: 'Opening hours 2027', size: [560, 315]},
    ]),
  );
  await app.pickFiles([
    await createPdfFile('1월 급여명세서.pdf', [{}], {userPassword: 'secret'}),
  ]);
  await submitPassword(app, 'secret');
  await expect(app.getDocumentCard('1월 급여명세서')).toBeVisible();
}

captureState(
  'library-empty',
  ({app}) => expect(app.getText('library.empty.title')).toBeVisible(),
  MAIN_SCREEN,
);

captureState('library-grid', fillLibrary, MAIN_SCREEN);

captureState('library-long-title-and-locked-cover', addUnusualDocuments);

captureState(
  'library-list',
  async ({app, page}) => {
    await addUnusualDocuments({app, page});
    await app.updateSettings({libraryLayout: 'list'});
  },
  MAIN_SCREEN,
);

captureState('library-filter-without-results', async ({app}) => {
  await app.importSample('report');
  await getFilterChip(app, 'pdf').click();
});

captureState('library-sort-menu', async ({app, page}) => {
  await fillLibrary({app, page});
  await app
    .getButton('library.sort.label', {order: app.t('library.sort.recent')})
    .click();
});

captureState('library-long-press-menu', async ({app, page}) => {
  await fillLibrary({app, page});
  await app.getDocumentCard(REPORT_TITLE).click({button: 'right'});
});

captureState('library-rename', async ({app, page}) => {
  await fillLibrary({app, page});
  await selectDocumentAction(app, REPORT_TITLE, 'rename');
});

captureState('library-delete', async ({app, page}) => {
  await fillLibrary({app, page});
  await selectDocumentAction(app, REPORT_TITLE, 'delete');
});
