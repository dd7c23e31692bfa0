import { addMeal, addMovement, aDiary } from '@test/aDiary';
import { daysOf } from '@/domain/time';
import { readKnownFoods } from '../foods/knownFoods';
import { openPages } from '../pages';
import { readFoodMap } from '../patterns/readFoodMap';
import { readMeal, readMealPage } from './readMeals';
import { removeMeal } from './writeMeals';

describe('the follower of a dinner on 1 March at 19:00', () => {
  it.each([
    ['is not a movement at the same minute', '2026-03-01 19:00', false],
    ['is a movement a minute later', '2026-03-01 19:01', true],
    ['is a movement exactly 48 hours later', '2026-03-03 19:00', true],
    ['is not a movement a minute after that', '2026-03-03 19:01', false],
  ])('%s, in the list and on the map alike', async (_title, when, isFollower) => {
    const { diary } = await aDiary();
    const id = addMeal(diary, '2026-03-01 19:00', 'soup');
    addMovement(diary, when, 4);

    expect(readMeal(diary, id).follower !== undefined).toBe(isFollower);
    expect(readFoodMap(diary).overall.followed).toBe(Number(isFollower));
  });

  it('is the first of several movements', async () => {
    const { diary } = await aDiary();
    const id = addMeal(diary, '2026-03-01 19:00', 'soup');
    addMovement(diary, '2026-03-02 09:00', 7);
    addMovement(diary, '2026-03-02 07:00', 3);

    expect(readMeal(diary, id).follower.bristol).toBe(3);
  });
});

it('measures the 48 hours in time that passed, across a clock change', async () => {
  const { diary } = await aDiary({ zone: 'America/New_York' });
  const id = addMeal(diary, '2026-03-07 08:00', 'bagel');
  addMovement(diary, '2026-03-09 08:30', 4);

  expect(readMeal(diary, id).follower).toBeDefined();
});

it('keeps one food for two ways of writing it', async () => {
  const { diary } = await aDiary();
  addMeal(diary, '2026-03-09 08:00', 'Jalapeños');
  addMeal(diary, '2026-03-10 08:00', 'jalapeno');

  expect(readKnownFoods(diary)).toHaveLength(1);
});

it('forgets a food with its last meal', async () => {
  const { diary } = await aDiary();
  addMeal(diary, '2026-03-09 08:00', 'toast');
  removeMeal(diary, addMeal(diary, '2026-03-10 08:00', 'toast and jam'));

  expect(readKnownFoods(diary).map((food) => food.name)).toEqual(['toast']);
});

it('reaches every meal once, newest first, a page at a time', async () => {
  const { diary } = await aDiary();
  const days = daysOf({ first: '2026-02-01', last: '2026-02-25' });
  for (const day of days) addMeal(diary, `${day} 08:00`, 'toast');
  const firstPages = openPages(diary, readMealPage, []);

  expect(firstPages(1)).toHaveLength(10);
  expect(firstPages(9).map((meal) => meal.day)).toEqual(days.reverse());
});
