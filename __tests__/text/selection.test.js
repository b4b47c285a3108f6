import {openTestReader} from '../support/reader';

/** The middle of a character in the fake engine's grid. */
function getPoint(columnIndex, lineIndex = 0) {
  return {
    pageIndex: 0,
    x: 0.11 + columnIndex * 0.02,
    y: 0.11 + lineIndex * 0.03,
  };
}

/** On screen, a character is 19.5 points wide and lines are 41 points apart. */
function dragHandle(selection, edge, columnCount, lineCount) {
  selection.beginDrag(edge, {x: 0, y: 0});
  selection.updateDrag({x: columnCount * 19.5, y: lineCount * 41});
  selection.endDrag();
}

async function selectSecondWord(
  content = {pages: ['one two three\nfour two']},
) {
  const {tablet, reader} = await openTestReader(content);
  await reader.selection.selectWordAt(getPoint(5));
  return {services: tablet.services, reader, selection: reader.selection};
}

test('a long press selects a word', async () => {
  const {selection} = await selectSecondWord();

  expect(selection.text).toBe('two');
});

test('a long press far from text selects nothing', async () => {
  const {selection} = await selectSecondWord();

  await selection.selectWordAt(getPoint(5, 10));

  expect(selection.isActive).toBe(false);
});

test('a tap cancels a long press that is still reading the page', async () => {
  const {selection} = await selectSecondWord();

  const longPress = selection.selectWordAt(getPoint(1));
  selection.clear();
  await longPress;

  expect(selection.isActive).toBe(false);
});

test.each([
  ['extends to the next line', 'end', -3, 1, 'two three\nfour'],
  ['extends backwards', 'start', -7, 0, 'one two'],
  ['may cross the other handle', 'start', 9, 0, 'three'],
  ['never empties the selection', 'end', -3, 0, 'two'],
])(
  'a dragged handle %s',
  async (_, edge, columnCount, lineCount, expectedText) => {
    const {selection} = await selectSecondWord();

    dragHandle(selection, edge, columnCount, lineCount);

    expect(selection.text).toBe(expectedText);
  },
);

test.each([
  ['Plan.pdf', '올해 도서관의 예산안'],
  ['Plan.hwp', '올해 도서관의 예\n산안'],
])(
  'Copy treats a line break in %s as the format does',
  async (name, expectedText) => {
    const pages = ['1) 가 올해 도서관의 예\n산안'];
    const {services, selection} = await selectSecondWord({name, pages});
    const setText = jest.spyOn(services.clipboard, 'setText');
    dragHandle(selection, 'end', 0, 1);

    selection.copyText();

    expect(setText).toHaveBeenCalledWith(expectedText);
  },
);

test('Copy confirms with a toast', async () => {
  const {services, selection} = await selectSecondWord();
  const showMessage = jest.spyOn(services.toast, 'showMessage');

  selection.copyText();

  expect(showMessage).toHaveBeenCalledWith('Copied');
});

test('Highlight adds one highlighter stroke for each line', async () => {
  const {reader, selection} = await selectSecondWord();
  dragHandle(selection, 'end', 0, 1);

  selection.highlightText();

  const tools = reader.annotationSet.getPageStrokes(0).map(({tool}) => tool);
  expect(tools).toEqual(['highlighter', 'highlighter']);
});

test('Search starts at the selected occurrence', async () => {
  const {reader, selection} = await selectSecondWord();
  await selection.selectWordAt(getPoint(6, 1));

  await selection.searchText();

  expect(reader.search).toMatchObject({query: 'two', currentIndex: 1});
});
