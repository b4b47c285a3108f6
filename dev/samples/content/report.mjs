import {
  createHeading,
  createParagraph,
  createStatement,
  createTable,
  createTitle,
  NAVY,
  SANS_FONT,
} from '../blocks.mjs';

const createChapter = text =>
  createHeading(text, {
    outlineLevel: 1,
    size: 22,
    color: NAVY,
    spaceBefore: 0,
    startsPage: true,
  });

const createSection = (text, format) =>
  createHeading(text, {outlineLevel: 2, color: NAVY, ...format});

export default [
  createParagraph('솔내시 업무보고', {font: SANS_FONT, size: 11}),
  createParagraph('걸어서 10분, 누구에게나 열린 도서관', {
    font: SANS_FONT,
    size: 15,
    color: NAVY,
    alignment: 'center',
    spaceBefore: 110,
  }),
  createTable([1], ['#2027년 공공도서관 업무계획'], {
    size: 30,
    color: '#FFFFFF',
    headerFill: NAVY,
    rowHeight: 104,
  }),
  createTitle('2027. 1.', {size: 17, isBold: false, spaceBefore: 110}),
  createTitle('솔내시 도서관정책과', {size: 21, spaceBefore: 150}),

  createChapter('2026년 평가'),
  createSection('주요 성과'),
  createStatement(
    '생활권 도서관 확충으로 시민의 이용 기회 확대',
    '강변도서관과 작은도서관 세 곳이 문을 열어, 걸어서 10분 안에 도서관에 닿는 시민의 비율이 64%에서 73%로 상승',
    '평일 야간 운영을 모든 분관으로 넓혀 직장인의 방문이 크게 증가',
  ),
  createStatement(
    '함께 읽는 독서 문화의 확산',
    '독서 동아리 142개가 활동하고, 올해의 책 토론에 시민 8천여 명이 참여',
    '동네 서점에서 새 책을 바로 빌리는 서비스로 지역 상권과 상생',
  ),
  createTable(
    [3, 2, 2, 2],
    [
      '#구분|#2025년|#2026년|#증감',
      '연간 방문자|182만 명|214만 명|17.6%',
      '대출 권수|246만 권|271만 권|10.2%',
      '전자책 이용|31만 건|44만 건|41.9%',
      '이용자 만족도|84.1점|88.6점|4.5점',
    ],
  ),
  createParagraph('※ 만족도는 이용자 2,400명을 대상으로 한 설문 결과', {
    size: 10.5,
  }),

  createSection('한계와 과제', {startsPage: true}),
  createStatement(
    '지역 사이의 서비스 격차 해소 필요',
    '북부 생활권은 인구에 비해 열람석이 부족하고, 도서관까지 가는 대중교통이 드물어 어르신과 어린이의 이용이 저조',
    '준공 20년이 지난 시설 네 곳은 냉난방과 이동 편의 시설의 개선이 시급',
  ),
  createStatement(
    '달라진 정보 이용 방식에 대응 필요',
    '전자책 예약 대기가 평균 19일에 이르러 디지털 장서의 확충이 요구됨',
    '스마트 기기에 익숙하지 않은 시민을 돕는 상시 교육이 부족',
  ),
  createStatement(
    '전문 인력의 안정적 확보 필요',
    '운영 시간은 늘었으나 사서 한 명이 맡는 인구는 9,200명으로 제자리',
    '향토 자료를 정리하고 보존할 전담 인력이 없어 수집이 지연',
  ),

  createChapter('2027년 정책 방향'),
  createSection('정책 환경'),
  createStatement(
    '머무르고 배우는 공간에 대한 수요 증가',
    '1인 가구와 은퇴 세대가 늘면서 집 가까운 배움터를 찾는 시민이 증가',
    '믿을 만한 정보를 가려내는 문해력(文解力)이 기본 역량으로 부각',
  ),
  createSection('비전과 목표'),
  createTable(
    [1, 4],
    [
      '#비전|걸어서 10분, 누구에게나 열린 도서관',
      '#공간|생활권마다 도서관을 두고 오래된 시설을 개선',
      '#장서|종이책과 디지털 자료를 고르게 확충',
      '#사람|생애 주기에 맞춘 독서 프로그램을 운영',
    ],
    {rowHeight: 34},
  ),
  createTable(
    [3, 2, 2],
    [
      '#성과 지표|#2026년|#2027년 목표',
      '도보 10분 접근 인구|73%|80%',
      '시민 1인당 장서|2.4권|2.7권',
      '전자책 대기 기간|19일|7일',
    ],
  ),

  createChapter('주요 추진 과제'),
  createSection('생활권 도서관 확충'),
  createStatement(
    '북부 생활권 거점 도서관 건립',
    '연면적 4,200㎡, 지상 4층 규모로 3월에 착공하여 다음 해 가을에 개관',
    '설계 단계부터 주민 참여단을 운영하여 공간 구성에 의견을 반영',
  ),
  createStatement(
    '오래된 도서관의 공간 개선',
    '칸막이 열람실을 개방형 서재로 바꾸고 승강기와 경사로를 설치',
    '공사 기간에는 가까운 주민센터에 임시 대출 창구를 운영',
  ),
  createTable(
    [2, 4, 2],
    [
      '#대상|#주요 내용|#완료',
      '중앙도서관|개방형 서재, 청소년 창작실|6월',
      '느티도서관|어린이 자료실 확장|8월',
      '샘골도서관|승강기 설치, 단열 보강|11월',
    ],
  ),

  createSection('디지털 서비스 강화', {startsPage: true}),
  createStatement(
    '기다리지 않고 읽는 전자 도서관',
    '전자책과 오디오북 1만 2천 종을 추가하고, 예약이 몰리는 책은 구독 방식으로 제공하여 대기 기간을 단축',
    '회원증 하나로 시내 모든 도서관과 대학 도서관을 이용하도록 연계',
  ),
  createStatement(
    '우리 동네 기록 저장소 구축',
    '옛 사진, 지도, 구술 자료 5천 점을 디지털 자료로 만들어 공개',
    '시민 기록가 40명을 길러 마을의 오늘을 꾸준히 기록',
  ),
  createStatement(
    '디지털 배움터 상시 운영',
    '무인 단말기와 모바일 민원 이용법을 일대일로 안내',
    '청소년을 위한 정보 검증 수업을 학교와 함께 개발',
  ),

  createSection('생애 주기별 독서 지원', {startsPage: true}),
  createStatement(
    '태어나서 노년까지 이어지는 독서 경험',
    '나이와 생활 방식에 맞는 프로그램을 모든 분관에서 같은 수준으로 제공',
    '도서관에 오기 어려운 시민에게는 책을 집까지 무료로 배달',
  ),
  createTable(
    [2, 5, 2],
    [
      '#대상|#프로그램|#인원',
      '영유아|첫 그림책 꾸러미|3,000명',
      '어린이|방학 독서 교실|1,800명',
      '청소년|진로 작가와의 만남|1,200명',
      '성인|퇴근길 인문학|2,500명',
      '어르신|큰 글자 책 낭독 모임|900명',
    ],
    {rowHeight: 32},
  ),

  createChapter('예산과 인력'),
  createSection('예산 편성'),
  createStatement(
    '총예산은 186억 원으로 전년보다 12% 증가',
    '늘어난 예산은 거점 도서관 건립과 디지털 장서에 우선 배정',
  ),
  createTable(
    [3, 2, 2],
    [
      '#분야|#2026년|#2027년',
      '시설 확충|58억 원|69억 원',
      '장서 구입|27억 원|33억 원',
      '독서 진흥|14억 원|16억 원',
      '운영 경비|67억 원|68억 원',
      '#합계|#166억 원|#186억 원',
    ],
  ),
  createSection('인력 운영'),
  createStatement(
    '사서 14명을 새로 채용',
    '야간 운영 분관에 먼저 배치하고, 향토 자료 전담 사서 두 명을 지정',
  ),

  createChapter('추진 일정'),
  createSection('분기별 일정'),
  createTable(
    [1, 3, 2],
    [
      '#시기|#추진 내용|#담당',
      '1분기|거점 도서관 착공, 사서 채용|시설팀',
      '2분기|중앙도서관 재개관, 전자책 확충|자료팀',
      '3분기|기록 저장소 공개, 독서 교실|정보팀',
      '4분기|책 축제 개최, 만족도 조사|정책팀',
    ],
    {rowHeight: 40},
  ),
  createStatement(
    '일정은 매월 점검하여 누리집에 공개',
    '한 달 넘게 늦어지는 과제는 원인과 대책을 운영위원회에 보고',
  ),

  createChapter('기대 효과'),
  createSection('달라지는 모습'),
  createStatement(
    '집 가까이에서 누리는 도서관',
    '시민 열 명 가운데 여덟 명이 걸어서 도서관을 이용',
    '유아차와 휠체어가 모든 층을 불편 없이 이동',
  ),
  createStatement(
    '언제 어디서나 이어지는 독서',
    '읽고 싶은 전자책을 일주일 안에 대출',
    '우리 동네의 옛 기록을 누구나 찾아보고 수업에 활용',
  ),
  createSection('성과 관리'),
  createStatement(
    '시민 평가단이 반기마다 성과를 점검',
    '평가 결과는 다음 해 업무계획에 반영',
  ),
].flat();
