import type { foods as english } from '../en/foods';

export const foods: typeof english = {
  all: '모든 음식',
  order: { label: '정렬', frequency: '자주 먹은 순', name: '이름순' },
  group: { recent: '최근 기록한 {{days}}일', earlier: '그 이전', whole: '전체 기록' },
  foodCount_one: '{{count}}가지',
  foodCount_other: '{{count}}가지',
  mealCount_one: '{{count}}번',
  mealCount_other: '{{count}}번',
  recentMealCount_one: '최근 {{count}}번, 전체 {{total}}번',
  recentMealCount_other: '최근 {{count}}번, 전체 {{total}}번',
  hidden: '숨김',
  later: '{{span}} 후',
  everyMeal: '이 음식이 든 식사',
  search: '음식 검색',
  clearSearch: '검색어 지우기',
  noMatch: {
    title: '“{{query}}” 검색 결과가 없어요',
    hint: '더 짧게 적거나 다른 이름으로 찾아보세요.',
  },
  empty: { title: '아직 음식이 없어요', hint: '식사를 기록하면 먹은 음식이 여기에 모여요.' },
  missing: {
    pageTitle: '음식',
    title: '기록에 없는 음식이에요',
    hint: '이 음식이 든 식사가 없거나 다른 음식과 합쳐졌어요.',
  },
  menu: {
    open: '음식 관리',
    rename: '이름 바꾸기',
    renameDetail: '식사에 적은 글은 그대로예요',
    renameTitle: '모든 식사에서 이름 바꾸기',
    merge: '다른 음식과 합치기',
    mergeDetail: '같은 음식을 다른 이름으로 적었을 때',
    hide: '자주 먹은 음식에서 숨기기',
    hideDetail: '음식 지도에는 계속 반영돼요',
    favourite: '즐겨 마시는 음료',
    favouriteDetail: '음료 위젯에서 한 번에 기록해요',
  },
  aliases: {
    title: '다른 이름',
    note: '식사에 이렇게 적어도 {{name}} 기록이 돼요.',
    forget: '다른 이름 {{alias}} 지우기',
    question: {
      title: '“{{alias}}” 이름을 지울까요?',
      message: '앞으로는 별개의 음식으로 기록돼요. 지난 식사의 “{{name}}” 기록은 그대로예요.',
      confirm: '지우기',
      cancel: '취소',
    },
  },
  merge: {
    title: '“{{name}}” 합치기',
    subtitle: '남길 이름을 골라 주세요',
    noOther: '아직 합칠 다른 음식이 없어요',
    question: {
      title: '“{{from}}” 기록을 “{{into}}” 기록에 합칠까요?',
      message:
        '두 음식이 모두 기록에 있어요. 합치면 지난 식사도, 앞으로 적는 “{{from}}”도 “{{into}}” 기록이 돼요. 되돌릴 수 없어요.',
      confirm: '합치기',
      cancel: '취소',
    },
  },
};
