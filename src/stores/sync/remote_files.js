import {getEnv} from 'mobx-state-tree';
import {readRemoteFile} from '../../api/read_remote_file';
import {isPackage} from '../../utils/sync/drive_entries';
import {coversVector} from '../../utils/sync/version_vector';

/** A package's content is needed only if it has changes beyond `seenVector`. */
function isVectorSufficient(entry, vector, seenVector) {
  return !isPackage(entry) || (seenVector && coversVector(seenVector, vector));
}

async function loadRemoteFile(job, entry, seenVector) {
  const {root, documentId} = job;
  const libraryDocument = root.library.getDocument(documentId);
  const hasSameHint = file => file?.changeHint === entry.changeHint;

  // A conflict keeps the other version in memory, but not its original.
  const conflictFile = root.sync.conflicts.getRemoteFile(documentId);
  if (
    libraryDocument &&
    hasSameHint(conflictFile) &&
    !conflictFile.isHintStale
  ) {
    return conflictFile;
  }
  const {vector, invalidSinceMs} =
    root.sync.records.getKnownFiles(documentId).find(hasSameHint) ?? {};
  if (vector && isVectorSufficient(entry, vector, seenVector)) {
    return {...entry, vector};
  }

  const expectedHash = libraryDocument?.contentHash;
  const options = {...job, environment: getEnv(root), expectedHash};
  const file = await readRemoteFile(options, entry);
  const isStillInvalid = invalidSinceMs && file?.invalidSinceMs;
  return isStillInvalid ? {...file, invalidSinceMs} : file;
}

/**
 * Returns the RemoteFiles of `job.entries` that still exist. A file is
 * downloaded only when its change hint is new.
 */
export async function loadRemoteFiles(job, seenVector) {
  const files = [];
  for (const entry of job.entries) {
    files.push(await loadRemoteFile(job, entry, seenVector));
  }
  return files.filter(Boolean);
}
