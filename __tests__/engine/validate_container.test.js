import {Buffer} from 'node:buffer';
import {deflateRawSync} from 'node:zlib';
import CFB from 'cfb';
import {validateContainer} from '../../modules/page-renderer/engine/hwp/validate_container';

const MEGABYTE = 1024 * 1024;
const BOMB = deflateRawSync(Buffer.alloc(170 * MEGABYTE));

function createHwp(streams) {
  const container = CFB.utils.cfb_new();
  for (const [name, bytes] of Object.entries(streams)) {
    CFB.utils.cfb_add(container, name, bytes);
  }
  return new Uint8Array(CFB.write(container, {type: 'buffer'}));
}

/** One deflated zip entry whose header declares a size of 0. */
function createHwpx(name, deflatedBytes) {
  const header = Buffer.alloc(30);
  header.write('PK\x03\x04');
  header.writeUInt16LE(8, 8);
  header.writeUInt16LE(name.length, 26);
  return new Uint8Array(
    Buffer.concat([header, Buffer.from(name), deflatedBytes]),
  );
}

test('an HWP file with a large blank picture is accepted', () => {
  const bytes = createHwp({
    DocInfo: deflateRawSync('information'),
    'BodyText/Section0': Buffer.alloc(MEGABYTE, 'not compressed'),
    'BinData/BIN0001.bmp': deflateRawSync(Buffer.alloc(40 * MEGABYTE), {
      level: 1,
    }),
  });

  expect(() => validateContainer(bytes)).not.toThrow();
});

test.each([
  [100, 'less than the header'],
  [600, 'exceeds the file'],
  [30000, 'past the end of the file'],
])('an HWP file cut after %i bytes is refused', (length, message) => {
  const bytes = createHwp({'BodyText/Section0': Buffer.alloc(50000)});

  expect(() => validateContainer(bytes.slice(0, length))).toThrow(message);
});

test('a cycle in the allocation table does not loop', () => {
  const bytes = createHwp({'BodyText/Section0': Buffer.alloc(50000)});
  const directorySector = Buffer.from(bytes).readInt32LE(48);
  new Int32Array(bytes.buffer, 512)[directorySector] = directorySector;

  expect(() => validateContainer(bytes)).not.toThrow();
});

test.each([
  ['an HWP section', createHwp({'BodyText/Section0': BOMB})],
  ['an HWP picture', createHwp({'BinData/BIN0001.png': BOMB})],
  ['an HWPX section', createHwpx('Contents/section0.xml', BOMB)],
])('a decompression bomb in %s is refused', (_, bytes) => {
  expect(() => validateContainer(bytes)).toThrow('exceeds the limit');
});
