/** Runs in the browser. */
export async function scrollAndMeasure({pageCount, pagesPerSecond}) {
  const {viewport, pageSizes} = window.galpi.root.reader;
  const viewportElement = document.querySelector('[data-testid="viewport"]');
  const scroller = document.querySelector('[data-testid="page-scroller"]');
  const {top, bottom} = viewportElement.getBoundingClientRect();
  const pageHeight = scroller.scrollHeight / pageSizes.length;
  const startOffset = viewport.offsetY;
  const startTime = performance.now();
  const frames = [];

  function inspectFrame() {
    const pages = [...scroller.querySelectorAll('[aria-busy]')];
    const visiblePages = pages.filter(page => {
      const box = page.getBoundingClientRect();
      return box.bottom > top && box.top < bottom;
    });
    // An image that has not begun to fade in leaves its page blank.
    const hasImage = page =>
      [...page.querySelectorAll('img')].some(
        ({complete, parentElement}) =>
          complete && parentElement.checkVisibility({opacityProperty: true}),
      );
    return {
      pageCount: pages.length,
      imageCount: scroller.querySelectorAll('img').length,
      isBlank: visiblePages.length === 0 || !visiblePages.every(hasImage),
    };
  }

  for (let scrolledPages = 0; scrolledPages < pageCount;) {
    await new Promise(requestAnimationFrame);
    scrolledPages = ((performance.now() - startTime) / 1000) * pagesPerSecond;
    scroller.scrollTop = startOffset + scrolledPages * pageHeight;
    frames.push(inspectFrame());
  }
  return {
    frameCount: frames.length,
    blankFrameCount: frames.filter(frame => frame.isBlank).length,
    maxPageCount: Math.max(...frames.map(frame => frame.pageCount)),
    maxImageCount: Math.max(...frames.map(frame => frame.imageCount)),
  };
}

/**
 * Scrolls the open Reader down at a constant speed and inspects every frame.
 *
 * @param {{pageCount: number, pagesPerSecond: number}} options
 */
export function scrollThroughPages({page}, options) {
  return page.evaluate(scrollAndMeasure, options);
}
