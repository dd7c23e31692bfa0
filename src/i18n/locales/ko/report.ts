import type { report as english } from '../en/report';

export const report: typeof english = {
  period: '기간',
  dayCount_one: '{{count}}일',
  dayCount_other: '{{count, number}}일',
  preset: {
    twoWeeks: '14일',
    month: '30일',
    threeMonths: '90일',
    all: '전체',
    custom: '직접 선택',
  },
  end: { first: '시작일', last: '종료일' },
  fault: {
    backwards: '시작일이 종료일보다 늦어요. 날짜를 바꿔 주세요.',
    tooManyYears: 'PDF에는 {{limit}}년까지 담을 수 있어요. 시작일을 더 최근으로 골라 주세요.',
  },
  contents: 'PDF에 담기는 내용',
  format: '영문 · {{paper}}',
  movementCount_one: '배변 {{count}}회',
  movementCount_other: '배변 {{count, number}}회',
  mealCount_one: '식사 {{count}}회',
  mealCount_other: '식사 {{count, number}}회',
  outline: '요약 한 장 뒤에 모든 기록이 날짜순으로 이어져요. 메모와 장소는 적은 그대로 실려요.',
  include: '함께 넣기',
  photos: { meal: '식사 사진', movement: '배변 사진' },
  photoCount_one: '{{count}}장',
  photoCount_other: '{{count, number}}장',
  privacy: 'PDF는 이 휴대폰에서 만들고, 직접 보낸 곳에만 전달돼요.',
  emptyDiary: {
    title: '아직 PDF에 담을 기록이 없어요',
    hint: '식사와 배변을 며칠 기록한 뒤 다시 열어 주세요.',
  },
  emptyPeriod: {
    title: '이 기간에는 기록이 없어요',
    hint: 'PDF를 만들려면 다른 날짜를 골라 주세요.',
    action: '전체 기간 선택',
  },
  make: 'PDF 만들기',
  share: 'PDF 공유',
  addingPhoto: '사진 넣는 중 {{number, number}}/{{total, number}}',
  gathering: '기록 모으는 중',
  layingOut: '페이지 만드는 중',
  missingPhotos_one: '사진 {{count}}장을 읽지 못했어요. PDF에는 그 자리를 표시해 두었어요.',
  missingPhotos_other:
    '사진 {{count, number}}장을 읽지 못했어요. PDF에는 그 자리를 표시해 두었어요.',
  problem: {
    tooManyPhotos:
      'PDF에는 사진을 {{limit, number}}장까지 넣을 수 있어요. 기간을 줄이거나 사진을 빼 주세요.',
    tooLong: 'PDF 하나에 담기에는 기록이 너무 많아요. 기간을 줄여 주세요.',
    noSpace: '휴대폰 저장 공간이 부족해요. 공간을 비운 뒤 다시 시도해 주세요.',
    timedOut:
      '시간이 너무 오래 걸려 멈췄어요. 기간을 줄이거나 사진을 빼고, 앱을 켜 둔 채 다시 시도해 주세요.',
    failed: 'PDF를 만들지 못했어요. 다시 시도하거나 기간을 줄여 주세요.',
    notShared: '공유 화면을 열지 못했어요. 다시 시도해 주세요.',
  },
};
