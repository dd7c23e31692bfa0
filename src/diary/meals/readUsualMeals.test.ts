import { aDiary, addMeal } from '@test/aDiary';
import { plusDays } from '@/domain/time';
import { findFoodId } from '../foods/foodIdentity';
import { setFoodHidden } from '../foods/writeFoods';
import { readUsualMeals } from './readUsualMeals';

/** One breakfast a day, oldest first. */
async function afterBreakfasts(...texts) {
  const { diary } = await aDiary();
  texts.forEach((text, day) => addMeal(diary, `${plusDays('2026-02-01', day)} 08:00`, text));
  return diary;
}

const offered = (diary, slot = 'breakfast') =>
  readUsualMeals(diary, slot).map(({ meal, count }) => `${meal.text} ×${count}`);

it('counts meals with the same foods as one, in their latest words', async () => {
  const diary = await afterBreakfasts('toast and eggs', 'Two eggs on toast', 'porridge');

  expect(offered(diary)).toEqual(['Two eggs on toast ×2', 'porridge ×1']);
});

it('offers no breakfast at dinner', async () => {
  expect(offered(await afterBreakfasts('toast'), 'dinner')).toEqual([]);
});

it('offers the latest meal even when three others are more usual', async () => {
  const usual = ['toast', 'bagel', 'porridge'];
  const diary = await afterBreakfasts('muffin', ...usual, ...usual, 'waffle');

  expect(offered(diary)).toEqual(['porridge ×2', 'bagel ×2', 'toast ×2', 'waffle ×1']);
});

it('offers one drink, after the food', async () => {
  const diary = await afterBreakfasts('toast', 'tea', 'tea', 'coffee', 'coffee', 'coffee');

  expect(offered(diary)).toEqual(['toast ×1', 'coffee ×3']);
});

it('does not offer a meal of nothing but hidden foods', async () => {
  const diary = await afterBreakfasts('toast', 'beer');
  setFoodHidden(diary, findFoodId(diary, 'beer'), true);

  expect(offered(diary)).toEqual(['toast ×1']);
});
