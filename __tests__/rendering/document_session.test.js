import range from 'lodash/range';
import {DARK_PAGE_COLOR_MATRIX} from '../../src/theme/page_colors';
import {AppError, ErrorCode} from '../../src/utils/errors';
import {suspendNextCall} from '../support/calls';
import {launchRendering, PAGE_REQUEST} from '../support/rendering';

const STORAGE_FULL = new AppError(ErrorCode.STORAGE_FULL, 'disk is full');
const TWENTY_PAGES = range(20).map(String);

async function openSession(content) {
  const app = await launchRendering();
  const source = await app.writeDocument(content);
  return {app, source, session: app.createSession(source)};
}

function readEverything(session) {
  return Promise.all([
    session.getPageSizes(),
    session.requestImage(PAGE_REQUEST),
    session.getTextLayer(1),
    session.getLinks(1),
    session.readPageTexts(),
    session.getContents(),
    session.getFontSubstitutions(),
  ]);
}

test('after a restart, everything that was read is served without parsing', async () => {
  const {app, source, session} = await openSession();
  const firstResults = await readEverything(session);
  await session.close();
  const restartedApp = await launchRendering({services: app.services});
  const open = jest.spyOn(restartedApp.pageRenderer, 'open');

  const results = await readEverything(restartedApp.createSession(source));

  expect(results).toEqual(firstResults);
  expect(open).not.toHaveBeenCalled();
});

test('preloading an HWP document caches its contents', async () => {
  const {app, source, session} = await openSession();
  await session.preload();
  const open = jest.spyOn(app.pageRenderer, 'open');

  await app.createSession(source).getContents();

  expect(open).not.toHaveBeenCalled();
});

test('a failed open is tried again by the next request', async () => {
  const {app, session} = await openSession();
  jest.spyOn(app.pageRenderer, 'open').mockRejectedValueOnce(STORAGE_FULL);
  await expect(session.getPageSizes()).rejects.toBe(STORAGE_FULL);

  await expect(session.getPageSizes()).resolves.toHaveLength(3);
});

test('a closed session cancels requests instead of opening the document again', async () => {
  const {session} = await openSession();

  await session.close();

  await expect(session.requestImage(PAGE_REQUEST)).rejects.toMatchObject({
    code: 'CANCELLED',
  });
});

test('a page that traps during the font scan gives an empty font list', async () => {
  const {app, session} = await openSession();
  jest
    .spyOn(app.engine.methods, 'getFontSubstitutions')
    .mockRejectedValue(new WebAssembly.RuntimeError('unreachable'));

  expect(await session.getFontSubstitutions()).toEqual([]);
});

describe('images', () => {
  test('a dark tile is rendered with its region and the colour matrix', async () => {
    const {app, session} = await openSession();
    const region = {x: 1024, y: 0, width: 166, height: 1024};
    const request = {...PAGE_REQUEST, pageIndex: 2, scale: 2, region};
    await session.requestImage(request);

    const uri = await session.requestImage({...request, isDark: true});

    expect(await app.readImage(uri)).toEqual({
      pageIndex: 2,
      scale: 2,
      region,
      colorMatrix: DARK_PAGE_COLOR_MATRIX,
    });
  });

  test('equal requests render once', async () => {
    const {app, session} = await openSession();
    const renderPage = jest.spyOn(app.engine.methods, 'renderPage');

    await Promise.all([
      session.requestImage(PAGE_REQUEST),
      session.requestImage(PAGE_REQUEST),
    ]);

    expect(renderPage).toHaveBeenCalledTimes(1);
  });

  test('a cached image is served while the engine is still parsing', async () => {
    const {app, source, session} = await openSession();
    const uri = await session.requestImage(PAGE_REQUEST);
    const parse = suspendNextCall(app.engine.methods, 'getPageSizes');
    const nextSession = app.createSession(source);
    nextSession.preload();
    const resumeParse = await parse;

    await expect(nextSession.requestImage(PAGE_REQUEST)).resolves.toBe(uri);
    resumeParse();
  });

  test('a page renders again after the cache was cleared', async () => {
    const {app, session} = await openSession();
    await session.requestImage(PAGE_REQUEST);
    await app.fileSystem.remove(app.fileSystem.cacheDirectory);

    const uri = await session.requestImage(PAGE_REQUEST);

    expect(await app.readImage(uri)).toMatchObject({pageIndex: 0});
  });

  test('a page renders although the cache is cleared during its render', async () => {
    const {app, session} = await openSession();
    const render = suspendNextCall(app.engine.methods, 'renderPage');
    const request = session.requestImage(PAGE_REQUEST);
    const resumeRender = await render;

    await app.fileSystem.remove(app.fileSystem.cacheDirectory);
    resumeRender();

    expect(await app.readImage(await request)).toMatchObject({pageIndex: 0});
  });

  test('a write that fails halfway leaves no file', async () => {
    const {app, session} = await openSession();
    jest.spyOn(app.fileSystem, 'writeBase64').mockImplementation(async path => {
      await app.fileSystem.writeText(path, '{"pageIn');
      throw STORAGE_FULL;
    });

    await expect(session.requestImage(PAGE_REQUEST)).rejects.toBe(STORAGE_FULL);

    expect(await app.listCacheFiles()).toEqual([]);
  });
});

