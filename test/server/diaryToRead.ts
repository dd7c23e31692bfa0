import type { BristolType } from '@/domain/bristol';
import type { Meal } from '@/domain/meal';
import type { Movement } from '@/domain/movement';
import type { DiaryToRead } from '@/domain/remote/buildReadingPayload';
import { daysOf, periodEnding, type Instant } from '@/domain/time';

export const TODAY = '2026-03-31';

function inSeoul(wall: string): Instant {
  return Date.parse(`${wall.replace(' ', 'T')}+09:00`);
}

/** `wall` is a time in Seoul, such as "2026-03-31 08:00". */
export function ate(wall: string, foods: string[], more: Partial<Meal> = {}): Meal {
  const eatenAt = inSeoul(wall);
  return {
    id: `id-meal-${wall}`,
    eatenAt,
    utcOffset: 540,
    day: wall.slice(0, 10),
    slot: 'breakfast',
    text: foods.join(', '),
    isDrink: false,
    status: 'complete',
    placeName: null,
    lat: null,
    lng: null,
    foods: foods.map((name) => ({ id: `id-food-${name}`, name, source: 'parsed' })),
    removedFoods: [],
    photos: [],
    createdAt: eatenAt,
    updatedAt: eatenAt,
    ...more,
  };
}

export function went(wall: string, bristol: BristolType, more: Partial<Movement> = {}): Movement {
  const at = inSeoul(wall);
  return {
    id: `id-movement-${wall}`,
    at,
    utcOffset: 540,
    day: wall.slice(0, 10),
    bristol,
    colour: null,
    symptoms: [],
    note: null,
    photos: [],
    createdAt: at,
    undoUntil: at,
    ...more,
  };
}

export function diaryOf(entries: (Meal | Movement)[]): DiaryToRead {
  const meals = entries.filter((entry) => 'eatenAt' in entry);
  const names = new Map(meals.flatMap(({ foods }) => foods.map(({ id, name }) => [id, name])));
  return {
    foods: [...names].map(([id, name]) => ({
      id,
      name,
      locale: 'en',
      isGeneric: false,
      isHidden: false,
    })),
    meals,
    movements: entries.filter((entry) => 'bristol' in entry),
  };
}

/** The same breakfast on each of the last days, with a movement after it. */
export function everyMorning(
  days: number,
  foods: string[],
  bristol: BristolType,
): (Meal | Movement)[] {
  return daysOf(periodEnding(TODAY, days)).flatMap((day) => [
    ate(`${day} 08:00`, foods),
    went(`${day} 10:00`, bristol),
  ]);
}

/** The server looks no further than the signature. */
export function jpegOf(byteCount: number): string {
  return Buffer.alloc(byteCount, 'ffd8ffe0', 'hex').toString('base64');
}
