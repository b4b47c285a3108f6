/* global atob, btoa, TextDecoder */
// react-native-fs converts between text and base64 byte by byte in JavaScript,
// which is slow without a JIT. These functions use only Hermes's built-ins:
// `escape` and `unescape` convert between bytes and their percent-encoding.
import {toByteArray} from 'base64-js';

const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const REPLACEMENT_CHARACTER = '\ufffd';
const BYTE_ORDER_MARK = '\ufeff';

/** `encodeURIComponent` throws on a surrogate that is not part of a pair. */
function replaceLoneSurrogates(text) {
  return text.replace(SURROGATE_PATTERN, match =>
    match.length === 2 ? match : REPLACEMENT_CHARACTER,
  );
}

/** Returns the base64 of the UTF-8 bytes of `text`. */
export function encodeText(text) {
  return btoa(unescape(encodeURIComponent(replaceLoneSurrogates(text))));
}

/** Decodes the base64 of UTF-8 bytes, without a leading byte order mark. */
export function decodeText(base64) {
  try {
    const text = decodeURIComponent(escape(atob(base64)));
    return text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
  } catch {
    // The bytes are not valid UTF-8. The slower decoder replaces the invalid ones.
    return new TextDecoder().decode(toByteArray(base64));
  }
}
