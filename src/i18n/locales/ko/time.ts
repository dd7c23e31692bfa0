import type { time as english } from '../en/time';

export const time: typeof english = {
  today: '오늘',
  yesterday: '어제',
  am: '오전 {{time}}',
  pm: '오후 {{time}}',
  datePattern: 'M월 d일 (EEE)',
  dateWithYearPattern: 'y년 M월 d일 (EEE)',
  hours: '{{hours}}시간',
  minutes: '{{minutes}}분',
  when: '시간',
  now: '지금',
  ago: '{{span}} 전',
  pick: '선택',
  pickLabel: '날짜와 시간 선택',
  dateAndTime: '날짜와 시간',
  inFuture: '아직 오지 않은 시간이에요. 지금이나 그 전 시간을 골라 주세요.',
};
