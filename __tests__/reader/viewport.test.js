import {
  createPages,
  openTestReader,
  scrollTo,
  SLIDE_SIZE,
} from '../support/reader';

test('a viewport point is located on its page', async () => {
  const {viewport} = await openTestReader();
  scrollTo(viewport, 1487);

  expect(viewport.locatePoint(499.5, 365)).toEqual({
    pageIndex: 1,
    x: 0.5,
    y: 0.25,
  });
});

test('a point between two pages is on no page', async () => {
  const {viewport} = await openTestReader();
  scrollTo(viewport, 1080);

  expect(viewport.locatePoint(500, 400)).toBeNull();
});

test.each([
  [1000, 0],
  [1200, 1],
])('at offset %d the most visible page is index %d', async (y, expected) => {
  const {viewport} = await openTestReader();

  scrollTo(viewport, y);

  expect(viewport.currentPageIndex).toBe(expected);
});

test('scrolling to the end makes the last of several visible pages current', async () => {
  const {viewport} = await openTestReader(createPages(20, SLIDE_SIZE));

  scrollTo(viewport, viewport.maxOffsetY);

  expect(viewport.currentPageIndex).toBe(19);
});

test('only the visible page is mounted when a document opens', async () => {
  const {viewport} = await openTestReader();

  viewport.showPage(10);

  expect(viewport.mountedPageIndexes).toEqual([10]);
});

test('prefetching mounts the pages around the visible one', async () => {
  const {viewport} = await openTestReader();

  viewport.startPrefetching();

  expect(viewport.mountedPageIndexes).toEqual([0, 1, 2, 3]);
});

test('more pages are mounted ahead of a forward scroll', async () => {
  const {viewport} = await openTestReader();
  viewport.showPage(10);

  scrollTo(viewport, viewport.offsetY + 100);

  expect(viewport.mountedPageIndexes).toEqual([9, 10, 11, 12, 13]);
});

test('more pages are mounted ahead of a backward scroll', async () => {
  const {viewport} = await openTestReader();
  viewport.showPage(11);

  scrollTo(viewport, viewport.offsetY - 1000);

  expect(viewport.mountedPageIndexes).toEqual([7, 8, 9, 10, 11]);
});

test('a scroll event from before a jump does not undo it', async () => {
  const {viewport} = await openTestReader();
  const requestId = viewport.cameraRequest.id;
  viewport.showPage(10);

  viewport.handleScroll({requestId, x: 0, y: 50});

  expect(viewport.visiblePageIndexes).toEqual([10]);
});

test.each([1, 3])('resizing at a zoom of %d keeps the top line', async zoom => {
  const {viewport} = await openTestReader();
  viewport.setZoom(zoom);
  viewport.showPosition({pageIndex: 7, x: 0.5, y: 0.25});

  viewport.resize({width: 700, height: 1100});

  expect(viewport.locatePoint(350, 0)).toEqual({
    pageIndex: 7,
    x: expect.closeTo(0.5),
    y: expect.closeTo(0.25),
  });
});

test('switching to two columns keeps the current page in view', async () => {
  const {viewport} = await openTestReader();
  viewport.showPage(7);

  viewport.resize({width: 1000, height: 700, columnCount: 2});

  expect(viewport.visiblePageIndexes).toEqual([6, 7]);
  expect(viewport.currentPageIndex).toBe(7);
});

test('a page beside a zoomed viewport is not visible', async () => {
  const {viewport} = await openTestReader();
  viewport.resize({width: 1000, height: 800, columnCount: 2});
  viewport.setZoom(4);

  viewport.showPosition({pageIndex: 5, x: 0.5, y: 0.2});

  expect(viewport.visiblePageIndexes).toEqual([5]);
});

test('the region of a page at 400% is no larger than the viewport and its margin', async () => {
  const {viewport} = await openTestReader();
  viewport.setZoom(4);

  const region = viewport.getPageRegion(0, {marginX: 50, marginY: 100});

  expect(region).toMatchObject({width: 1100, height: 1000});
});

test('the scroll handle reaches the last page', async () => {
  const {viewport} = await openTestReader();

  viewport.scrollToFraction(1.2);

  expect(viewport).toMatchObject({currentPageIndex: 19, scrollFraction: 1});
});
