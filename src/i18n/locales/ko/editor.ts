import type { editor as english } from '../en/editor';

export const editor: typeof english = {
  newTitle: '새 식사',
  editTitle: '식사 수정',
  text: '무엇을 드셨나요?',
  blank: '먹은 것을 적거나 사진을 추가해 주세요.',
  tooLong: '식사 내용은 2,000자까지 적을 수 있어요. 줄이거나 둘로 나눠 주세요.',
  badDay: '링크의 날짜를 읽지 못했어요. 저장하기 전에 시간을 확인해 주세요.',
  foods: {
    title: '음식',
    parse: '다시 찾기',
    add: '추가',
    addLabel: '음식 추가',
    rename: '{{name}} 이름 바꾸기',
    renameTitle: '이 식사에서 이름 바꾸기',
    remove: '{{name}} 빼기',
  },
  slot: '끼니',
  drink: '음료만 마심',
  place: '장소',
  placeHint: '어디에서 드셨나요? (선택)',
  placeTooLong: '장소 이름은 200자까지 적을 수 있어요.',
  position: {
    toLookUp: '저장하면 사진의 위치를 보내 장소 이름을 찾아요.',
    unnamed: '사진의 위치가 이 식사에 함께 저장돼요.',
    credit: '© OpenStreetMap contributors',
    forget: '위치 지우기',
  },
  deleteQuestion: {
    title: '이 식사를 삭제할까요?',
    message: '삭제하면 되돌릴 수 없어요.',
    confirm: '삭제',
    cancel: '취소',
  },
  missing: { title: '기록에 없는 식사예요', hint: '이미 삭제된 것 같아요.' },
};
