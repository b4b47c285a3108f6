// These mutate the content of a compressed stream and compress it again, so the
// damage passes the container's checks and reaches the parser.
import zlib from 'node:zlib';
import CFB from 'cfb';
import {unzipSync} from 'fflate';
import {zipEntries} from '../packages';
import {
  flipBytes,
  replaceBinaryInteger,
  replaceDecimalNumber,
  replaceRange,
  truncateBytes,
} from './byte_mutations';

// An HWP 5 record header has a tag (10 bits), a level (10) and a size (12).
const RECORD_HEADER_SIZE = 4;
const EXTENDED_RECORD_SIZE = 0xfff;

const PDF_STREAM_PATTERN =
  /\/Length (\d+)\n\/Filter \/FlateDecode\n>>\nstream\n/g;

function listHwpRecords(bytes) {
  const records = [];
  for (let offset = 0; offset < bytes.length; offset = records.at(-1).end) {
    const header = bytes.readUInt32LE(offset);
    let start = offset + RECORD_HEADER_SIZE;
    let size = Math.floor(header / 2 ** 20);
    if (size === EXTENDED_RECORD_SIZE) {
      size = bytes.readUInt32LE(start);
      start += 4;
    }
    records.push({tag: header % 2 ** 10, start, end: start + size});
  }
  return records.filter(({start, end}) => end > start);
}

function replaceHwpField(bytes, random) {
  const record = random.pickItemByKind(listHwpRecords(bytes), ({tag}) => tag);
  const payload = bytes.subarray(record.start, record.end);
  return replaceRange(bytes, record, replaceBinaryInteger(payload, random));
}

/** Most single fields are harmless, so half of the inputs change up to eight. */
function mutateContent(bytes, random, replaceField) {
  if (random.pickIndex(2) === 0) {
    return random.pickItem([truncateBytes, flipBytes])(bytes, random);
  }
  let result = bytes;
  for (let count = 1 + random.pickIndex(8); count > 0; count--) {
    result = replaceField(result, random);
  }
  return result;
}

function mutateHwpStream(bytes, random) {
  const container = CFB.read(bytes, {type: 'buffer'});
  const path = random.pickItem(['/DocInfo', '/BodyText/Section0']);
  const records = zlib.inflateRawSync(CFB.find(container, path).content);
  const content = mutateContent(records, random, replaceHwpField);
  CFB.utils.cfb_add(container, path, zlib.deflateRawSync(content));
  return CFB.write(container, {type: 'buffer'});
}

function mutateHwpxStream(bytes, random) {
  const entries = unzipSync(bytes);
  const path = random.pickItem([
    'Contents/header.xml',
    'Contents/section0.xml',
  ]);
  const xml = Buffer.from(entries[path]);
  return zipEntries({
    ...entries,
    [path]: mutateContent(xml, random, replaceDecimalNumber),
  });
}

/** The streams of a PDF are its page contents, fonts and character maps. */
function mutatePdfStream(bytes, random) {
  const matches = [...bytes.toString('latin1').matchAll(PDF_STREAM_PATTERN)];
  const {0: header, 1: length, index: start} = random.pickItem(matches);
  const end = start + header.length + Number(length);
  const content = zlib.inflateSync(bytes.subarray(start + header.length, end));
  const stream = zlib.deflateSync(
    mutateContent(content, random, replaceDecimalNumber),
  );
  const newHeader = Buffer.from(header.replace(length, stream.length));
  return replaceRange(bytes, {start, end}, Buffer.concat([newHeader, stream]));
}

export const STREAM_MUTATIONS_BY_EXTENSION = {
  '.hwp': mutateHwpStream,
  '.hwpx': mutateHwpxStream,
  '.pdf': mutatePdfStream,
};
