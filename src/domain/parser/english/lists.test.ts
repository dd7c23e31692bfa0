import { foodKey } from '../foodName';
import { isListedEnglishFood } from './englishNames';
import { FOOD_LISTS } from './lists';
import { parseEnglish } from './parseEnglish';
import { entriesOf } from './wordList';
import { FOOD_EMOJI } from './words/emoji';
import { DISH_STYLES, EATEN_BY_THE_HANDFUL, FILLED_DISHES, FILLING_PAIRS } from './words/compounds';
import { KINDS } from './words/kinds';
import { AROUND_LEFT_OUT, AROUND_REPLACEMENT } from './words/uneaten';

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
  const lists = [
    DISH_STYLES,
    EATEN_BY_THE_HANDFUL,
    FILLED_DISHES,
    FILLING_PAIRS,
    FOOD_EMOJI,
    ...KINDS.map((kind) => kind.foods),
  ];
  const names = lists
    .flatMap(entriesOf)
    .flatMap(([name]) => (isListedEnglishFood(name) ? [] : name.split(' and ')));

  expect(names.filter((name) => !isListedEnglishFood(name))).toEqual([]);
});

it('gives no two listed foods the same key', () => {
  const keys = entries.map(([name]) => foodKey(name));

  expect(keys.filter((key, index) => keys.indexOf(key) < index)).toEqual([]);
});

it('leaves out the food in the gap of every such phrase', () => {
  const texts = entriesOf(AROUND_LEFT_OUT).map(([phrase]) => phrase.replace('_', 'the ham'));

  expect(texts.filter((text) => parseEnglish(text, {}).length > 0)).toEqual([]);
});

it('keeps only the food in the gap of every phrase for a replacement', () => {
  const texts = entriesOf(AROUND_REPLACEMENT).map(
    ([phrase]) => `${phrase.replace('_', 'tofu')} ham`,
  );

  expect(texts.filter((text) => parseEnglish(text, {}).join() !== 'tofu')).toEqual([]);
});
