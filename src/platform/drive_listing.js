import {SHA256} from 'crypto-es';
import sortBy from 'lodash/sortBy';
import {DAY_MS} from '../utils/units';

// The cloud-drive module writes an upload under this prefix on Android.
const TEMPORARY_NAME_PREFIX = 'galpi-upload-';

// Longer than any upload that another tablet may still be writing.
const ABANDONED_UPLOAD_AGE_MS = DAY_MS;

const SUFFIX_LENGTH = 8;

function isTemporaryFile({name}) {
  return name.startsWith(TEMPORARY_NAME_PREFIX);
}

/** `<base> (<suffix>).<extension>`. It depends on no other file in the listing. */
function getDuplicateName({id, name}) {
  const suffix = SHA256(id).toString().slice(0, SUFFIX_LENGTH);
  return name.replace(/(\.[^.]*)?$/, ` (${suffix})$1`);
}

/** Some Android providers number a duplicate after its extension. */
function moveNumberBeforeExtension(name) {
  return name.replace(/(\.[^. ]+) ?(\(\d+\))$/, ' $2$1');
}

/**
 * Adds a unique `listedName` to the native module's `files`. Among files with
 * the same name, the lowest id keeps it: in iCloud that is the current version.
 */
export function assignListedNames(files) {
  const usedNames = new Set();
  return sortBy(files, 'id')
    .filter(file => !isTemporaryFile(file))
    .map(file => {
      const name = moveNumberBeforeExtension(file.name);
      const listedName = usedNames.has(name)
        ? getDuplicateName({id: file.id, name})
        : name;
      usedNames.add(listedName);
      return {...file, listedName};
    });
}

/**
 * Finds the file that a listing named `listedName`. A duplicate's name stays
 * valid after an upload has replaced the file that it duplicated.
 */
export function findListedFile(files, listedName) {
  // Comparing this name first avoids hashing the id of every file.
  const unsuffixedName = listedName.replace(/ \(\w+\)/, '');
  return (
    assignListedNames(files).find(file => file.listedName === listedName) ??
    files.find(
      file =>
        file.name === unsuffixedName && getDuplicateName(file) === listedName,
    )
  );
}

/** `modifiedAtMs` is 0 if the provider does not report it. */
export function findAbandonedUploads(files, nowMs) {
  return files.filter(
    file =>
      isTemporaryFile(file) &&
      file.modifiedAtMs > 0 &&
      nowMs - file.modifiedAtMs > ABANDONED_UPLOAD_AGE_MS,
  );
}
