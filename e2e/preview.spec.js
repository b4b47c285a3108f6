import AppDriver from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {getDocumentCards} from './support/library';

test('the first launch of the preview imports the five samples', async ({
  page,
}) => {
  const app = new AppDriver(page);

  await app.launch({samples: 'all'});

  await expect(getDocumentCards(app)).toHaveCount(5);
});
