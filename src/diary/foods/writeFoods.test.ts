import { aDiary, addMeal, addMovement, refuseInserts } from '@test/aDiary';
import { withText } from '@/domain/draft/draftFoods';
import { draftOf } from '@/domain/draft/mealDraft';
import { CHART_MINIMUM } from '@/domain/map/foodMap';
import { readMeal } from '../meals/readMeals';
import { readFoodMap } from '../patterns/readFoodMap';
import { changeSettings, readSettings } from '../settings';
import { findFoodId } from './foodIdentity';
import { readKnownFoods } from './knownFoods';
import { forgetAlias, mergeFoods, renameFood } from './writeFoods';

let diary, database;
beforeEach(async () => ({ diary, database } = await aDiary()));

const idOf = (name) => findFoodId(diary, name);
const log = (text, more) => addMeal(diary, '2026-03-10 08:00', text, more);
const foodsOf = (mealId) => readMeal(diary, mealId).foods.map((food) => food.name);
const merge = (from, into) => mergeFoods(diary, idOf(from), idOf(into));

describe('merging two names', () => {
  beforeEach(() => {
    ['yogurt', 'yogurt', 'yogurt', 'yog', 'yog'].forEach((text, index) => {
      addMeal(diary, `2026-03-0${index + 1} 08:00`, text);
      addMovement(diary, `2026-03-0${index + 1} 10:00`, 4);
    });
  });

  it('adds up their meals, which puts the food in the Chart', () => {
    merge('yog', 'yogurt');

    expect([...readFoodMap(diary).stats.values()]).toMatchObject([
      { food: { name: 'yogurt' }, followed: CHART_MINIMUM },
    ]);
  });

  it('gives the kept name when the other is typed later', () => {
    merge('yog', 'yogurt');

    expect(foodsOf(log('yog and honey'))).toEqual(['yogurt', 'honey']);
  });

  it('leaves what was written as it was', () => {
    const meal = log('Some yog');
    merge('yog', 'yogurt');

    expect(readMeal(diary, meal).text).toBe('Some yog');
  });

  it('counts a meal that held both once', () => {
    const meal = log('yog, yogurt');
    merge('yog', 'yogurt');

    expect(foodsOf(meal)).toEqual(['yogurt']);
  });

  it('carries earlier names along', () => {
    log('skyr');
    merge('yog', 'yogurt');
    merge('yogurt', 'skyr');

    expect(foodsOf(log('yog'))).toEqual(['skyr']);
  });

  it('carries the favourite drink along', () => {
    changeSettings(diary, { favoriteDrinkFoodId: idOf('yog') });
    merge('yog', 'yogurt');

    expect(readSettings(diary).favoriteDrinkFoodId).toBe(idOf('yogurt'));
  });

  it('keeps the food through an edit of a meal that had its other name removed', () => {
    const foods = [{ name: 'yogurt', source: 'parsed' }];
    const meal = log('yog, yogurt', { foods, removedFoods: ['yog'] });
    merge('yog', 'yogurt');
    const edited = withText(draftOf(readMeal(diary, meal)), 'Yog, yogurt', readKnownFoods(diary));

    expect(edited.foods).toEqual(foods);
  });

  it('changes nothing when the diary cannot be written', () => {
    const meal = log('yog');
    refuseInserts(database, 'food_aliases');

    expect(() => merge('yog', 'yogurt')).toThrow();
    expect(foodsOf(meal)).toEqual(['yog']);
  });
});

describe('renaming', () => {
  it('changes the food of past and future meals', () => {
    const past = log('latte');
    renameFood(diary, idOf('latte'), '  Oat Lattes ');

    expect([...foodsOf(past), ...foodsOf(log('a latte'))]).toEqual(['oat latte', 'oat latte']);
  });

  it('gives a generic word its verdict once it is named', () => {
    log('sauce');
    renameFood(diary, idOf('sauce'), '간장');

    expect(readKnownFoods(diary)).toMatchObject([{ isGeneric: false, locale: 'ko' }]);
  });

  it('can go back to the old name', () => {
    log('latte');
    renameFood(diary, idOf('latte'), 'oat latte');
    renameFood(diary, idOf('oat latte'), 'latte');

    expect(readKnownFoods(diary)).toMatchObject([{ name: 'latte', aliases: ['oat latte'] }]);
  });

  it('keeps no alias for a mere change of spacing', () => {
    log('lentil soup');
    renameFood(diary, idOf('lentil soup'), 'lentil-soup');

    expect(readKnownFoods(diary)[0].aliases).toEqual([]);
  });

  it('refuses the name of another food', () => {
    log('latte and toast');

    expect(() => renameFood(diary, idOf('latte'), 'Toast')).toThrow('Another food');
  });

  it('frees the old name once that is forgotten', () => {
    log('milk');
    renameFood(diary, idOf('milk'), 'oat milk');
    forgetAlias(diary, 'milk');

    expect(foodsOf(log('milk'))).toEqual(['milk']);
  });
});
