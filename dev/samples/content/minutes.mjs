import {
  createHeading,
  createStatement,
  createTable,
  createTitle,
} from '../blocks.mjs';

const TABLE_FORMAT = {headerFill: '#ECEEF2'};

const createPart = (text, format) => createHeading(text, {size: 19, ...format});

export default [
  createTitle('도서관 운영위원회 회의록'),
  createTable(
    [1, 3, 1, 3],
    [
      '#일시|2027. 1. 5.(화) 14:00|#장소|중앙도서관 3층 회의실',
      '#참석|위원 9명 중 8명|#작성|도서관정책과',
    ],
    TABLE_FORMAT,
  ),
  createPart('Ⅰ. 보고 사항'),
  createHeading('1. 지난해 운영 결과'),
  createStatement(
    '방문자와 대출 권수가 모두 증가',
    '야간 운영을 넓힌 뒤 저녁 시간대의 방문자가 두 배 가까이 증가',
    '전자책은 예약 대기가 길다는 의견이 가장 많이 접수됨',
  ),
  createHeading('2. 거점 도서관 설계 현황'),
  createStatement(
    '주민 참여단의 제안을 설계에 반영',
    '어린이 자료실을 1층으로 옮기고 옥상에 독서 정원을 조성',
    '자전거 보관대를 60대 규모로 확대',
  ),
  createPart('Ⅱ. 심의 사항', {startsPage: true}),
  createHeading('1. 주말 운영 시간 연장'),
  createStatement(
    '토요일 운영을 20시까지 연장하기로 의결',
    '3월부터 석 달 동안 시범 운영한 뒤 이용 현황을 보고 확정',
  ),
  createHeading('2. 장서 구입 예산 배분'),
  createStatement(
    '디지털 자료의 비중을 30%로 높이기로 의결',
    '큰 글자 책과 다국어 그림책의 예산은 줄이지 않음',
  ),
  createPart('Ⅲ. 후속 조치'),
  createTable(
    [4, 2, 2],
    [
      '#조치 내용|#담당|#기한',
      '시범 운영 계획 수립|정책팀|1월 29일',
      '전자책 구독 계약|자료팀|2월 19일',
      '다음 회의 개최|정책팀|4월 6일',
    ],
    TABLE_FORMAT,
  ),
].flat();
