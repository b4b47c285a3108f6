import fs from 'node:fs';
import path from 'node:path';
import KEY_VALUE_RECORDS from '../fixtures/version_1/key_value_store.json';
import {createTestServices} from '../support/services';
import {listDriveNames} from '../support/sync';
import {launchTablet} from '../support/tablet';

// Release 1.0 wrote these files. Every later release must open them unchanged.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version_1');
const DOCUMENT_ID = '6f1d2c3a-8b4e-4f5a-9c7d-0e1f2a3b4c5d';
const DELETED_DOCUMENT_ID = '32c8b8a6-e4d1-42c9-8ceb-7a695e5129ce';
const DEVICE_ID = 'a32384d5-5bea-4cc9-9d4b-4ee3e83d7a90';

const EXPECTED_VERSION = {
  title: '회의 자료 검토본',
  annotationSet: {
    revision: 5,
    versionVector: {[DEVICE_ID]: 5},
    bookmarks: [1],
    strokes: [
      {
        pageIndex: 0,
        tool: 'pen',
        color: '#2563EB',
        points: [
          {x: 0.2, y: 0.3, pressure: 0.4, t: 0},
          {x: 0.4, y: 0.32, pressure: 0.6, t: 8},
        ],
      },
      {pageIndex: 0, tool: 'highlighter', width: 14, opacity: 0.35},
      {pageIndex: 1, tool: 'pencil', width: 1.5, opacity: 1},
    ],
  },
};

function readFixture(relativePath) {
  return new Uint8Array(
    fs.readFileSync(path.join(FIXTURE_DIRECTORY, relativePath)),
  );
}

async function copyFixtureDirectory(fileSystem, relativePath, targetDirectory) {
  await fileSystem.createDirectory(targetDirectory);
  const sourceDirectory = path.join(FIXTURE_DIRECTORY, relativePath);
  for (const entry of fs.readdirSync(sourceDirectory, {withFileTypes: true})) {
    const sourcePath = `${relativePath}/${entry.name}`;
    const targetPath = `${targetDirectory}/${entry.name}`;
    await (entry.isDirectory()
      ? copyFixtureDirectory(fileSystem, sourcePath, targetPath)
      : fileSystem.writeAllBytes(targetPath, readFixture(sourcePath)));
  }
}

async function launchVersion1Tablet() {
  const services = createTestServices();
  const {fileSystem, keyValueStore} = services;
  await copyFixtureDirectory(
    fileSystem,
    'storage',
    fileSystem.documentDirectory,
  );
  for (const [key, value] of Object.entries(KEY_VALUE_RECORDS)) {
    await keyValueStore.setItem(key, JSON.stringify(value));
  }
  return launchTablet(services);
}

test('a version 1 package opens whole', async () => {
  const {fileSystem, packageArchive, paths} = (await launchTablet())
    .environment;
  const packagePath = `${paths.downloadDirectory}/package.hopa`;
  await fileSystem.writeAllBytes(packagePath, readFixture('package.hopa'));

  const contents = await packageArchive.extractPackage(
    packagePath,
    paths.stagingDirectory,
  );

  expect(contents).toMatchObject({
    manifest: {format: 'pdf', originalFileName: '회의 자료.pdf', pageCount: 2},
    fileSizeBytes: 1768,
    version: EXPECTED_VERSION,
  });
});

test('version 1 storage keeps its settings and device id', async () => {
  const {settings} = (await launchVersion1Tablet()).root;

  expect([settings.theme, settings.deviceId]).toEqual(['sepia', DEVICE_ID]);
});

test('version 1 storage keeps its document, original and reading position', async () => {
  const {root, services} = await launchVersion1Tablet();

  const document = root.library.getDocument(DOCUMENT_ID);

  expect(document).toMatchObject({
    title: '회의 자료 검토본',
    pageCount: 2,
    lastPageIndex: 1,
    contentHash: await services.fileSystem.hashFile(document.originalPath),
  });
});

test('version 1 storage keeps its annotations', async () => {
  const {annotations} = (await launchVersion1Tablet()).root;

  expect(await annotations.readVersion(DOCUMENT_ID)).toMatchObject(
    EXPECTED_VERSION,
  );
});

test('version 1 storage syncs its document and its delete', async () => {
  const {root, services} = await launchVersion1Tablet();

  await root.sync.syncNow();

  expect(await listDriveNames(services.cloudDrive.getStorage())).toEqual([
    `${DELETED_DOCUMENT_ID}.deleted`,
    `${DOCUMENT_ID}.hopa`,
  ]);
});
