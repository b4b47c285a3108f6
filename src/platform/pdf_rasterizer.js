import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import {createFormatError, ErrorCode} from '../utils/errors';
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
    throw createFormatError(
      `No page is readable: pageCount is ${pageSizes.length}`,
    );
  }
  return pageSizes.map(size => (hasArea(size) ? size : fallbackSize));
}

export const pdfRasterizer = {
  /** PdfRenderer leaves out a PDF's own markup, stamps and form values. */
  omitsAnnotations: Platform.OS === 'android',

  /** Without `knownPageSizes`, PdfRenderer parses every page for its size. */
  async open(path, password, knownPageSizes) {
    const handle = await NativeRenderer.openDocument(
      path,
      password || null,
    ).catch(rethrowAs(ErrorCode.FILE_UNREADABLE));
    try {
      return {
        handle,
        pageSizes: knownPageSizes ?? (await getPageSizes(handle)),
      };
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
