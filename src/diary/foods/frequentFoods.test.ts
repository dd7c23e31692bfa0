import { aDiary, addMeal } from '@test/aDiary';
import { momentAt } from '@test/fakes/fakeClock';
import * as fc from 'fast-check';
import { plusDays } from '@/domain/time';
import { describedMeal } from '../meals/describedMeal';
import { removeMeal, saveMeal } from '../meals/writeMeals';
import { findFoodId } from './foodIdentity';
import { readListedFoods } from './loggedFoods';
import { readFrequentFoods } from './offeredFoods';
import { renameFood, setFoodHidden } from './writeFoods';

const withCounts = (ranked) => ranked.map(({ food, count }) => `${food.name} ${count}`);
const chips = (diary) => withCounts(readFrequentFoods(diary));

function addRiceDays(diary, dayCount) {
  for (let day = 0; day < dayCount; day += 1) {
    addMeal(diary, `${plusDays('2025-06-01', 3 * day)} 12:00`, 'rice');
  }
}

let diary;
beforeEach(async () => ({ diary } = await aDiary()));

it('puts the food of the most meals first', () => {
  addMeal(diary, '2026-03-08 08:00', 'toast');
  addMeal(diary, '2026-03-09 08:00', 'toast');
  addMeal(diary, '2026-03-10 08:00', 'an apple');

  expect(chips(diary)).toEqual(['toast 2', 'apple 1']);
});

it('gives a tie to the latest eaten, and then to the name', () => {
  addMeal(diary, '2026-03-10 08:00', 'toast and jam');
  addMeal(diary, '2026-03-09 08:00', 'an apple');

  expect(chips(diary)).toEqual(['jam 1', 'toast 1', 'apple 1']);
});

it('counts the 30th logged day back, however long the breaks were', () => {
  addMeal(diary, '2020-01-01 08:00', 'toast');
  addRiceDays(diary, 29);

  expect(chips(diary)).toEqual(['rice 29', 'toast 1']);
});

it('lets a food go after 30 logged days without it', () => {
  addMeal(diary, '2020-01-01 08:00', 'toast');
  addRiceDays(diary, 30);

  expect(chips(diary)).toEqual(['rice 30']);
});

it('lists older foods after the recent ones, the latest eaten first', () => {
  addMeal(diary, '2020-01-01 08:00', 'an apple');
  addMeal(diary, '2021-01-01 08:00', 'toast');
  addRiceDays(diary, 30);

  expect(withCounts(readListedFoods(diary))).toEqual(['rice 30', 'toast 0', 'apple 0']);
});

it('leaves out sauce, but not soy sauce', () => {
  addMeal(diary, '2026-03-10 08:00', 'sauce, soy sauce');

  expect(chips(diary)).toEqual(['soy sauce 1']);
});

it('leaves out a hidden food', () => {
  addMeal(diary, '2026-03-10 08:00', 'toast and water');
  setFoodHidden(diary, findFoodId(diary, 'water'), true);

  expect(chips(diary)).toEqual(['toast 1']);
});

it('drops a food with its last meal, even one that was renamed', () => {
  const meal = addMeal(diary, '2026-03-10 08:00', 'toast');
  renameFood(diary, findFoodId(diary, 'toast'), 'rye toast');
  removeMeal(diary, meal);

  expect(readListedFoods(diary)).toEqual([]);
});

it('depends on the meals alone, not on the edits, deletions and back-dating behind them', async () => {
  const aMeal = fc.record({
    day: fc.nat(45).map((day) => plusDays('2026-01-01', day)),
    foods: fc.subarray(['toast', 'egg', 'rice', 'apple', '김치'], { minLength: 1 }),
  });
  const changes = fc.array(fc.tuple(fc.nat(70), fc.option(aMeal)), { minLength: 120 });
  const save = (into, id, { day, foods }) =>
    saveMeal(
      into,
      `${id}`,
      describedMeal(into, foods.join(', '), momentAt(`${day} 08:00`, into.clock.zone)),
    );

  const property = fc.asyncProperty(changes, async (steps) => {
    const [{ diary: edited }, { diary: fresh }] = [await aDiary(), await aDiary()];
    for (const [id, meal] of steps) {
      if (meal) save(edited, id, meal);
      else removeMeal(edited, `${id}`);
    }
    for (const [id, meal] of [...new Map(steps)].reverse()) if (meal) save(fresh, id, meal);

    expect(chips(edited)).toEqual(chips(fresh));
  });
  await fc.assert(property, { seed: 5, numRuns: 3 });
});
