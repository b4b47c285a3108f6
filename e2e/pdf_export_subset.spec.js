import {buffer} from 'node:stream/consumers';
import zlib from 'node:zlib';
import PdfDocument from 'pdfkit';
import {openInRenderer, renderPixels} from './support/engine';
import {expect, test} from './support/fixtures';
import {drawStroke, startAnnotating} from './support/ink';
import {finishExport, receiveFile, submitPassword} from './support/library';
import {readPdf} from './support/pdf_reading';
import {getColor} from './support/pixels';
import {createNumberedPdf, selectOverflowAction} from './support/reader';
import {createFile} from './support/samples';

/** Adds a page whose `word` is also in objects that belong to the whole file. */
function addMarkedPage(pdf, word, {resources, form}) {
  pdf.page.dictionary.data.Resources = resources;
  const figure = pdf.ref({Subtype: 'Form', BBox: [0, 0, 200, 50]});
  figure.end(`BT /F1 12 Tf (${word}Figure) Tj ET`);
  resources.data.XObject = {...resources.data.XObject, [word]: figure};
  pdf.addContent(`/${word} Do`);
  pdf.addStructure(pdf.struct('P', {alt: `${word}Alt`}, () => pdf.text(word)));
  pdf.outline.addItem(`${word}Heading`);
  pdf.formText(word, 72, 200, 200, 20, {parent: form, value: `${word}Field`});
}

async function createMarkedPdf() {
  const pdf = new PdfDocument({tagged: true}).font('Helvetica').initForm();
  const shared = {resources: pdf.page.resources, form: pdf.formField('form')};
  addMarkedPage(pdf, 'Public', shared);
  addMarkedPage(pdf.addPage(), 'Secret', shared);
  pdf.end();
  return createFile('Marked.pdf', await buffer(pdf));
}

/** A protected PDF whose first page has a black square in a hidden layer. */
async function createLayeredPdf() {
  const pdf = new PdfDocument({pdfVersion: '1.7', userPassword: 'secret'});
  const layer = pdf.ref({Type: 'OCG'});
  layer.end();
  pdf._root.data.OCProperties = {OCGs: [layer], D: {OFF: [layer]}};
  pdf.page.resources.data.Properties = {Answers: layer};
  pdf.addContent('/OC /Answers BDC 0 0 100 100 re f EMC');
  pdf.addPage().end();
  return createFile('Layered.pdf', await buffer(pdf));
}

/** Returns the bytes of the file and of its inflated streams, as text. */
function inflatePdf(file) {
  const source = file.buffer.toString('latin1');
  const streams = [...source.matchAll(/(?<=stream\r?\n)x/g)].map(({index}) =>
    zlib.inflateSync(file.buffer.subarray(index)).toString('latin1'),
  );
  return [source, ...streams].join('\n');
}

async function exportFirstPage(app) {
  await app.waitForSharpPage(0);
  await startAnnotating(app);
  await drawStroke(app, 0, [
    [0.2, 0.2],
    [0.5, 0.3],
  ]);
  await selectOverflowAction(app, 'library.menu.exportPdf');
  await app.page.getByRole('radio', {name: 'Annotated pages only'}).click();
  return finishExport(app);
}

test('an export of the annotated pages holds nothing of the other pages', async ({
  app,
}) => {
  await receiveFile(app, await createMarkedPdf());

  const content = inflatePdf(await exportFirstPage(app));

  expect(new Set(content.match(/(Public|Secret)[A-Z][a-z]+/g))).toEqual(
    new Set(['PublicField', 'PublicFigure']),
  );
});

test('the annotated pages of a protected PDF need its password', async ({
  app,
}) => {
  await receiveFile(app, await createNumberedPdf(2, {userPassword: 'secret'}));
  await submitPassword(app, 'secret');

  const file = await exportFirstPage(app);

  await expect(readPdf(file)).rejects.toMatchObject({
    name: 'PasswordException',
  });
  expect((await readPdf(file, 'secret')).pages).toEqual([
    {text: 'Page 1', filledPathCount: 1},
  ]);
});

test('a hidden layer stays hidden in the annotated pages', async ({app}) => {
  await receiveFile(app, await createLayeredPdf());
  await submitPassword(app, 'secret');

  const file = await exportFirstPage(app);

  const image = await renderPixels(
    await openInRenderer(app, file, 'secret'),
    0,
  );
  expect(getColor(image, 50, 50)).toEqual([255, 255, 255]);
});

test('the annotated pages of a protected PDF with layers need its password', async ({
  app,
}) => {
  await receiveFile(app, await createLayeredPdf());
  await submitPassword(app, 'secret');

  const file = await exportFirstPage(app);

  await expect(readPdf(file)).rejects.toMatchObject({
    name: 'PasswordException',
  });
});
