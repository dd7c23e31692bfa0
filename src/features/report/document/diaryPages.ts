import type { Report, ReportDay } from '@/domain/report/buildReport';
import { plusDays, type Period } from '@/domain/time';
import { dayInPattern } from '@/i18n/timeWords';
import { diaryEntry, type EntryContext } from './diaryEntry';
import { counted, periodDates } from './englishWords';
import { markup, type Markup } from './markup';

export function diaryPages({ period, days }: Report, context: EntryContext): Markup {
  const blocks: (Markup | false)[] = [];
  let nextDay = period.first;
  for (const day of days) {
    blocks.push(gap({ first: nextDay, last: plusDays(day.day, -1) }), diaryDay(day, context));
    nextDay = plusDays(day.day, 1);
  }
  blocks.push(gap({ first: nextDay, last: period.last }));

  return markup`<header class="masthead">
    <h1>Diary</h1>
    <small>Oldest first, in local time. At the right of a meal is the first movement after it.</small>
  </header>${blocks}`;
}

/** Said outright, since a day that was not logged is not a day without a movement. */
function gap(period: Period): Markup | false {
  return (
    period.first <= period.last && markup`<p class="gap">Nothing logged: ${periodDates(period)}</p>`
  );
}

function diaryDay({ day, entries }: ReportDay, context: EntryContext): Markup {
  const movementCount = entries.filter((entry) => entry.kind === 'movement').length;
  const summary = movementCount === 0 ? 'No movement logged' : counted(movementCount, 'movement');
  const heading = markup`<header><h2>${dayInPattern(day, 'EEEE d MMMM y', 'en')}</h2> <small>${summary}</small></header>`;
  return markup`<section>${heading}${entries.map((entry) => diaryEntry(entry, context))}</section>`;
}
