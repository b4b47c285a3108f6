import {renderPageImage} from '../../modules/page-renderer/engine/page_image';

const BLANK_DOCUMENT = {drawPage() {}};
const REQUEST = {
  pageIndex: 0,
  scale: 1,
  region: {x: 0, y: 0, width: 8, height: 8},
  mimeType: 'image/jpeg',
};

function installFakeCanvas() {
  const canvas = {
    getContext: () => ({canvas}),
    toDataURL: jest.fn(() => 'data:image/jpeg;base64,'),
  };
  global.document = {createElement: () => canvas};
  return canvas;
}

afterEach(() => {
  delete global.document;
});

test('a page image is encoded at the requested quality', async () => {
  const canvas = installFakeCanvas();

  await renderPageImage(BLANK_DOCUMENT, {...REQUEST, quality: 0.75});

  expect(canvas.toDataURL).toHaveBeenCalledWith('image/jpeg', 0.75);
});

test('a page image has the quality of the platform rasterizers by default', async () => {
  const canvas = installFakeCanvas();

  await renderPageImage(BLANK_DOCUMENT, REQUEST);

  expect(canvas.toDataURL).toHaveBeenCalledWith('image/jpeg', 0.92);
});
