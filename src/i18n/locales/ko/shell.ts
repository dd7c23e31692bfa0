import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  tabs: {
    meals: '식사',
    stool: '배변',
    patterns: '분석',
    calendar: '캘린더',
    settings: '설정',
  },
  patterns: { map: '음식 지도', habit: '배변 습관', reading: '해설' },
  unopened: {
    title: '기록을 열지 못했어요',
    hint: '바뀌거나 지워진 내용은 없어요. 휴대폰 저장 공간을 확인한 뒤 다시 시도해 주세요. 앱을 삭제하면 기록도 지워지니 삭제하지 마세요.',
  },
  newer: {
    title: '더 최신 버전의 앱에서 만든 기록이에요',
    hint: '앱을 업데이트하면 열 수 있어요. 바뀌거나 지워진 내용은 없어요.',
  },
  crashed: {
    title: '화면을 표시하지 못했어요',
    hint: '저장한 기록은 모두 그대로 있어요.',
  },
  badLink: {
    title: '열 수 없는 링크예요',
    hint: '저장되거나 바뀐 내용은 없어요.',
    action: '내 기록 열기',
  },
};
