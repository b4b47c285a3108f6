import {expect, test} from './support/fixtures';
import {getZoom, scrollWithWheel, setZoom} from './support/reader';

test('Ctrl and the wheel zoom the pages in the preview', async ({
  app,
  page,
}) => {
  await app.openSample('review');

  await page.keyboard.down('Control');
  await scrollWithWheel(app, -400);

  await expect.poll(() => getZoom(app)).toBe(2);
});

test('Shift and the wheel move zoomed pages sideways in the preview', async ({
  app,
  page,
}) => {
  await app.openSample('review');
  await setZoom(app, 2);
  const {x} = await app.getPage(0).boundingBox();

  await page.keyboard.down('Shift');
  await scrollWithWheel(app, 100);

  await expect
    .poll(() => app.getPage(0).boundingBox())
    .toMatchObject({x: x - 100});
});
