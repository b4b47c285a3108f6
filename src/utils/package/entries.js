import {createFormatError, ErrorCode} from '../errors';
import {assertWithinLimit, MAX_FILE_SIZE_BYTES} from '../limits';
import {MEGABYTE} from '../units';

/** The three parts of a package, with the error for exceeding each limit. */
export const PackagePart = Object.freeze({
  MANIFEST: {
    name: 'manifest.json',
    maxSizeBytes: MEGABYTE,
    errorCode: ErrorCode.FILE_UNREADABLE,
  },
  // About a million points. The file is parsed in one piece, in memory.
  ANNOTATIONS: {
    name: 'annotations.json',
    maxSizeBytes: 64 * MEGABYTE,
    errorCode: ErrorCode.ANNOTATIONS_TOO_LARGE,
  },
  ORIGINAL: {
    name: 'original',
    maxSizeBytes: MAX_FILE_SIZE_BYTES,
    errorCode: ErrorCode.FILE_TOO_LARGE,
  },
});

// An absolute path, a drive letter, a ".." segment or a NUL character.
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)|\0/i;

// What Finder and Windows Explorer add to a directory that they display or zip.
const SYSTEM_FILE_PATTERN =
  /(^|\/)(__MACOSX\/|\._[^/]*$|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

/** Some Windows archivers separate the segments with backslashes. */
function getPortablePath(entry) {
  return entry.path.replace(/\\/g, '/');
}

function isContentFile(entry) {
  const path = getPortablePath(entry);
  return (
    !entry.isDirectory && !path.endsWith('/') && !SYSTEM_FILE_PATTERN.test(path)
  );
}

function isManifestPath(path) {
  return path.split('/').pop() === PackagePart.MANIFEST.name;
}

function findOnlyEntry(entries, part, isPartPath) {
  const matches = entries.filter(
    entry => isContentFile(entry) && isPartPath(getPortablePath(entry)),
  );
  if (matches.length !== 1) {
    throw createFormatError(
      `The package has ${matches.length} entries for ${part.name}: expected 1`,
    );
  }
  // The native extractors also write every entry below a requested path.
  const childPrefix = `${getPortablePath(matches[0])}/`;
  if (entries.some(entry => getPortablePath(entry).startsWith(childPrefix))) {
    throw createFormatError(`${part.name} is both a file and a directory`);
  }
  assertPartSize(part, matches[0].sizeBytes);
  return matches[0];
}

export function assertPartSize({name, maxSizeBytes, errorCode}, sizeBytes) {
  assertWithinLimit(`${name} sizeBytes`, sizeBytes, maxSizeBytes, errorCode);
}

/** Tells the listing of a .hopa from that of a .hwpx, which is a zip as well. */
export function isPackageListing(entries) {
  return entries.map(getPortablePath).some(isManifestPath);
}

/** Rejects a listing with an unsafe path, even one that is never extracted. */
export function findManifestEntry(entries) {
  const unsafePath = entries
    .map(getPortablePath)
    .find(path => UNSAFE_PATH_PATTERN.test(path));
  if (unsafePath) {
    throw createFormatError(`The entry path ${unsafePath} is unsafe`);
  }
  return findOnlyEntry(entries, PackagePart.MANIFEST, isManifestPath);
}

/** The parts are beside the manifest, which can be in a wrapper directory. */
export function findContentEntries(entries, manifestEntry) {
  const {MANIFEST, ANNOTATIONS, ORIGINAL} = PackagePart;
  const prefix = getPortablePath(manifestEntry).slice(0, -MANIFEST.name.length);
  return {
    originalEntry: findOnlyEntry(entries, ORIGINAL, path =>
      path.startsWith(`${prefix}${ORIGINAL.name}/`),
    ),
    annotationsEntry: findOnlyEntry(
      entries,
      ANNOTATIONS,
      path => path === prefix + ANNOTATIONS.name,
    ),
  };
}
