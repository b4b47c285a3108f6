import fs from 'node:fs/promises';
import {expect} from '@playwright/test';
import {createFile} from './samples';

export function getDocumentCards(app) {
  return app.page.getByRole('button', {name: /, (HWPX?|PDF), /});
}

/** `actionId` is a key of `library.menu` in the locale files. */
export async function selectDocumentAction(app, title, actionId) {
  await app.getButton('library.menu.label', {title}).click();
  await app.getMenuItem(`library.menu.${actionId}`).click();
}

/** Answers the open export sheet, and returns the exported file. */
export async function finishExport(app, buttonKey = 'library.export.save') {
  const downloading = app.page.waitForEvent('download');
  await app.getButton(buttonKey).click();
  const download = await downloading;
  const bytes = await fs.readFile(await download.path());
  return createFile(download.suggestedFilename(), bytes);
}

export async function deleteDocument(app, title) {
  await selectDocumentAction(app, title, 'delete');
  await app.getButton('library.menu.delete').click();
  await expect(app.getText('library.delete.title')).toBeHidden();
}

export function getFilterChip(app, filterName) {
  return app.page.getByRole('radio', {
    name: app.t(`library.filter.${filterName}`),
  });
}

export async function submitPassword(app, password) {
  await app.page
    .getByLabel(app.t('common.password.label'), {exact: true})
    .fill(password);
  await app.getButton('common.open').click();
}

/** Hands `file` to the app as another app does. `sizeBytes` overrides its size. */
export function receiveFile(app, {name, buffer, sizeBytes = buffer.length}) {
  return app.page.evaluate(
    file => {
      const {environment, createSourceFile} = window.galpi;
      const sourceFile = createSourceFile(new File([file.bytes], file.name));
      environment.incomingFiles.receiveFiles([
        {...sourceFile, sizeBytes: file.sizeBytes},
      ]);
    },
    {name, sizeBytes, bytes: new Uint8Array(buffer)},
  );
}
