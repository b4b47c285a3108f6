/* eslint-disable no-bitwise */
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

// A text filter is a Bloom filter of the short character sequences in one
// document. Library search reads the text only of documents that pass it.

// The matcher compares these characters exactly and may skip any other, so a
// filter never rejects a document that has a match.
const UNFILTERED_CHARACTERS = /[^0-9a-z\u4E00-\u9FFF가-힣]+/g;

// These set a quarter of the bits in typical Korean text, and keep the filters
// of 1,000 documents within 8 MB.
const CHARACTERS_PER_BYTE = 4;
const MIN_FILTER_BYTES = 64;
const MAX_FILTER_BYTES = 8192;

// A sequence fills 32 bits: two Hangul syllables or four Latin letters.
const SEQUENCE_BITS = 32;

// 2^32 divided by the golden ratio, for multiplicative hashing.
const HASH_MULTIPLIER = 0x9e3779b1;

function getBitIndexes(normalizedText, filter) {
  const text = normalizedText.replace(UNFILTERED_CHARACTERS, '');
  const scale = (filter.length * 8) / 2 ** 32;
  const bitIndexes = [];
  let sequence = 0;
  let bitCount = 0;
  for (let offset = 0; offset < text.length; offset++) {
    const code = text.charCodeAt(offset);
    const width = code < 0x80 ? 8 : 16;
    sequence = (sequence << width) | code;
    bitCount += width;
    if (bitCount >= SEQUENCE_BITS) {
      const hash = Math.imul(sequence, HASH_MULTIPLIER) >>> 0;
      bitIndexes.push(Math.floor(hash * scale));
    }
  }
  return bitIndexes;
}

/** @param pages The result of createSearchPages. */
export function createTextFilter(pages) {
  const characterCount = sumBy(pages, page => page.normalizedText.length);
  const byteCount = Math.ceil(characterCount / CHARACTERS_PER_BYTE);
  const filter = new Uint8Array(
    clamp(byteCount, MIN_FILTER_BYTES, MAX_FILTER_BYTES),
  );
  for (const {normalizedText} of pages) {
    for (const bitIndex of getBitIndexes(normalizedText, filter)) {
      filter[bitIndex >> 3] |= 1 << (bitIndex & 7);
    }
  }
  return filter;
}

/** False means that the document has no match of `normalizedQuery`. */
export function passesTextFilter(filter, normalizedQuery) {
  return getBitIndexes(normalizedQuery, filter).every(
    bitIndex => filter[bitIndex >> 3] & (1 << (bitIndex & 7)),
  );
}
