import groupBy from 'lodash/groupBy';
import {PACKAGE_EXTENSION} from '../files/formats';

/** Each value is the extension of that kind of file. */
export const DriveFileKind = Object.freeze({
  PACKAGE: PACKAGE_EXTENSION,
  TOMBSTONE: 'deleted',
});

// Only a UUID is accepted, because the id becomes a local directory name. Drives
// put text around it to name a duplicate: "<id> (1).hopa", "Copy of <id>.hopa".
const NAME_PATTERN =
  /([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}).*\.(hopa|deleted)$/;

export function getDriveFileName(documentId, kind) {
  return `${documentId}.${kind}`;
}

/**
 * @typedef {object} DriveEntry
 * @property {string} name
 * @property {string} documentId
 * @property {string} kind A DriveFileKind.
 * @property {boolean} isDuplicate
 * @property {number} sizeBytes
 * @property {string} changeHint Differs whenever the file has been rewritten.
 */
function parseDriveEntry(driveId, {name, sizeBytes, modifiedAtMs}) {
  const match = NAME_PATTERN.exec(name);
  if (!match) {
    return null;
  }
  const [, documentId, kind] = match;
  return {
    name,
    documentId,
    kind,
    isDuplicate: name !== getDriveFileName(documentId, kind),
    sizeBytes,
    changeHint: [driveId, name, sizeBytes, modifiedAtMs].join('|'),
  };
}

/** Returns the DriveEntries by documentId. Any other file is the user's own. */
export function groupDriveEntries(driveId, listing) {
  const entries = listing.map(file => parseDriveEntry(driveId, file));
  return groupBy(entries.filter(Boolean), 'documentId');
}

export function isPackage({kind}) {
  return kind === DriveFileKind.PACKAGE;
}

export function isMainPackage(entry) {
  return isPackage(entry) && !entry.isDuplicate;
}
