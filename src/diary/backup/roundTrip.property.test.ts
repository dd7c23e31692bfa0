import { aStoredPhoto } from '@test/aStoredPhoto';
import { aNewPhone, aPhoneRestoredFrom, contentsOf, zipOf } from '@test/backup/steps';
import { tableRows } from '@test/backup/tableRows';
import * as fc from 'fast-check';
import { BRISTOL_TYPES } from '@/domain/bristol';
import { FOOD_SOURCES } from '@/domain/food';
import { SLOTS } from '@/domain/meal';
import { STOOL_COLOURS } from '@/domain/movement';
import { READING_SCOPES } from '@/domain/reading';
import { livedDay } from '@/domain/time';
import { readKnownFoods } from '../foods/knownFoods';
import { renameFood, setFoodHidden } from '../foods/writeFoods';
import { saveMeal } from '../meals/writeMeals';
import { saveMovement } from '../movements/writeMovements';
import { healthDays, readings } from '../schema';

const few = <T>(item: fc.Arbitrary<T>) => fc.array(item, { maxLength: 4 });
const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    'null',
    '007',
    '["a"]',
    'fish & chips <3',
    '"\\\r\n',
    '김치 🌶️',
    '\ufeff\u2028',
  ),
);
const instant = fc.integer({ min: -1e12, max: 4e12 });
const utcOffset = fc.integer({ min: -720, max: 840 });
const day = instant.map((at) => livedDay(at, 0));
const degrees = fc.integer({ min: -1e9, max: 1e9 }).map((part) => part / 11_111_113);
const position = fc.oneof(
  fc.constant({ lat: null, lng: null }),
  fc.record({ lat: degrees, lng: degrees }),
);
const count = fc.option(fc.nat());

const photo = fc.record({ jpeg: fc.uint8Array(), takenAt: fc.option(instant), position });
const food = fc.record({
  name: fc.constantFrom('rice', 'sauce', 'mac and cheese', 'crème brûlée', '김치찌개', '소스'),
  source: fc.constantFrom(...FOOD_SOURCES),
});
const anyDiary = fc.record({
  meals: few(
    fc.record({
      eatenAt: instant,
      utcOffset,
      slot: fc.constantFrom(...SLOTS),
      text,
      isDrink: fc.boolean(),
      placeName: fc.option(text),
      position,
      foods: fc.uniqueArray(food, { selector: ({ name }) => name }),
      removedFoods: few(text),
      photos: few(photo),
    }),
  ),
  movements: few(
    fc.record({
      at: instant,
      utcOffset,
      bristol: fc.constantFrom(...BRISTOL_TYPES),
      colour: fc.option(fc.constantFrom(...STOOL_COLOURS)),
      symptoms: few(text),
      note: fc.option(text),
      photos: few(photo),
    }),
  ),
  foodEdits: few(fc.record({ isRenamed: fc.boolean(), isHidden: fc.boolean() })),
  healthDays: few(
    fc.record({
      day,
      steps: count,
      exerciseMin: count,
      sleepMin: count,
      weightKg: fc.option(degrees),
    }),
  ),
  readings: few(
    fc.record({
      scope: fc.constantFrom(...READING_SCOPES),
      createdAt: instant,
      text,
      entryCount: fc.nat(),
      firstDay: day,
      lastDay: day,
    }),
  ),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function aPhoneWith(plan: ValueOf<typeof anyDiary>) {
  const phone = await aNewPhone();
  const { diary } = phone;
  const stored = (photos: ValueOf<typeof photo>[]) =>
    Promise.all(
      photos.map(async ({ jpeg, takenAt, position }) => ({
        ...(await aStoredPhoto(phone, jpeg)),
        takenAt,
        ...position,
      })),
    );

  for (const { position, photos, ...meal } of plan.meals) {
    saveMeal(diary, diary.newId(), { ...meal, ...position, photos: await stored(photos) });
  }
  for (const { photos, ...movement } of plan.movements) {
    saveMovement(diary, diary.newId(), { ...movement, photos: await stored(photos) });
  }
  readKnownFoods(diary).forEach(({ id, name }, index) => {
    if (plan.foodEdits[index]?.isRenamed) renameFood(diary, id, `house ${name}`);
    if (plan.foodEdits[index]?.isHidden) setFoodHidden(diary, id, true);
  });
  for (const row of plan.healthDays) {
    diary.db
      .insert(healthDays)
      .values({ ...row })
      .onConflictDoNothing()
      .run();
  }
  for (const row of plan.readings) {
    diary.db
      .insert(readings)
      .values({ ...row, id: diary.newId() })
      .run();
  }
  return phone;
}

it('takes any diary through a backup and a restore unchanged', async () => {
  const isUnchanged = fc.asyncProperty(anyDiary, async (plan) => {
    const old = await aPhoneWith(plan);
    const rows = tableRows(old.diary);
    const restored = await aPhoneRestoredFrom(await zipOf(old));

    expect(tableRows(restored.diary)).toEqual(rows);
    expect(await contentsOf(restored)).toEqual(await contentsOf(old));
  });

  await fc.assert(isUnchanged, { seed: 7, numRuns: 30 });
});
