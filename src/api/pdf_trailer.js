import {createFormatError} from '../utils/errors';

// The second length allows for padding or HTML that a web server appended.
const TAIL_LENGTHS = [1024, 512 * 1024];

async function readTail(fileSystem, path, sizeBytes, length) {
  const position = Math.max(0, sizeBytes - length);
  const bytes = await fileSystem.readBytes(path, position, length);
  return Array.from(bytes, byte => String.fromCharCode(byte)).join('');
}

/** An object after the last trailer belongs to a part that lost its own. */
function endsWithTrailer(tail) {
  const trailerIndex = tail.lastIndexOf('startxref');
  return trailerIndex >= 0 && !/\d \d+ obj\b/.test(tail.slice(trailerIndex));
}

/** PDF renderers repair a truncated file silently, and show blank pages. */
export async function assertPdfIsComplete(fileSystem, path) {
  const {sizeBytes} = await fileSystem.getFileInfo(path);
  for (const length of TAIL_LENGTHS) {
    if (endsWithTrailer(await readTail(fileSystem, path, sizeBytes, length))) {
      return;
    }
  }
  throw createFormatError(`path ${path} does not end with a PDF trailer`);
}
