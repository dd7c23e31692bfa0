import { livedDay, type Day } from '@/domain/time';
import type { Diary } from './Diary';

/** For work that has no screen. A screen has `useToday`. */
export function todayIn(diary: Diary): Day {
  const { at, utcOffset } = diary.now();
  return livedDay(at, utcOffset);
}
