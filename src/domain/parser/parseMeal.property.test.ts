import * as fc from 'fast-check';
import { listedEnglishFoods } from './english/englishNames';
import { FOOD_LISTS, ROLE_LISTS } from './english/lists';
import { entriesOf } from './english/wordList';
import { foodKey, tidyFoodName } from './foodName';
import { parseMeal } from './parseMeal';
import { spellingOffer } from './spellingOffer';

const foods = (text) => parseMeal(text).map((food) => food.name);
const check = (input, claim) => fc.assert(fc.property(input, claim), { seed: 3, numRuns: 500 });

const wordOf = (lists) => fc.constantFrom(...lists.flatMap(entriesOf).flat());
const food = fc.constantFrom(...listedEnglishFoods());
const word = fc.oneof(
  { weight: 4, arbitrary: wordOf(Object.values(FOOD_LISTS).flat()) },
  { weight: 4, arbitrary: fc.oneof(...Object.values(ROLE_LISTS).map(wordOf)) },
  {
    weight: 1,
    arbitrary: fc.constantFrom(',', '\n', '2', 'xacuti', 'Sannas', 'chiken', 'do-si-dos'),
  },
);
const meal = fc.array(word, { maxLength: 12 }).map((words) => words.join(' '));
const anyText = fc.oneof(
  meal,
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
);

it('reads any text without throwing or giving a blank name', () => {
  check(anyText, (text) => foods(text).every((name) => name.trim() !== ''));
});

it('never gives a name with an empty key', () => {
  check(anyText, (text) => foods(text).every((name) => foodKey(name) !== ''));
});

it('never gives a food twice', () => {
  check(meal, (text) => {
    const keys = foods(`${text}\n${text}`).map(foodKey);
    expect(keys).toEqual([...new Set(keys)]);
  });
});

it('parses a parsed name to itself', () => {
  check(meal, (text) => foods(text).forEach((name) => expect(foods(name)).toEqual([name])));
});

it('gives names that are already tidy', () => {
  check(meal, (text) => expect(foods(text).map(tidyFoodName)).toEqual(foods(text)));
});

it('gives a typed name and its tidy form the same key', () => {
  check(anyText, (text) => expect(foodKey(tidyFoodName(text))).toBe(foodKey(text)));
});

it('never gives a food that was left out', () => {
  const denial = fc.constantFrom('no', 'without', 'hold the', 'instead of', "didn't eat the");
  check(fc.tuple(denial, food), (words) => expect(foods(words.join(' '))).toEqual([]));
});

it('never offers a name as its own correction', () => {
  check(anyText, (text) => spellingOffer(text, []) !== tidyFoodName(text));
});
