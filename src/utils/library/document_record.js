import {DOCUMENT_FORMATS, getOriginalPath} from '../files/formats';
import {isDateTime, isString} from '../validation';

const TEXT_FIELDS = ['id', 'title', 'fileUri', 'contentHash', 'importedAt'];

const DEFAULT_FIELDS = {
  lastOpenedAt: null,
  lastPageIndex: 0,
  storage: 'local',
  syncState: 'localOnly',
  isPasswordProtected: false,
  isFontNoteDismissed: false,
};

/** Returns the stored fields of a document that is added now. */
export function createDocumentRecord({
  id,
  title,
  format,
  originalFileName,
  fileSizeBytes,
  contentHash,
  pageCount,
  isPasswordProtected = false,
}) {
  const importedAt = new Date().toISOString();
  return {
    ...DEFAULT_FIELDS,
    id,
    title,
    format,
    originalFileName,
    fileUri: getOriginalPath(`documents/${id}`, format),
    fileSizeBytes,
    contentHash,
    pageCount,
    isPasswordProtected,
    importedAt,
    updatedAt: importedAt,
  };
}

function isValidRecord(record) {
  return (
    TEXT_FIELDS.every(field => isString(record[field])) &&
    DOCUMENT_FORMATS.includes(record.format) &&
    Number.isInteger(record.pageCount) &&
    Number.isInteger(record.lastPageIndex) &&
    isDateTime(record.lastOpenedAt ?? record.importedAt)
  );
}

/** Returns null when `json` is not a record that the Library can show. */
export function parseDocumentRecord(json) {
  try {
    const record = {...DEFAULT_FIELDS, ...JSON.parse(json)};
    return isValidRecord(record) ? record : null;
  } catch {
    return null;
  }
}