describe('page text', () => {
  test('arrives in batches, in page order', async () => {
    const {session} = await openSession({pages: TWENTY_PAGES});
    const batches = [];

    const texts = await session.readPageTexts({
      onPageTexts: (pageIndex, batch) =>
        batches.push([pageIndex, batch.length]),
    });

    expect(batches).toEqual([
      [0, 8],
      [8, 8],
      [16, 4],
    ]);
    expect(texts).toEqual(TWENTY_PAGES);
  });

  test('of a PDF does not wait for a page that the platform is drawing', async () => {
    const {app, session} = await openSession({format: 'pdf'});
    const suspension = suspendNextCall(app.pdfRasterizer, 'renderPage');
    const imageRequest = session.requestImage(PAGE_REQUEST);
    const resumeRendering = await suspension;

    const texts = await session.readPageTexts();
    resumeRendering();
    await imageRequest;

    expect(texts).toEqual(['a', 'b', 'c']);
  });

  test('is not extracted again after an aborted read', async () => {
    const {app, session} = await openSession({pages: TWENTY_PAGES});
    const getPageTexts = jest.spyOn(app.engine.methods, 'getPageTexts');
    const controller = new AbortController();
    await expect(
      session.readPageTexts({
        signal: controller.signal,
        onPageTexts: () => controller.abort(),
      }),
    ).rejects.toMatchObject({code: 'CANCELLED'});

    expect(await session.readPageTexts()).toEqual(TWENTY_PAGES);
    expect(getPageTexts).toHaveBeenCalledTimes(3);
  });

  test('of a damaged page is empty, and the other pages keep theirs', async () => {
    const {app, session} = await openSession();
    const unreadable = new AppError(ErrorCode.FILE_UNREADABLE, 'pageIndex 0');
    jest
      .spyOn(app.engine.methods, 'getPageTexts')
      .mockRejectedValueOnce(unreadable)
      .mockRejectedValueOnce(unreadable);

    expect(await session.readPageTexts()).toEqual(['', 'b', 'c']);
  });

  test('is returned although it cannot be cached', async () => {
    const {app, session} = await openSession();
    jest.spyOn(app.fileSystem, 'writeText').mockRejectedValue(STORAGE_FULL);

    expect(await session.readPageTexts()).toEqual(['a', 'b', 'c']);
  });

  test('is extracted again when its cache file is damaged', async () => {
    const {app, source, session} = await openSession();
    await session.readPageTexts();
    const textPath = app.tileCache.data.getPath('hash-text.json');
    await app.fileSystem.writeText(textPath, '["a",');

    await app.createSession(source).readPageTexts();

    expect(await app.fileSystem.readText(textPath)).toBe('["a","b","c"]');
  });
});

describe('with a password', () => {
  async function readLockedDocument() {
    const app = await launchRendering();
    const source = await app.writeDocument({format: 'pdf', password: 'secret'});
    const session = app.createSession(source, {password: 'secret'});
    await readEverything(session);
    return {app, source, session};
  }

  test('nothing is left after close', async () => {
    const {app, session} = await readLockedDocument();

    await session.close();

    expect(await app.listCacheFiles()).toEqual([]);
  });

  test('nothing is left by a page that was rendering during close', async () => {
    const {app, session} = await readLockedDocument();
    const render = suspendNextCall(app.pdfRasterizer, 'renderPage');
    const request = session.requestImage({...PAGE_REQUEST, pageIndex: 1});
    const resumeRender = await render;

    const closing = session.close();
    resumeRender();
    await Promise.allSettled([request, closing]);

    expect(await app.listCacheFiles()).toEqual([]);
  });

  test('nothing is left at the launch after the app was killed', async () => {
    const {app} = await readLockedDocument();

    await launchRendering({services: app.services});

    expect(await app.listCacheFiles()).toEqual([]);
  });

  test('a wrong password gets no page of a session that is still open', async () => {
    const {app, source} = await readLockedDocument();

    const session = app.createSession(source, {password: 'wrong'});

    await expect(session.requestImage(PAGE_REQUEST)).rejects.toMatchObject({
      code: 'PASSWORD_REQUIRED',
    });
  });
});
