import {startAnnotating} from '../support/ink';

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
