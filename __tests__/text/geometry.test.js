import {getMatchRange} from '../../src/utils/search/matcher';
import {getRangeRects, getTextLines} from '../../src/utils/text/geometry';
import {findCaretOffset} from '../../src/utils/text/hit_test';
import {
  getHandles,
  getMenuPosition,
} from '../../src/utils/text/selection_layout';
import {
  convertRectToBox,
  createTextLayer,
  rotateTextLayer,
  searchText,
} from '../support/text';

const PAGE_SIZE = {width: 1000, height: 1000};

function getLineTexts(textLayer) {
  return getTextLines(textLayer).map(({start, end}) =>
    textLayer.text.slice(start, end),
  );
}

test('a wrap starts a line although the text has no break', () => {
  const textLayer = createTextLayer(
    ['올해 예', 1000, 1000],
    ['산안', 1000, 1300],
  );

  expect(getLineTexts(textLayer)).toEqual(['올해 예', '산안']);
});

test('adjacent table cells are separate lines', () => {
  const textLayer = createTextLayer(
    ['성명\n', 1000, 1000],
    ['주소', 1500, 1000],
  );

  expect(getLineTexts(textLayer)).toEqual(['성명', '주소']);
});

test('a line does not cross the gap between two columns', () => {
  const textLayer = createTextLayer(
    ['left ', 1000, 1000],
    ['right', 5200, 1000],
  );

  expect(getLineTexts(textLayer)).toEqual(['left', 'right']);
});

test('a superscript stays in its line', () => {
  const textLayer = createTextLayer(
    ['x', 1000, 1000],
    ['2', 1200, 920],
    ['+1', 1400, 1000],
  );

  expect(getLineTexts(textLayer)).toEqual(['x2+1']);
});

test('a lone bullet above a line is not vertical text', () => {
  const textLayer = createTextLayer(['-', 1000, 1000], ['https', 1000, 1300]);

  expect(getLineTexts(textLayer)).toEqual(['-', 'https']);
});

test('a page of whitespace has no lines', () => {
  expect(getTextLines(createTextLayer(['  \n ', 1000, 1000]))).toEqual([]);
});

test.each([
  [0, 'right'],
  [1, 'down'],
  [2, 'left'],
  [3, 'up'],
])('after %i quarter turns the lines run %s', (turnCount, direction) => {
  const textLayer = createTextLayer(
    ['one two', 1000, 1000],
    ['three', 1000, 1300],
  );

  const lines = getTextLines(rotateTextLayer(textLayer, turnCount));

  expect(lines).toMatchObject([
    {start: 0, end: 7, direction},
    {start: 7, end: 12, direction},
  ]);
});

test('a match that wraps has two rectangles', () => {
  const textLayer = createTextLayer(
    ['올해 예\n', 1000, 1000],
    ['산안', 1000, 1300],
  );
  const {start, end} = getMatchRange(searchText(textLayer.text, '예산')[0]);

  const rects = getRangeRects(textLayer, start, end);

  expect(rects.map(convertRectToBox)).toEqual([
    [1600, 1000, 200, 200],
    [1000, 1300, 200, 200],
  ]);
});

test('a word on a rotated page has one vertical rectangle', () => {
  const textLayer = rotateTextLayer(
    createTextLayer(['one two', 1000, 1000]),
    1,
  );

  const rects = getRangeRects(textLayer, 4, 7);

  expect(rects.map(convertRectToBox)).toEqual([[8800, 1800, 200, 600]]);
});

test.each([
  [0, {x: 0.135, y: 0.11}],
  [1, {x: 0.89, y: 0.135}],
  [2, {x: 0.865, y: 0.89}],
  [3, {x: 0.11, y: 0.865}],
])(
  'after %i quarter turns a caret follows the glyph whose middle it passed',
  (turnCount, point) => {
    const textLayer = rotateTextLayer(
      createTextLayer(['abcd', 1000, 1000]),
      turnCount,
    );

    expect(findCaretOffset(textLayer, point, PAGE_SIZE)).toBe(2);
  },
);

test('a caret beyond a short line is at the end of that line', () => {
  const textLayer = createTextLayer(
    ['a long line', 1000, 1000],
    ['end', 1000, 1300],
  );

  expect(findCaretOffset(textLayer, {x: 0.3, y: 0.14}, PAGE_SIZE)).toBe(14);
});

test('a caret never splits a surrogate pair', () => {
  const textLayer = createTextLayer(['a😀b', 1000, 1000]);

  expect(findCaretOffset(textLayer, {x: 0.14, y: 0.11}, PAGE_SIZE)).toBe(3);
});

test.each([
  ['right', false, {x: 100, y: 94}, {x: 300, y: 306}],
  ['down', true, {x: 306, y: 100}, {x: 94, y: 300}],
])(
  'the knobs of a line that runs %s are at its opposite corners',
  (direction, isVertical, startKnob, endKnob) => {
    const line = {
      rect: {x: 0.1, y: 0.1, w: 0.2, h: 0.2},
      direction,
      isVertical,
    };

    const handles = getHandles([line], PAGE_SIZE);

    expect(handles.map(({knob}) => knob)).toEqual([startKnob, endKnob]);
  },
);

test.each([
  ['above a selection', {x: 450, y: 500, height: 20}, {left: 350, top: 428}],
  ['below one at the top', {x: 450, y: 80, height: 20}, {left: 350, top: 128}],
  ['inside the left edge', {x: 0, y: 500, height: 20}, {left: 8, top: 428}],
  [
    'within a very tall one',
    {x: 450, y: -50, height: 2000},
    {left: 350, top: 884},
  ],
])('the menu is placed %s', (_, frame, expectedPosition) => {
  const menuSize = {width: 300, height: 44};

  const position = getMenuPosition({...frame, width: 100}, menuSize, PAGE_SIZE);

  expect(position).toEqual(expectedPosition);
});
