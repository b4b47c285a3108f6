import {DocumentFormat} from '../files/formats';
import {MEGABYTE} from '../units';

const MAX_PREFETCH_PDF_SIZE_BYTES = 16 * MEGABYTE;

/**
 * The platform draws a PDF, so reading its text makes the engine load the file
 * a second time. For a large one, that waits until the user searches.
 */
export function isExtractionDeferred({format, fileSizeBytes}) {
  return (
    format === DocumentFormat.PDF && fileSizeBytes > MAX_PREFETCH_PDF_SIZE_BYTES
  );
}
