/** By file extension. A package has no registered type. */
export const MIME_TYPES = {
  hwp: 'application/x-hwp',
  hwpx: 'application/hwp+zip',
  pdf: 'application/pdf',
  hopa: 'application/octet-stream',
};
