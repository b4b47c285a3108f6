import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import {openInRenderer, renderPixels} from './support/engine';
import {expect, test} from './support/fixtures';
import {getColor} from './support/pixels';
import {createFile} from './support/samples';

const RECT = [100, 100, 200, 50];

/** Its pages have nothing, a link, a yellow highlight and a form field. */
async function createAnnotatedPdf() {
  const pdf = new PdfDocument();
  pdf.addPage().link(...RECT, 'https://example.com');
  pdf.addPage().highlight(...RECT, {color: 'yellow'});
  pdf.addPage().font('Helvetica').initForm();
  pdf.formText('name', ...RECT, {value: 'Kim'});
  pdf.end();
  return createFile('Annotated.pdf', await buffer(pdf));
}

test('the engine counts markup and form fields as annotations, but not links', async ({
  app,
}) => {
  const pdf = await openInRenderer(app, await createAnnotatedPdf());

  const results = await pdf.evaluate(openDocument =>
    Promise.all(
      [0, 1, 2, 3].map(pageIndex =>
        openDocument.sendRequest('hasAnnotations', {pageIndex}),
      ),
    ),
  );

  expect(results).toEqual([false, false, true, true]);
});

test("PDFium draws a PDF's own highlight", async ({app}) => {
  const pdf = await openInRenderer(app, await createAnnotatedPdf());

  const image = await renderPixels(pdf, 2);

  expect(getColor(image, 200, 125)).toEqual([255, 255, 0]);
});
