import {AppError, ErrorCode} from './errors';
import {MEGABYTE, MINUTE_MS} from './units';

export const MAX_FILE_SIZE_BYTES = 200 * MEGABYTE;

/** The text and tables of an HWP or HWPX file, without its pictures. */
export const MAX_DECOMPRESSED_SIZE_BYTES = 128 * MEGABYTE;

/** One decompressed picture. A 48-megapixel photo stored as BMP has 137 MB. */
export const MAX_PICTURE_SIZE_BYTES = 160 * MEGABYTE;

/** Budget books, the longest documents in use, have a few thousand pages. */
export const MAX_PAGE_COUNT = 20000;

/** The range of ISO 32000-1, annex C. The maximum is 200 inches. */
export const MIN_PAGE_DIMENSION_POINTS = 3;
export const MAX_PAGE_DIMENSION_POINTS = 14400;

/** Deeper outline entries are listed at MAX_OUTLINE_LEVEL, up to MAX_OUTLINE_DEPTH. */
export const MAX_OUTLINE_LEVEL = 6;
export const MAX_OUTLINE_DEPTH = 32;
export const MAX_OUTLINE_ENTRY_COUNT = 20000;

/** iOS refuses a larger canvas. */
export const MAX_IMAGE_PIXEL_COUNT = 4096 * 4096;

/** The slowest known real document takes three minutes on a desktop. */
export const PARSE_TIMEOUT_MS = 15 * MINUTE_MS;

/** Any other engine request. The slowest pages take a few seconds. */
export const REQUEST_TIMEOUT_MS = MINUTE_MS;

/** Throws `errorCode` when `value` exceeds `limit`. */
export function assertWithinLimit(
  name,
  value,
  limit,
  errorCode = ErrorCode.DOCUMENT_TOO_COMPLEX,
) {
  if (value > limit) {
    throw new AppError(
      errorCode,
      `${name} ${value} exceeds the limit of ${limit}`,
    );
  }
}
