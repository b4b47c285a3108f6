/** PDF readers accept the signature anywhere in the first 1,024 bytes. */
export const HEADER_SIZE_BYTES = 1024;

export const ZIP_SIGNATURE = 'PK\x03\x04';
export const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
const PDF_SIGNATURE = '%PDF-';

/**
 * Classifies a file by its first bytes. Whatever is neither a zip archive nor
 * a PDF is `hwp`: the engine tells HWP 5, HWP 3, HWPML and DRM files apart, and
 * refuses the rest.
 *
 * @param {Uint8Array} header
 * @returns {'zip' | 'pdf' | 'hwp'}
 */
export function detectFileType(header) {
  const text = String.fromCharCode(...header);
  // Containers come first, because they can hold an uncompressed PDF.
  if (text.startsWith(ZIP_SIGNATURE)) {
    return 'zip';
  }
  if (text.startsWith(COMPOUND_FILE_SIGNATURE)) {
    return 'hwp';
  }
  return text.includes(PDF_SIGNATURE) ? 'pdf' : 'hwp';
}
