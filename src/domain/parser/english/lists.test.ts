import { isListedEnglishFood } from './englishNames';
import { FOOD_LISTS } from './lists';
import { parseEnglish } from './parseEnglish';
import { entriesOf } from './wordList';
import { FOOD_EMOJI } from './words/emoji';
import { DISH_STYLES, FILLED_DISHES, FILLING_PAIRS } from './words/compounds';

const entries = Object.values(FOOD_LISTS).flat().flatMap(entriesOf);

it('finds every listed food under each of its spellings', () => {
  const lost = entries.flatMap((spellings) =>
    spellings.filter((spelling) => parseEnglish(spelling, {}).join() !== spellings[0]),
  );

  expect(lost).toEqual([]);
});

it('lists no food twice', () => {
  const spellings = entries.flat();

  expect(spellings.filter((spelling, index) => spellings.indexOf(spelling) < index)).toEqual([]);
});

it('builds longer names and emoji only from listed foods', () => {
  const lists = [DISH_STYLES, FILLED_DISHES, FILLING_PAIRS, FOOD_EMOJI];
  const names = lists.flatMap(entriesOf).flatMap(([name]) => name.split(' and '));

  expect(names.filter((name) => !isListedEnglishFood(name))).toEqual([]);
});
