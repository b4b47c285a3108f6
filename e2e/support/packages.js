import {createHash} from 'node:crypto';
import path from 'node:path';
import {zipSync} from 'fflate';

const DOCUMENT_ID = '00000000-0000-4000-8000-000000000000';
const DATE_TIME = '2026-03-02T09:00:00.000Z';

function createStroke(tool, strokeIndex) {
  return {
    id: `stroke-${strokeIndex}`,
    documentId: DOCUMENT_ID,
    pageIndex: 0,
    tool,
    color: '#2563EB',
    width: 3,
    opacity: 1,
    createdAt: DATE_TIME,
    points: [
      {x: 0.2, y: 0.1, pressure: 0.4, t: 0},
      {x: 0.4, y: 0.2, pressure: 0.6, t: 8},
      {x: 0.6, y: 0.1, pressure: 0.5, t: 16},
    ],
  };
}

/** The parts of a valid package of `file`, with a stroke of each tool. */
export function createPackageParts(file) {
  return {
    original: file,
    manifest: {
      formatVersion: 1,
      documentId: DOCUMENT_ID,
      title: 'Package',
      format: path.extname(file.name).slice(1),
      originalFileName: file.name,
      contentHash: createHash('sha256').update(file.buffer).digest('hex'),
      exportedAt: DATE_TIME,
      pageCount: 1,
      isPasswordProtected: false,
    },
    annotations: {
      documentId: DOCUMENT_ID,
      revision: 3,
      updatedAt: DATE_TIME,
      deviceId: 'sender',
      versionVector: {sender: 3},
      bookmarks: [0],
      engineVersion: 'rhwp 0.8.6',
      pageTextHashes: {0: 'ba7816bf8f01cfea'},
      strokes: ['pen', 'pencil', 'highlighter'].map(createStroke),
    },
  };
}

/** A fixed date makes the archive's bytes the same in every run. */
export function zipEntries(entries) {
  return Buffer.from(zipSync(entries, {mtime: new Date(2026, 2, 2)}));
}

export function zipPackage({original, manifest, annotations}) {
  return zipEntries({
    'manifest.json': Buffer.from(JSON.stringify(manifest)),
    'annotations.json': Buffer.from(JSON.stringify(annotations)),
    [`original/${original.name}`]: original.buffer,
  });
}
