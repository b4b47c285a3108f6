import times from 'lodash/times';
import {launchTablet} from './tablet';

const PORTRAIT_SIZE = {width: 600, height: 900};
export const SLIDE_SIZE = {width: 800, height: 200};

export function createPages(pageCount, pageSize = PORTRAIT_SIZE) {
  return {
    pages: times(pageCount, pageIndex => `Page ${pageIndex + 1}`),
    pageSizes: times(pageCount, () => pageSize),
  };
}

/**
 * Opens a document in a viewport of 1000 x 800. A portrait page is 973 x 1460
 * there, with gaps of 13.
 */
export async function openTestReader(content = createPages(20)) {
  const tablet = await launchTablet();
  const {id: documentId} = await tablet.importDocument(content);
  await tablet.root.openReader(documentId);
  const {reader} = tablet.root;
  reader.viewport.resize({width: 1000, height: 800});
  return {tablet, documentId, reader, viewport: reader.viewport};
}

/** Reports a scroll to `y`, as the view does. */
export function scrollTo(viewport, y) {
  const requestId = viewport.cameraRequest.id;
  viewport.handleScroll({requestId, x: viewport.offsetX, y});
}
