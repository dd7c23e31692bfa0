import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import type { Locale } from '@/domain/food';
import type { Moment } from '@/domain/moment';
import { daysBetween, HOUR, livedDay, livedTime, MINUTE, type Day } from '@/domain/time';
import { i18nFor } from './i18nFor';

const DATE_LOCALES = { en: enUS, ko };

export interface TimeWords {
  /** "19:05" or "7:05 PM", as it was lived. */
  time: (moment: Moment) => string;
  /** "Tue 5 Jan", with the year when it is not this one. */
  date: (day: Day) => string;
  /** "Today", "Yesterday" or the date. */
  day: (day: Day) => string;
  dayAndTime: (moment: Moment) => string;
  /** "40 min" under an hour, then "3 h". */
  span: (milliseconds: number) => string;
}

/** `pattern` is one of date-fns. */
export function dayInPattern(day: Day, pattern: string, language: Locale): string {
  return format(parseISO(day), pattern, { locale: DATE_LOCALES[language] });
}

export function timeWords(language: Locale, uses24Hours: boolean, today: Day): TimeWords {
  const { t } = i18nFor(language);

  function time({ at, utcOffset }: Moment): string {
    const { hour, minute } = livedTime(at, utcOffset);
    if (uses24Hours) return `${twoDigits(hour)}:${twoDigits(minute)}`;
    return t(hour < 12 ? 'time.am' : 'time.pm', {
      time: `${hour % 12 || 12}:${twoDigits(minute)}`,
    });
  }

  function date(day: Day): string {
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return dayInPattern(
      day,
      t(isThisYear ? 'time.datePattern' : 'time.dateWithYearPattern'),
      language,
    );
  }

  function dayName(day: Day): string {
    if (day === today) return t('time.today');
    return daysBetween(day, today) === 1 ? t('time.yesterday') : date(day);
  }

  function span(milliseconds: number): string {
    if (milliseconds >= HOUR) return t('time.hours', { hours: Math.round(milliseconds / HOUR) });
    return t('time.minutes', { minutes: Math.max(1, Math.floor(milliseconds / MINUTE)) });
  }

  return {
    time,
    date,
    day: dayName,
    dayAndTime: (moment) => `${dayName(livedDay(moment.at, moment.utcOffset))} ${time(moment)}`,
    span,
  };
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
