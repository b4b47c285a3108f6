import {THEMES} from '../../src/theme/themes';
import {getContourColor} from '../../src/utils/ink/contour';
import {getToolOptions} from '../../src/utils/ink/tools';
import {startAnnotating} from '../support/ink';

test('each tool keeps its own preset across a restart', async () => {
  const {tablet, ink} = await startAnnotating();
  ink.tools.selectColor('#16A34A');
  ink.tools.selectTool('highlighter');
  ink.tools.selectWidth(24);

  const {root} = await tablet.restart();

  expect(root.settings.toolPresets).toEqual({
    pen: {color: '#16A34A', width: 1.5},
    pencil: {color: '#6B7280', width: 1.5},
    highlighter: {color: '#FFD400', width: 24},
  });
});

test.each(['pen', 'pencil', 'highlighter'])(
  'the sheet of the %s offers its default colours and width',
  async tool => {
    const {ink} = await startAnnotating();
    ink.tools.selectTool(tool);

    const {colors, widths} = getToolOptions(tool);

    expect(Object.values(colors)).toEqual(
      expect.arrayContaining(ink.tools.recentColors),
    );
    expect(widths).toContain(ink.tools.preset.width);
  },
);

test('switching among the recent colours keeps their order', async () => {
  const {ink} = await startAnnotating();

  ink.tools.selectColor('#1A1A1A');

  expect(ink.tools.recentColors).toEqual(['#1A1A1A', '#2563EB', '#E5342B']);
});

test('a new colour never displaces the one that was just in use', async () => {
  const {ink} = await startAnnotating();
  ink.tools.selectColor('#1A1A1A');

  ink.tools.selectColor('#9333EA');

  expect(ink.tools.recentColors).toEqual(['#1A1A1A', '#E5342B', '#9333EA']);
});

test('toggling the eraser twice returns to the previous tool', async () => {
  const {ink} = await startAnnotating();
  ink.tools.selectTool('pencil');

  ink.tools.toggleEraser();
  const toolAfterFirstToggle = ink.tools.selectedTool;
  ink.tools.toggleEraser();

  expect([toolAfterFirstToggle, ink.tools.selectedTool]).toEqual([
    'eraser',
    'pencil',
  ]);
});

test('choosing a colour leaves the eraser', async () => {
  const {ink} = await startAnnotating();
  ink.tools.selectTool('eraser');

  ink.tools.selectColor('#E5342B');

  expect(ink.tools.selectedTool).toBe('pen');
});

test('a stylus stroke dismisses the finger drawing hint permanently', async () => {
  const {tablet, stylus} = await startAnnotating();

  stylus.draw([200, 200]);

  const {root} = await tablet.restart();
  expect(root.settings.isFingerHintDismissed).toBe(true);
});

test.each([
  ['light', ['#FFFFFF']],
  ['sepia', ['#FFFFFF']],
  ['dark', ['#1A1A1A']],
])('on a %s page, only %j gets a contour', (themeName, expected) => {
  const colors = Object.values(getToolOptions('pen').colors);

  const contouredColors = colors.filter(color =>
    getContourColor({tool: 'pen', color}, THEMES[themeName]),
  );

  expect(contouredColors).toEqual(expected);
});

test('imported ink in short hex notation gets a contour, too', () => {
  expect(getContourColor({tool: 'pen', color: '#00a'}, THEMES.dark)).toBe(
    '#D5D9E0',
  );
});
