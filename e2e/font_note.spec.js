import {expect, test} from './support/fixtures';
import {createPdfFile} from './support/pdf_files';
import {countWindowPixels, isDark} from './support/pixels';
import {goToPage} from './support/reader';
import {getCharacterBox} from './support/text';

async function countGlyphPixels(app, pageIndex, text) {
  const box = await getCharacterBox(app, pageIndex, text);
  return countWindowPixels(app, box, isDark);
}

test('acceptance 12: a missing font shows the note, and its Hangul and Hanja are drawn', async ({
  app,
  page,
}) => {
  await app.openSample('report');

  await goToPage(app, 4);

  await expect(page.getByText('Some fonts were substituted')).toBeVisible();
  // Blank glyphs, or boxes for missing ones, would all have the same pixel count.
  expect(await countGlyphPixels(app, 3, '를 가려')).toBeGreaterThan(
    1.25 * (await countGlyphPixels(app, 3, '가려')),
  );
  expect(await countGlyphPixels(app, 3, '解')).toBeGreaterThan(
    1.25 * (await countGlyphPixels(app, 3, '力')),
  );
});

test('the font list names the requested and the used fonts', async ({
  app,
  page,
}) => {
  await app.openSample('report');

  await app.getButton('navigation.fonts.details').click();

  await expect(
    page.getByRole('listitem', {name: /^함초롬바탕, shown as \S/}),
  ).toBeVisible();
});

test('a font that a PDF does not embed is in the font list', async ({
  app,
  page,
}) => {
  const file = await createPdfFile('Memo.pdf', [{text: 'Budget'}]);
  // A name of the same length keeps the PDF's offsets valid.
  file.buffer.write('RiverSans', file.buffer.indexOf('Helvetica'));
  await app.openFile(file);

  await app.getButton('navigation.fonts.details').click();

  await expect(
    page.getByRole('listitem', {name: /^RiverSans, shown as \S/}),
  ).toBeVisible();
});

test('the font note can be dismissed', async ({app}) => {
  await app.openSample('report');

  await app.getButton('navigation.fonts.dismiss').click();

  await expect(app.getText('navigation.fonts.note')).toBeHidden();
});
