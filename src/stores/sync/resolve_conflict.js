import isEqual from 'lodash/isEqual';
import {getEnv} from 'mobx-state-tree';
import {withStagingDirectory} from '../../api/staging_directory';
import {getOriginalPath} from '../../utils/files/formats';
import {planResolution} from '../../utils/sync/conflict_resolution';
import {SyncState} from '../enums/sync';
import {addLocalCopy, getOriginalFields} from './local_copy';

async function addConflictCopy(root, sourceDocument, version) {
  const id = version.annotationSet.documentId;
  // An interrupted choice or another tablet has already created it.
  if (root.library.getDocument(id)) {
    return;
  }
  const environment = getEnv(root);
  await withStagingDirectory(environment, async directory => {
    const originalPath = getOriginalPath(directory, sourceDocument.format);
    await environment.fileSystem.copyFile(
      sourceDocument.originalPath,
      originalPath,
    );
    await addLocalCopy(root, {
      ...getOriginalFields(sourceDocument),
      id,
      originalPath,
      fileSizeBytes: sourceDocument.fileSizeBytes,
      version,
    });
  });
}

/** Stores nothing if the local copy is no longer the version that was shown. */
async function storeChoice(root, conflict, choice) {
  const {annotations, library, settings, sync} = root;
  const {documentId, localVersion} = conflict;
  const shownVector = localVersion.annotationSet.versionVector;
  const {versionVector} = await annotations.readSummary(documentId);
  if (!isEqual(versionVector, shownVector)) {
    return;
  }
  const {version, copyVersion} = planResolution(
    conflict,
    choice,
    settings.deviceId,
  );
  // The copy comes first, so that an interruption loses neither version.
  if (copyVersion) {
    const sourceDocument = library.getDocument(documentId);
    await sync.queues
      .getQueue(copyVersion.annotationSet.documentId)
      .runExclusive(() => addConflictCopy(root, sourceDocument, copyVersion));
  }
  await annotations.replaceVersion(documentId, version, shownVector);
}

/**
 * Ends `conflict` with a ConflictChoice. It needs no connection. The next run
 * uploads the result, or finds a new conflict if either side changed meanwhile.
 */
export function resolveConflict(root, conflict, choice) {
  const {conflicts, queues} = root.sync;
  const queue = queues.getQueue(conflict.documentId);
  return queue.runExclusive(async () => {
    await storeChoice(root, conflict, choice);
    conflicts.setRemoteFile(conflict.documentId, null);
    queue.markChanged();
    await queue.libraryDocument.update({syncState: SyncState.PENDING});
  });
}
