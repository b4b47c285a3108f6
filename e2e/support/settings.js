function openRow(app, key) {
  return app.page
    .getByRole('button', {name: new RegExp(`^${app.t(key)}`)})
    .click();
}

export async function openAbout(app) {
  await app.getButton('settings.title').click();
  await openRow(app, 'settings.about');
}

export async function openLicenses(app) {
  await openAbout(app);
  await openRow(app, 'settings.licenses');
}

/** Makes the open Reader throw while it renders, until it has closed. */
export async function failRendering(app) {
  const setTitle = title =>
    app.page.evaluate(value => {
      const [document] = window.galpi.root.library.documents.values();
      return document.update({title: value});
    }, title);
  const title = await app.page.evaluate(
    () => window.galpi.root.reader.document.title,
  );
  await setTitle({isInvalidReactChild: true});
  await app.getText('errors.UNEXPECTED.title').waitFor();
  await setTitle(title);
}
