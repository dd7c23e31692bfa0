import { getCalendars, getLocales } from 'expo-localization';
import { LOCALES } from '@/domain/food';
import { WEEKDAYS } from '@/domain/time';
import type { Region } from '@/services/Region';

/** expo-localization numbers the weekdays from here. */
const SUNDAY = 1;

export function phoneRegion(): Region {
  const locales = getLocales();
  const [calendar] = getCalendars();
  const spoken = locales.flatMap(({ languageCode }) =>
    LOCALES.filter((ours) => ours === languageCode),
  );

  return {
    language: spoken.at(0) ?? 'en',
    country: locales[0].regionCode,
    uses24Hours: calendar.uses24hourClock ?? true,
    firstWeekday: WEEKDAYS[(calendar.firstWeekday ?? SUNDAY) - SUNDAY],
    usesPounds: locales[0].measurementSystem === 'us',
  };
}
