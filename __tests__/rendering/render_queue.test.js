import RenderQueue, {RenderPriority} from '../../src/api/RenderQueue';
import {flushPromises} from '../support/calls';

const {VISIBLE_BASE, VISIBLE_TILE, NEXT_PAGE, THUMBNAIL, TEXT} = RenderPriority;
const CANCELLED = {code: 'CANCELLED'};
const PENDING_RESULT = new Promise(() => {});

function createQueue() {
  const queue = new RenderQueue();
  const startedKeys = [];
  function enqueue(key, priority, {signal, result = key} = {}) {
    const run = () => {
      startedKeys.push(key);
      return result;
    };
    return queue.enqueue({key, priority, signal, run});
  }
  return {queue, startedKeys, enqueue};
}

test('tasks run by priority, then in the order of request', async () => {
  const {startedKeys, enqueue} = createQueue();

  await Promise.all([
    enqueue('text', TEXT),
    enqueue('thumbnail', THUMBNAIL),
    enqueue('tile 1', VISIBLE_TILE),
    enqueue('next page', NEXT_PAGE),
    enqueue('tile 2', VISIBLE_TILE),
    enqueue('base', VISIBLE_BASE),
  ]);

  expect(startedKeys).toEqual([
    'base',
    'tile 1',
    'tile 2',
    'next page',
    'thumbnail',
    'text',
  ]);
});

test('requests with the same key share one run at the more urgent priority', async () => {
  const {startedKeys, enqueue} = createQueue();

  const results = await Promise.all([
    enqueue('shared', NEXT_PAGE),
    enqueue('tile', VISIBLE_TILE),
    enqueue('shared', VISIBLE_BASE),
  ]);

  expect(startedKeys).toEqual(['shared', 'tile']);
  expect(results).toEqual(['shared', 'tile', 'shared']);
});

test('a request that aborts while it waits never runs', async () => {
  const {startedKeys, enqueue} = createQueue();
  const controller = new AbortController();
  let finishTile;
  enqueue('tile', VISIBLE_TILE, {
    result: new Promise(resolve => (finishTile = resolve)),
  });
  const request = enqueue('text', TEXT, {signal: controller.signal});

  controller.abort();

  await expect(request).rejects.toMatchObject(CANCELLED);
  finishTile();
  await flushPromises();
  expect(startedKeys).toEqual(['tile']);
});

test('a shared task still runs when one of its requests aborts', async () => {
  const {enqueue} = createQueue();
  const controller = new AbortController();
  const abortedRequest = enqueue('tile', NEXT_PAGE, {
    signal: controller.signal,
  });
  const otherRequest = enqueue('tile', VISIBLE_TILE);

  controller.abort();

  await expect(abortedRequest).rejects.toMatchObject(CANCELLED);
  await expect(otherRequest).resolves.toBe('tile');
});

test('slow text tasks never block an image', async () => {
  const {enqueue} = createQueue();
  enqueue('text 1', TEXT, {result: PENDING_RESULT});
  enqueue('text 2', TEXT, {result: PENDING_RESULT});
  await flushPromises();

  await expect(enqueue('tile', VISIBLE_TILE)).resolves.toBe('tile');
});

test('a failed task can be requested again', async () => {
  const {queue, enqueue} = createQueue();
  const run = () => Promise.reject(new Error('render failed'));
  await expect(
    queue.enqueue({key: 'tile', priority: VISIBLE_TILE, run}),
  ).rejects.toThrow('render failed');

  await expect(enqueue('tile', VISIBLE_TILE)).resolves.toBe('tile');
});

test('cancelAll rejects running and waiting requests', async () => {
  const {queue, enqueue} = createQueue();
  const requests = Promise.allSettled([
    enqueue('running', TEXT, {result: PENDING_RESULT}),
    enqueue('waiting', TEXT),
  ]);
  await flushPromises();

  queue.cancelAll();

  expect(await requests).toMatchObject([
    {reason: CANCELLED},
    {reason: CANCELLED},
  ]);
});
