import {expect} from '../support/fixtures';
import {submitPassword} from '../support/library';
import {createPdfFile} from '../support/pdf_files';
import {
  addStrokes,
  enableSync,
  getSyncBadges,
  getSyncSwitch,
  launchSecondTablet,
  setDriveConditions,
  setOnline,
  syncNow,
} from '../support/sync';
import {captureState} from './capture_state';

// Longer than any capture, so that a transfer stays in progress.
const STALLED_TRANSFER = {transferDurationMs: 60 * 60 * 1000};

function createPoints(coordinates) {
  return coordinates.map(([x, y], t) => ({x, y, pressure: 0.5, t}));
}

function createHighlight(pageIndex, color, y) {
  const points = createPoints([
    [0.16, y],
    [0.74, y],
  ]);
  return {
    pageIndex,
    tool: 'highlighter',
    color,
    width: 14,
    opacity: 0.35,
    points,
  };
}

function createEllipse(pageIndex, x, y) {
  const coordinates = Array.from({length: 34}, (_, index) => [
    x + 0.15 * Math.cos(index / 5),
    y + 0.02 * Math.sin(index / 5),
  ]);
  const points = createPoints(coordinates);
  return {
    pageIndex,
    tool: 'pen',
    color: '#E5342B',
    width: 2,
    opacity: 1,
    points,
  };
}

/** Annotates the only document of the Library differently on two tablets. */
async function createConflict(app, pageIndex) {
  await enableSync(app);
  await setOnline(app, false);
  const second = await launchSecondTablet(app);
  await addStrokes(
    second,
    [0.195, 0.259, 0.372].map(y => createHighlight(pageIndex, '#3DDC84', y)),
  );
  await syncNow(second);
  await second.page.close();
  await addStrokes(app, [
    createHighlight(pageIndex, '#FFD400', 0.222),
    createEllipse(pageIndex, 0.4, 0.335),
  ]);
  await setOnline(app, true);
  await expect(app.getText('sync.conflict.title')).toBeVisible();
  await expect(app.page.locator('[aria-busy="true"]')).toHaveCount(0);
}

async function showReportConflict({app}) {
  await app.importSample('report');
  await createConflict(app, 2);
}

captureState('sync-conflict', showReportConflict, {isMainScreen: true});

captureState('sync-conflict-locked-pdf', async ({app}) => {
  await app.pickFiles([
    await createPdfFile('급여 명세서.pdf', [{}], {userPassword: 'secret'}),
  ]);
  await submitPassword(app, 'secret');
  await expect(app.getDocumentCard('급여 명세서')).toBeVisible();
  await createConflict(app, 0);
});

captureState('sync-badges', async ({app}) => {
  await showReportConflict({app});
  await app.getButton('sync.conflict.postpone').click();
  await app.importSample('minutes');
  await syncNow(app);
  await setDriveConditions(app, {isFull: true});
  await app.importSample('form');
  await syncNow(app);
  await setOnline(app, false);
  await app.importSample('review');
  await expect(getSyncBadges(app, 'pending')).toBeVisible();
});

captureState('sync-downloading', async ({app}) => {
  const second = await launchSecondTablet(app);
  await second.importSample('review');
  await syncNow(second);
  await second.page.close();
  await setDriveConditions(app, STALLED_TRANSFER);
  await app.updateSettings({syncEnabled: true});
  await expect(app.getText('library.download.title')).toBeVisible();
});

captureState('sync-settings-conflict', async ({app}) => {
  await showReportConflict({app});
  await app.getButton('sync.conflict.postpone').click();
  await app.getButton('settings.title').click();
});

const SETTINGS_STATES = {
  synced: {conditions: {}, statusKey: 'sync.synced.now'},
  syncing: {conditions: STALLED_TRANSFER, statusKey: 'sync.status.syncing'},
  unavailable: {
    conditions: {isSignedOut: true},
    statusKey: 'sync.status.unavailable',
  },
  error: {conditions: {isFull: true}, statusKey: 'sync.errors.DRIVE_FULL'},
  directory: {
    conditions: {needsDirectory: true, hasDirectory: true},
    statusKey: 'sync.synced.now',
  },
};

for (const [name, {conditions, statusKey}] of Object.entries(SETTINGS_STATES)) {
  captureState(`sync-settings-${name}`, async ({app}) => {
    await app.importSample('review');
    await setDriveConditions(app, conditions);
    await app.updateSettings({syncEnabled: true});
    await app.getButton('settings.title').click();
    await expect(getSyncSwitch(app)).toContainText(app.t(statusKey));
  });
}

captureState('sync-settings-offline', async ({app}) => {
  await setOnline(app, false);
  await app.getButton('settings.title').click();
  await getSyncSwitch(app).click();
});

captureState('sync-settings-no-directory', async ({app}) => {
  await setDriveConditions(app, {needsDirectory: true});
  await app.getButton('settings.title').click();
});
