const POINTS_PER_INCH = 72;

/** Reads an exported PDF with pdf.js, which shares no code with the app. */
export async function readPdf({buffer}, password) {
  const {getDocument, OPS} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({
    data: new Uint8Array(buffer),
    password,
    verbosity: 0,
  }).promise;
  const pages = [];
  const imageDpis = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const {items} = await page.getTextContent();
    const {fnArray, argsArray} = await page.getOperatorList();
    const [, imageWidthPx = 0] =
      argsArray[fnArray.indexOf(OPS.paintImageXObject)] ?? [];
    const widthInches = page.getViewport({scale: 1}).width / POINTS_PER_INCH;
    imageDpis.push(Math.round(imageWidthPx / widthInches));
    pages.push({
      text: items.map(({str}) => str).join(''),
      filledPathCount: fnArray.filter(operator => operator === OPS.fill).length,
    });
  }
  const outline = (await pdf.getOutline()) ?? [];
  return {pages, imageDpis, outlineTitles: outline.map(({title}) => title)};
}
