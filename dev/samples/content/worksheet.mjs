import {
  createEquation,
  createParagraph,
  createTable,
  createTitle,
} from '../blocks.mjs';

const CHOICE_MARKS = ['①', '②', '③', '④', '⑤'];

/** The space before a question is for the working of the previous one. */
function createProblem(question, script, choices, format) {
  const choiceLine = choices
    .map((choice, index) => `${CHOICE_MARKS[index]} ${choice}`)
    .join('          ');
  return [
    createParagraph(question, {hangingIndent: 16, spaceBefore: 84, ...format}),
    createEquation(script),
    createParagraph(choiceLine, {marginLeft: 16}),
  ];
}

export default [
  createTitle('이차함수 단원 학습지'),
  createTable([1, 2, 1, 1, 1, 2], ['#학년|중학교 3학년|#반||#이름|'], {
    headerFill: '#FDEBD9',
  }),
  createProblem(
    '1. 다음 이차함수의 최솟값은? [3점]',
    'y = x^2 - 4x + 7',
    [1, 2, 3, 4, 5],
    {spaceBefore: 16},
  ),
  createProblem(
    '2. 다음 이차함수의 그래프가 y축과 만나는 점의 y좌표는? [3점]',
    'y = {1} over {2} (x + 2)^2 + 4',
    [2, 4, 6, 8, 10],
  ),
  createProblem(
    '3. 다음 이차방정식의 두 근의 합은? [3점]',
    '2x^2 - 10x + 3 = 0',
    [1, 3, 5, 7, 9],
  ),
  createProblem(
    '4. 다음 이차함수의 그래프가 x축에 접할 때, 상수 k의 값은? [4점]',
    'y = x^2 + 6x + k',
    [3, 6, 9, 12, 15],
    {startsPage: true, spaceBefore: 0},
  ),
  createProblem(
    '5. 위로 던진 공의 t초 후 높이가 다음과 같을 때, 최고 높이는? [4점]',
    'h = -5t^2 + 20t',
    [10, 15, 20, 25, 30],
  ),
  createProblem(
    '6. 다음 이차방정식의 두 근의 곱은? [4점]',
    '(x - sqrt {5})^2 = 1',
    [1, 2, 3, 4, 5],
  ),
].flat();
