import {SHA256} from 'crypto-es';
import sortBy from 'lodash/sortBy';
import {assignSetFields, reassignVersion} from '../ink/document_version';
import {incrementVector, mergeVectors, serializeVector} from './version_vector';

export const ConflictChoice = Object.freeze({
  KEEP_LOCAL: 'keepLocal',
  KEEP_REMOTE: 'keepRemote',
  KEEP_BOTH: 'keepBoth',
});

// Not translated: tablets in different languages must create the same copy.
const COPY_TITLE_SUFFIX = ' (2)';

/** Returns the content of `version` under a vector that covers `other` too. */
export function mergeHistories(version, other) {
  const [first, second] = [version.annotationSet, other.annotationSet];
  return assignSetFields(version, {
    versionVector: mergeVectors(first.versionVector, second.versionVector),
    revision: Math.max(first.revision, second.revision),
  });
}

/** Returns the content of `version` as a new change after both versions. */
function supersedeVersion(version, other, deviceId) {
  const merged = mergeHistories(version, other);
  const {versionVector, revision} = merged.annotationSet;
  return assignSetFields(merged, {
    versionVector: incrementVector(versionVector, deviceId),
    revision: revision + 1,
    deviceId,
  });
}

/** Equal on every tablet. The content tells versions with equal vectors apart. */
function getVersionKey({title, annotationSet}) {
  const {versionVector, bookmarks, strokes} = annotationSet;
  const strokeIds = strokes.map(stroke => stroke.id).sort();
  return JSON.stringify([
    serializeVector(versionVector),
    title,
    bookmarks,
    strokeIds,
  ]);
}

/** Formats a hash of `text` as a UUID of version 8 (RFC 9562). */
function deriveUuid(text) {
  return SHA256(text)
    .toString()
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

/**
 * Returns the `version` that the document gets and, for KEEP_BOTH, the
 * `copyVersion` of a new document. The copy does not depend on which side is
 * local, so two tablets that both keep both create the same document.
 */
export function planResolution(conflict, choice, deviceId) {
  const {documentId, localVersion, remoteVersion} = conflict;
  if (choice === ConflictChoice.KEEP_LOCAL) {
    return {version: supersedeVersion(localVersion, remoteVersion, deviceId)};
  }
  if (choice === ConflictChoice.KEEP_REMOTE) {
    return {version: supersedeVersion(remoteVersion, localVersion, deviceId)};
  }
  const [first, second] = sortBy([localVersion, remoteVersion], getVersionKey);
  const copyId = deriveUuid(
    documentId + getVersionKey(first) + getVersionKey(second),
  );
  return {
    version: supersedeVersion(first, second, deviceId),
    copyVersion: {
      ...reassignVersion(second, copyId),
      title: second.title + COPY_TITLE_SUFFIX,
    },
  };
}
