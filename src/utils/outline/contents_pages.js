const CONTENTS_TITLE =
  /^[^가-힣a-z]*(?:(?:제목|표|그림)?(?:목차|차례)|순서|目次|(?:tableof)?contents)[^가-힣a-z]*$/i;
const MAX_CONTENTS_TITLE_LENGTH = 30;

/** A tab or a row of dots, then a page number. */
const CONTENTS_LINE_END = /(?:\t|[.·…‥․ㆍ-]{3})[^\S\t]*\d{1,3}\s*$/;
const MIN_CONTENTS_LINE_COUNT = 3;
const MIN_CONTENTS_LINE_RATIO = 0.3;

/** What precedes contents that start within this many pages is the cover. */
const MAX_COVER_PAGE_COUNT = 3;

/** In a table of several rows and columns, `순서` is a column header. */
function isContentsTitle({text, table}) {
  const title = text.replace(/\s/g, '');
  const isColumnHeader = title === '순서' && table?.rowCount > 1;
  return (
    title.length <= MAX_CONTENTS_TITLE_LENGTH &&
    CONTENTS_TITLE.test(title) &&
    !isColumnHeader
  );
}

/** It has page numbers, or else a title such as `목차` and no running text. */
function isContentsPage(lines) {
  const entryCount = lines.filter(({text}) =>
    CONTENTS_LINE_END.test(text),
  ).length;
  return (
    entryCount >=
      Math.max(
        MIN_CONTENTS_LINE_COUNT,
        lines.length * MIN_CONTENTS_LINE_RATIO,
      ) ||
    (lines.some(isContentsTitle) &&
      lines.every(({lineCount}) => lineCount <= 2))
  );
}

/** Empties the printed contents pages, and the cover that precedes them. */
export function clearContentsPages(pages) {
  const contentsFlags = pages.map(isContentsPage);
  const firstIndex = contentsFlags.indexOf(true);
  const coverPageCount = firstIndex <= MAX_COVER_PAGE_COUNT ? firstIndex : 0;
  return pages.map((lines, pageIndex) =>
    pageIndex < coverPageCount || contentsFlags[pageIndex]
      ? []
      : lines.filter(line => !isContentsTitle(line)),
  );
}
