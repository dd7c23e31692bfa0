import type { common as english } from '../en/common';

export const common: typeof english = {
  save: '저장',
  delete: '삭제',
  cancel: '취소',
  close: '닫기',
  back: '뒤로',
  dismiss: '알림 닫기',
  tryAgain: '다시 시도',
  done: '완료',
  addMeal: '식사 추가',
  saveFailed:
    '저장하지 못했어요. 기존 기록은 그대로예요. 휴대폰 저장 공간을 확인한 뒤 다시 시도해 주세요.',
  timingNotCause:
    '시간 순서를 보여 줄 뿐 원인을 알려 주지는 않아요. 걱정되거나 계속되는 증상은 의사와 상담하세요.',
  foodName: {
    label: '음식 이름',
    blank: '음식 이름을 적어 주세요.',
    tooLong: '음식 이름은 80자까지 적을 수 있어요.',
  },
  discard: {
    title: '저장하지 않고 나갈까요?',
    message: '바꾼 내용이 아직 저장되지 않았어요.',
    confirm: '나가기',
    cancel: '계속 작성',
  },
};
