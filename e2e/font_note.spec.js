import {expect, test} from './support/fixtures';
import {findColorBounds} from './support/ink';
import {goToPage} from './support/reader';

const BLACK_RGB = [0, 0, 0];

test('acceptance 12: a missing font shows the note, and its text is drawn', async ({
  app,
  page,
}) => {
  await app.openSample('report');

  await goToPage(app, 3);

  await expect(page.getByText('Some fonts were substituted')).toBeVisible();
  const textBounds = await findColorBounds(app, 2, BLACK_RGB);
  expect(textBounds.right - textBounds.left).toBeGreaterThan(0.7);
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

test('the font note can be dismissed', async ({app}) => {
  await app.openSample('report');

  await app.getButton('navigation.fonts.dismiss').click();

  await expect(app.getText('navigation.fonts.note')).toBeHidden();
});
