import {
  BOLD,
  createLine,
  createParagraph,
  createSection,
  createTable,
  LARGE,
  listHeadings,
} from '../support/outline';

test('numbered headings nest by the kind of their number', () => {
  const headings = listHeadings(
    [
      createLine('Ⅰ. 운영 현황', LARGE),
      createSection('1. 장서', BOLD),
      createSection('가. 어린이 도서', BOLD),
    ],
    [createSection('2. 이용자', BOLD), createSection('Ⅱ. 내년 계획', LARGE)],
  );

  expect(headings).toEqual([
    [1, 'Ⅰ. 운영 현황', 0],
    [2, '1. 장서', 0],
    [3, '가. 어린이 도서', 0],
    [2, '2. 이용자', 1],
    [1, 'Ⅱ. 내년 계획', 1],
  ]);
});

test('the cells of a title table form one heading', () => {
  const headings = listHeadings([
    createTable([['1', '추진 배경']]),
    createParagraph(),
    createTable([['2', '추진 일정']]),
  ]);

  expect(headings).toEqual([
    [1, '1 추진 배경', 0],
    [1, '2 추진 일정', 0],
  ]);
});

test('a chapter number joins the title on the next line', () => {
  const headings = listHeadings(
    [createLine('제1장'), createSection('연구의 배경', LARGE)],
    [createLine('제2장'), createSection('조사 결과', LARGE)],
  );

  expect(headings).toEqual([
    [1, '제1장 연구의 배경', 0],
    [1, '제2장 조사 결과', 1],
  ]);
});

test('a heading that the author forgot to make bold stays in its series', () => {
  const headings = listHeadings([
    createSection('1. 목적', BOLD),
    createSection('2. 기간 : 3월부터'),
    createSection('3. 장소', BOLD),
  ]);

  expect(headings).toContainEqual([1, '2. 기간 : 3월부터', 0]);
});

test('short plain numbered lines with text under them are headings', () => {
  const headings = listHeadings([
    createSection('1. 개정 이유'),
    createSection('2. 주요 내용'),
  ]);

  expect(headings).toEqual([
    [1, '1. 개정 이유', 0],
    [1, '2. 주요 내용', 0],
  ]);
});

test('articles are listed by number and caption under their chapter', () => {
  const headings = listHeadings([
    createLine('제1장 총칙'),
    createSection('제1조(목적) 이 규칙은 도서관의 운영을 정한다.'),
    createLine('제2장 이용'),
    createLine('제2조(회원) 주민은 회원이 될 수 있다.'),
    createLine('제3조(대출) 대출 기간은 14일로 한다.'),
  ]);

  expect(headings).toEqual([
    [1, '제1장 총칙', 0],
    [2, '제1조(목적)', 0],
    [1, '제2장 이용', 0],
    [2, '제2조(회원)', 0],
    [2, '제3조(대출)', 0],
  ]);
});

test('a prominent style that recurs marks unnumbered headings', () => {
  const headings = listHeadings(
    createSection('봄철 행사', LARGE),
    createSection('가을철 행사', LARGE),
  );

  expect(headings).toEqual([
    [1, '봄철 행사', 0],
    [1, '가을철 행사', 1],
  ]);
});

test('short emphasized square bullets are headings', () => {
  const headings = listHeadings([
    createSection('□ 추진 배경', BOLD),
    createSection('□ 향후 계획', BOLD),
  ]);

  expect(headings).toEqual([
    [1, '□ 추진 배경', 0],
    [1, '□ 향후 계획', 0],
  ]);
});

test('a floating title precedes the text below it, whatever the engine order', () => {
  const rect = {x: 0.1, y: 0.05, w: 0.3, h: 0.02};

  const headings = listHeadings([
    createSection('1. 장서', BOLD),
    createLine('Ⅰ. 운영 현황', {...LARGE, rect}),
  ]);

  expect(headings).toEqual([
    [1, 'Ⅰ. 운영 현황', 0],
    [2, '1. 장서', 0],
  ]);
});

test('a title on a divider page is listed once', () => {
  const headings = listHeadings(
    [createParagraph(), createLine('Ⅰ. 현황', LARGE)],
    [createSection('Ⅰ. 현 황', LARGE), createSection('Ⅱ. 계획', LARGE)],
  );

  expect(headings).toEqual([
    [1, 'Ⅰ. 현황', 0],
    [1, 'Ⅱ. 계획', 1],
  ]);
});

describe('an attachment', () => {
  test('after the last section is at the top level', () => {
    const headings = listHeadings(createSection('Ⅰ. 현황', LARGE), [
      createTable([['붙임', '행사 일정']]),
      createSection('1. 상반기', BOLD),
    ]);

    expect(headings).toEqual([
      [1, 'Ⅰ. 현황', 0],
      [1, '붙임 행사 일정', 1],
      [2, '1. 상반기', 1],
    ]);
  });

  test('between two sections belongs to the first', () => {
    const headings = listHeadings(
      createSection('Ⅰ. 현황', LARGE),
      createSection('참고 1 해외 사례'),
      createSection('Ⅱ. 계획', LARGE),
    );

    expect(headings[1]).toEqual([2, '참고 1 해외 사례', 1]);
  });

  test('with a bare label takes its title from its table', () => {
    const headings = listHeadings(createSection('Ⅰ. 현황', LARGE), [
      createLine('[별지 제1호서식]'),
      createTable([['회원 가입 신청서'], ['성명']], LARGE),
    ]);

    expect(headings[1]).toEqual([1, '[별지 제1호서식] 회원 가입 신청서', 1]);
  });

  test('that is the whole document is not an entry', () => {
    const headings = listHeadings([
      createLine('[별표 2] 시설 기준'),
      createSection('1. 열람실', BOLD),
      createSection('2. 서고', BOLD),
    ]);

    expect(headings).toEqual([
      [1, '1. 열람실', 0],
      [1, '2. 서고', 0],
    ]);
  });
});
