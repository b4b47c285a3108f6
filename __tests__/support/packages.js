import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {createFakeDocumentBytes} from '../../dev/engine.fake';
import {importFile} from './library';
import {hashBytes} from './services';
import {createStroke} from './strokes';

const DOCUMENT_ID = '00000000-0000-4000-8000-000000000000';

export const ORIGINAL_BYTES = createFakeDocumentBytes({
  format: 'hwp',
  pages: ['Page 1', 'Page 2'],
});

function encodeJson(value) {
  return strToU8(JSON.stringify(value));
}

export function readPackageJson(packageBytes, entryPath) {
  return JSON.parse(strFromU8(unzipSync(packageBytes)[entryPath]));
}

/** The entries of a package with only the required fields, and the given changes. */
export function createPackageEntries({manifest, annotations, stroke} = {}) {
  return {
    'manifest.json': encodeJson({
      formatVersion: 1,
      documentId: DOCUMENT_ID,
      title: '보고서',
      format: 'hwp',
      originalFileName: 'report.hwp',
      contentHash: hashBytes(ORIGINAL_BYTES),
      exportedAt: '2026-03-02T09:00:00.000Z',
      ...manifest,
    }),
    'original/report.hwp': ORIGINAL_BYTES,
    'annotations.json': encodeJson({
      documentId: DOCUMENT_ID,
      strokes: [createStroke({id: 'a', ...stroke})],
      revision: 3,
      updatedAt: '2026-03-02T09:00:00.000Z',
      deviceId: 'sender',
      ...annotations,
    }),
  };
}

/** Resolves to `{documentId}` or `{errorCode}`. */
export function importPackage(tablet, packageBytes) {
  return importFile(tablet, tablet.createSourceFile('Sent.hopa', packageBytes));
}

/** Returns a package in which `entries` replace those of the same path. */
export function replaceEntries(packageBytes, entries) {
  return zipSync({...unzipSync(packageBytes), ...entries});
}

export function replaceManifestFields(packageBytes, fields) {
  const manifest = readPackageJson(packageBytes, 'manifest.json');
  return replaceEntries(packageBytes, {
    'manifest.json': encodeJson({...manifest, ...fields}),
  });
}
