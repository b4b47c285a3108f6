import {createPointer, startAnnotating} from '../support/ink';

/** Draws vertical lines at x = 200, 300 and 400, from y = 200 to 400. */
async function drawThreeLines() {
  const context = await startAnnotating();
  [200, 300, 400].forEach(x => context.stylus.draw([x, 200], [x, 400]));
  return {...context, lines: context.getStrokes()};
}

async function selectEraser() {
  const context = await drawThreeLines();
  context.ink.tools.selectTool('eraser');
  return context;
}

test('a tap removes the whole stroke that it touches', async () => {
  const {stylus, lines, getStrokes} = await selectEraser();

  stylus.draw([305, 390]);

  expect(getStrokes()).toEqual([lines[0], lines[2]]);
});

test('a fast swipe removes the strokes between two of its samples', async () => {
  const {stylus, lines, getStrokes} = await selectEraser();

  stylus.draw([150, 300], [350, 300]);

  expect(getStrokes()).toEqual([lines[2]]);
});

test('a swipe that passes between strokes is no action', async () => {
  const {ink, stylus, lines, getStrokes} = await selectEraser();

  stylus.draw([215, 150], [285, 450]);

  expect(getStrokes()).toEqual(lines);
  expect(ink.history.undoStack).toHaveLength(3);
});

test('touching the edge of a wide highlighter stroke removes it', async () => {
  const {ink, stylus, getStrokes} = await startAnnotating();
  ink.tools.selectTool('highlighter');
  stylus.draw([200, 500], [400, 500]);
  ink.tools.selectTool('eraser');

  stylus.draw([300, 519]);

  expect(getStrokes()).toEqual([]);
});

test('a swipe erases on every page that it crosses', async () => {
  const {reader, ink, stylus, annotationSet, getPosition} =
    await startAnnotating();
  reader.viewport.setZoom(0.5);
  stylus.draw(getPosition(0.5, 0.95, 0));
  stylus.draw(getPosition(0.5, 0.05, 1));
  ink.tools.selectTool('eraser');

  stylus.draw(getPosition(0.5, 0.9, 0), getPosition(0.5, 0.1, 1));

  expect(annotationSet.annotatedPageIndexes).toEqual([]);
  expect(ink.history.undoStack[2].removed).toHaveLength(2);
});

test('a cancelled swipe restores what it erased', async () => {
  const {stylus, getStrokes} = await selectEraser();
  stylus.press([300, 300]);
  const countDuringSwipe = getStrokes().length;

  stylus.cancel();

  expect([countDuringSwipe, getStrokes().length]).toEqual([2, 3]);
});

describe.each([
  ['the barrel button', {buttons: 1}],
  ['the eraser tip', {toolType: 'eraser'}],
])('%s', (_, pointerOptions) => {
  test('erases while the pen is selected', async () => {
    const {ink, lines, getStrokes} = await drawThreeLines();

    createPointer(ink, pointerOptions).draw([150, 300], [350, 300]);

    expect(getStrokes()).toEqual([lines[2]]);
  });

  test('leaves the pen selected', async () => {
    const {ink} = await drawThreeLines();

    createPointer(ink, pointerOptions).draw([150, 300]);

    expect(ink.tools.selectedTool).toBe('pen');
  });
});
