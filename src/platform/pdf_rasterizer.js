import {requireNativeModule} from 'expo';
import {AppError, ErrorCode} from '../utils/errors';
import {rethrowAs, toAppError} from './native_errors';
import {rethrowWriteErrorAs} from './write_errors';

const NativeRenderer = requireNativeModule('PageRenderer');

const JPEG_QUALITY = 0.92;

function hasArea({width, height}) {
  return width > 0 && height > 0;
}

/** A damaged page gets another page's size, so that only its rendering fails. */
async function getPageSizes(handle) {
  const pageSizes = await NativeRenderer.getPageSizes(handle);
  const fallbackSize = pageSizes.find(hasArea);
  if (!fallbackSize) {
    throw new AppError(
      ErrorCode.FILE_UNREADABLE,
      `No page is readable: pageCount is ${pageSizes.length}`,
    );
  }
  return pageSizes.map(size => (hasArea(size) ? size : fallbackSize));
}

export const pdfRasterizer = {
  async open(path, password) {
    const handle = await NativeRenderer.openDocument(
      path,
      password || null,
    ).catch(rethrowAs(ErrorCode.FILE_UNREADABLE));
    try {
      return {handle, pageSizes: await getPageSizes(handle)};
    } catch (error) {
      await NativeRenderer.closeDocument(handle);
      throw toAppError(error, ErrorCode.FILE_UNREADABLE);
    }
  },

  renderPage: (handle, {pageIndex, scale, region, colorMatrix, outputPath}) =>
    NativeRenderer.renderPage(handle, {
      pageIndex,
      scale,
      region,
      colorMatrix: colorMatrix ?? [],
      outputPath,
      jpegQuality: JPEG_QUALITY,
    }).catch(rethrowWriteErrorAs(ErrorCode.ENGINE_FAILED)),

  close: handle => NativeRenderer.closeDocument(handle),
};
