import AppDriver from './AppDriver';

export function getSyncSwitch(app) {
  return app.page.getByRole('switch', {name: app.t('sync.switch')});
}

/** @param {'pending' | 'synced' | 'conflict' | 'error'} syncState */
export function getSyncBadges(app, syncState) {
  return app.page.getByLabel(app.t(`sync.states.${syncState}`), {exact: true});
}

export function syncNow(app) {
  return app.page.evaluate(() => window.galpi.root.sync.syncNow());
}

export async function enableSync(app) {
  await app.updateSettings({syncEnabled: true});
  await syncNow(app);
}

/** Airplane mode for one tablet. The browser's own applies to every page. */
export function setOnline(app, isOnline) {
  return app.page.evaluate(
    value => window.galpi.environment.networkMonitor.setConnected(value),
    isOnline,
  );
}

export function setDriveConditions(app, conditions) {
  return app.page.evaluate(
    values => window.galpi.environment.cloudDrive.setConditions(values),
    conditions,
  );
}

/** Opens another tablet on the same drive, and waits for its first sync. */
export async function launchSecondTablet(app) {
  const tablet = new AppDriver(await app.page.context().newPage(), {
    languageCode: app.t.lng,
    deviceName: 'second',
  });
  await tablet.launch();
  await enableSync(tablet);
  return tablet;
}

/** Saves strokes in the first document of the Library, without a Reader. */
export function addStrokes(app, strokeFields) {
  return app.page.evaluate(async fieldList => {
    const {annotations, library} = window.galpi.root;
    const [documentId] = library.documents.keys();
    const strokes = fieldList.map(fields => ({
      id: crypto.randomUUID(),
      documentId,
      createdAt: new Date().toISOString(),
      ...fields,
    }));
    (await annotations.open(documentId)).addStrokes(strokes);
    await annotations.close(documentId);
  }, strokeFields);
}
