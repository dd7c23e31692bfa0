import { randomUUID } from 'node:crypto';
import { sqlJsDatabase } from '@dev/standIns/sqlJsDatabase';
import { Diary } from '@/diary/Diary';
import { describedMeal } from '@/diary/meals/describedMeal';
import { saveMeal } from '@/diary/meals/writeMeals';
import { saveMovement } from '@/diary/movements/writeMovements';
import type { BristolType } from '@/domain/bristol';
import type { MealInput } from '@/domain/meal';
import { bareMovement, type MovementInput } from '@/domain/movement';
import type { Database } from '@/services/Database';
import { fakeClock, momentAt } from './fakes/fakeClock';

/** An empty diary on real SQLite. Unless a test says otherwise, it is Tuesday 10 March 2026. */
export async function aDiary({ now = '2026-03-10 12:30', zone = 'UTC' } = {}) {
  const database = await sqlJsDatabase();
  const clock = fakeClock(now, zone);
  return { diary: new Diary(database, clock, randomUUID), database, clock };
}

/** Saves a meal through the parser, and gives its id. */
export function addMeal(diary: Diary, when: string, text: string, more: Partial<MealInput> = {}) {
  const id = diary.newId();
  saveMeal(diary, id, { ...describedMeal(diary, text, momentAt(when, diary.clock.zone)), ...more });
  return id;
}

export function addMovement(
  diary: Diary,
  when: string,
  type: BristolType,
  more: Partial<MovementInput> = {},
) {
  const id = diary.newId();
  saveMovement(diary, id, { ...bareMovement(type, momentAt(when, diary.clock.zone)), ...more });
  return id;
}

/** Makes SQLite refuse every new row of a table, as a full disk would. Gives the way to end that. */
export function refuseInserts(database: Database, table: string) {
  database.exec(
    `CREATE TRIGGER refuse BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );
  return () => database.exec('DROP TRIGGER refuse');
}
