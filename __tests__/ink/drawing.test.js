import {assertAnnotationSet} from '../../src/utils/package/annotation_set';
import {installFakeTimers, startAnnotating} from '../support/ink';

afterEach(() => jest.useRealTimers());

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

describe('palm rejection', () => {
  test.each([
    [399, true],
    [400, false],
  ])('%i ms after pen up, isTouchBlocked is %s', async (delayMs, expected) => {
    const {ink, stylus} = await startAnnotating();
    installFakeTimers();

    stylus.draw([200, 200]);
    jest.advanceTimersByTime(delayMs);

    expect(ink.isTouchBlocked).toBe(expected);
  });

  test('touch stays blocked throughout the next stroke', async () => {
    const {ink, stylus} = await startAnnotating();
    installFakeTimers();

    stylus.draw([200, 200]);
    stylus.press([210, 200]);
    jest.advanceTimersByTime(900);

    expect(ink.isTouchBlocked).toBe(true);
  });

  test('a touch during a stylus stroke has no effect on it', async () => {
    const {stylus, finger, getPosition, getStrokes} = await startAnnotating();

    stylus.press(getPosition(0.2, 0.2));
    finger.draw([600, 600], [650, 650]);
    stylus.move(getPosition(0.3, 0.2));
    stylus.lift();

    expect(getStrokes()).toMatchObject([{points: [{x: 0.2}, {x: 0.3}]}]);
  });

  test('a palm that landed before the stylus leaves no stroke', async () => {
    const {stylus, finger, getPosition, getStrokes} = await startAnnotating();

    finger.press([600, 600]);
    stylus.draw(getPosition(0.2, 0.2));
    finger.lift();

    expect(getStrokes()).toMatchObject([{points: [{x: 0.2}]}]);
  });

  test('a finger stroke does not block touch', async () => {
    const {finger, getStrokes} = await startAnnotating();

    finger.draw([200, 200], [300, 200]);
    finger.draw([200, 300], [300, 300]);

    expect(getStrokes()).toHaveLength(2);
  });
});

describe('holding the pen', () => {
  const WOBBLY_LINE = [
    [0.2, 0.2],
    [0.3, 0.255],
    [0.4, 0.295],
    [0.5, 0.35],
  ];

  async function drawAndHold(coordinates, holdMs = 500) {
    const context = await startAnnotating();
    const [first, ...others] = coordinates.map(([x, y]) =>
      context.getPosition(x, y),
    );
    installFakeTimers();
    context.stylus.press(first);
    context.stylus.move(...others);
    jest.advanceTimersByTime(holdMs);
    return context;
  }

  test('straightens a roughly straight stroke', async () => {
    const {stylus, getStrokes} = await drawAndHold(WOBBLY_LINE);

    stylus.lift();

    expect(getStrokes()[0].points).toMatchObject([
      {x: 0.2, y: 0.2},
      {x: 0.5, y: 0.35},
    ]);
  });

  test('lets the end of the line follow the pen, and level out', async () => {
    const {stylus, getPosition, getStrokes} = await drawAndHold(WOBBLY_LINE);

    stylus.move(getPosition(0.6, 0.3), getPosition(0.8, 0.205));
    stylus.lift();

    expect(getStrokes()[0].points).toMatchObject([
      {x: 0.2, y: 0.2},
      {x: 0.8, y: 0.2},
    ]);
  });

  test('for less than half a second changes nothing', async () => {
    const {stylus, getStrokes} = await drawAndHold(WOBBLY_LINE, 499);

    stylus.lift();

    expect(getStrokes()[0].points).toHaveLength(4);
  });

  test.each([
    [
      'a corner',
      [
        [0.2, 0.2],
        [0.4, 0.2],
        [0.4, 0.4],
      ],
    ],
    [
      'a stroke of letter size',
      [
        [0.2, 0.2],
        [0.21, 0.2005],
        [0.22, 0.2],
      ],
    ],
  ])('leaves %s as drawn', async (_, coordinates) => {
    const {stylus, getStrokes} = await drawAndHold(coordinates);

    stylus.lift();

    expect(getStrokes()[0].points).toHaveLength(3);
  });

  test('is not confused with samples that a busy thread delivers late', async () => {
    const {ink, getStrokes} = await drawAndHold(WOBBLY_LINE);
    const samples = [{x: 700, y: 300, pressure: 0.5, t: Date.now() - 480}];

    ink.handleInput({phase: 'end', toolType: 'stylus', buttons: 0, samples});

    expect(getStrokes()[0].points).toHaveLength(5);
  });
});
