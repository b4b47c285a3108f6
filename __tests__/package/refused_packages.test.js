import {strToU8, zipSync} from 'fflate';
import omit from 'lodash/omit';
import {parseAnnotationSet} from '../../src/utils/package/annotation_set';
import {listStorage} from '../support/library';
import {
  ORIGINAL_BYTES,
  createPackageEntries,
  importPackage,
} from '../support/packages';
import {createPoints, createStroke} from '../support/strokes';
import {launchTablet} from '../support/tablet';

const MEGABYTE = 1024 * 1024;
const ENTRIES = createPackageEntries();

let tablet;

beforeEach(async () => {
  tablet = await launchTablet();
});

/** Asserts the error code, and that storage is as it was. */
async function expectRefusal(packageBytes, expectedCode = 'FILE_UNREADABLE') {
  const storageBefore = await listStorage(tablet);

  const {errorCode} = await importPackage(tablet, packageBytes);

  expect(errorCode).toBe(expectedCode);
  expect(await listStorage(tablet)).toEqual(storageBefore);
}

test('a truncated package is refused', () =>
  expectRefusal(zipSync(ENTRIES).slice(0, -40)));

test.each(Object.keys(ENTRIES))('a package without %s is refused', path =>
  expectRefusal(zipSync(omit(ENTRIES, [path]))),
);

test.each([
  'original/second.hwp',
  'copy/manifest.json',
  'annotations.json/child',
  '../outside',
  'original/../../outside',
  '..\\outside',
  '/absolute',
  'C:/absolute',
])('a package with the additional entry %s is refused', path =>
  expectRefusal(zipSync({...ENTRIES, [path]: ORIGINAL_BYTES})),
);

test.each([
  ['manifest.json', '{"formatVersion": 1'],
  ['manifest.json', 'null'],
  ['annotations.json', ''],
  ['annotations.json', '[]'],
])('%s with the text %j is refused', (path, text) =>
  expectRefusal(zipSync({...ENTRIES, [path]: strToU8(text)})),
);

test.each([
  {formatVersion: 0},
  {formatVersion: '1'},
  {documentId: ''},
  {title: null},
  {format: '../hwp'},
  {originalFileName: 7},
  {contentHash: 'abc'},
  {exportedAt: 'yesterday'},
  {pageCount: 0},
  {isPasswordProtected: 'no'},
])('a manifest with %j is refused', manifest =>
  expectRefusal(zipSync(createPackageEntries({manifest}))),
);

test('an original that does not match contentHash is refused', () =>
  expectRefusal(
    zipSync(createPackageEntries({manifest: {contentHash: '0'.repeat(64)}})),
  ));

test.each([
  {strokes: {}},
  {strokes: [null]},
  {revision: -1},
  {updatedAt: '2026-13-45T00:00'},
  {deviceId: ''},
  {versionVector: {sender: 1.5}},
  {bookmarks: ['1']},
  {pageTextHashes: []},
])('annotations with %j are refused', annotations =>
  expectRefusal(zipSync(createPackageEntries({annotations}))),
);

test.each([
  {id: ''},
  {pageIndex: -1},
  {pageIndex: '../0'},
  {tool: 'brush'},
  {color: 'url(#a)'},
  {width: 0},
  {width: 1e6},
  {opacity: 2},
  {createdAt: 0},
  {points: []},
  {points: [{x: 0.5, y: 0.5}]},
  {points: createPoints([[1.5, 0]])},
  {points: createPoints([[0, '0']])},
  {points: createPoints([[0, 0, -1]])},
])('a stroke with %j is refused', stroke =>
  expectRefusal(zipSync(createPackageEntries({stroke}))),
);

test('two strokes with the same id are refused', () => {
  const strokes = [createStroke({id: 'a'}), createStroke({id: 'a'})];
  return expectRefusal(zipSync(createPackageEntries({annotations: {strokes}})));
});

test('the error for an invalid stroke names its field and value', () => {
  const entries = createPackageEntries({
    stroke: {
      points: createPoints([
        [0, 0],
        [0, 7],
      ]),
    },
  });
  const text = Buffer.from(entries['annotations.json']).toString();

  expect(() => parseAnnotationSet(text)).toThrow(
    'strokes[0].points[1].y is invalid: 7',
  );
});

test('a higher formatVersion asks for an update, whatever its layout', () =>
  expectRefusal(
    zipSync({'manifest.json': strToU8('{"formatVersion": 2}')}),
    'UPDATE_REQUIRED',
  ));

describe.each([
  ['report.hwp', 200 * MEGABYTE + 1, 'FILE_TOO_LARGE'],
  ['annotations.json', 64 * MEGABYTE + 1, 'ANNOTATIONS_TOO_LARGE'],
  ['manifest.json', MEGABYTE + 1, 'FILE_UNREADABLE'],
])('%s of %i bytes', (fileName, sizeBytes, expectedCode) => {
  /** Makes a listing method report `sizeBytes` for the file. */
  function overrideListedSize(service, methodName) {
    const listFiles = service[methodName];
    service[methodName] = async path =>
      (await listFiles(path)).map(file =>
        file.path.endsWith(fileName) ? {...file, sizeBytes} : file,
      );
  }

  test('is refused without being extracted', async () => {
    const {zipArchive} = tablet.services;
    const extractEntries = jest.spyOn(zipArchive, 'extractEntries');
    overrideListedSize(zipArchive, 'listEntries');

    await expectRefusal(zipSync(ENTRIES), expectedCode);

    expect(extractEntries.mock.calls.join()).not.toContain(fileName);
  });

  test('is refused when the archive understates its size', () => {
    overrideListedSize(tablet.services.fileSystem, 'listDirectory');
    return expectRefusal(zipSync(ENTRIES), expectedCode);
  });
});
