import { aDiary, addMeal } from '@test/aDiary';
import { plusDays } from '@/domain/time';
import { findFoodId } from '../foods/foodIdentity';
import { openPages } from '../pages';
import { readFoodMealPage } from './readFoodMeals';

it('pages through every meal of a food once, newest first', async () => {
  const { diary } = await aDiary();
  const days = Array.from({ length: 25 }, (_, index) => plusDays('2026-01-01', index));
  const withRice = days.flatMap((day) => [
    addMeal(diary, `${day} 12:00`, 'rice'),
    addMeal(diary, `${day} 19:00`, 'beans and rice'),
  ]);
  addMeal(diary, '2026-01-10 08:00', 'toast');
  const firstPages = openPages(diary, readFoodMealPage, [findFoodId(diary, 'rice')]);

  expect(firstPages(1).length).toBeLessThan(withRice.length);
  expect(firstPages(9).map((meal) => meal.id)).toEqual(withRice.reverse());
});
