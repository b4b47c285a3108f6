/**
 * The strings that cross the bridge. The app and the engine share this file.
 *
 * App to engine: the JSON of {id, method, params}.
 * Engine to app: READY_MESSAGE once, then for each request the JSON of {result}
 * or {error: {code, message, isFatal}}, as `<id>:<more|last>:<chunk>` messages.
 */
import {ErrorCode, getErrorCode} from '../errors';

export const READY_MESSAGE = 'ready';

// A message is copied several times in the native heap, which is small on Android.
export const MAX_CHUNK_LENGTH = 512 * 1024;

const CHUNK_HEADER = /^(\d+):(more|last):/;
const HIGH_SURROGATE = /[\ud800-\udbff]/;

export function encodeResponse(id, response) {
  const json = JSON.stringify(response);
  const messages = [];
  for (let start = 0; start < json.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Native code converts each message to UTF-8, which has no half pairs.
    if (HIGH_SURROGATE.test(json.charAt(end - 1))) {
      end -= 1;
    }
    const marker = end < json.length ? 'more' : 'last';
    messages.push(`${id}:${marker}:${json.slice(start, end)}`);
    start = end;
  }
  return messages;
}

/** Returns null for a message that is not part of a response. */
export function decodeChunk(message) {
  const header = CHUNK_HEADER.exec(message);
  return (
    header && {
      id: Number(header[1]),
      isLast: header[2] === 'last',
      text: message.slice(header[0].length),
    }
  );
}

/** A parser that traps, as rhwp does in a panic, has met a damaged page. */
function getUnexpectedErrorCode(error) {
  return typeof error === 'string' || error?.name === 'RuntimeError'
    ? ErrorCode.FILE_UNREADABLE
    : ErrorCode.ENGINE_FAILED;
}

/**
 * A fatal error restarts the engine. An Error without a code may be a trap that
 * left WebAssembly memory inconsistent; rhwp's orderly failures are strings.
 */
function serializeError(error) {
  const code = getErrorCode(error);
  const isUnexpected = code === ErrorCode.UNEXPECTED;
  return {
    code: isUnexpected ? getUnexpectedErrorCode(error) : code,
    message: String(error?.message ?? error),
    isFatal: isUnexpected ? typeof error !== 'string' : error.isFatal === true,
  };
}

/** Runs the request with the table `methods`, and returns the response messages. */
export async function answerRequest(methods, requestMessage) {
  const {id, method, params} = JSON.parse(requestMessage);
  try {
    return encodeResponse(id, {result: await methods[method](params)});
  } catch (error) {
    return encodeResponse(id, {error: serializeError(error)});
  }
}
