import noop from 'lodash/noop';
import {assignSetFields} from '../../utils/ink/document_version';
import {getRestoredVector} from '../../utils/sync/tombstone';
import {mergeVectors} from '../../utils/sync/version_vector';

/** Returns the `local` of planSyncAction without loading any stroke. */
export async function readLocalSummary({root, session, documentId}) {
  const libraryDocument = root.library.getDocument(documentId);
  if (!libraryDocument) {
    const deletion = root.sync.records.getDeletion(documentId);
    return {
      deletedVector: deletion?.vector,
      isDeleteQueued: deletion?.driveId === session.driveId,
    };
  }
  const {title, versionVector} = await root.annotations.readSummary(documentId);
  // The record's title is behind if the app was killed while applying a rename.
  await libraryDocument.update({title});
  return {vector: versionVector};
}

/** Returns the `local` of planSyncAction for a document in the Library. */
export async function readLocalVersion({root, documentId}) {
  const version = await root.annotations.readVersion(documentId);
  return {vector: version.annotationSet.versionVector, version};
}

/** Adds a document under an id that this tablet may have removed before. */
export function addLocalCopy(root, {version, ...fields}) {
  const versionVector = getRestoredVector(
    version.annotationSet.versionVector,
    root.sync.records.getDeletion(fields.id)?.vector,
    root.settings.deviceId,
  );
  return root.library.addDocument({
    ...fields,
    version: assignSetFields(version, {versionVector}),
  });
}

/** Returns the fields that describe the original, of a Document or a manifest. */
export function getOriginalFields(source) {
  return {
    format: source.format,
    originalFileName: source.originalFileName,
    contentHash: source.contentHash,
    // Only another tool's manifest lacks these. The Reader needs neither.
    pageCount: source.pageCount ?? 1,
    isPasswordProtected: source.isPasswordProtected ?? false,
  };
}

/** Unreadable annotations can be deleted too, as the version last synced. */
async function readDeletedVector({annotations, sync}, documentId) {
  try {
    return (await annotations.readSummary(documentId)).versionVector;
  } catch {
    const knownFiles = sync.records.getKnownFiles(documentId);
    return knownFiles.map(file => file.vector ?? {}).reduce(mergeVectors, {});
  }
}

/** Records the user's delete. With sync on, it is queued for the last drive. */
export async function writeLocalTombstone(root, documentId) {
  const {records} = root.sync;
  await records.load();
  const driveId = records.getDriveId();
  if (driveId === null) {
    return;
  }
  const deletion = {
    vector: await readDeletedVector(root, documentId),
    driveId: root.settings.syncEnabled ? driveId : null,
  };
  // Deleting must work on full storage. The write is repeated afterwards.
  await records.setDeletion(documentId, deletion).catch(noop);
}
