import {expect, test} from './support/fixtures';
import {
  finishExport,
  receiveFile,
  selectDocumentAction,
  submitPassword,
} from './support/library';
import {createPdfFile} from './support/pdf_files';
import {getSnippetRows, searchDocument} from './support/text';

/** Syntax of JavaScript, HTML, i18next, regular expressions and paths. */
const TEXT = '"\'</b>{{count}}$t(common.ok)$&(.*../\\';

test('a title with syntax in it is shown as typed, and exports as one file name', async ({
  app,
}) => {
  await receiveFile(app, await createPdfFile(`${TEXT}\u2028a.pdf`, [{}]));
  await app.waitForSharpPage(0);
  await app.getButton('common.back').click();

  await expect(app.getDocumentCard(`${TEXT} a`)).toContainText(TEXT);
  await selectDocumentAction(app, `${TEXT} a`, 'exportOriginal');
  const {name} = await finishExport(app);

  expect(name).toBe("_'__b_{{count}}$t(common.ok)$&(._..__ a.pdf");
});

test('a password, page text and query with syntax in them match each other', async ({
  app,
}) => {
  const pages = [{text: 'Other text'}, {text: TEXT, size: [900, 600]}];
  await receiveFile(
    app,
    await createPdfFile('Syntax.pdf', pages, {userPassword: TEXT}),
  );
  await submitPassword(app, TEXT);
  await app.waitForSharpPage(0);

  await searchDocument(app, TEXT);

  await expect(getSnippetRows(app, 2)).toContainText([TEXT]);
  await expect(getSnippetRows(app, 1)).toHaveCount(0);
});
