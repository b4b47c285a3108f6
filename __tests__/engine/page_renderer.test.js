import {Buffer} from 'node:buffer';
import {createFakeDocumentBytes} from '../../dev/engine.fake';
import {
  MAX_CHUNK_LENGTH,
  encodeResponse,
} from '../../src/utils/engine/protocol';
import {AppError} from '../../src/utils/errors';
import {createRendererFixture} from '../support/engine';

const OUTPUT_PATH = '/documents/page.jpg';
const PDF_BYTES = createFakeDocumentBytes({format: 'pdf', pages: ['one']});

/** Like the real ones, this rasterizer opens a damaged file. */
function openRepairablePdf(bytes) {
  const {engine, openBytes} = createRendererFixture();
  const pageSizes = [{width: 595, height: 842}];
  jest
    .spyOn(engine.pdfRasterizer, 'open')
    .mockResolvedValue({handle: 1, pageSizes});
  return openBytes('pdf', bytes);
}

test.each(['hwp', 'pdf'])(
  'the default region is the whole %s page',
  async format => {
    const {fileSystem, openDocument} = createRendererFixture();
    const document = await openDocument({format});

    await document.renderPage(1, 2, {outputPath: OUTPUT_PATH});

    expect(JSON.parse(await fileSystem.readText(OUTPUT_PATH))).toEqual({
      pageIndex: 1,
      scale: 2,
      region: {x: 0, y: 0, width: 1190, height: 1684},
      colorMatrix: null,
    });
  },
);

test('the engine does not load a PDF that is only rendered', async () => {
  const {engine, openDocument} = createRendererFixture();
  const document = await openDocument({format: 'pdf'});

  await document.renderPage(0, 1, {outputPath: OUTPUT_PATH});

  expect(engine.getOpenDocumentCount()).toBe(0);
});

test('the engine draws a PDF whose password the platform cannot take', async () => {
  const {engine, openDocument} = createRendererFixture();
  jest
    .spyOn(engine.pdfRasterizer, 'open')
    .mockRejectedValue(new AppError('RASTERIZER_UNSUPPORTED'));
  const renderPage = jest.spyOn(engine.methods, 'renderPage');
  const password = 'secret';
  const document = await openDocument({format: 'pdf', password}, {password});

  await document.renderPage(0, 1, {outputPath: OUTPUT_PATH});

  expect(renderPage).toHaveBeenCalledTimes(1);
});

test('the engine draws only the pages whose annotations the platform omits', async () => {
  const {engine, openDocument} = createRendererFixture();
  engine.pdfRasterizer.omitsAnnotations = true;
  const renderPage = jest.spyOn(engine.methods, 'renderPage');
  const document = await openDocument({
    format: 'pdf',
    annotatedPageIndexes: [1],
  });

  await document.renderPage(0, 1, {outputPath: OUTPUT_PATH});
  await document.renderPage(1, 1, {outputPath: OUTPUT_PATH});

  expect(renderPage.mock.calls).toMatchObject([[{pageIndex: 1}]]);
});

test('the platform draws a page whose annotations the engine cannot read', async () => {
  const {engine, fileSystem, openDocument} = createRendererFixture();
  engine.pdfRasterizer.omitsAnnotations = true;
  jest
    .spyOn(engine.methods, 'hasAnnotations')
    .mockRejectedValue(new AppError('FILE_UNREADABLE'));
  const document = await openDocument({format: 'pdf'});

  await document.renderPage(0, 1, {outputPath: OUTPUT_PATH});

  expect(await fileSystem.exists(OUTPUT_PATH)).toBe(true);
});

test.each([
  ['before its trailer', PDF_BYTES.subarray(0, -20)],
  ['inside an update', Buffer.concat([PDF_BYTES, Buffer.from('7 0 obj\n<<')])],
])('a PDF that is truncated %s is unreadable', async (_, bytes) => {
  await expect(openRepairablePdf(bytes)).rejects.toMatchObject({
    code: 'FILE_UNREADABLE',
  });
});

test('a PDF with padding after its trailer opens', async () => {
  const document = await openRepairablePdf(
    Buffer.concat([PDF_BYTES, Buffer.alloc(70000)]),
  );

  expect(document.pageCount).toBe(1);
});

test.each([
  ['no pages', 'FILE_UNREADABLE', {pages: []}],
  [
    'an empty page size',
    'FILE_UNREADABLE',
    {pageSizes: [{width: 0, height: 842}]},
  ],
  [
    'a page over 200 inches',
    'DOCUMENT_TOO_COMPLEX',
    {pageSizes: [{width: 595, height: 14401}]},
  ],
  ['20,001 pages', 'DOCUMENT_TOO_COMPLEX', {pages: Array(20001).fill('')}],
])('a document with %s is refused with %s', async (_, code, content) => {
  const {openDocument} = createRendererFixture();

  await expect(openDocument(content)).rejects.toMatchObject({code});
});

test('a refused PDF is closed in the rasterizer', async () => {
  const {engine, openDocument} = createRendererFixture();
  const close = jest.spyOn(engine.pdfRasterizer, 'close');

  await expect(openDocument({format: 'pdf', pages: []})).rejects.toThrow();

  expect(close).toHaveBeenCalledTimes(1);
});

test('a pageIndex past the last page is rejected', async () => {
  const document = await createRendererFixture().openDocument();

  await expect(document.getTextLayer(2)).rejects.toThrow(
    'pageIndex 2 is out of range: pageCount is 2',
  );
});

test.each([
  ['quotes and markup', '"\'); </script> \\ \u2028 \0 7:last:'],
  ['more than one chunk', '가😀'.repeat(MAX_CHUNK_LENGTH)],
])('text with %s crosses the bridge unchanged', async (_, text) => {
  const document = await createRendererFixture().openDocument({pages: [text]});

  expect(await document.getPageTexts(0, 1)).toEqual([text]);
});

test('a chunk never ends inside a surrogate pair', () => {
  const messages = encodeResponse(1, {result: '😀'.repeat(MAX_CHUNK_LENGTH)});

  expect(messages.map(message => message.isWellFormed())).toEqual([
    true,
    true,
    true,
  ]);
});
