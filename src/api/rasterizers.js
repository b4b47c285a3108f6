/** A rasterizer is {pageSizes, renderPage(request), close()} for one document. */
import memoize from 'lodash/memoize';
import {ErrorCode, getErrorCode, isCancellation} from '../utils/errors';

export async function openEngineRasterizer(engineDocument, signal) {
  return {
    pageSizes: await engineDocument.sendRequest('getPageSizes', {}, {signal}),
    renderPage: request => engineDocument.renderPage(request),
    close: () => {},
  };
}

/** A page that the engine cannot read counts as plain, so that it is still shown. */
async function hasPdfAnnotations(engineDocument, pageIndex) {
  try {
    return await engineDocument.sendRequest('hasAnnotations', {pageIndex});
  } catch (error) {
    if (isCancellation(error)) {
      throw error;
    }
    return false;
  }
}

/**
 * Returns null where the platform cannot take a password. Where it omits a PDF's
 * own annotations and form values, the engine draws the pages that have any.
 */
export async function openPlatformRasterizer(
  pdfRasterizer,
  engineDocument,
  knownPageSizes,
) {
  const {path, password = null} = engineDocument.source;
  const needsEngine = memoize(
    pageIndex =>
      pdfRasterizer.omitsAnnotations &&
      hasPdfAnnotations(engineDocument, pageIndex),
  );
  try {
    const {handle, pageSizes} = await pdfRasterizer.open(
      path,
      password,
      knownPageSizes,
    );
    return {
      pageSizes,
      renderPage: async request =>
        (await needsEngine(request.pageIndex))
          ? engineDocument.renderPage(request)
          : pdfRasterizer.renderPage(handle, request),
      close: () => pdfRasterizer.close(handle),
    };
  } catch (error) {
    if (getErrorCode(error) === ErrorCode.RASTERIZER_UNSUPPORTED) {
      return null;
    }
    throw error;
  }
}
