import times from 'lodash/times';
import {ErrorCode, getErrorCode} from '../utils/errors';

/** A damaged page must not cost the text or the headings of the others. */
async function recoverUnreadable(request, getFallback) {
  try {
    return await request;
  } catch (error) {
    if (getErrorCode(error) !== ErrorCode.FILE_UNREADABLE) {
      throw error;
    }
    return getFallback();
  }
}

export function readTextBatch(openDocument, firstPageIndex, count) {
  const readPage = offset =>
    recoverUnreadable(
      openDocument.getPageTexts(firstPageIndex + offset, 1),
      () => [''],
    );
  return recoverUnreadable(
    openDocument.getPageTexts(firstPageIndex, count),
    async () => (await Promise.all(times(count, readPage))).flat(),
  );
}

export function readStyledLines(openDocument, pageIndex) {
  return recoverUnreadable(openDocument.getStyledLines(pageIndex), () => []);
}
