import { aDiary, addMeal, addMovement } from '@test/aDiary';
import { bareMovement } from '@/domain/movement';
import { FIRST_SETTINGS } from '@/domain/settings';
import type { Diary } from '../Diary';
import { findFoodId } from '../foods/foodIdentity';
import { readKnownFoods } from '../foods/knownFoods';
import { forgetAlias, renameFood } from '../foods/writeFoods';
import { describedMeal } from '../meals/describedMeal';
import { readMeal } from '../meals/readMeals';
import { removeMeal, saveMeal } from '../meals/writeMeals';
import { readMovement } from '../movements/readMovements';
import { saveMovement } from '../movements/writeMovements';
import { healthDays, placeLookups } from '../schema';
import { changeSettings, readSettings } from '../settings';
import { readDiaryCopy } from './readDiaryCopy';
import { takeInCopy } from './takeInCopy';

const WHEN = '2026-03-10 08:00';

let old: Diary;
let phone: Diary;

beforeEach(async () => {
  old = (await aDiary()).diary;
  phone = (await aDiary()).diary;
});

const restore = () => takeInCopy(phone, readDiaryCopy(old));
const foodNames = () => readKnownFoods(phone).map((food) => food.name);
const foodsOfMeal = (id: string) => readMeal(phone, id)?.foods.map((food) => food.name);

function rename(diary: Diary, from: string, to: string) {
  renameFood(diary, findFoodId(diary, from)!, to);
}

describe('entries', () => {
  it('keeps the phone’s copy of a meal, and takes no food from the other', () => {
    const id = addMeal(old, WHEN, 'toast');
    saveMeal(phone, id, describedMeal(phone, 'porridge', phone.now()));
    restore();

    expect(readMeal(phone, id)?.text).toBe('porridge');
    expect(foodNames()).toEqual(['porridge']);
  });

  it('keeps the phone’s copy of a movement', () => {
    const id = addMovement(old, WHEN, 6);
    saveMovement(phone, id, bareMovement(4, phone.now()));
    restore();

    expect(readMovement(phone, id)?.bristol).toBe(4);
  });

  it('keeps the phone’s figures for a health day', () => {
    old.db.insert(healthDays).values({ day: '2026-03-09', steps: 100 }).run();
    phone.db.insert(healthDays).values({ day: '2026-03-09', steps: 9000 }).run();
    restore();

    expect(phone.db.select().from(healthDays).all()).toMatchObject([{ steps: 9000 }]);
  });

  it('queues no place lookup, even with lookup on', () => {
    addMeal(old, WHEN, 'toast', { lat: 37.57, lng: 126.98 });
    changeSettings(phone, { placeLookup: true });
    restore();

    expect(phone.db.select().from(placeLookups).all()).toEqual([]);
  });
});

describe('foods', () => {
  it('joins foods of the same name', () => {
    addMeal(old, WHEN, 'rice');
    addMeal(phone, WHEN, 'rice');
    restore();

    expect(foodNames()).toEqual(['rice']);
  });

  it('joins a food to the one that had its name on this phone', () => {
    const id = addMeal(old, WHEN, 'latte');
    addMeal(phone, WHEN, 'latte');
    rename(phone, 'latte', 'coffee');
    restore();

    expect(foodsOfMeal(id)).toEqual(['coffee']);
  });

  it('joins a food by its old name, and keeps the name that the phone uses', () => {
    addMeal(old, WHEN, 'latte');
    rename(old, 'latte', 'coffee');
    addMeal(phone, WHEN, 'latte');
    restore();

    expect(readKnownFoods(phone)).toMatchObject([{ name: 'latte', aliases: ['coffee'] }]);
  });

  it('leaves apart two foods that the phone keeps apart', () => {
    addMeal(old, WHEN, 'latte');
    rename(old, 'latte', 'coffee');
    addMeal(phone, WHEN, 'latte, coffee');
    const before = readKnownFoods(phone);
    restore();

    expect(readKnownFoods(phone)).toEqual(before);
  });

  it('counts once two foods of a meal that are one on this phone', () => {
    const id = addMeal(old, WHEN, 'latte, coffee');
    addMeal(phone, WHEN, 'latte');
    rename(phone, 'latte', 'coffee');
    restore();

    expect(foodsOfMeal(id)).toEqual(['coffee']);
  });

  it('forgets a removed chip that on this phone names a food of the same meal', () => {
    const id = addMeal(old, WHEN, 'coffee', { removedFoods: ['latte'] });
    addMeal(phone, WHEN, 'latte');
    rename(phone, 'latte', 'coffee');
    restore();

    expect(readMeal(phone, id)?.removedFoods).toEqual([]);
  });

  it('forgets a removed chip that the file makes a name of a food of the same meal', () => {
    addMeal(old, WHEN, 'latte');
    rename(old, 'latte', 'coffee');
    const id = addMeal(phone, WHEN, 'coffee', { removedFoods: ['latte'] });
    restore();

    expect(readMeal(phone, id)?.removedFoods).toEqual([]);
  });

  it('knows a renamed food whose old name was forgotten', () => {
    addMeal(old, WHEN, 'latte');
    restore();
    rename(phone, 'latte', 'coffee');
    forgetAlias(phone, 'latte');
    const id = addMeal(old, WHEN, 'latte');
    restore();

    expect(foodsOfMeal(id)).toEqual(['coffee']);
  });

  it('keeps a taught name whose food has no meal left', () => {
    const id = addMeal(old, WHEN, 'latte');
    rename(old, 'latte', 'coffee');
    removeMeal(old, id);
    restore();

    expect(readKnownFoods(phone)).toMatchObject([{ name: 'coffee', aliases: ['latte'] }]);
  });

  it('joins two foods of the file whose names are one name to this release', () => {
    const id = addMeal(old, WHEN, 'egg, toast');
    const copy = readDiaryCopy(old);
    takeInCopy(phone, { ...copy, foods: [copy.foods[0], { ...copy.foods[1], name: 'eggs' }] });

    expect(foodsOfMeal(id)).toEqual(['egg']);
  });
});

describe('settings', () => {
  it('switches on nothing that sends or reads data', () => {
    changeSettings(old, {
      placeLookup: true,
      cloudPhoto: true,
      sixMonthReading: true,
      healthAccess: true,
    });
    restore();

    expect(readSettings(phone)).toEqual(FIRST_SETTINGS);
  });

  it('takes the language when none is chosen on this phone', () => {
    changeSettings(old, { language: 'ko' });
    restore();

    expect(readSettings(phone).language).toBe('ko');
  });

  it('keeps the language that is chosen on this phone', () => {
    changeSettings(old, { language: 'ko' });
    changeSettings(phone, { language: 'en' });
    restore();

    expect(readSettings(phone).language).toBe('en');
  });

  it('points the favourite drink at the phone’s own food', () => {
    addMeal(old, WHEN, 'latte');
    changeSettings(old, { favoriteDrinkFoodId: findFoodId(old, 'latte') });
    addMeal(phone, WHEN, 'latte');
    restore();

    expect(readSettings(phone).favoriteDrinkFoodId).toBe(findFoodId(phone, 'latte'));
  });
});
