// Runs in the preview's page. scripts/check_corpus.mjs bundles it.
import uniq from 'lodash/uniq';
import {RenderPriority} from '../../src/api/RenderQueue';
import {ErrorCode} from '../../src/utils/errors';
import {createSearchPages, findMatches} from '../../src/utils/search/matcher';
import {createPattern} from '../../src/utils/search/pattern';

const PROMPT_POLL_INTERVAL_MS = 20;

const RESULTS_BY_ERROR_CODE = {
  [ErrorCode.DOCUMENT_PROTECTED]: 'protected',
  [ErrorCode.FILE_UNREADABLE]: 'unreadable',
};

/** Imports like a user who types `password` once, and cancels any other prompt. */
async function importFile(file, password) {
  const {importer} = window.galpi.root;
  let usedPassword;
  const interval = setInterval(() => {
    if (importer.prompt?.type === 'password' && password && !usedPassword) {
      usedPassword = password;
      importer.answerPrompt(password);
    } else if (importer.prompt) {
      importer.dismissPrompt();
    }
  }, PROMPT_POLL_INTERVAL_MS);
  const [outcome] = await importer.importFiles([
    window.galpi.createSourceFile(file),
  ]);
  clearInterval(interval);
  importer.dismissFailures();
  return {...outcome, usedPassword};
}

async function renderSamplePages(session, pageCount) {
  for (const pageIndex of [0, Math.floor(pageCount / 2), pageCount - 1]) {
    const image = new Image();
    image.src = await session.requestImage({
      pageIndex,
      scale: 1,
      priority: RenderPriority.VISIBLE_BASE,
    });
    await image.decode();
  }
}

async function runSearches(session, queries) {
  const pages = createSearchPages(await session.readPageTexts());
  return queries.map(query => {
    const matches = findMatches(pages, createPattern(query));
    return {query, pageIndexes: uniq(matches.map(({page}) => page.pageIndex))};
  });
}

/** Returns {result, pageCount, search, outline}, and leaves the library empty. */
export async function inspectFile(file, {password, queries}) {
  const {library} = window.galpi.root;
  const {documentId, errorCode, usedPassword} = await importFile(
    file,
    password,
  );
  if (errorCode) {
    return {result: RESULTS_BY_ERROR_CODE[errorCode] ?? errorCode};
  }
  const document = library.getDocument(documentId);
  const session = document.createSession({password: usedPassword});
  try {
    await renderSamplePages(session, document.pageCount);
    return {
      result: usedPassword ? 'passwordRequired' : 'success',
      pageCount: document.pageCount,
      search: await runSearches(session, queries),
      outline: await session.getContents(),
    };
  } finally {
    await session.close();
    await library.removeDocument(documentId);
  }
}
