// Each mutation takes a Buffer and a `createRandom` result, and returns a new Buffer.
import times from 'lodash/times';

const MAX_FLIPPED_BYTE_COUNT = 8;

/** Little-endian: the ends of the 16-bit and 32-bit ranges, and 16 million. */
const EXTREME_INTEGERS = [
  '0000',
  'ff7f',
  'ffff',
  '00000000',
  '00000001',
  'ffffff7f',
  '00000080',
  'ffffffff',
];

const EXTREME_NUMBERS = [
  '0',
  '-1',
  '0.00001',
  '65535',
  '2147483647',
  '-2147483648',
  '4294967295',
  '99999999999999999999',
];

/** Matches a number, and captures the attribute name or operator before it. */
const NUMBER_PATTERN = /(?<=([a-z]+)[^a-z]{0,40}[ "[\n])-?\d[\d.]*/gi;

export function truncateBytes(bytes, random) {
  return bytes.subarray(0, random.pickIndex(bytes.length));
}

export function flipBytes(bytes, random) {
  const result = Buffer.from(bytes);
  times(1 + random.pickIndex(MAX_FLIPPED_BYTE_COUNT), () => {
    result[random.pickIndex(result.length)] = random.pickIndex(256);
  });
  return result;
}

/** Binary formats align most counts and coordinates to two bytes. */
export function replaceBinaryInteger(bytes, random) {
  const result = Buffer.from(bytes);
  const offset = 2 * random.pickIndex(Math.ceil(bytes.length / 2));
  result.write(random.pickItem(EXTREME_INTEGERS), offset, 'hex');
  return result;
}

export function replaceRange(bytes, {start, end}, replacement) {
  return Buffer.concat([
    bytes.subarray(0, start),
    Buffer.from(replacement),
    bytes.subarray(end),
  ]);
}

/** For XML and PDF syntax. Data without a decimal number gets flipped bytes. */
export function replaceDecimalNumber(bytes, random) {
  const matches = [...bytes.toString('latin1').matchAll(NUMBER_PATTERN)];
  if (matches.length === 0) {
    return flipBytes(bytes, random);
  }
  const match = random.pickItemByKind(matches, ([, name]) => name);
  const range = {start: match.index, end: match.index + match[0].length};
  return replaceRange(bytes, range, random.pickItem(EXTREME_NUMBERS));
}
