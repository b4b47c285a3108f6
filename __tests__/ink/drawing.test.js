import {assertAnnotationSet} from '../../src/utils/package/annotation_set';
import {startAnnotating} from '../support/ink';

test.each([
  {tool: 'pen', color: '#2563EB', width: 1.5, opacity: 1},
  {tool: 'pencil', color: '#6B7280', width: 1.5, opacity: 1},
  {tool: 'highlighter', color: '#FFD400', width: 14, opacity: 0.35},
])('the $tool draws with its preset at opacity $opacity', async expected => {
  const {ink, stylus, getStrokes} = await startAnnotating();
  ink.tools.selectTool(expected.tool);

  stylus.draw([200, 500], [300, 600]);

  expect(getStrokes()).toMatchObject([expected]);
});

test('a tap leaves a dot with the highest pressure of the tap', async () => {
  const {stylus, getPosition, getStrokes} = await startAnnotating();
  const [x, y] = getPosition(0.25, 0.5);

  stylus.draw([x, y, 0.1], [x, y, 0.8], [x, y, 0.2]);

  expect(getStrokes()[0].points).toEqual([
    {x: 0.25, y: 0.5, pressure: 0.8, t: 0},
  ]);
});

test('a stroke names its document, page and time of creation', async () => {
  const {documentId, stylus, getStrokes} = await startAnnotating();
  jest.setSystemTime(new Date('2027-01-08T09:00Z'));

  stylus.draw([200, 200]);

  expect(getStrokes()).toMatchObject([
    {documentId, pageIndex: 0, createdAt: '2027-01-08T09:00:00.000Z'},
  ]);
});

test.each([0.5, 1, 4])(
  'points are normalized to the page at zoom %d',
  async zoom => {
    const {reader, stylus, getPosition, getStrokes} = await startAnnotating();
    reader.viewport.setZoom(zoom);

    stylus.draw(getPosition(0.48, 0.26), getPosition(0.52, 0.3));

    expect(getStrokes()[0].points).toMatchObject([
      {x: 0.48, y: 0.26},
      {x: 0.52, y: 0.3},
    ]);
  },
);

test('a stroke belongs to the page on which it began', async () => {
  const {reader, stylus, annotationSet, getPosition} = await startAnnotating();
  reader.viewport.setZoom(0.5);

  stylus.draw(getPosition(0.5, 0.9, 0), getPosition(0.5, 0.1, 1));

  expect(annotationSet.annotatedPageIndexes).toEqual([0]);
});

test('a stroke that begins beside the page starts where it enters', async () => {
  const {stylus, getPosition, getStrokes} = await startAnnotating();

  stylus.draw(
    getPosition(-0.01, 0.2),
    getPosition(0.02, 0.2),
    getPosition(0.1, 0.2),
  );

  expect(getStrokes()[0].points).toMatchObject([{x: 0.02}, {x: 0.1}]);
});

test('unusable samples still give a stroke that a package accepts', async () => {
  const {annotationSet, stylus, readStoredSet} = await startAnnotating();

  stylus.draw([200, 200, NaN], [NaN, 210], [220, 220, 7], [5000, -90, -1]);
  await annotationSet.save();

  const storedSet = await readStoredSet();
  expect(storedSet.strokes[0].points.map(point => point.pressure)).toEqual([
    0.5, 1, 0,
  ]);
  expect(() => assertAnnotationSet(storedSet)).not.toThrow();
});

test('a cancelled stroke leaves nothing', async () => {
  const {ink, stylus, getStrokes} = await startAnnotating();
  stylus.press([200, 200]);

  stylus.cancel();

  expect(getStrokes()).toEqual([]);
  expect(ink.activeStroke.tail).toBeNull();
});

test('a stroke whose end was never reported is kept', async () => {
  const {stylus, getStrokes} = await startAnnotating();
  stylus.press([200, 200]);

  stylus.draw([300, 300]);

  expect(getStrokes()).toHaveLength(2);
});

test('the stylus does not draw outside annotation mode', async () => {
  const {ink, stylus, getStrokes} = await startAnnotating();
  ink.toggleAnnotating();

  stylus.draw([200, 200]);

  expect(getStrokes()).toEqual([]);
});
