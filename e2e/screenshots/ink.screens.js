import times from 'lodash/times';
import {
  drawStroke,
  failAnnotationWrites,
  pressPen,
  selectTool,
  startAnnotating,
  toWindowPoints,
} from '../support/ink';
import {goToPage} from '../support/reader';
import {captureState} from './capture_state';

const PAGE_INDEX = 2;

/** The strokes of 검토 on a grid of 10 x 10 for each syllable. */
const HANDWRITING = [
  [
    [0, 1],
    [2, 0.8],
    [4.2, 0.6],
    [3.2, 3],
    [0.2, 5],
  ],
  [
    [5, 2.8],
    [7.6, 2.5],
  ],
  [
    [7.8, -0.4],
    [8, 2.5],
    [7.9, 5.2],
  ],
  [
    [2.8, 6.5],
    [3, 8.2],
    [3.2, 10],
  ],
  [
    [3, 6.6],
    [5.5, 6.4],
    [8, 6.2],
    [7.9, 8],
    [7.6, 9.8],
  ],
  [
    [3.2, 9.8],
    [7.8, 9.6],
  ],
  [
    [12.5, 0.8],
    [18, 0.4],
  ],
  [
    [12.8, 3.2],
    [17.6, 2.9],
  ],
  [
    [12.4, 0.9],
    [12.3, 3.4],
    [12.5, 5.8],
    [15.4, 5.7],
    [18.3, 5.4],
  ],
  [
    [15.2, 6.2],
    [15.1, 8.8],
  ],
  [
    [10.6, 9.2],
    [15, 8.9],
    [20.2, 8.8],
  ],
];

function createCurve(getPoint) {
  return times(61, index => getPoint(index / 60));
}

function selectColor(app, color) {
  return app.page.evaluate(
    value => window.galpi.root.reader.ink.tools.selectColor(value),
    color,
  );
}

async function writeNote(app, left, top) {
  for (const points of HANDWRITING) {
    await drawStroke(
      app,
      PAGE_INDEX,
      points.map(([x, y], index) => [
        left + x * 0.0034,
        top + y * 0.0024,
        0.9 - index * 0.18,
      ]),
    );
  }
}

async function openReport({app}) {
  await app.openSample('report');
  await goToPage(app, PAGE_INDEX + 1);
}

async function openToolbar({app}) {
  await openReport({app});
  await startAnnotating(app);
}

async function annotateReport({app}) {
  await openReport({app});
  // In a narrow window, a toolbar at the top would cover these strokes.
  await app.updateSettings({toolbarEdge: 'bottom'});
  await startAnnotating(app);
  await selectColor(app, '#1A1A1A');
  await writeNote(app, 0.7, 0.11);
  await selectColor(app, '#E5342B');
  await drawStroke(
    app,
    PAGE_INDEX,
    createCurve(progress => [
      0.205 + (0.12 + 0.01 * progress) * Math.cos(7 * progress - 2.4),
      0.1 + (0.018 + 0.004 * progress) * Math.sin(7 * progress - 2.4),
    ]),
  );
  await selectTool(app, 'pencil');
  await writeNote(app, 0.8, 0.11);
  await selectTool(app, 'highlighter');
  await drawStroke(
    app,
    PAGE_INDEX,
    createCurve(progress => [
      0.3 + 0.4 * progress,
      0.205 + 0.002 * Math.sin(9 * progress),
    ]),
  );
  await selectTool(app, 'pen');
  await selectColor(app, '#2563EB');
  await drawStroke(
    app,
    PAGE_INDEX,
    createCurve(progress => [
      0.45 + 0.25 * progress,
      0.274 + 0.002 * Math.sin(44 * progress),
    ]),
  );
  await app.updateSettings({toolbarEdge: 'top'});
}

const MAIN_SCREEN = {isMainScreen: true};

captureState('ink-pen', annotateReport, MAIN_SCREEN);

captureState('ink-eraser', async ({app, page}) => {
  await annotateReport({app});
  await selectTool(app, 'eraser');
  const [point] = await toWindowPoints(app, PAGE_INDEX, [[0.66, 0.125]]);
  await pressPen(page, point);
});

captureState(
  'ink-first-use',
  async ({app}) => {
    await openReport({app});
    await app.getButton('reader.annotate').click();
  },
  MAIN_SCREEN,
);

captureState('ink-toolbar-bottom', async ({app}) => {
  await openToolbar({app});
  await app.updateSettings({toolbarEdge: 'bottom'});
});

captureState('ink-pen-sheet', async ({app}) => {
  await openToolbar({app});
  await selectTool(app, 'pen');
});

captureState('ink-pencil-sheet', async ({app}) => {
  await openToolbar({app});
  await selectTool(app, 'pencil');
  await selectTool(app, 'pencil');
});

captureState(
  'ink-highlighter-sheet',
  async ({app}) => {
    await openToolbar({app});
    await selectTool(app, 'highlighter');
    await selectTool(app, 'highlighter');
  },
  MAIN_SCREEN,
);

captureState('ink-save-failed', async ({app}) => {
  await openToolbar({app});
  await failAnnotationWrites(app);
  await writeNote(app, 0.8, 0.3);
  await app.getText('ink.saveFailed.title').waitFor();
});
