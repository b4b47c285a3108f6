export const ExportDestination = Object.freeze({
  FILES: 'files',
  SHARE_SHEET: 'shareSheet',
});
