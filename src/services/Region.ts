import type { Locale } from '@/domain/food';
import type { Weekday } from '@/domain/time';

/** The phone's own settings, which hold whatever the interface language. */
export interface Region {
  /** The first of the phone's languages that the app has. */
  language: Locale;
  /** ISO 3166, such as "KR". */
  country: string | null;
  uses24Hours: boolean;
  firstWeekday: Weekday;
  usesPounds: boolean;
}
