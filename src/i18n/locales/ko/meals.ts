import type { meals as english } from '../en/meals';

export const meals: typeof english = {
  empty: {
    title: '아직 식사 기록이 없어요. 첫 끼를 남겨 보세요',
    hint: '“김밥이랑 라면, 아메리카노 한 잔”처럼 말하듯이 적으면 돼요.',
    action: '식사 기록하기',
    private: '기록은 이 휴대폰에만 남아요',
    privateDetail: '계정, 광고, 이용 정보 수집이 없어요.',
    backup: '백업은 직접 해 주세요',
    backupDetail: '클라우드에 사본이 없으니 가끔 설정에서 백업해 두세요.',
    timing: '원인이 아니라 시간 순서를 보여 줘요',
    timingDetail: '걱정되는 증상은 의사와 상담하세요.',
  },
  frequent: { title: '자주 먹은 음식', period: '최근 기록한 {{days}}일' },
  search: {
    label: '음식, 식사 검색',
    foods: '음식',
    meals: '식사',
    showAll: '{{total}}가지 모두 보기',
    nothing: '“{{query}}” 검색 결과가 없어요',
    logIt: '식사로 기록하기',
  },
  noFoods: '기록된 음식 없음',
  toDescribe_one: '설명이 필요한 식사 {{count}}건',
  toDescribe_other: '설명이 필요한 식사 {{count}}건',
  toDescribeDetail: '무엇을 먹었는지 적어야 분석에 반영돼요',
};
