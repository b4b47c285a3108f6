import times from 'lodash/times';
import {detectHeadings} from '../../src/utils/outline/detect_headings';
import {
  BOLD,
  createLine,
  createParagraph,
  createSection,
  createTable,
  LARGE,
  listHeadings,
} from '../support/outline';

test('the cover and the printed contents are left out', () => {
  const headings = listHeadings(
    createSection('1. 표지의 제목', LARGE),
    ['Ⅰ. 현황\t1', '1. 장서\t1', 'Ⅱ. 계획 ······ 2'].map(text =>
      createLine(text, LARGE),
    ),
    [createSection('Ⅰ. 현황', LARGE), createSection('Ⅱ. 계획', LARGE)],
  );

  expect(headings).toEqual([
    [1, 'Ⅰ. 현황', 2],
    [1, 'Ⅱ. 계획', 2],
  ]);
});

test('printed contents without page numbers are left out', () => {
  const texts = ['목    차', 'Ⅰ. 현황', '1. 장서', 'Ⅱ. 계획'];

  expect(listHeadings(texts.map(text => createLine(text, LARGE)))).toEqual([]);
});

test('a running header in the body is listed only where it first appears', () => {
  const headings = listHeadings(
    [createLine('Ⅰ. 현황', LARGE), createSection('1. 장서', BOLD)],
    [createLine('Ⅰ. 현황', LARGE), createSection('2. 이용자', BOLD)],
  );

  expect(headings).toEqual([
    [1, 'Ⅰ. 현황', 0],
    [2, '1. 장서', 0],
    [2, '2. 이용자', 1],
  ]);
});

test('text in the page margins is left out', () => {
  const fields = {...BOLD, isPageMargin: true};

  const headings = listHeadings(
    createSection('Ⅰ. 현황', fields),
    createSection('Ⅱ. 계획', fields),
  );

  expect(headings).toEqual([]);
});

test('numbered rows of a table are left out', () => {
  const rows = [
    ['1. 인건비', '300'],
    ['2. 운영비', '120'],
  ];

  expect(listHeadings(createTable(rows, BOLD))).toEqual([]);
});

test('a table that frames the whole document does not hide its headings', () => {
  const table = {id: 'frame', rowCount: 1, columnCount: 1, isNested: false};
  const lines = [
    createLine('1. 시설 기준', BOLD),
    ...times(8, createParagraph),
    createLine('2. 검사 기준', BOLD),
  ];

  const headings = listHeadings(lines.map(line => ({...line, table})));

  expect(headings).toEqual([
    [1, '1. 시설 기준', 0],
    [1, '2. 검사 기준', 0],
  ]);
});

test('list items that follow one another are left out', () => {
  const texts = ['1. 신분증', '2. 사진', '3. 신청서'];

  expect(listHeadings(texts.map(text => createLine(text, BOLD)))).toEqual([]);
});

test.each([
  ['sentences', '1. 회원은 책을 빌릴 수 있다.', '2. 연체하면 대출을 멈춥니다'],
  ['captions', '표 1 연도별 장서', '표 2 연도별 이용자'],
  ['dates', '2027. 3. 2.(화요일)', '2027년 4월 6일'],
  ['round bullets', '○ 추진 배경', '○ 향후 계획'],
])('%s are left out, however they are styled', (_, firstText, secondText) => {
  const headings = listHeadings(
    createSection(firstText, LARGE),
    createSection(secondText, LARGE),
  );

  expect(headings).toEqual([]);
});

test('the list of enclosures that ends a letter is left out', () => {
  const headings = listHeadings(
    [createSection('1. 목적', BOLD), createSection('2. 일정', BOLD)],
    [createLine('붙임 운영 계획서 1부. 끝.')],
  );

  expect(headings).toEqual([
    [1, '1. 목적', 0],
    [1, '2. 일정', 0],
  ]);
});

test('the fields of a form give no contents', () => {
  const headings = listHeadings([
    createLine('[별지 제1호서식]'),
    createSection('1. 신청인', BOLD),
    createSection('2. 신청 강좌', BOLD),
  ]);

  expect(headings).toEqual([]);
});

test('the questions of an exam give no contents', () => {
  const questions = [1, 2].flatMap(number => [
    createLine(`${number}. 이차함수`, BOLD),
    createLine('의 최솟값은? [3점]'),
    createLine('① 1 ② 2 ③ 3 ④ 4 ⑤ 5'),
  ]);

  expect(listHeadings(questions)).toEqual([]);
});

test('pages without text give no contents', () => {
  expect(detectHeadings([[], []])).toEqual([]);
});
