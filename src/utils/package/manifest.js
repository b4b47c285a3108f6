import pickBy from 'lodash/pickBy';
import {AppError, ErrorCode} from '../errors';
import {DOCUMENT_FORMATS} from '../files/formats';
import {MAX_PAGE_COUNT} from '../limits';
import {
  allowMissing,
  assertFields,
  isDateTime,
  isNonEmptyString,
  isString,
  parseJson,
} from '../validation';
import {PackagePart} from './entries';

const FORMAT_VERSION = 1;

const MANIFEST_RULES = {
  formatVersion: value => value === FORMAT_VERSION,
  documentId: isNonEmptyString,
  title: isString,
  format: value => DOCUMENT_FORMATS.includes(value),
  originalFileName: isString,
  contentHash: value => isString(value) && /^[0-9a-f]{64}$/i.test(value),
  exportedAt: isDateTime,
  pageCount: allowMissing(
    value => Number.isInteger(value) && value >= 1 && value <= MAX_PAGE_COUNT,
  ),
  isPasswordProtected: allowMissing(value => typeof value === 'boolean'),
};

export function createManifest(document, {title, manifestExtras}) {
  return {
    ...manifestExtras,
    formatVersion: FORMAT_VERSION,
    documentId: document.id,
    title,
    format: document.format,
    originalFileName: document.originalFileName,
    contentHash: document.contentHash,
    exportedAt: new Date().toISOString(),
    pageCount: document.pageCount,
    isPasswordProtected: document.isPasswordProtected,
  };
}

export function parseManifest(text) {
  const manifest = parseJson(PackagePart.MANIFEST.name, text);
  // A later format can change every other field, so this check comes first.
  const formatVersion = manifest?.formatVersion;
  if (Number.isInteger(formatVersion) && formatVersion > FORMAT_VERSION) {
    throw new AppError(
      ErrorCode.UPDATE_REQUIRED,
      `formatVersion ${formatVersion} is higher than ${FORMAT_VERSION}`,
    );
  }
  assertFields('manifest', manifest, MANIFEST_RULES);
  return {...manifest, contentHash: manifest.contentHash.toLowerCase()};
}

/** Returns the fields that this release does not know. */
export function getManifestExtras(manifest) {
  return pickBy(manifest, (_, field) => !Object.hasOwn(MANIFEST_RULES, field));
}
