import times from 'lodash/times';
import {getIds, startAnnotating} from '../support/ink';
import {createPoints, createStroke} from '../support/strokes';

test('undo removes the last stroke', async () => {
  const {ink, stylus, getStrokes} = await startAnnotating();
  stylus.draw([200, 200]);
  const expected = getStrokes();
  stylus.draw([300, 300]);

  ink.history.undo();

  expect(getStrokes()).toEqual(expected);
});

test('redo brings the same stroke back', async () => {
  const {ink, stylus, getStrokes} = await startAnnotating();
  stylus.draw([200, 200]);
  const expected = getStrokes();
  ink.history.undo();

  ink.history.redo();

  expect(getStrokes()).toEqual(expected);
});

test('a new stroke ends redo', async () => {
  const {ink, stylus} = await startAnnotating();
  stylus.draw([200, 200]);
  ink.history.undo();

  stylus.draw([300, 300]);

  expect(ink.history.canRedo).toBe(false);
});

test('undo covers the last 100 actions', async () => {
  const {ink, stylus, getStrokes} = await startAnnotating();
  times(103, index => stylus.draw([100 + index, 200]));

  times(103, () => ink.history.undo());

  expect(getStrokes()).toHaveLength(3);
});

test('one eraser swipe is one action', async () => {
  const {ink, stylus, getStrokes} = await startAnnotating();
  [200, 300, 400].forEach(x => stylus.draw([x, 200]));
  ink.tools.selectTool('eraser');
  stylus.draw([200, 200], [300, 200], [400, 200]);

  ink.history.undo();

  expect(getStrokes()).toHaveLength(3);
});

test('undoing an erase restores the stacking order', async () => {
  const {ink, stylus, annotationSet, getPosition, getStrokes} =
    await startAnnotating();
  annotationSet.addStrokes(
    ['bottom', 'middle', 'top'].map((id, index) =>
      createStroke({
        id,
        points: createPoints([[0.2 + index / 10, 0.2]]),
        createdAt: `2026-03-02T09:00:0${index}.000Z`,
      }),
    ),
  );
  ink.tools.selectTool('eraser');
  stylus.draw(getPosition(0.3, 0.2));
  const idsAfterErase = getIds(getStrokes());

  ink.history.undo();

  expect(idsAfterErase).toEqual(['bottom', 'top']);
  expect(getIds(getStrokes())).toEqual(['bottom', 'middle', 'top']);
});

test('undo on a page that is out of view brings it into view', async () => {
  const {reader, ink, stylus} = await startAnnotating();
  stylus.draw([200, 200]);
  reader.goToPage(2);

  ink.history.undo();

  expect(reader.viewport.visiblePageIndexes).toEqual([0]);
});

test('undo of a stroke at the edge of the view does not scroll', async () => {
  const {reader, ink, stylus} = await startAnnotating();
  stylus.draw([200, 795]);

  ink.history.undo();

  expect(reader.viewport.offsetY).toBe(0);
});
