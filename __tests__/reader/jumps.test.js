import {
  createPages,
  openTestReader,
  scrollTo,
  SLIDE_SIZE,
} from '../support/reader';

const LOWER_RIGHT_RECT = {x: 0.85, y: 0.9, w: 0.1, h: 0.02};

test('going to a page shows its top', async () => {
  const {reader, viewport} = await openTestReader();

  reader.goToPage(5);

  expect(viewport.getPageFrame(5)).toMatchObject({x: 13, y: 13});
});

test('a page too near the end to reach the top still becomes current', async () => {
  const {reader} = await openTestReader(createPages(20, SLIDE_SIZE));

  reader.goToPage(18);

  expect(reader.currentPageIndex).toBe(18);
});

test('a page index past the end goes to the last page', async () => {
  const {reader} = await openTestReader();

  reader.goToPage(99);

  expect(reader.currentPageIndex).toBe(19);
});

test('revealing a visible rectangle does not scroll', async () => {
  const {reader, viewport} = await openTestReader();

  reader.revealRect(0, {x: 0.2, y: 0.3, w: 0.1, h: 0.02});

  expect(viewport.offsetY).toBe(0);
});

test('a rectangle under the font note is scrolled clear of it', async () => {
  const {reader, viewport} = await openTestReader();

  reader.revealRect(0, {x: 0.2, y: 0.45, w: 0.1, h: 0.02});

  expect(viewport.offsetY).toBe(413);
});

test.each([0.5, 1, 4])(
  'a rectangle is revealed at a zoom of %d',
  async zoom => {
    const {reader, viewport} = await openTestReader();
    viewport.setZoom(zoom);

    reader.revealRect(9, LOWER_RIGHT_RECT);

    const {x, y, width, height} = viewport.getPageFrame(9);
    expect(x + 0.85 * width).toBeGreaterThan(0);
    expect(x + 0.95 * width).toBeLessThan(1000);
    expect(y + 0.9 * height).toBeGreaterThan(88);
    expect(y + 0.92 * height).toBeLessThan(400);
  },
);

test('returning from a jump restores the exact position', async () => {
  const {reader, viewport} = await openTestReader();
  scrollTo(viewport, 3333);
  reader.goToPage(15);

  reader.returnFromJump();

  expect(viewport).toMatchObject({offsetY: 3333, currentPageIndex: 2});
});

test('a jump within the current page offers no return', async () => {
  const {reader} = await openTestReader();

  reader.revealRect(0, LOWER_RIGHT_RECT);

  expect(reader.lastJump).toBeNull();
});

test('the offer to return ends after four pages of reading', async () => {
  const {reader, viewport} = await openTestReader();
  reader.goToPage(5);

  scrollTo(viewport, viewport.getContentFrame(9).y);

  expect(reader.lastJump).toBeNull();
});

test('the offer to return ends when the stylus writes', async () => {
  const {reader} = await openTestReader();
  reader.goToPage(5);
  reader.ink.toggleAnnotating();

  reader.ink.handleInput({
    phase: 'begin',
    toolType: 'stylus',
    samples: [{x: 500, y: 400, pressure: 0.5, t: 0}],
  });

  expect(reader.lastJump).toBeNull();
});
