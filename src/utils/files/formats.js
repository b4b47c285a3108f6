/** Each value is also the extension of its format. */
export const DocumentFormat = Object.freeze({
  HWP: 'hwp',
  HWPX: 'hwpx',
  PDF: 'pdf',
});

export const DOCUMENT_FORMATS = Object.values(DocumentFormat);

export const PACKAGE_EXTENSION = 'hopa';

/** By file extension. A package has no registered type. */
export const MIME_TYPES = {
  [DocumentFormat.HWP]: 'application/x-hwp',
  [DocumentFormat.HWPX]: 'application/hwp+zip',
  [DocumentFormat.PDF]: 'application/pdf',
  [PACKAGE_EXTENSION]: 'application/octet-stream',
};

/** The path of the original in a document's directory or a staging directory. */
export function getOriginalPath(directory, format) {
  return `${directory}/original.${format}`;
}
