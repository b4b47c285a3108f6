import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import {openInRenderer, renderPixels} from './support/engine';
import {expect, test} from './support/fixtures';
import {countDarkPixels} from './support/pixels';
import {createFile} from './support/samples';

/** A PDF with one character on each page, in a font that it does not embed. */
async function createKoreanPdf(pages) {
  const pdf = new PdfDocument({autoFirstPage: false});
  for (const {fontName, character} of pages) {
    const font = {Type: 'Font', BaseFont: fontName};
    pdf.addPage().page.fonts.Korean = {
      ...font,
      Subtype: 'Type0',
      Encoding: 'UniKS-UCS2-H',
      DescendantFonts: [{...font, Subtype: 'CIDFontType0'}],
    };
    const code = character.charCodeAt(0).toString(16);
    pdf.addContent(`BT /Korean 100 Tf 100 100 Td <${code}> Tj ET`);
  }
  pdf.end();
  return createFile('Korean.pdf', await buffer(pdf));
}

/** Returns the number of dark pixels on each of two pages. */
async function countGlyphPixels(app, pages) {
  const openDocument = await openInRenderer(app, await createKoreanPdf(pages));
  return [
    countDarkPixels(await renderPixels(openDocument, 0)),
    countDarkPixels(await renderPixels(openDocument, 1)),
  ];
}

for (const fontName of ['HYGoThic-Medium', 'HYSMyeongJo-Medium']) {
  test(`Hanja in the missing font ${fontName} have their own glyphs`, async ({
    app,
  }) => {
    const [oneStroke, manyStrokes] = await countGlyphPixels(app, [
      {fontName, character: '一'},
      {fontName, character: '韓'},
    ]);

    expect(manyStrokes).toBeGreaterThan(3 * oneStroke);
  });
}

test('a missing bold sans font is drawn bold', async ({app}) => {
  const [regular, bold] = await countGlyphPixels(app, [
    {fontName: 'Dotum', character: '한'},
    {fontName: 'Dotum-Bold', character: '한'},
  ]);

  expect(bold).toBeGreaterThan(1.15 * regular);
});
