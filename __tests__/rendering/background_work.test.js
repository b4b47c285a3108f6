import {CANCELLATION_GRACE_MS} from '../../src/api/EngineConnection';
import {flushPromises, suspendNextCall} from '../support/calls';
import {launchRendering} from '../support/rendering';

async function createDocuments() {
  const app = await launchRendering();
  return {
    app,
    source: await app.writeDocument(),
    readerSource: await app.writeDocument({contentHash: 'other'}),
  };
}

describe('a background session', () => {
  test('parses nothing until the foreground session closes', async () => {
    const {app, source, readerSource} = await createDocuments();
    const open = jest.spyOn(app.pageRenderer, 'open');
    const foregroundSession = app.createSession(readerSource);

    const texts = app
      .createSession(source, {isBackground: true})
      .readPageTexts();
    await flushPromises();

    expect(open).not.toHaveBeenCalled();
    await foregroundSession.close();
    expect(await texts).toEqual(['a', 'b', 'c']);
  });

  test('has its parse cancelled when a foreground session opens', async () => {
    const {app, source, readerSource} = await createDocuments();
    const parse = suspendNextCall(app.engine.methods, 'openDocument');
    const texts = app
      .createSession(source, {isBackground: true})
      .readPageTexts();
    await parse;

    const foregroundSession = app.createSession(readerSource);

    await expect(texts).rejects.toMatchObject({code: 'CANCELLED'});
    await jest.advanceTimersByTimeAsync(CANCELLATION_GRACE_MS);
    expect(await foregroundSession.getPageSizes()).toHaveLength(3);
  });

  test('reads cached text while a foreground session is open', async () => {
    const {app, source} = await createDocuments();
    await app.createSession(source).readPageTexts();

    const session = app.createSession(source, {isBackground: true});

    expect(await session.readPageTexts()).toEqual(['a', 'b', 'c']);
  });
});

describe('a cover', () => {
  test('is saved together with the page sizes', async () => {
    const {app, source} = await createDocuments();
    const openDocument = await app.pageRenderer.open(source.path);
    const uri = await app.coverStorage.saveCover(openDocument, 'hash');
    const open = jest.spyOn(app.pageRenderer, 'open');

    expect(await app.coverStorage.getCoverUri(source)).toBe(uri);
    expect(await app.createSession(source).getPageSizes()).toHaveLength(3);
    expect(open).not.toHaveBeenCalled();
  });

  test('that is missing is rendered once for all requests', async () => {
    const {app, source} = await createDocuments();
    const renderPage = jest.spyOn(app.engine.methods, 'renderPage');

    const [uri] = await Promise.all([
      app.coverStorage.getCoverUri(source),
      app.coverStorage.getCoverUri(source),
    ]);

    expect(await app.readImage(uri)).toMatchObject({
      pageIndex: 0,
      colorMatrix: null,
    });
    expect(renderPage).toHaveBeenCalledTimes(1);
  });

  test('that a Reader interrupted is rendered after the Reader closes', async () => {
    const {app, source, readerSource} = await createDocuments();
    const parse = suspendNextCall(app.engine.methods, 'openDocument');
    const request = app.coverStorage.getCoverUri(source);
    await parse;

    await app.createSession(readerSource).close();
    await jest.advanceTimersByTimeAsync(CANCELLATION_GRACE_MS);

    expect(await app.readImage(await request)).toMatchObject({pageIndex: 0});
  });

  test('whose request aborts while it waits is not rendered', async () => {
    const {app, source, readerSource} = await createDocuments();
    const open = jest.spyOn(app.pageRenderer, 'open');
    const controller = new AbortController();
    const requests = [
      app.coverStorage.getCoverUri(readerSource),
      app.coverStorage.getCoverUri(source, {signal: controller.signal}),
    ];

    controller.abort();
    await Promise.allSettled(requests);
    await flushPromises();

    expect(open).toHaveBeenCalledTimes(1);
  });
});
