import { addMeal, addMovement, aDiary } from '@test/aDiary';
import { addFollowedMeals } from '@test/followedMeals';
import { companionOf, usualDelay } from '@/domain/map/foodContext';
import { listedFoods } from '@/domain/map/foodMap';
import { listedByHard } from '@/domain/map/mapViews';
import { HOUR } from '@/domain/time';
import { readFoodMap } from './readFoodMap';

const LATTE = ['latte', [6, 6, 6, 6, 6, 7, 7]];
const RICE = ['rice', Array(30).fill(4)];

let diary;
beforeEach(async () => ({ diary } = await aDiary()));

const names = (stats) => stats.map((stat) => stat.food.name);
const statOf = (name) =>
  [...readFoodMap(diary).stats.values()].find((stat) => stat.food.name === name);

describe('the average', () => {
  it('leaves out a meal that nothing followed', () => {
    addFollowedMeals(diary, [['rice', [6]]]);
    addMeal(diary, '2026-03-01 08:00', 'rice');

    expect(readFoodMap(diary).overall).toMatchObject({ followed: 1, loose: 1 });
  });

  it('counts drinks, and meals in which no food was found', () => {
    addFollowedMeals(diary, [
      ['coffee', [6]],
      ['???', [4]],
    ]);

    expect(readFoodMap(diary).overall).toMatchObject({ followed: 2, loose: 1 });
  });
});

it('takes many meals before one bad morning as one piece of evidence', () => {
  addFollowedMeals(diary, [RICE]);
  for (const hour of [10, 11, 12, 13, 14, 15]) addMeal(diary, `2026-03-01 ${hour}:00`, 'beer');
  addMovement(diary, '2026-03-02 08:00', 7);

  expect(statOf('beer')).toMatchObject({
    loose: 6,
    standing: 'oftenLoose',
    evidence: 'couldBeChance',
  });
});

it('lists consistent foods, then chance ones, then the rest, and generic words last', () => {
  addFollowedMeals(diary, [['sauce', [7, 7, 7]], RICE, ['curry', [6, 6, 4]], LATTE]);

  expect(names(listedFoods(readFoodMap(diary)))).toEqual(['latte', 'curry', 'rice', 'sauce']);
});

it('lists by hard stools on request', () => {
  addFollowedMeals(diary, [LATTE, RICE, ['cheese', [1, 2, 1]]]);

  expect(names(listedByHard(readFoodMap(diary)))[0]).toBe('cheese');
});

describe('a food that was eaten with a consistent one', () => {
  const companion = () => companionOf(readFoodMap(diary), statOf('bagel'));

  it('gets its counts without that food, when they shared half its meals', () => {
    addFollowedMeals(diary, [LATTE, RICE, ['latte, bagel', [6, 6, 6]], ['bagel', [4, 4, 6]]]);

    expect(companion()).toMatchObject({
      food: { name: 'latte' },
      sharedMeals: 3,
      without: { followed: 3, loose: 1 },
    });
  });

  it('cannot be told apart from it on two meals', () => {
    addFollowedMeals(diary, [LATTE, RICE, ['latte, bagel', [6, 6, 6]], ['bagel', [4, 4]]]);

    expect(companion()).toMatchObject({ sharedMeals: 3, without: undefined });
  });

  it('gets no hint when they shared under half', () => {
    addFollowedMeals(diary, [LATTE, RICE, ['latte, bagel', [6, 6]], ['bagel', [4, 4, 4]]]);

    expect(companion()).toBeUndefined();
  });
});

it('takes the median as the usual delay, so that one slow day does not move it', () => {
  addFollowedMeals(diary, [['rice', [4, 4]]]);
  addMeal(diary, '2026-03-01 08:00', 'rice');
  addMovement(diary, '2026-03-02 23:00', 4);

  expect(usualDelay(statOf('rice'))).toBe(3 * HOUR);
});
