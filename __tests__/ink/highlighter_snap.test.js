import {createFakeTextLayer} from '../../dev/engine/fake_document';
import {createBand, findSnapRect} from '../../src/utils/ink/highlight_band';
import {assertAnnotationSet} from '../../src/utils/package/annotation_set';
import {A4_SIZE, startAnnotating} from '../support/ink';
import {createPoints, createStroke} from '../support/strokes';

// Characters are 0.02 wide and high. Lines start at x = 0.1, y = 0.1 and 0.13.
const PAGE_TEXT = '공공언어 개선 사업의 추진 계획\n예산 집행 현황';

const WOBBLY_STROKE = [
  [0.143, 0.112],
  [0.2, 0.106],
  [0.297, 0.113],
];

function snapToBand(coordinates, textLayer = createFakeTextLayer(PAGE_TEXT)) {
  const stroke = createStroke({points: createPoints(coordinates)});
  const rect = findSnapRect(stroke, textLayer, A4_SIZE);
  return rect && createBand(rect, A4_SIZE);
}

async function selectHighlighter() {
  const context = await startAnnotating({name: 'Plan.pdf', pages: [PAGE_TEXT]});
  context.ink.tools.selectTool('highlighter');
  const positions = WOBBLY_STROKE.map(([x, y]) => context.getPosition(x, y));
  return {...context, drawAlongText: () => context.stylus.draw(...positions)};
}

function waitForPageText() {
  return jest.advanceTimersByTimeAsync(100);
}

test('a stroke along a line covers whole characters at the line’s height', () => {
  expect(snapToBand(WOBBLY_STROKE)).toMatchObject({
    width: 16.84,
    points: [
      {x: 0.14, y: 0.11},
      {x: 0.3, y: 0.11},
    ],
  });
});

test('a band ends with the text that the stroke overshoots', () => {
  expect(
    snapToBand([
      [0.3, 0.138],
      [0.07, 0.143],
    ]).points,
  ).toMatchObject([
    {x: 0.1, y: 0.14},
    {x: 0.26, y: 0.14},
  ]);
});

test.each([
  [
    'in the margin',
    [
      [0.1, 0.5],
      [0.4, 0.5],
    ],
  ],
  [
    'down across the lines',
    [
      [0.15, 0.09],
      [0.15, 0.16],
    ],
  ],
  [
    'slanting over two lines',
    [
      [0.1, 0.1],
      [0.4, 0.15],
    ],
  ],
  [
    'mostly past the text',
    [
      [0.24, 0.14],
      [0.8, 0.14],
    ],
  ],
  ['that is a dot', [[0.15, 0.11]]],
])('a stroke %s stays freehand', (_, coordinates) => {
  expect(snapToBand(coordinates)).toBeNull();
});

test('a stroke along rotated text becomes a vertical band', () => {
  const boxes = [0, 1, 2, 3].flatMap(index => [
    5000,
    1000 + index * 200,
    200,
    200,
  ]);

  const band = snapToBand(
    [
      [0.507, 0.1],
      [0.512, 0.18],
    ],
    {text: '세로쓰기', boxes},
  );

  expect(band).toMatchObject({
    width: 11.9,
    points: [
      {x: 0.51, y: 0.1},
      {x: 0.51, y: 0.18},
    ],
  });
});

test('the highlighter replaces a stroke along text with its band', async () => {
  const {drawAlongText, getStrokes} = await selectHighlighter();

  drawAlongText();
  await waitForPageText();

  expect(getStrokes()).toMatchObject([{tool: 'highlighter', width: 16.84}]);
});

test('one undo removes a snapped stroke', async () => {
  const {ink, drawAlongText, getStrokes} = await selectHighlighter();
  drawAlongText();
  await waitForPageText();

  ink.history.undo();

  expect(getStrokes()).toEqual([]);
});

test('a stroke that is undone before the text arrives stays undone', async () => {
  const {ink, drawAlongText, getStrokes} = await selectHighlighter();

  drawAlongText();
  ink.history.undo();
  await waitForPageText();

  expect(getStrokes()).toEqual([]);
});

test('a stroke stays freehand when the text cannot be read', async () => {
  const {reader, drawAlongText, getStrokes} = await selectHighlighter();
  jest
    .spyOn(reader.session, 'getTextLayer')
    .mockRejectedValue(new Error('The engine stopped'));

  drawAlongText();
  await waitForPageText();

  expect(getStrokes()).toMatchObject([{width: 14}]);
});

test('highlightRects adds one band per line as a single action', async () => {
  const {ink, getStrokes} = await startAnnotating();

  ink.highlightRects(1, [
    {x: 0.3, y: 0.1, w: 0.5, h: 0.02},
    {x: 0.1, y: 0.13, w: 0.2, h: 0.02},
  ]);

  expect(getStrokes(1)).toMatchObject([
    {tool: 'highlighter', opacity: 0.35, points: [{x: 0.3}, {x: 0.8}]},
    {tool: 'highlighter', opacity: 0.35, points: [{x: 0.1}, {x: 0.3}]},
  ]);
  expect(ink.history.undoStack).toHaveLength(1);
});

test('bands over minute and poster-sized text are valid in a package', async () => {
  const {ink, annotationSet, readStoredSet} = await startAnnotating();

  ink.highlightRects(0, [
    {x: 0.5, y: 0.5, w: 0.000001, h: 0.000001},
    {x: -0.1, y: 0, w: 1.3, h: 1},
  ]);
  await annotationSet.save();

  const storedSet = await readStoredSet();
  expect(storedSet.strokes).toMatchObject([{width: 0.1}, {width: 400}]);
  expect(() => assertAnnotationSet(storedSet)).not.toThrow();
});
