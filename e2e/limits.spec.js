import {getLaunchOptions} from '../scripts/support/chromium';
import {expect, test} from './support/fixtures';
import {
  createAnnotationBomb,
  createDeepOutlinePdf,
  createEditedHwpx,
  createHwpBomb,
  createHwpxBomb,
  createLongHwpx,
  createLongPdf,
} from './support/oversized_files';
import {createPdfFile} from './support/pdf_files';
import {
  dismissRefusal,
  importWithoutPicker,
  listDocumentData,
} from './support/robustness';

// 512 MB for the JavaScript heap and for each WebAssembly memory.
const MEMORY_CAP_FLAG =
  '--js-flags=--max-old-space-size=512 --wasm-max-mem-pages=8192';

const launchOptions = getLaunchOptions();
launchOptions.args.push(MEMORY_CAP_FLAG);
test.use({launchOptions});

// Laying out 20,000 pages takes long on a slow machine.
test.slow();

const REFUSED_INPUTS = [
  ['a PDF of 20,001 pages', 'DOCUMENT_TOO_COMPLEX', () => createLongPdf(20001)],
  [
    'an HWPX file of 20,001 pages',
    'DOCUMENT_TOO_COMPLEX',
    () => createLongHwpx(20001),
  ],
  [
    'a PDF page 14,401 pt wide',
    'DOCUMENT_TOO_COMPLEX',
    () => createPdfFile('Wide.pdf', [{size: [14401, 800]}]),
  ],
  [
    'an HWPX page 14,401 pt wide',
    'DOCUMENT_TOO_COMPLEX',
    () =>
      createEditedHwpx(xml =>
        xml.replace(/(?<=<hp:pagePr [^>]*width=")\d+/, '1440100'),
      ),
  ],
  [
    'an HWP body larger than the memory cap',
    'DOCUMENT_TOO_COMPLEX',
    () => createHwpBomb(600),
  ],
  ['an HWPX body of 129 MB', 'DOCUMENT_TOO_COMPLEX', () => createHwpxBomb(129)],
  [
    'a package with 65 MB of annotations',
    'ANNOTATIONS_TOO_LARGE',
    () => createAnnotationBomb(65),
  ],
];

for (const [description, expectedCode, createInput] of REFUSED_INPUTS) {
  test(`${description} is refused within the memory cap`, async ({app}) => {
    const file = await createInput();

    const {errorCode} = await importWithoutPicker(app, file);

    expect(errorCode).toBe(expectedCode);
    await dismissRefusal(app, errorCode);
    await expect.poll(() => listDocumentData(app)).toEqual([]);
  });
}

const ACCEPTED_INPUTS = [
  ['a PDF of 20,000 pages', () => createLongPdf(20000)],
  [
    'a page of 14,400 pt on each side',
    () => createPdfFile('Plan.pdf', [{size: [14400, 14400]}]),
  ],
  [
    'a page of 3 by 14,400 pt',
    () => createPdfFile('Strip.pdf', [{size: [3, 14400]}]),
  ],
];

for (const [description, createInput] of ACCEPTED_INPUTS) {
  test(`${description} opens within the memory cap`, async ({app}) => {
    await app.openFile(await createInput());

    await expect(app.getPage(0)).toBeVisible();
  });
}

test('an outline 1,000 levels deep is listed down to level 32', async ({
  app,
}) => {
  await app.openFile(await createDeepOutlinePdf(1000));

  const entries = await app.page.evaluate(() =>
    window.galpi.root.reader.session.getContents(),
  );

  expect(entries.at(-1)).toEqual({title: 'Level 32', level: 6, pageIndex: 0});
});
