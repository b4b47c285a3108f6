import {MAX_HEADING_LENGTH} from './heading_signals';

/** An outline with fewer entries may be a style that was applied by accident. */
const MIN_COMPLETE_ENTRY_COUNT = 3;

/** An outline that spans a smaller share of the pages covers only a pasted part. */
const MIN_COMPLETE_PAGE_RATIO = 0.3;

/** Some authors use outline levels only to number questions or sentences. */
function hasTitles(outline) {
  const titles = outline.filter(
    ({title}) => title.length <= MAX_HEADING_LENGTH,
  );
  return titles.length > Math.max(1, outline.length / 2);
}

function getPageSpan(outline) {
  return outline[outline.length - 1].pageIndex - outline[0].pageIndex + 1;
}

/** Whether an HWP document's outline paragraphs describe the whole document. */
export function isCompleteOutline(outline, pageCount) {
  return (
    outline.length >= MIN_COMPLETE_ENTRY_COUNT &&
    hasTitles(outline) &&
    getPageSpan(outline) >= pageCount * MIN_COMPLETE_PAGE_RATIO
  );
}

/** Chooses the longer of an incomplete outline and the typed headings. */
export function chooseContents(outline, headings) {
  return hasTitles(outline) && outline.length >= headings.length
    ? outline
    : headings;
}
