import {createPages, openTestReader} from '../support/reader';

const LINKS = [
  {rect: {x: 0.1, y: 0.1, w: 0.3, h: 0.01}, pageIndex: 3},
  {rect: {x: 0.1, y: 0.112, w: 0.3, h: 0.01}, pageIndex: 7},
];

test.each([
  ['on a link opens its page', {x: 0.2, y: 0.105}, 3],
  ['near two links follows the nearer one', {x: 0.2, y: 0.113}, 7],
  ['just beside a link follows it', {x: 0.41, y: 0.105}, 3],
  ['elsewhere stays on the page', {x: 0.6, y: 0.105}, 0],
])('a tap %s', async (_, point, expectedPageIndex) => {
  const content = {name: 'Guide.pdf', ...createPages(10), links: [LINKS]};
  const {reader} = await openTestReader(content);

  await reader.links.followLinkAt({pageIndex: 0, ...point});

  expect(reader.currentPageIndex).toBe(expectedPageIndex);
});
