import {
  isKoreanDrink,
  isKoreanGeneric,
  listedKoreanFoods,
  respell,
  tidyKoreanName,
} from './koreanNames';

it.each([
  ['달걀', '계란'],
  ['달걀 샌드위치', '계란 샌드위치'],
  ['김치 찌개', '김치찌개'],
  ['아아', '아이스아메리카노'],
])('stores %s as %s', (typed, stored) => {
  expect(tidyKoreanName(typed)).toBe(stored);
});

it('leaves a word alone that only holds a nickname', () => {
  expect(tidyKoreanName('치커리')).toBe('치커리');
});

it('lists every food in the spelling that is kept', () => {
  expect(listedKoreanFoods().filter((name) => respell(name) !== name)).toEqual([]);
});

it('calls 양념 generic, and not 양념치킨', () => {
  expect(['양념', '양념치킨'].filter(isKoreanGeneric)).toEqual(['양념']);
});

it('knows a drink by how its name ends', () => {
  const names = ['국화차', '디카페인 라떼', '콩나물', '국물', '스파게티'];

  expect(names.filter(isKoreanDrink)).toEqual(['국화차', '디카페인 라떼']);
});
