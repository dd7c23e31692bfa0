import type { suggestions as english } from '../en/suggestions';

export const suggestions: typeof english = {
  title: '추천',
  inSlot: {
    breakfast: '아침에 자주 먹은 음식',
    lunch: '점심에 자주 먹은 음식',
    dinner: '저녁에 자주 먹은 음식',
    snack: '간식으로 자주 먹은 음식',
  },
  more: '더 드신 게 있나요?',
  completions: '기록한 적 있는 음식',
  corrections: '혹시 이 음식인가요?',
  add: '{{name}} 추가',
  complete: '{{name}} 자동 완성',
  correct: '{{typed}} 대신 {{name}} 쓰기',
  noneYet: '자주 먹는 음식이 여기에 나와요',
  none: '더 보여 드릴 음식이 없어요',
  again: {
    title: '다시 기록',
    times_one: '{{count}}번',
    times_other: '{{count}}번',
    fill: '{{text}} 불러오기',
    log: '기록',
    logLabel: '{{text}} 바로 기록',
  },
};
