import {
  createParagraph,
  createTable,
  createTitle,
  SANS_FONT,
} from '../blocks.mjs';

const TABLE_FORMAT = {rowHeight: 34, headerFill: '#E3F1EC'};

export default [
  createParagraph('[별지 제1호 서식]', {font: SANS_FONT, size: 10}),
  createTitle('평생학습 강좌 수강 신청서', {spaceBefore: 12}),
  createTable(
    [2, 3, 2, 3],
    [
      '#성    명||#생년월일|',
      '#휴대전화||#전자우편|',
      '#거주 지역||#회원 번호|',
    ],
    TABLE_FORMAT,
  ),
  createTable(
    [1, 4, 3, 2],
    [
      '#선택|#강좌명|#일시|#수강료',
      '□|처음 쓰는 생활 글쓰기|화요일 19:00|무료',
      '□|그림책 읽어 주는 법|수요일 10:00|무료',
      '□|우리 동네 역사 산책|토요일 10:00|20,000원',
    ],
    TABLE_FORMAT,
  ),
  createParagraph(
    '※ 적어 주신 정보는 수강생 관리에만 쓰고 강좌가 끝나면 파기합니다.',
    {size: 10.5},
  ),
  createParagraph('위와 같이 평생학습 강좌의 수강을 신청합니다.', {
    alignment: 'center',
    spaceBefore: 36,
  }),
  createParagraph('2027년      월      일', {
    alignment: 'center',
    spaceBefore: 20,
  }),
  createParagraph('신 청 인                    (서명 또는 인)', {
    alignment: 'right',
    spaceBefore: 20,
  }),
  createTitle('솔내시 중앙도서관장 귀하', {
    size: 16,
    alignment: 'left',
    spaceBefore: 32,
  }),
];
