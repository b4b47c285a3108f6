import {unzipSync, zipSync} from 'fflate';
import mapKeys from 'lodash/mapKeys';
import {exportToFiles} from '../support/library';
import {
  ORIGINAL_BYTES,
  createPackageEntries,
  importPackage,
  readPackageJson,
} from '../support/packages';
import {hashBytes} from '../support/services';
import {drawStroke} from '../support/strokes';
import {launchTablet} from '../support/tablet';

const ENTRIES = createPackageEntries();
const SYSTEM_FILE = new Uint8Array(4);
const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

function zipWithPaths(mapPath) {
  return zipSync(mapKeys(ENTRIES, (_, path) => mapPath(path)));
}

/** Korean Windows stores "보고서" in CP949, without the UTF-8 flag. */
function zipWithCp949Names() {
  const text = Buffer.from(zipWithPaths(path => `report/${path}`)).toString(
    'latin1',
  );
  return Buffer.from(
    text.replaceAll('report', '\xBA\xB8\xB0\xED\xBC\xAD'),
    'latin1',
  );
}

async function importVersion(packageBytes) {
  const tablet = await launchTablet();
  const {documentId} = await importPackage(tablet, packageBytes);
  return tablet.root.annotations.readVersion(documentId);
}

async function exportPackage(tablet, documentId) {
  return (await exportToFiles(tablet, 'exportPackage', documentId)).bytes;
}

test.each([
  ['only the required fields', zipSync(ENTRIES)],
  ['a wrapper directory', zipWithPaths(path => `보고서.hopa/${path}`)],
  ['backslashes', zipWithPaths(path => `Report/${path}`.replaceAll('/', '\\'))],
  ['paths that start with "./"', zipWithPaths(path => `./${path}`)],
  [
    'decomposed Korean names',
    zipWithPaths(path => path.replace('report', '보고서'.normalize('NFD'))),
  ],
  [
    'a space between date and time',
    zipSync(
      createPackageEntries({stroke: {createdAt: '2026-03-02 09:00:00Z'}}),
    ),
  ],
  ['CP949 names', zipWithCp949Names()],
  [
    'the files that Finder adds',
    zipSync({
      ...ENTRIES,
      'original/': new Uint8Array(0),
      'original/.DS_Store': SYSTEM_FILE,
      'original/._report.hwp': SYSTEM_FILE,
      '__MACOSX/._manifest.json': SYSTEM_FILE,
    }),
  ],
  [
    'the files that Windows adds',
    zipSync({
      ...ENTRIES,
      'original/Thumbs.db': SYSTEM_FILE,
      'original/desktop.ini': SYSTEM_FILE,
    }),
  ],
  [
    'byte order marks',
    zipSync({
      ...ENTRIES,
      'manifest.json': Uint8Array.of(
        ...BYTE_ORDER_MARK,
        ...ENTRIES['manifest.json'],
      ),
      'annotations.json': Uint8Array.of(
        ...BYTE_ORDER_MARK,
        ...ENTRIES['annotations.json'],
      ),
    }),
  ],
])('a package with %s imports', async (_, packageBytes) => {
  expect(await importVersion(packageBytes)).toMatchObject({
    title: '보고서',
    annotationSet: {
      strokes: [{id: 'a'}],
      bookmarks: [],
      versionVector: {sender: 3},
    },
  });
});

test('a stroke beyond the last page is kept', async () => {
  const entries = createPackageEntries({stroke: {pageIndex: 99}});

  const {annotationSet} = await importVersion(zipSync(entries));

  expect(annotationSet.strokes).toMatchObject([{pageIndex: 99}]);
});

test('the documentId of a package never becomes a path', async () => {
  const tablet = await launchTablet();
  const entries = createPackageEntries({
    manifest: {documentId: '../../outside'},
  });

  await importPackage(tablet, zipSync(entries));

  const paths = await tablet.services.fileSystem.listFilePaths('');
  expect(tablet.root.library.documents.size).toBe(1);
  expect(paths.join()).not.toContain('outside');
});

test('unknown fields survive an import and an export', async () => {
  const tablet = await launchTablet();
  const entries = createPackageEntries({
    manifest: {author: 'Kim'},
    annotations: {layers: ['draft']},
    stroke: {tilt: 30},
  });
  const {documentId} = await importPackage(tablet, zipSync(entries));
  await drawStroke(tablet, documentId);

  const bytes = await exportPackage(tablet, documentId);

  expect(readPackageJson(bytes, 'manifest.json').author).toBe('Kim');
  expect(readPackageJson(bytes, 'annotations.json')).toMatchObject({
    layers: ['draft'],
    strokes: [{tilt: 30}, {}],
  });
});

test('an exported package holds the manifest, the annotations and the unchanged original', async () => {
  const tablet = await launchTablet();
  const {documentId} = await importPackage(tablet, zipSync(ENTRIES));

  const entries = unzipSync(await exportPackage(tablet, documentId));

  expect(Object.keys(entries).sort()).toEqual([
    'annotations.json',
    'manifest.json',
    'original/report.hwp',
  ]);
  expect([...entries['original/report.hwp']]).toEqual([...ORIGINAL_BYTES]);
});

test('an exported manifest has every required field', async () => {
  jest.setSystemTime(new Date('2027-01-08T09:00Z'));
  const tablet = await launchTablet();
  const {documentId} = await importPackage(tablet, zipSync(ENTRIES));

  const bytes = await exportPackage(tablet, documentId);

  expect(readPackageJson(bytes, 'manifest.json')).toMatchObject({
    formatVersion: 1,
    documentId,
    title: '보고서',
    format: 'hwp',
    originalFileName: 'report.hwp',
    contentHash: hashBytes(ORIGINAL_BYTES),
    exportedAt: '2027-01-08T09:00:00.000Z',
  });
});

test.each([
  ['a path', '../../보고서.hwp'],
  ['a Windows path', 'C:\\문서\\보고서.hwp'],
  ['a Finder resource name', '._보고서.hwp'],
  ['the name of the manifest', 'manifest.json'],
  ['300 syllables', `${'한'.repeat(300)}.hwp`],
  ['empty', ''],
])(
  'an exported package imports again when originalFileName is %s',
  async (_, originalFileName) => {
    const tablet = await launchTablet();
    const entries = createPackageEntries({manifest: {originalFileName}});
    const {documentId} = await importPackage(tablet, zipSync(entries));

    const version = await importVersion(
      await exportPackage(tablet, documentId),
    );

    expect(version.annotationSet.strokes).toMatchObject([{id: 'a'}]);
  },
);
