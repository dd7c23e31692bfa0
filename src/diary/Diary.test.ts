import { sqlJsDatabase } from '@dev/standIns/sqlJsDatabase';
import { addMeal, aDiary, refuseInserts } from '@test/aDiary';
import { sql } from 'drizzle-orm';
import { readKnownFoods } from './foods/knownFoods';
import { readMealPage } from './meals/readMeals';
import { formatVersionOf, migrate, NewerDiaryError } from './migrate';

describe('a write', () => {
  it('leaves nothing behind when it fails midway', async () => {
    const { diary, database } = await aDiary();
    refuseInserts(database, 'meal_foods');

    expect(() => addMeal(diary, '2026-03-10 08:00', 'toast')).toThrow();
    expect([readMealPage(diary, undefined), readKnownFoods(diary)]).toEqual([[], []]);
  });

  it('gives one change notice, however many writes it holds', async () => {
    const { diary } = await aDiary();
    const listener = jest.fn();
    diary.subscribe(listener);

    diary.write(() => {
      addMeal(diary, '2026-03-10 08:00', 'toast');
      addMeal(diary, '2026-03-10 12:00', 'soup');
    });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('migrating', () => {
  const FIRST = `
    CREATE TABLE parents (id INTEGER PRIMARY KEY);
    CREATE TABLE children (parent_id INTEGER REFERENCES parents ON DELETE CASCADE);
    INSERT INTO parents VALUES (1);
    INSERT INTO children VALUES (1);`;

  let database;
  beforeEach(async () => {
    database = await sqlJsDatabase();
    migrate(database, [FIRST]);
  });

  const children = () => database.orm.all(sql`SELECT * FROM children`);

  it('keeps the rows that refer to a table while it is rebuilt', () => {
    const rebuild = `
      CREATE TABLE new_parents (id INTEGER PRIMARY KEY, name TEXT);
      INSERT INTO new_parents (id) SELECT id FROM parents;
      DROP TABLE parents;
      ALTER TABLE new_parents RENAME TO parents;`;
    migrate(database, [FIRST, rebuild]);

    expect(children()).toHaveLength(1);
  });

  it('leaves the diary as it was when a migration fails', () => {
    expect(() => migrate(database, [FIRST, 'DELETE FROM children; NOT SQL'])).toThrow();

    expect([formatVersionOf(database), children().length]).toEqual([1, 1]);
  });

  it('refuses a diary from a newer version', () => {
    expect(() => migrate(database, [])).toThrow(NewerDiaryError);
  });
});
