import {launchRendering, PAGE_REQUEST} from '../support/rendering';

const LIMITS = {maxImageBytes: 250, maxDataBytes: 250};

/** Writes 100 bytes, so LIMITS holds two images, in a millisecond of its own. */
async function writeImage({tileCache, fileSystem}, name) {
  jest.advanceTimersByTime(1);
  await tileCache.images.writeImage(name, path =>
    fileSystem.writeText(path, 'x'.repeat(100)),
  );
  await jest.advanceTimersByTimeAsync(1);
}

async function listImageNames(app) {
  const paths = await app.listCacheFiles();
  return paths
    .filter(path => path.endsWith('.jpg'))
    .map(path => path.split('/').pop());
}

test('the least recently used image is evicted over the size limit', async () => {
  const app = await launchRendering({limits: LIMITS});
  await writeImage(app, 'a.jpg');
  await writeImage(app, 'b.jpg');
  await app.tileCache.images.getImageUri('a.jpg');

  await writeImage(app, 'c.jpg');

  expect(await listImageNames(app)).toEqual(['a.jpg', 'c.jpg']);
});

test('the order of use survives a restart', async () => {
  const app = await launchRendering({limits: LIMITS});
  await writeImage(app, 'a.jpg');
  await writeImage(app, 'b.jpg');
  await app.tileCache.images.getImageUri('a.jpg');
  await app.tileCache.evictFiles();
  const restartedApp = await launchRendering({
    services: app.services,
    limits: LIMITS,
  });

  await writeImage(restartedApp, 'c.jpg');

  expect(await listImageNames(app)).toEqual(['a.jpg', 'c.jpg']);
});

test('images never evict text', async () => {
  const app = await launchRendering({limits: LIMITS});
  await app.tileCache.data.writeJson('text.json', ['page']);

  await writeImage(app, 'a.jpg');
  await writeImage(app, 'b.jpg');
  await writeImage(app, 'c.jpg');

  expect(await app.tileCache.data.readJson('text.json')).toEqual(['page']);
});

test('the files of another engine version are replaced', async () => {
  const app = await launchRendering();
  const source = await app.writeDocument();
  const oldUri = await app.createSession(source).requestImage(PAGE_REQUEST);
  const updatedApp = await launchRendering({
    services: app.services,
    cacheVersion: 'version2',
  });

  const session = updatedApp.createSession(source);
  const newUri = await session.requestImage(PAGE_REQUEST);
  await session.close();

  await expect(app.readImage(oldUri)).rejects.toMatchObject({
    code: 'FILE_NOT_FOUND',
  });
  await expect(app.readImage(newUri)).resolves.toMatchObject({pageIndex: 0});
});

test('launch does not list the cache', async () => {
  const app = await launchRendering();
  await writeImage(app, 'a.jpg');
  const listDirectory = jest.spyOn(app.fileSystem, 'listDirectory');

  await launchRendering({services: app.services});

  expect(listDirectory).not.toHaveBeenCalled();
});

test('removing a document removes its images, text and cover only', async () => {
  const app = await launchRendering();
  const source = await app.writeDocument();
  await app.coverStorage.getCoverUri(source);
  await app.coverStorage.getCoverUri(
    await app.writeDocument({contentHash: 'other'}),
  );
  const session = app.createSession(source);
  await Promise.all([
    session.requestImage(PAGE_REQUEST),
    session.readPageTexts(),
  ]);

  await app.tileCache.removeDocument('hash');

  expect(await app.listCacheFiles()).toEqual([
    `${app.tileCache.data.directory}/other-cover.jpg`,
    `${app.tileCache.data.directory}/other-page-sizes.json`,
  ]);
});
