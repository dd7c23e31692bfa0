import type { Diary } from '@/diary/Diary';
import { readFindings } from '@/diary/readings/entriesToRead';
import type { BristolType } from '@/domain/bristol';
import type { Locale } from '@/domain/food';
import { i18nFor } from '@/i18n/i18nFor';
import { last30Reading } from '@/i18n/reading/wordedReadings';
import { timeWords } from '@/i18n/timeWords';
import { addMeal, addMovement, aDiary } from './aDiary';

/** Each day is a list of meals and types, three hours apart from 08:00. The last day is 9 March. */
export async function diaryOf(...days: (string | BristolType)[][]) {
  const { diary } = await aDiary();
  days.forEach((entries, index) =>
    entries.forEach((entry, position) => {
      const when = `2026-03-0${10 - days.length + index} ${String(8 + 3 * position).padStart(2, '0')}:00`;
      if (typeof entry === 'string') addMeal(diary, when, entry);
      else addMovement(diary, when, entry);
    }),
  );
  return diary;
}

export function readingOf(diary: Diary, language: Locale = 'en') {
  const words = timeWords(language, true, '2026-03-10');
  return last30Reading(i18nFor(language).t, words, readFindings(diary)).text;
}
