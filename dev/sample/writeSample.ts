import type { Diary } from '@/diary/Diary';
import { describedMeal } from '@/diary/meals/describedMeal';
import { saveMeal } from '@/diary/meals/writeMeals';
import { saveMovement } from '@/diary/movements/writeMovements';
import { momentIn, momentOnWall, type Moment } from '@/domain/moment';
import { livedDay, MINUTE, plusDays } from '@/domain/time';
import type { Menu } from './menus';
import { sampleDay } from './sampleDay';
import { seededRandom } from './seededRandom';

/** Counted back from today, and the same in every 90 days. */
const UNLOGGED_DAYS = [8, 9, 33, 57, 58, 59, 60];

interface Sample {
  menu: Menu;
  dayCount: number;
  seed: number;
}

/**
 * Writes a diary that ends now, through the real parser and writes. It goes back from today, so the
 * same seed gives the same latest days at any length.
 */
export function writeSample(diary: Diary, { menu, dayCount, seed }: Sample): void {
  const random = seededRandom(seed);
  const { zone } = diary.clock;
  const now = diary.now();
  const today = livedDay(now.at, now.utcOffset);

  diary.write(() => {
    for (let daysAgo = 0; daysAgo < dayCount; daysAgo += 1) {
      if (UNLOGGED_DAYS.includes(daysAgo % 90)) continue;
      const midnight = momentOnWall(zone, `${plusDays(today, -daysAgo)}T00:00`).at;
      const momentAt = (hour: number): Moment =>
        momentIn(zone, midnight + Math.round(hour * 60) * MINUTE);
      const hasHappened = ({ hour }: { hour: number }): boolean =>
        momentAt(hour).at < now.at - 10 * MINUTE;
      const { meals, movements } = sampleDay(random, menu);

      for (const { hour, text, placeName = null } of meals.filter(hasHappened)) {
        saveMeal(diary, diary.newId(), {
          ...describedMeal(diary, text, momentAt(hour)),
          placeName,
        });
      }
      for (const { hour, ...movement } of movements.filter(hasHappened)) {
        saveMovement(diary, diary.newId(), { ...movement, ...momentAt(hour), photos: [] });
      }
    }
  });
}
