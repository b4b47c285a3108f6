import fs from 'node:fs';
import path from 'node:path';
import SAMPLE_FILES from '../../dev/samples/sample_files.json';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../dev/public/samples');

/** A file in the form that Playwright's file chooser takes. */
export function createFile(name, bytes) {
  return {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  };
}

/** @param {'report' | 'form' | 'worksheet' | 'minutes' | 'review'} sampleName */
export function readSample(sampleName) {
  const {fileName, title} = SAMPLE_FILES[sampleName];
  const bytes = fs.readFileSync(path.join(SAMPLE_DIRECTORY, fileName));
  return createFile(title + path.extname(fileName), bytes);
}

export function getSampleTitle(sampleName) {
  return SAMPLE_FILES[sampleName].title;
}
