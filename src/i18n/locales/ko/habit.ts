import type { habit as english } from '../en/habit';

export const habit: typeof english = {
  range: { label: '기간', days: '{{days}}일', all: '전체' },
  view: { label: '차트 종류', line: '추이', ring: '비율' },
  daysLogged_one: '{{count, number}}일 중 {{logged, number}}일 기록',
  daysLogged_other: '{{count, number}}일 중 {{logged, number}}일 기록',
  aDay: '회/일',
  daysWithNone_one: '배변 없이 식사만 기록한 날은 {{count, number}}일이에요.',
  daysWithNone_other: '배변 없이 식사만 기록한 날은 {{count, number}}일이에요.',
  movements_one: '회',
  movements_other: '회',
  line: {
    dayPattern: 'M월 d일',
    monthPattern: 'y년 M월',
    gap: '기록 없음',
    dailyKey:
      '표시 하나는 배변 한 번이고, 선은 그날의 가장 나쁜 유형을 이어요. 맨 아래 줄은 하루 횟수예요. 날짜를 누르면 기록이 보여요.',
    weeklyKey_one:
      '한 칸은 최대 1주예요. 막대가 길수록 그 유형의 비율이 높고, 선은 가장 잦은 유형을 이어요. 맨 아래 줄은 하루 횟수예요.',
    weeklyKey_other:
      '한 칸은 최대 {{count}}주예요. 막대가 길수록 그 유형의 비율이 높고, 선은 가장 잦은 유형을 이어요. 맨 아래 줄은 하루 횟수예요.',
    spoken:
      '{{first}}부터 {{last}}까지의 배변 유형: 딱딱한 변 {{hard}}회, 보통 변 {{normal}}회, 묽은 변 {{loose}}회',
    spokenGap_one: '{{first}} 기록 없음',
    spokenGap_other: '{{first}}부터 {{last}}까지 기록 없음',
  },
  ring: {
    normal: '3~5형',
    none: '배변 기록 없음',
    spoken: '배변 유형 비율: 3형부터 5형까지 {{percent}}',
  },
  previousDay: '이전 날',
  nextDay: '다음 날',
  empty: {
    title: '배변 습관이 여기에 표시돼요',
    hint: '배변을 기록하면 얼마나 자주 보는지, 어떤 유형이 많은지 차트로 보여 드려요.',
    action: '배변 기록하기',
  },
  emptyRange: {
    title: '최근 {{days}}일 동안 기록이 없어요',
    hint: '마지막 기록: {{date}}',
    action: '전체 기간 보기',
  },
};
