import times from 'lodash/times';
import {ErrorCode, recoverFromError} from '../utils/errors';

// An unreadable page counts as empty, so that the other pages keep their results.

function readPageText(openDocument, pageIndex) {
  return openDocument.getPageTexts(pageIndex, 1).then(
    ([text]) => text,
    recoverFromError(ErrorCode.FILE_UNREADABLE, () => ''),
  );
}

/** `count` is clamped to the end of the document. */
export function readTextBatch(openDocument, firstPageIndex, count) {
  const readEachPage = () =>
    Promise.all(
      times(Math.min(count, openDocument.pageCount - firstPageIndex), offset =>
        readPageText(openDocument, firstPageIndex + offset),
      ),
    );
  return openDocument
    .getPageTexts(firstPageIndex, count)
    .catch(recoverFromError(ErrorCode.FILE_UNREADABLE, readEachPage));
}

export function readStyledLines(openDocument, pageIndex) {
  return openDocument
    .getStyledLines(pageIndex)
    .catch(recoverFromError(ErrorCode.FILE_UNREADABLE, () => []));
}

export function readFontSubstitutions(openDocument) {
  return openDocument
    .getFontSubstitutions()
    .catch(recoverFromError(ErrorCode.FILE_UNREADABLE, () => []));
}
