import fc from 'fast-check';
import SyncSimulation, {TABLET_COUNT} from '../support/SyncSimulation';
import {listDriveNames} from '../support/sync';
import {runCommand} from '../support/sync_commands';

const HISTORY_COUNT = Number(process.env.GALPI_SYNC_HISTORY_COUNT ?? 40);
const SEED = Number(process.env.GALPI_SYNC_SEED ?? 1);
const TIMEOUT_PER_HISTORY_MS = 5000;

// Edits outnumber syncs, so that most histories have conflicts.
const COMMAND_WEIGHTS = {
  syncTablet: 6,
  drawStroke: 8,
  drawDuringSync: 2,
  eraseStroke: 2,
  toggleBookmark: 1,
  renameDocument: 2,
  deleteDocument: 2,
  importDocument: 1,
  resolveConflict: 8,
  goOffline: 1,
  goOnline: 3,
  syncConcurrently: 2,
  syncWithStaleListing: 2,
  syncWithFaultyUpload: 3,
  restoreOlderFile: 1,
  restartDuringSync: 2,
  advanceClock: 1,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  tabletIndex: fc.nat(TABLET_COUNT - 1),
  documentIndex: fc.nat(2),
  variant: fc.noBias(fc.nat(799)),
});

async function checkHistory(commands) {
  const simulation = new SyncSimulation();
  await simulation.start();

  for (const command of commands) {
    await runCommand(simulation, command);
  }
  await simulation.converge();

  const [library, ...otherLibraries] = await simulation.readLibraries();
  const driveNames = await listDriveNames(simulation.drive);
  simulation.stop();
  expect(simulation.listLostStrokeIds(library)).toEqual([]);
  expect(otherLibraries).toEqual([library, library]);
  expect(library.filter(({syncState}) => syncState !== 'synced')).toEqual([]);
  expect(driveNames.filter(name => name.endsWith('.hopa'))).toEqual(
    library.map(({id}) => `${id}.hopa`),
  );
}

test(
  'three tablets converge and lose no stroke in any history',
  () =>
    fc.assert(
      fc
        .asyncProperty(
          fc.array(commandArbitrary, {maxLength: 40, size: 'max'}),
          checkHistory,
        )
        .afterEach(() => jest.clearAllTimers()),
      {numRuns: HISTORY_COUNT, seed: SEED},
    ),
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
