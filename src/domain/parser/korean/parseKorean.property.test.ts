import * as fc from 'fast-check';
import { parseMeal } from '../parseMeal';
import { listedKoreanFoods } from './koreanNames';
import { lexicon } from './lexicon';

const SEEDED = { seed: 3, numRuns: 500 };

const foodsIn = (text) => parseMeal(text).map((food) => food.name);
const oneOf = (words) => fc.nat(words.length - 1).map((index) => words[index]);
const joined = (parts) => parts.map((words) => words.flat().join(''));

const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));
const scrap = fc.oneof(
  oneOf([...lexicon().keys()]),
  syllable,
  oneOf([...' ,.(:x1ㅋ\n']),
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const jumble = joined(fc.array(scrap, { maxLength: 40, size: 'max' }));

const item = fc.tuple(
  oneOf(['', '', '매운 ', '맛있는 ', '점심에 ', '친구랑 ']),
  oneOf([...listedKoreanFoods(), '하차푸리', '슈니첼']),
  oneOf(['', '', ' 한 개', '200g']),
  oneOf([' ', ', ', '하고 ', '도 먹고 ', '\n']),
);
const meal = joined(fc.array(item, { minLength: 1, maxLength: 5 }));

it('gives only names with something in them, whatever is typed', () => {
  fc.assert(
    fc.property(jumble, (text) => {
      expect(foodsIn(text).filter((name) => name.trim() === '')).toEqual([]);
    }),
    SEEDED,
  );
});

it('parses a name that it gave to that same name', () => {
  fc.assert(
    fc.property(meal, (text) => {
      for (const name of foodsIn(text)) expect(foodsIn(name)).toEqual([name]);
    }),
    SEEDED,
  );
});

it('finds every listed food when it is typed alone', () => {
  expect(listedKoreanFoods().filter((name) => foodsIn(name).join() !== name)).toEqual([]);
});

it.each(['{} 빼고', '{}없이', '{} 대신', '{}말고', '{} 안 먹음'])(
  'finds no listed food in "%s"',
  (form) => {
    const leaks = listedKoreanFoods().filter(
      (name) => foodsIn(form.replace('{}', name)).length > 0,
    );

    expect(leaks).toEqual([]);
  },
);

it.each(['가', '먹고', '김치', '이랑', '한 ', '1', '매운 ', '싶 '])(
  'gets past "%s" repeated 2,000 times',
  (unit) => {
    expect(foodsIn(`${unit.repeat(2000)}뷁, 사과`)).toContain('사과');
  },
);
