import groupBy from 'lodash/groupBy';
import noop from 'lodash/noop';
import range from 'lodash/range';
import uniqueId from 'lodash/uniqueId';
import {ErrorCode, getErrorCode} from '../utils/errors';

/** The share of the progress for the pages. The rest is for writing the file. */
const PAGE_PROGRESS_SHARE = 0.9;

async function runExportAttempt(
  {engineClient, fileSystem},
  openDocument,
  options,
) {
  const {strokes, isAnnotatedOnly, outputPath, signal, onProgress} = options;
  const strokesByPage = groupBy(strokes, 'pageIndex');
  const pageIndexes = range(openDocument.pageCount).filter(
    pageIndex => !isAnnotatedOnly || pageIndex in strokesByPage,
  );
  const exportId = uniqueId('export-');
  const sendRequest = (method, params) =>
    openDocument.sendRequest(method, {...params, exportId}, {signal});

  try {
    await sendRequest('openExport', {pageIndexes, password: options.password});
    for (const [doneCount, pageIndex] of pageIndexes.entries()) {
      onProgress((PAGE_PROGRESS_SHARE * doneCount) / pageIndexes.length);
      await sendRequest('addExportPage', {
        pageIndex,
        strokes: strokesByPage[pageIndex] ?? [],
      });
    }
    const chunkCount = await sendRequest('saveExport');
    await fileSystem.writeBase64(outputPath, '');
    for (const doneCount of range(chunkCount)) {
      onProgress(
        PAGE_PROGRESS_SHARE +
          ((1 - PAGE_PROGRESS_SHARE) * doneCount) / chunkCount,
      );
      await fileSystem.appendBase64(
        outputPath,
        await sendRequest('takeExportChunk'),
      );
    }
  } finally {
    // A failure restarts the engine, which also frees the export.
    engineClient.sendRequest('closeExport', {exportId}).catch(noop);
  }
}

/**
 * Writes `document` with `strokes` as a PDF at `outputPath`.
 *
 * @param {{document, password?, strokes, isAnnotatedOnly, outputPath, signal, onProgress}} options
 */
export async function writeAnnotatedPdf(environment, options) {
  const {document, password, outputPath, signal} = options;
  const openDocument = await environment.pageRenderer.open(
    document.originalPath,
    password,
    {
      contentHash: document.contentHash,
      signal,
    },
  );
  try {
    await runExportAttempt(environment, openDocument, options);
  } catch (error) {
    if (getErrorCode(error) !== ErrorCode.ENGINE_FAILED) {
      throw error;
    }
    // A restarted engine has lost the finished pages, so begin once more.
    await environment.fileSystem.remove(outputPath);
    await runExportAttempt(environment, openDocument, options);
  } finally {
    await openDocument.close();
  }
}
