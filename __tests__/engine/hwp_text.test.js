import {groupParagraphs} from '../../modules/page-renderer/engine/hwp/paragraphs';
import {
  createTextLayer,
  getPageText,
} from '../../modules/page-renderer/engine/hwp/text_layer';

/** A run of 10 px characters, by default at the start of the first paragraph. */
function createRun(text, fields) {
  const charX = [...text, ''].map((_, index) => index * 10);
  const box = {x: 0, y: 0, w: charX.at(-1), h: 10};
  return {
    text,
    charX,
    ...box,
    fontSize: 10,
    paraIdx: 0,
    charStart: 0,
    ...fields,
  };
}

const GENERATED = {paraIdx: undefined, charStart: undefined};

const readText = (...runs) => getPageText(groupParagraphs(runs));

test('a wrapped line adds no character', () => {
  expect(
    readText(createRun('예'), createRun('산안', {y: 16, charStart: 1})),
  ).toBe('예산안');
});

test('a typed line break is kept', () => {
  expect(
    readText(createRun('성명'), createRun('주소', {y: 16, charStart: 3})),
  ).toBe('성명\n주소');
});

test('cells of one row are separate paragraphs', () => {
  const text = readText(
    createRun('성명', {cellPath: [{cellIndex: 0}]}),
    createRun('주소', {x: 30, cellPath: [{cellIndex: 1}]}),
  );

  expect(text).toBe('성명\n주소');
});

test('a generated number belongs to the paragraph after it', () => {
  const text = readText(
    createRun('머리말'),
    createRun('1. ', {y: 16, ...GENERATED}),
    createRun('개요', {x: 30, y: 16, paraIdx: 1}),
  );

  expect(text).toBe('머리말\n1. 개요');
});

test('a paragraph with only an object placeholder is left out', () => {
  expect(
    readText(createRun('\ufffc'), createRun('본문', {y: 16, paraIdx: 1})),
  ).toBe('본문');
});

test('a text layer has a box for each UTF-16 unit, and zeros for a separator', () => {
  const paragraphs = groupParagraphs([
    createRun('𠀀', {y: 10}),
    createRun('가', {x: 20, y: 30, paraIdx: 1}),
  ]);

  const {boxes} = createTextLayer(
    paragraphs,
    {width: 100, height: 100},
    run => run.y + 10,
  );

  expect(boxes).toEqual(
    [
      [0, 1080, 1000, 1120],
      [0, 1080, 1000, 1120],
      [0, 0, 0, 0],
      [2000, 3080, 1000, 1120],
    ].flat(),
  );
});
