import {expect, test} from './support/fixtures';
import {getPageIndicator, setZoom} from './support/reader';
import {locateText} from './support/text';
import {tapPoint} from './support/touch';

async function tapFinanceLink(app) {
  await app.openSample('review');
  await setZoom(app, 0.5);
  await tapPoint(app.page, await locateText(app, 0, 'Finance'));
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
