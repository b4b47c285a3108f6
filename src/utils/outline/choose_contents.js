/** An outline with fewer entries may be a style that was applied by accident. */
const MIN_COMPLETE_ENTRY_COUNT = 3;

/** So may one whose entries all lie within this share of the pages. */
const MIN_COMPLETE_PAGE_RATIO = 0.3;

function getPageSpan(entries) {
  const pageIndexes = entries.map(({pageIndex}) => pageIndex);
  return Math.max(...pageIndexes) - Math.min(...pageIndexes) + 1;
}

/** Whether an HWP document's outline paragraphs describe the whole document. */
export function isCompleteOutline(outline, pageCount) {
  return (
    outline.length >= MIN_COMPLETE_ENTRY_COUNT &&
    getPageSpan(outline) >= pageCount * MIN_COMPLETE_PAGE_RATIO
  );
}

/** Chooses between an incomplete outline and the typed headings. */
export function chooseContents(outline, headings) {
  return headings.length > 0 || outline.length < 2 ? headings : outline;
}
