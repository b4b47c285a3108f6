import {expect, test} from './support/fixtures';
import {
  drawStroke,
  expectPageStrokes,
  startAnnotating,
  waitForAutosave,
} from './support/ink';
import {getDocumentCards} from './support/library';
import {getSampleTitle} from './support/samples';
import {
  enableSync,
  getSyncBadges,
  getSyncSwitch,
  launchSecondTablet,
  setDriveConditions,
  setOnline,
  syncNow,
} from './support/sync';

const TITLE = getSampleTitle('review');

async function openDocument(app) {
  await app.page.bringToFront();
  await app.openDocument(TITLE);
  await app.waitForSharpPage(0);
}

/** Draws `strokeCount` strokes, each with its own save, and leaves the Reader. */
async function annotateDocument(app, strokeCount) {
  await openDocument(app);
  await startAnnotating(app);
  for (let strokeIndex = 0; strokeIndex < strokeCount; strokeIndex += 1) {
    const y = 0.2 + strokeIndex * 0.05;
    await drawStroke(app, 0, [
      [0.2, y],
      [0.4, y + 0.02],
      [0.6, y],
    ]);
    await expectPageStrokes(app, 0).toHaveLength(strokeIndex + 1);
    await waitForAutosave(app);
  }
  await app.getButton('common.back').click();
}

function getConflictSide(app, name) {
  return app.page.getByRole('group', {name});
}

/** The preview serves the engine's frame from subdomains of localhost. */
function isExternalUrl(url) {
  const {protocol, hostname, port} = new URL(url);
  const isPreview =
    /(^|\.)localhost$/.test(hostname) &&
    port === new URL(process.env.GALPI_PREVIEW_URL).port;
  return !isPreview && !['blob:', 'data:'].includes(protocol);
}

function readStrokeCounts(app) {
  return app.page.evaluate(async () => {
    const {annotations, library} = window.galpi.root;
    const summaries = await Promise.all(
      [...library.documents.keys()].map(id => annotations.readSummary(id)),
    );
    return summaries.map(summary => summary.strokeCount).sort();
  });
}

test('acceptance 10: a document that is annotated offline shows the pending badge', async ({
  app,
}) => {
  await app.importSample('review');
  await enableSync(app);
  await expect(getSyncBadges(app, 'synced')).toBeVisible();
  await setOnline(app, false);

  await annotateDocument(app, 1);

  await expect(getSyncBadges(app, 'pending')).toBeVisible();
});

test('acceptance 11: offline edits on two tablets conflict, and "Keep both" yields two documents', async ({
  app,
}) => {
  await app.importSample('review');
  await enableSync(app);
  const second = await launchSecondTablet(app);
  await Promise.all([setOnline(app, false), setOnline(second, false)]);
  await annotateDocument(app, 3);
  await annotateDocument(second, 1);

  await setOnline(app, true);
  await expect(getSyncBadges(app, 'synced')).toBeVisible();
  await setOnline(second, true);
  await expect(getConflictSide(second, 'This tablet')).toContainText(
    '1 stroke',
  );
  await expect(getConflictSide(second, 'Other tablet')).toContainText(
    '3 strokes',
  );
  await second.page.getByRole('button', {name: 'Keep both'}).click();

  await expect(getSyncBadges(second, 'synced')).toHaveCount(2);
  await syncNow(app);
  await expect(getDocumentCards(app)).toHaveCount(2);
  expect(await readStrokeCounts(second)).toEqual([1, 3]);
  expect(await readStrokeCounts(app)).toEqual([1, 3]);
});

test('the badge of a postponed conflict opens the dialog again', async ({
  app,
}) => {
  await app.importSample('review');
  await enableSync(app);
  const second = await launchSecondTablet(app);
  await setOnline(app, false);
  await annotateDocument(second, 1);
  await syncNow(second);
  await annotateDocument(app, 1);
  await setOnline(app, true);

  await app.getButton('sync.conflict.postpone').click();
  await expect(app.getText('sync.conflict.title')).toBeHidden();
  await getSyncBadges(app, 'conflict').click();

  await expect(app.getText('sync.conflict.title')).toBeVisible();
});

test('the switch is disabled while signed out, and recovers after sign-in', async ({
  app,
}) => {
  await app.getButton('settings.title').click();
  await setDriveConditions(app, {isSignedOut: true});
  await expect(getSyncSwitch(app)).toBeDisabled();
  await expect(getSyncSwitch(app)).toContainText('Cloud drive not available');

  await setDriveConditions(app, {isSignedOut: false});
  await getSyncSwitch(app).click();

  await expect(getSyncSwitch(app)).toContainText('Synced just now');
});

test('import, reading, annotation and sync make no request beyond the preview', async ({
  app,
  context,
}) => {
  const urls = [];
  context.on('request', request => urls.push(request.url()));
  await app.launch();

  await app.importSample('report');
  await app.importSample('review');
  await annotateDocument(app, 1);
  await enableSync(app);
  const second = await launchSecondTablet(app);
  await openDocument(second);

  await expectPageStrokes(second, 0).toHaveLength(1);
  expect(urls).toContainEqual(expect.stringContaining('/engine/'));
  expect(urls.filter(isExternalUrl)).toEqual([]);
});
