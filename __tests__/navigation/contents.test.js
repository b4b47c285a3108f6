import times from 'lodash/times';
import {createSection, LARGE, layOutPage} from '../support/outline';
import {createPages, openTestReader} from '../support/reader';

const OUTLINE = [
  {title: 'Review', level: 1, pageIndex: 1},
  {title: 'Results', level: 2, pageIndex: 1},
  {title: 'Limits', level: 2, pageIndex: 3},
  {title: 'Plan', level: 1, pageIndex: 6},
];

const TYPED_HEADING_LINES = [
  layOutPage(createSection('Ⅰ. 현황', LARGE)),
  layOutPage(createSection('Ⅱ. 계획', LARGE)),
];

const getTitles = nodes => nodes.map(({title}) => title);

async function openReader(content) {
  const {tablet, reader} = await openTestReader({
    ...createPages(10),
    ...content,
  });
  return {tablet, reader, contents: reader.contents};
}

async function openContents(content = {outline: OUTLINE}) {
  const result = await openReader(content);
  await result.contents.open();
  return result;
}

describe('the source of the entries', () => {
  test('outline paragraphs win over typed headings', async () => {
    const {contents} = await openContents({
      outline: OUTLINE,
      styledLines: TYPED_HEADING_LINES,
    });

    expect(getTitles(contents.nodes)).toEqual([
      'Review',
      'Results',
      'Limits',
      'Plan',
    ]);
  });

  test('typed headings win over a stray outline paragraph', async () => {
    const {contents} = await openContents({
      outline: [OUTLINE[0]],
      styledLines: TYPED_HEADING_LINES,
    });

    expect(getTitles(contents.nodes)).toEqual(['Ⅰ. 현황', 'Ⅱ. 계획']);
  });

  test('outline paragraphs that are running text give no entries', async () => {
    const title = 'This sentence is numbered as an outline paragraph. '.repeat(
      3,
    );

    const {contents} = await openContents({
      outline: OUTLINE.map(entry => ({...entry, title})),
    });

    expect(contents.nodes).toEqual([]);
  });

  test('a PDF outline is shown however short it is', async () => {
    const {contents} = await openContents({
      name: 'Review.pdf',
      outline: [OUTLINE[0]],
    });

    expect(getTitles(contents.nodes)).toEqual(['Review']);
  });
});

describe('the marked entry', () => {
  test.each([
    [0, undefined],
    [1, 'Review'],
    [2, 'Results'],
    [9, 'Plan'],
  ])('on pageIndex %i is %s', async (pageIndex, expectedTitle) => {
    const {reader, contents} = await openContents();

    reader.goToPage(pageIndex);

    expect(contents.markedNode?.title).toBe(expectedTitle);
  });

  test('is the tapped one when several start on its page', async () => {
    const {contents} = await openContents();

    contents.selectNode(contents.nodes[1]);

    expect(contents.markedNode.title).toBe('Results');
  });

  test('is the collapsed entry that hides the current one', async () => {
    const {reader, contents} = await openContents();
    reader.goToPage(3);

    contents.toggleNode(contents.nodes[0]);

    expect(contents.markedNode.title).toBe('Review');
  });

  test('is revealed when the contents open again', async () => {
    const {reader, contents} = await openContents();
    contents.toggleNode(contents.nodes[0]);
    contents.close();
    reader.goToPage(3);

    await contents.open();

    expect(contents.markedNode.title).toBe('Limits');
  });
});

test('a skipped level indents by one step', async () => {
  const outline = [1, 4, 2].map(level => ({
    title: 'Title',
    level,
    pageIndex: 0,
  }));

  const {contents} = await openContents({name: 'Review.pdf', outline});

  expect(contents.nodes.map(({depth}) => depth)).toEqual([0, 1, 1]);
});

test('a long outline starts with two levels visible', async () => {
  const outline = times(300, index => ({
    title: 'Title',
    level: (index % 3) + 1,
    pageIndex: 5,
  }));

  const {contents} = await openContents({name: 'Manual.pdf', outline});

  expect(contents.visibleNodes).toHaveLength(200);
});

test('a failed load is tried again', async () => {
  const {tablet, contents} = await openReader({outline: OUTLINE});
  jest
    .spyOn(tablet.services.engine.methods, 'getOutline')
    .mockRejectedValueOnce(new Error('outline failed'));
  await contents.open();
  expect(contents.errorCode).not.toBeNull();

  await contents.open();

  expect(contents.errorCode).toBeNull();
  expect(contents.nodes).toHaveLength(4);
});
