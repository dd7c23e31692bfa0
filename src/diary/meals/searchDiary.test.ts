import { aDiary, addMeal } from '@test/aDiary';
import { assemble, disassemble } from 'es-hangul';
import * as fc from 'fast-check';
import { findFoodId } from '../foods/foodIdentity';
import { renameFood } from '../foods/writeFoods';
import { searchDiary } from './searchDiary';

const MEALS = [
  'Cheese sandwich',
  'Blueberries and a tomato',
  'Steak and peanuts',
  'Green tea',
  'Crème brûlée',
  'Ice cream',
  '70% chocolate',
  'Nan’s “special” pie',
  'Yogurt',
  '김치찌개랑 밥',
  '닭갈비',
  '과자',
  '보쌈과 버섯',
  '라면'.normalize('NFD'),
];

let diary;
beforeEach(async () => {
  ({ diary } = await aDiary());
  MEALS.forEach((text, index) => addMeal(diary, `2026-03-09 08:${10 + index}`, text));
});

const foodsFound = (query) => searchDiary(diary, query).foods.map(({ food }) => food.name);
const mealsFound = (query) => searchDiary(diary, query).meals.map((meal) => meal.text);

it.each([
  ['any case', 'STEAK', 'steak'],
  ['part of its name', 'cheese', 'cheese sandwich'],
  ['words in another order', ' sandwich, chee', 'cheese sandwich'],
  ['its plural', 'sandwiches', 'cheese sandwich'],
  ['a half-typed plural', 'blueberri', 'blueberry'],
  ['a half-typed plural', 'tomatoe', 'tomato'],
  ['another spelling', 'yoghurt', 'yogurt'],
  ['the end of its name', 'nut', 'peanut'],
  ['a short word that is also inside steak', 'tea', 'green tea'],
  ['its name closed up', 'icecream', 'ice cream'],
  ['initial consonants', 'ㄱㅊ', '김치찌개'],
  ['two initials that the keyboard joined', 'ㅄ', '버섯'],
  ['the end of a Korean name', '찌개', '김치찌개'],
  ['other Korean spacing', '김치 찌개', '김치찌개'],
  ['a vowel that is still a 천지인 stroke', '김치ㅉㆍ', '김치찌개'],
])('finds a food by %s: %j', (_how, query, food) => {
  expect(foodsFound(query)).toEqual([food]);
});

it.each(['김치찌개', '닭갈비', '과자', '라면'])('finds %s after every key of its name', (name) => {
  const keys = [...disassemble(name)];
  for (let count = 1; count <= keys.length; count += 1) {
    expect(foodsFound(assemble(keys.slice(0, count)))).toContain(name);
  }
});

it('puts a name that begins with the word before a more frequent one that only has it inside', () => {
  addMeal(diary, '2026-03-08 08:00', 'pineapple and an apple');
  addMeal(diary, '2026-03-10 08:00', 'pineapple');

  expect(foodsFound('appl')).toEqual(['apple', 'pineapple']);
});

it('puts the food with that very name first', () => {
  addMeal(diary, '2026-03-01 08:00', 'cheese');

  expect(foodsFound('Cheese')).toEqual(['cheese', 'cheese sandwich']);
});

it.each([
  ['creme brulee', ['Crème brûlée']],
  ['%', ['70% chocolate']],
  ['_', []],
  ['.*', []],
  ["nan's", ['Nan’s “special” pie']],
  ['"', ['Nan’s “special” pie']],
])('takes %j as plain text', (query, meals) => {
  expect(mealsFound(query)).toEqual(meals);
});

it('finds a meal by the new name of its food, which its text does not have', () => {
  renameFood(diary, findFoodId(diary, 'yogurt'), 'skyr');

  expect(mealsFound('skyr')).toEqual(['Yogurt']);
});

it('finds a meal by its place', () => {
  addMeal(diary, '2026-03-10 12:00', 'Soup', { placeName: 'Corner Café' });

  expect(mealsFound('corner')).toEqual(['Soup']);
});

it('finds a food by its old name', () => {
  renameFood(diary, findFoodId(diary, 'yogurt'), 'skyr');

  expect(foodsFound('yog')).toEqual(['skyr']);
});

it('counts every meal, and reads only the newest', () => {
  addMeal(diary, '2026-03-10 08:00', 'Steak for breakfast');
  addMeal(diary, '2025-03-10 19:00', 'Steak last year');

  expect(searchDiary(diary, 'steak', 1)).toMatchObject({
    mealCount: 3,
    meals: [{ text: 'Steak for breakfast' }],
  });
});

it('finds a meal by its own text, whatever that is', () => {
  const text = fc.oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[ㄱ-ㅣ가-힣]+$/),
  );
  const property = fc.property(text, (words) => {
    const id = addMeal(diary, '2026-03-10 08:00', words);

    expect(searchDiary(diary, words, 200).meals.map((meal) => meal.id)).toContain(id);
  });
  fc.assert(property, { seed: 5, numRuns: 60, examples: [['ㅄ'], ['힣'], ['[a\\']] });
});
