import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  monthPattern: 'y년 M월',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  backToToday: '오늘로 돌아가기',
  shortType: '{{type}}형',
  isToday: '오늘',
  day: {
    worst: '가장 나쁜 유형: {{type}}형',
    onlyMeals: '식사만 기록, 배변 기록 없음',
    nothing: '기록 없음',
  },
  legend: {
    onlyMeals: '식사만 기록',
    spoken:
      '날짜의 색은 그날 4형에서 가장 먼 유형을 나타내요. 1형과 2형은 딱딱한 변, 3형부터 5형은 보통 변, 6형과 7형은 묽은 변이에요.',
  },
  year: {
    open: '월 선택',
    pattern: 'y년',
    previous: '이전 해',
    next: '다음 해',
    spokenMonth: '{{month}}, 딱딱한 변 {{hard}}일, 보통 변 {{normal}}일, 묽은 변 {{loose}}일',
  },
  addMovement: '배변 추가',
};
