import {MarkerKind, parseMarker} from '../../src/utils/outline/markers';

test.each([
  ['제 3 장 운영', 'CHAPTER', 3],
  ['제Ⅱ장', 'CHAPTER', 2],
  ['제12조의2(대출) 회원은', 'ARTICLE', 12],
  ['Ⅳ. 일정', 'ROMAN', 4],
  ['III 일정', 'ROMAN', 3],
  ['7 일정', 'NUMBER', 7],
  ['２． 일정', 'NUMBER', 2],
  ['2.3. 일정', 'TWO_NUMBERS', 3],
  ['2-3 일정', 'TWO_NUMBERS', 3],
  ['다. 일정', 'HANGUL', 3],
  ['⑤ 일정', 'CIRCLED_NUMBER', 5],
  ['\u{F02B2} 일정', 'SQUARED_NUMBER', 2],
  ['\u{F02BA}\u{F02C4} 일정', 'SQUARED_NUMBER', 11],
  ['붙 임 2 일정표', 'ATTACHMENT', null],
  ['[별표 1의2] 요금', 'ATTACHMENT', null],
  ['■ 도서관 규칙 [별지 제4호서식]', 'FORM', null],
  ['□ 일정', 'SQUARE_BULLET', null],
  ['ㅇ 일정', 'BULLET', null],
])('"%s" starts with a %s marker', (text, kindName, ordinal) => {
  expect(parseMarker(text)).toMatchObject({
    kind: MarkerKind[kindName],
    ordinal,
  });
});

test.each([
  '2027년 계획',
  '3.5억 원',
  '참고로 말하면',
  '제3장에 따라',
  'I think so',
])('"%s" has no marker', text => {
  expect(parseMarker(text)).toBeNull();
});
