import { aDiary, addMeal } from '@test/aDiary';
import { removeMeal } from '../meals/writeMeals';
import { changeSettings } from '../settings';
import { findFoodId } from './foodIdentity';
import { readTopDrink } from './topDrink';

it('is the most frequent food of the drink entries', async () => {
  const { diary } = await aDiary();
  addMeal(diary, '2026-03-07 10:00', 'green tea');
  addMeal(diary, '2026-03-08 10:00', 'green tea');
  addMeal(diary, '2026-03-09 10:00', 'coffee');
  addMeal(diary, '2026-03-09 08:00', 'toast and coffee');
  addMeal(diary, '2026-03-10 08:00', 'toast and coffee');

  expect(readTopDrink(diary)?.name).toBe('green tea');
});

it('is the tea of "tea with milk"', async () => {
  const { diary } = await aDiary();
  addMeal(diary, '2026-03-09 10:00', 'tea with milk');

  expect(readTopDrink(diary)?.name).toBe('tea');
});

it('is missing until a drink has been logged', async () => {
  const { diary } = await aDiary();
  addMeal(diary, '2026-03-10 08:00', 'toast');

  expect(readTopDrink(diary)).toBeUndefined();
});

describe('with a favourite', () => {
  async function aCocoaLover() {
    const { diary } = await aDiary();
    const cocoa = addMeal(diary, '2025-01-01 10:00', 'cocoa');
    addMeal(diary, '2026-03-08 10:00', 'coffee');
    addMeal(diary, '2026-03-09 10:00', 'coffee');
    changeSettings(diary, { favoriteDrinkFoodId: findFoodId(diary, 'cocoa') });
    return { diary, cocoa };
  }

  it('is the favourite, however rare', async () => {
    const { diary } = await aCocoaLover();

    expect(readTopDrink(diary)?.name).toBe('cocoa');
  });

  it('is the most frequent again once no meal holds the favourite', async () => {
    const { diary, cocoa } = await aCocoaLover();
    removeMeal(diary, cocoa);

    expect(readTopDrink(diary)?.name).toBe('coffee');
  });
});
