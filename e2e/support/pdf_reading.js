/** Reads an exported PDF with pdf.js, which shares no code with the app. */
export async function readPdf({buffer}, password) {
  const {getDocument, OPS} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({
    data: new Uint8Array(buffer),
    password,
    verbosity: 0,
  }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const {items} = await page.getTextContent();
    const {fnArray} = await page.getOperatorList();
    pages.push({
      text: items.map(({str}) => str).join(''),
      filledPathCount: fnArray.filter(operator => operator === OPS.fill).length,
    });
  }
  const outline = (await pdf.getOutline()) ?? [];
  return {pages, outlineTitles: outline.map(({title}) => title)};
}
