import {connectHost} from '../../dev/engine/connect_host';
import EngineClient from '../../src/api/EngineClient';
import {AppError} from '../../src/utils/errors';
import {PARSE_TIMEOUT_MS, REQUEST_TIMEOUT_MS} from '../../src/utils/limits';
import {interceptNextCall, suspendNextCall} from '../support/calls';
import {createRendererFixture} from '../support/engine';

const getRejectionCode = promise => promise.catch(error => error.code);

test('a document is parsed again after the engine crashed while idle', async () => {
  const {engine, openDocument} = createRendererFixture();
  const document = await openDocument();

  engine.crash();

  expect(await document.getPageTexts(0, 2)).toEqual(['one', 'two']);
});

test('a document is parsed again after its host was unmounted', async () => {
  const {openDocument, unmountHost} = createRendererFixture();
  const document = await openDocument();

  unmountHost();

  expect(await document.getPageTexts(0, 2)).toEqual(['one', 'two']);
});

test('a request that a crash interrupts is sent again', async () => {
  const {engine, openDocument} = createRendererFixture();
  const document = await openDocument();
  const callStart = suspendNextCall(engine.methods, 'getPageTexts');

  const texts = document.getPageTexts(1, 1);
  await callStart;
  engine.crash();

  expect(await texts).toEqual(['two']);
});

test('a request that always crashes the engine fails after three attempts', async () => {
  const {engine, openDocument} = createRendererFixture();
  const document = await openDocument();
  const getOutline = jest
    .spyOn(engine.methods, 'getOutline')
    .mockImplementation(engine.crash);

  expect(await getRejectionCode(document.getOutline())).toBe('ENGINE_FAILED');
  expect(getOutline).toHaveBeenCalledTimes(3);
});

test('a timeout fails its own request and not the one queued behind it', async () => {
  const {engine, openDocument} = createRendererFixture();
  const document = await openDocument();
  suspendNextCall(engine.methods, 'getOutline');

  const errorCode = getRejectionCode(document.getOutline());
  const texts = document.getPageTexts(0, 1);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await errorCode).toBe('ENGINE_FAILED');
  expect(await texts).toEqual(['one']);
});

test('a parse that exceeds its time limit is refused as too complex', async () => {
  const {engine, openDocument} = createRendererFixture();
  suspendNextCall(engine.methods, 'openDocument');

  const errorCode = getRejectionCode(openDocument());
  await jest.advanceTimersByTimeAsync(PARSE_TIMEOUT_MS);

  expect(await errorCode).toBe('DOCUMENT_TOO_COMPLEX');
});

test('a cancelled open rejects without waiting for the engine', async () => {
  const {engine, openDocument} = createRendererFixture();
  const controller = new AbortController();
  suspendNextCall(engine.methods, 'openDocument').then(() =>
    controller.abort(),
  );

  const opening = openDocument({}, {signal: controller.signal});

  expect(await getRejectionCode(opening)).toBe('CANCELLED');
});

test('the next document opens after an endless parse was cancelled', async () => {
  const {engine, openDocument} = createRendererFixture();
  const controller = new AbortController();
  suspendNextCall(engine.methods, 'openDocument').then(() =>
    controller.abort(),
  );
  await getRejectionCode(openDocument({}, {signal: controller.signal}));

  const opening = openDocument({pages: ['next']});
  await jest.advanceTimersByTimeAsync(1000);

  expect((await opening).pageCount).toBe(1);
});

test('a cancelled parse that ends at once is freed without a restart', async () => {
  const {engine, openDocument, getRestartCount} = createRendererFixture();
  const controller = new AbortController();
  interceptNextCall(engine.methods, 'openDocument', () => controller.abort());

  await getRejectionCode(openDocument({}, {signal: controller.signal}));
  await jest.advanceTimersByTimeAsync(1000);

  expect(engine.getOpenDocumentCount()).toBe(0);
  expect(getRestartCount()).toBe(0);
});

test.each([
  ['a WebAssembly trap', 'FILE_UNREADABLE', new WebAssembly.RuntimeError()],
  ['any other exception', 'ENGINE_FAILED', new RangeError()],
])(
  '%s fails with %s and restarts the engine',
  async (_, expectedCode, error) => {
    const {engine, openDocument, getRestartCount} = createRendererFixture();
    const document = await openDocument();
    jest.spyOn(engine.methods, 'getOutline').mockRejectedValue(error);

    expect(await getRejectionCode(document.getOutline())).toBe(expectedCode);
    expect(getRestartCount()).toBe(1);
  },
);

test('a refused file does not restart the engine', async () => {
  const {openDocument, getRestartCount} = createRendererFixture();

  const errorCode = await getRejectionCode(openDocument({isProtected: true}));

  expect(errorCode).toBe('DOCUMENT_PROTECTED');
  expect(getRestartCount()).toBe(0);
});

test('closing a document cancels its pending requests', async () => {
  const {engine, openDocument} = createRendererFixture();
  const document = await openDocument();
  suspendNextCall(engine.methods, 'getOutline').then(() => document.close());

  expect(await getRejectionCode(document.getOutline())).toBe('CANCELLED');
});

test('a request fails when no host ever becomes ready', async () => {
  const engineClient = new EngineClient();
  const options = {timeoutMs: PARSE_TIMEOUT_MS};

  const errorCode = getRejectionCode(
    engineClient.sendRequest('warmUp', {}, options),
  );
  await jest.advanceTimersByTimeAsync(90000);

  expect(await errorCode).toBe('ENGINE_FAILED');
});

test('a request reports why the host could not start', async () => {
  const engineClient = new EngineClient();
  connectHost(engineClient, ({onTerminate}) => {
    const timeout = setTimeout(onTerminate, 10, new AppError('STORAGE_FULL'));
    return {stop: () => clearTimeout(timeout)};
  });

  const errorCode = getRejectionCode(engineClient.sendRequest('warmUp'));
  await jest.advanceTimersByTimeAsync(1000);

  expect(await errorCode).toBe('STORAGE_FULL');
});
