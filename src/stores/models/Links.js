import {flow, getRoot, types} from 'mobx-state-tree';
import {findNearestItem} from '../../utils/text/hit_test';

// On-screen points. A footnote mark is much smaller than a fingertip.
const MAX_TAP_DISTANCE = 12;

/** Links from one page of a PDF to another. */
export default types.model('Links', {}).actions(self => ({
  followLinkAt: flow(function* (pagePoint) {
    const reader = getRoot(self);
    const {pageIndex} = pagePoint;
    // Most taps are not on a link, so a failure to read them is not reported.
    const links = yield reader.session.getLinks(pageIndex).catch(() => []);
    // The engine may answer after the user has scrolled on.
    if (!reader.viewport.visiblePageIndexes.includes(pageIndex)) {
      return;
    }
    const pageFrame = reader.viewport.getPageFrame(pageIndex);
    const link = findNearestItem(links, pagePoint, pageFrame, MAX_TAP_DISTANCE);
    if (link) {
      reader.goToPage(link.pageIndex);
    }
  }),
}));
