import difference from 'lodash/difference';
import {AppError, ErrorCode} from '../../src/utils/errors';
import {ConflictChoice} from '../../src/utils/sync/conflict_resolution';
import {INVALID_PACKAGE_TIMEOUT_MS} from '../../src/utils/sync/timing';
import {createStroke} from './strokes';
import {
  readStrokeIds,
  setOnline,
  syncTablets,
  waitForConflictPrompt,
  waitForSync,
} from './sync';

/*
 * The steps of a random history. Each takes `{simulation, tablet, documentId,
 * variant}`, where `variant` is a random integer that selects its details.
 */

function selectItem(items, variant) {
  return items[variant % items.length];
}

function throwConnectionError() {
  throw new AppError(ErrorCode.DRIVE_UNREACHABLE, 'The connection was lost');
}

const UPLOAD_FAULTS = {
  failBeforeWriting: throwConnectionError,
  dropSilently: () => {},
  failAfterWriting: (drive, {name, bytes}) =>
    drive.writeFile(name, bytes).then(throwConnectionError),
  truncateFile: (drive, {name, bytes}) =>
    drive.writeFile(name, bytes.slice(0, -30)).then(throwConnectionError),
  createDuplicate: (drive, {name, bytes}) =>
    drive.writeFile(name.replace('.', ' (1).'), bytes),
};

async function editAnnotations({tablet, documentId}, edit) {
  const {annotations} = tablet.root;
  await edit(await annotations.open(documentId));
  await annotations.close(documentId);
}

function addStroke({simulation, documentId}, annotationSet) {
  const id = simulation.createUuid();
  simulation.drawnIds.push(id);
  annotationSet.addStrokes([createStroke({id, documentId})]);
}

async function syncWithFaults(tablet, faults) {
  tablet.services.faults = faults;
  await syncTablets(tablet);
  tablet.services.faults = {};
}

function listDiscardedIds({localVersion, remoteVersion}, choice) {
  const [localIds, remoteIds] = [localVersion, remoteVersion].map(version =>
    version.annotationSet.strokes.map(stroke => stroke.id),
  );
  return {
    [ConflictChoice.KEEP_LOCAL]: difference(remoteIds, localIds),
    [ConflictChoice.KEEP_REMOTE]: difference(localIds, remoteIds),
    [ConflictChoice.KEEP_BOTH]: [],
  }[choice];
}

/** These are skipped on a tablet with an empty Library. */
const DOCUMENT_COMMANDS = {
  drawStroke: step => editAnnotations(step, set => addStroke(step, set)),

  eraseStroke: step =>
    editAnnotations(step, annotationSet => {
      const strokes = annotationSet.getPageStrokes(0).slice(-1);
      step.simulation.discardedIds.push(...strokes.map(stroke => stroke.id));
      annotationSet.removeStrokes(strokes);
    }),

  toggleBookmark: step => editAnnotations(step, set => set.toggleBookmark(0)),

  renameDocument: ({tablet, documentId, variant}) =>
    tablet.root.library.renameDocument(documentId, `Title ${variant % 3}`),

  async deleteDocument({simulation, tablet, documentId}) {
    simulation.discardedIds.push(...(await readStrokeIds(tablet, documentId)));
    await tablet.root.library.deleteDocument(documentId);
  },

  /** Draws in a Reader at a random moment of a sync. */
  async drawDuringSync(step) {
    const {tablet, documentId, variant} = step;
    await setOnline(tablet, false);
    await tablet.root.openReader(documentId);
    const syncResult = setOnline(tablet, true);
    for (let tickCount = 0; tickCount < variant; tickCount += 1) {
      await Promise.resolve();
    }
    addStroke(step, tablet.root.reader.annotationSet);
    await syncResult;
    await tablet.root.closeReader();
  },
};

const TABLET_COMMANDS = {
  importDocument: ({simulation, tablet}) =>
    tablet.importDocument({name: `${simulation.createUuid()}.hwp`}),

  goOffline: ({tablet}) => setOnline(tablet, false),

  goOnline: ({tablet}) => setOnline(tablet, true),

  syncTablet: ({tablet}) => syncTablets(tablet),

  syncConcurrently: ({simulation}) =>
    Promise.all(simulation.tablets.map(tablet => syncTablets(tablet))),

  syncWithStaleListing: ({simulation, tablet, variant}) =>
    syncWithFaults(tablet, {listing: selectItem(simulation.listings, variant)}),

  syncWithFaultyUpload: ({tablet, variant}) =>
    syncWithFaults(tablet, {
      handleUpload: selectItem(Object.values(UPLOAD_FAULTS), variant),
    }),

  restoreOlderFile({simulation, variant}) {
    const {name, bytes} = selectItem(simulation.uploads, variant);
    return simulation.drive.writeFile(name, bytes);
  },

  advanceClock: () =>
    jest.setSystemTime(Date.now() + INVALID_PACKAGE_TIMEOUT_MS),

  async restartDuringSync({simulation, tablet, variant}) {
    const result = await tablet.killDuring(
      tablet.root.sync.syncNow,
      variant % 80,
    );
    simulation.tablets[simulation.tablets.indexOf(tablet)] = result.tablet;
  },

  async resolveConflict({simulation, tablet, variant}) {
    const {conflicts} = tablet.root.sync;
    if (conflicts.nextDocumentId) {
      const choice = selectItem(Object.values(ConflictChoice), variant);
      const prompt = await waitForConflictPrompt(tablet);
      simulation.discardedIds.push(...listDiscardedIds(prompt, choice));
      await conflicts.resolvePrompt(choice);
    }
  },
};

export async function runCommand(
  simulation,
  {name, tabletIndex, documentIndex, variant},
) {
  const tablet = simulation.tablets[tabletIndex];
  const documentIds = [...tablet.root.library.documents.keys()].sort();
  const documentId = selectItem(documentIds, documentIndex);
  const command =
    TABLET_COMMANDS[name] ?? (documentId ? DOCUMENT_COMMANDS[name] : () => {});
  await command({simulation, tablet, documentId, variant});
  await Promise.all(simulation.tablets.map(waitForSync));
}
