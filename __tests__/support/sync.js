import {when} from 'mobx';
import {createMemoryFileSystem, createTestServices} from './services';
import {drawStroke} from './strokes';
import {launchTablet} from './tablet';

export async function launchSyncedTablet(driveFileSystem) {
  const tablet = await launchTablet(createTestServices({driveFileSystem}));
  await tablet.root.settings.update({syncEnabled: true});
  await tablet.root.sync.syncNow();
  return tablet;
}

/** Syncs the tablets one after the other. */
export async function syncTablets(...tablets) {
  for (const tablet of tablets) {
    await tablet.root.sync.syncNow();
  }
}

/** Waits for a sync that a trigger has started. */
export function waitForSync({root}) {
  return when(() => root.sync.activeSyncCount === 0);
}

/** Two tablets that have synced the document "Report". `drive` is the server. */
export async function launchTabletPair() {
  const driveFileSystem = createMemoryFileSystem();
  const first = await launchSyncedTablet(driveFileSystem);
  const second = await launchSyncedTablet(driveFileSystem);
  const {id} = await first.importDocument();
  await syncTablets(first, first, second, second);
  const drive = first.services.cloudDrive.getStorage();
  return {first, second, id, drive, driveFileSystem, name: `${id}.hopa`};
}

/** Saves each stroke on its own. */
export async function drawStrokes(tablet, documentId, strokeIds) {
  for (const id of strokeIds) {
    await drawStroke(tablet, documentId, {id});
  }
}

/** A pair in which `second` has the conflict of its stroke "b" with "a". */
export async function launchConflictingPair() {
  const pair = await launchTabletPair();
  await drawStrokes(pair.first, pair.id, ['a']);
  await drawStrokes(pair.second, pair.id, ['b']);
  await syncTablets(pair.first, pair.second);
  await waitForConflictPrompt(pair.second);
  return pair;
}

export async function waitForConflictPrompt({root}) {
  await when(() => root.sync.conflicts.prompt !== null);
  return root.sync.conflicts.prompt;
}

export async function resolvePrompt(tablet, choice) {
  await waitForConflictPrompt(tablet);
  await tablet.root.sync.conflicts.resolvePrompt(choice);
}

export function setOnline(tablet, isOnline) {
  tablet.services.networkMonitor.setConnected(isOnline);
  return waitForSync(tablet);
}

export function setDriveConditions(tablet, conditions) {
  tablet.services.cloudDrive.setConditions(conditions);
  return waitForSync(tablet);
}

export function getSyncState({root}, documentId) {
  return root.library.getDocument(documentId).syncState;
}

export async function readStrokeIds({root}, documentId) {
  const {annotationSet} = await root.annotations.readVersion(documentId);
  return annotationSet.strokes.map(stroke => stroke.id).sort();
}

/** Returns the stroke ids of each document in the Library, in sorted order. */
export async function readLibraryStrokeIds(tablet) {
  const documentIds = [...tablet.root.library.documents.keys()];
  const strokeIds = await Promise.all(
    documentIds.map(id => readStrokeIds(tablet, id)),
  );
  return strokeIds.sort();
}

export async function listDriveNames(drive) {
  return (await drive.listFiles()).map(file => file.name).sort();
}

/** Fires the timers that are due, and waits for the sync that they start. */
export function advanceClock(tablet, durationMs) {
  jest.advanceTimersByTime(durationMs);
  return waitForSync(tablet);
}
