import type { entry as english } from '../en/entry';

export const entry: typeof english = {
  slot: { breakfast: '아침', lunch: '점심', dinner: '저녁', snack: '간식' },
  followedBy: '{{type}}형 · {{span}} 후',
  nothingYet: '아직 배변 없음',
  noFollower: '48시간 내 배변 없음',
  toDescribe: '설명 필요',
  atPlace: '{{place}}에서',
  hasPhoto: '사진 있음',
};
