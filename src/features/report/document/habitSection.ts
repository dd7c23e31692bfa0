import { BANDS, typesIn } from '@/domain/bristol';
import type { HabitDay } from '@/domain/habit/habitDays';
import { habitLine, type HabitLine } from '@/domain/habit/habitLine';
import { dayInPattern } from '@/i18n/timeWords';
import { markup, type Markup } from './markup';
import { summarySection } from './parts';

const LABELS_WIDTH = 52;
const PLOT_WIDTH = 648;
const TYPES_HEIGHT = 120;
const COUNTS = { bottom: 154, height: 26, widest: 8 };
const DATES_BASELINE = 167;
const DATE_COUNT = 7;

/** The Habit chart of the app, over a row of bars for how often. */
export function habitSection(days: readonly HabitDay[]): Markup {
  const line = habitLine(days, PLOT_WIDTH, TYPES_HEIGHT);
  const key =
    line.columnDays === 1
      ? 'A mark for each movement. Line: the day’s type furthest from 4'
      : `Each type’s share, up to ${line.columnDays} days a column. Line: the commonest`;
  const gaps = line.gaps.map(
    ({ left, width }) =>
      markup`<rect class="unlogged" x="${left}" y="1" width="${width}" height="${COUNTS.bottom - 1}"/>`,
  );

  return summarySection(
    'Over time',
    gaps.length > 0 ? `${key}. Shaded: not logged` : key,
    markup`<svg role="img" aria-label="${key}" viewBox="${-LABELS_WIDTH} 0 ${LABELS_WIDTH + PLOT_WIDTH + 1} ${DATES_BASELINE + 2}">
      ${gaps}${typeRows(line)}${countBars(line)}${dateLabels(days)}
    </svg>`,
  );
}

function typeRows({ rows, stretches, marks, path }: HabitLine): Markup {
  const guides = rows.flatMap(({ y }) =>
    stretches.map(({ left, width }) => `M${left} ${y}h${width}`),
  );
  const bandNames = BANDS.map((band) => {
    const ys = rows.filter(({ type }) => typesIn(band).includes(type)).map(({ y }) => y);
    return rowName(band, (Math.min(...ys) + Math.max(...ys)) / 2);
  });
  const dots = marks.map(
    ({ type, left, top, width, height }) =>
      markup`<rect class="dot type${type}" x="${left}" y="${top}" width="${width}" height="${height}" rx="${width / 2}"/>`,
  );
  return markup`${bandNames}${rows.map(({ type, y }) => rowNumber(type, y))}
    <path class="guide" d="${guides}"/><path class="line" d="${path}"/>${dots}`;
}

function countBars({ columns }: HabitLine): Markup {
  const highest = Math.ceil(Math.max(1, ...columns.map((column) => column.perLoggedDay)));
  const bars = columns.map((column) => {
    const width = Math.min(column.width * 0.7, COUNTS.widest);
    const height = (COUNTS.height * column.perLoggedDay) / highest;
    return markup`<rect class="count" x="${column.x - width / 2}" y="${COUNTS.bottom - height}" width="${width}" height="${height}"/>`;
  });
  const top = COUNTS.bottom - COUNTS.height;

  return markup`${rowName('per day', top + COUNTS.height / 2)}${rowNumber(highest, top + 2)}${rowNumber(0, COUNTS.bottom - 2)}
    <path class="line" d="M0 ${COUNTS.bottom}h${PLOT_WIDTH}"/>${bars}`;
}

/** Each stands in the middle of its part of the axis, so none runs off an end. */
function dateLabels(days: readonly HabitDay[]): Markup[] {
  const count = Math.min(DATE_COUNT, days.length);
  const pattern = days.length > 365 ? 'd MMM y' : 'd MMM';
  return Array.from({ length: count }, (_, place) => {
    const index = Math.floor(((place + 0.5) * days.length) / count);
    const x = ((index + 0.5) * PLOT_WIDTH) / days.length;
    return markup`<path class="line" d="M${x} ${COUNTS.bottom}v3"/>
      <text x="${x}" y="${DATES_BASELINE}" text-anchor="middle">${dayInPattern(days[index].day, pattern, 'en')}</text>`;
  });
}

function rowName(name: string, y: number): Markup {
  return markup`<text x="${-LABELS_WIDTH}" y="${y}" dy="3">${name}</text>`;
}

function rowNumber(number: number, y: number): Markup {
  return markup`<text x="-5" y="${y}" dy="3" text-anchor="end">${number}</text>`;
}
