/** The page index for a typed page number, or null if there is no such page. */
export function parsePageIndex(text, pageCount) {
  // NFKC turns the full-width digits of East Asian keyboards into ASCII.
  const digits = text.normalize('NFKC').trim();
  const pageNumber = /^\d+$/.test(digits) ? Number(digits) : 0;
  return pageNumber >= 1 && pageNumber <= pageCount ? pageNumber - 1 : null;
}
