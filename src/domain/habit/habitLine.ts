import { BRISTOL_TYPES, countTypes, worstType, type BristolType } from '../bristol';
import { daysBetween, type Period } from '../time';
import { daysPerColumn, splitAtGaps, splitInColumns } from './habitColumns';
import { habitFigures, type HabitDay } from './habitDays';
import { markPerMovement, markPerType, rowY, type Column, type Mark } from './habitMarks';

/** Some days, and their place across the plot. */
export interface Span extends Period {
  left: number;
  width: number;
}

export interface LineColumn extends Span, Column {
  perLoggedDay: number;
}

/** The Habit line chart, in the units of its plot, from the plot's top left corner. */
export interface HabitLine {
  /** Over 1, a column has a mark for each type in place of each movement. */
  columnDays: number;
  /** Type 7 is at the top. */
  rows: { type: BristolType; y: number }[];
  /** Where the rows' guide lines are drawn. */
  stretches: Span[];
  /** Where nothing is drawn. */
  gaps: Span[];
  /** None lies in a gap. */
  columns: LineColumn[];
  marks: Mark[];
  /** An SVG path, broken at each gap and at each column with no movement. */
  path: string;
}

/** `days` are those of one period, in order. The plot has no room for labels: they go around it. */
export function habitLine(days: readonly HabitDay[], width: number, height: number): HabitLine {
  const columnDays = daysPerColumn(days.length);
  const isDaily = columnDays === 1;
  const dayWidth = width / days.length;

  const spanOf = (some: readonly HabitDay[]): Span => ({
    first: some[0].day,
    last: some[some.length - 1].day,
    left: daysBetween(days[0].day, some[0].day) * dayWidth,
    width: some.length * dayWidth,
  });
  const columnOf = (some: readonly HabitDay[]): LineColumn => {
    const span = spanOf(some);
    return {
      ...span,
      x: span.left + span.width / 2,
      types: some.flatMap((day) => day.types),
      perLoggedDay: habitFigures(some).perLoggedDay,
    };
  };

  const runs = splitAtGaps(days, columnDays);
  const stretches = runs.filter((run) => !run.isGap).map((run) => run.days);
  const columnsByStretch = stretches.map((some) => splitInColumns(some, columnDays).map(columnOf));
  const columns = columnsByStretch.flat();
  const marksOf = isDaily ? markPerMovement : markPerType;
  // The worst of several weeks is nearly always 1 or 7, which would say nothing.
  const typeOnLine = isDaily ? worstType : commonestType;

  return {
    columnDays,
    rows: BRISTOL_TYPES.map((type) => ({ type, y: rowY(type, height) })),
    stretches: stretches.map(spanOf),
    gaps: runs.filter((run) => run.isGap).map((run) => spanOf(run.days)),
    columns,
    marks: columns.flatMap((column) => marksOf(column, height)),
    path: columnsByStretch.map((some) => pathThrough(some, typeOnLine, height)).join(''),
  };
}

/** The day under a finger. One that has slid off the plot gives the day at that end. */
export function dayAcross(days: readonly HabitDay[], x: number, width: number): HabitDay {
  const index = Math.floor((x / width) * days.length);
  return days[Math.min(Math.max(index, 0), days.length - 1)];
}

function commonestType(types: readonly BristolType[]): BristolType | undefined {
  const counts = countTypes(types);
  const most = Math.max(...Object.values(counts));
  return worstType(types.filter((type) => counts[type] === most));
}

function pathThrough(columns: readonly Column[], typeOf: typeof worstType, height: number): string {
  const types = columns.map((column) => typeOf(column.types));
  const steps = types.map((type, index) => {
    if (type === undefined) return '';
    const command = types[index - 1] === undefined ? 'M' : 'L';
    return `${command}${columns[index].x.toFixed(1)} ${rowY(type, height).toFixed(1)}`;
  });
  return steps.join('');
}
