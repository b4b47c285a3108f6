import {expect, test} from './support/fixtures';
import {getPageIndicator, setZoom} from './support/reader';
import {locateText} from './support/text';

async function tapFinanceLink(app) {
  await app.openSample('review');
  await setZoom(app, 0.5);
  const {x, y} = await locateText(app, 0, 'Finance');
  await app.page.touchscreen.tap(x, y);
}

test('pdf links: a tap on a link jumps to its page', async ({app}) => {
  await tapFinanceLink(app);

  await expect(getPageIndicator(app)).toHaveText('5 / 6');
});

test('pdf links: the return control goes back to the link', async ({app}) => {
  await tapFinanceLink(app);

  await app.getButton('reader.returnToPage', {number: 1}).click();

  await expect(getPageIndicator(app)).toHaveText('1 / 6');
});
