import {pdfRasterizer} from '../../src/platform/pdf_rasterizer';
import {
  createNativeError,
  createOutOfSpaceError,
} from '../support/device/native_error';
import {nativeRenderer} from '../support/device/native_modules';

const A4 = {width: 595, height: 842};
const DAMAGED = {width: 0, height: 0};
const REQUEST = {
  pageIndex: 2,
  scale: 4,
  region: {x: 1024, y: 0, width: 512, height: 1024},
  colorMatrix: null,
  outputPath: '/cache/tile.jpg',
};

beforeEach(() => {
  nativeRenderer.openDocument.mockResolvedValue('handle-1');
});

test('a damaged page gets the size of a readable one', async () => {
  nativeRenderer.getPageSizes.mockResolvedValueOnce([DAMAGED, A4]);

  expect(await pdfRasterizer.open('/documents/a.pdf', null)).toEqual({
    handle: 'handle-1',
    pageSizes: [A4, A4],
  });
});

test('known page sizes are not read again', async () => {
  const {pageSizes} = await pdfRasterizer.open('/documents/a.pdf', null, [A4]);

  expect(pageSizes).toEqual([A4]);
  expect(nativeRenderer.getPageSizes).not.toHaveBeenCalled();
});

test('a PDF without a readable page is closed and refused', async () => {
  nativeRenderer.getPageSizes.mockResolvedValueOnce([DAMAGED]);

  await expect(
    pdfRasterizer.open('/documents/a.pdf', null),
  ).rejects.toMatchObject({code: 'FILE_UNREADABLE'});
  expect(nativeRenderer.closeDocument).toHaveBeenCalledWith('handle-1');
});

test.each(['PASSWORD_REQUIRED', 'RASTERIZER_UNSUPPORTED'])(
  'the native code %s becomes an AppError',
  async code => {
    nativeRenderer.openDocument.mockRejectedValueOnce(createNativeError(code));

    await expect(
      pdfRasterizer.open('/documents/a.pdf', '비밀'),
    ).rejects.toMatchObject({name: 'AppError', code});
  },
);

test('a request without a colour matrix sends an empty one', async () => {
  await pdfRasterizer.renderPage('handle-1', REQUEST);

  expect(nativeRenderer.renderPage).toHaveBeenCalledWith('handle-1', {
    ...REQUEST,
    colorMatrix: [],
    jpegQuality: 0.92,
  });
});

test('a tile that does not fit rejects with STORAGE_FULL', async () => {
  nativeRenderer.renderPage.mockRejectedValueOnce(createOutOfSpaceError());

  await expect(
    pdfRasterizer.renderPage('handle-1', REQUEST),
  ).rejects.toMatchObject({code: 'STORAGE_FULL'});
});
