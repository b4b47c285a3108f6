import {expect} from '@playwright/test';
import {ErrorCode} from '../../src/utils/errors';

/** The errors whose text says what is wrong with the file. */
const REFUSAL_CODES = [
  ErrorCode.ANNOTATIONS_TOO_LARGE,
  ErrorCode.DOCUMENT_PROTECTED,
  ErrorCode.DOCUMENT_TOO_COMPLEX,
  ErrorCode.FILE_TOO_LARGE,
  ErrorCode.FILE_UNREADABLE,
  ErrorCode.UPDATE_REQUIRED,
];

const POLL_INTERVAL_MS = 20;

/** Like `page.evaluate`, but it repeats until the result is truthy. */
async function evaluateUntil(app, pageFunction, argument) {
  const handle = await app.page.waitForFunction(pageFunction, argument, {
    polling: POLL_INTERVAL_MS,
  });
  return handle.jsonValue();
}

/** Resolves to `{documentId}` or `{errorCode}`. */
export function importWithoutPicker(app, {name, buffer}) {
  return evaluateUntil(
    app,
    async file => {
      const {root, createSourceFile} = window.galpi;
      const [result] = await root.importer.importFiles([
        createSourceFile(new File([file.bytes], file.name)),
      ]);
      return result;
    },
    {name, bytes: new Uint8Array(buffer)},
  );
}

export async function dismissRefusal(app, errorCode) {
  expect(REFUSAL_CODES).toContain(errorCode);
  await expect(app.getText(`errors.${errorCode}.title`)).toBeVisible();
  await app.getButton('common.ok').dispatchEvent('click');
}

/** Resolves to false when the page shows its failure message instead. */
async function waitForPage(app, pageIndex) {
  const {isDrawn} = await evaluateUntil(
    app,
    ({selector, failureText}) => {
      const page = document.querySelector(selector);
      const hasFailed = page?.textContent.includes(failureText);
      return (hasFailed || page?.ariaBusy === 'false') && {isDrawn: !hasFailed};
    },
    {
      selector: `[data-testid="page-${pageIndex}"]`,
      failureText: app.t('reader.pageFailed.title'),
    },
  );
  return isDrawn;
}

/**
 * Reads all text, the contents and the fonts. Then the Reader shows a package's
 * annotated first page, or else the middle page. Resolves to whether it was drawn.
 */
export async function readDocument(app, documentId) {
  const target = await evaluateUntil(
    app,
    async id => {
      const {root} = window.galpi;
      const session = root.library.getDocument(id).createSession();
      const [{strokeCount}, texts] = await Promise.all([
        root.annotations.readSummary(id),
        session.readPageTexts(),
        session.getContents(),
        session.getFontSubstitutions(),
      ]);
      const pageIndex = strokeCount > 0 ? 0 : Math.floor(texts.length / 2);
      await Promise.all([root.openReader(id, {pageIndex}), session.close()]);
      return {pageIndex};
    },
    documentId,
  );
  return waitForPage(app, target.pageIndex);
}

/** Lists the files and Library records that belong to any document. */
export function listDocumentData(app) {
  return app.page.evaluate(async () => {
    const {fileSystem, keyValueStore, paths} = window.galpi.environment;
    const keys = await keyValueStore.getAllKeys();
    const cachePaths = await fileSystem.listFilePaths(
      fileSystem.cacheDirectory,
    );
    return [
      ...keys.filter(key => key.startsWith('document/')),
      ...cachePaths.filter(path => !path.endsWith('/access-times.json')),
      ...(await fileSystem.listFilePaths(paths.libraryDirectory)),
    ];
  });
}
