import {
  aggregateGroupByPeriod,
  readRecords,
  SleepStageType,
  type AggregateResult,
  type ReadRecordsOptions,
  type RecordResult,
} from 'react-native-health-connect';
import type { StoreReply, TimeSpan, ValuesByDay } from '@/domain/health/storeDays';

export const RECORD_TYPES = ['Steps', 'ExerciseSession', 'Weight', 'SleepSession'] as const;

const { SLEEPING, LIGHT, DEEP, REM, UNKNOWN } = SleepStageType;
const ASLEEP: readonly number[] = [SLEEPING, LIGHT, DEEP, REM];

type TimeRangeFilter = ReadRecordsOptions['timeRangeFilter'];

/** Leaves out what was not granted, since one refused read would fail them all. */
export async function readHealthConnect(
  { start, end }: TimeSpan,
  granted: readonly string[],
): Promise<StoreReply> {
  const timeRangeFilter: TimeRangeFilter = {
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  };

  // Health Connect's own totals count once what two apps both recorded.
  async function readDaily<Type extends 'Steps' | 'ExerciseSession' | 'Weight'>(
    recordType: Type,
    valueOf: (result: AggregateResult<Type>) => number,
  ): Promise<ValuesByDay> {
    if (!granted.includes(recordType)) return new Map();
    const timeRangeSlicer = { period: 'DAYS', length: 1 } as const;
    const groups = await aggregateGroupByPeriod({ recordType, timeRangeFilter, timeRangeSlicer });
    // A group starts at a local time with no zone, such as 2026-03-09T00:00.
    return new Map(
      groups.map(({ startTime, result }) => [startTime.slice(0, 10), valueOf(result)]),
    );
  }

  const [steps, exerciseMin, weightKg, asleep] = await Promise.all([
    readDaily('Steps', (result) => result.COUNT_TOTAL),
    readDaily('ExerciseSession', (result) => result.EXERCISE_DURATION_TOTAL.inSeconds / 60),
    readDaily('Weight', (result) => result.WEIGHT_AVG.inKilograms),
    granted.includes('SleepSession') ? readAsleep(timeRangeFilter) : [],
  ]);
  return { steps, exerciseMin, weightKg, asleep };
}

async function readAsleep(timeRangeFilter: TimeRangeFilter): Promise<TimeSpan[]> {
  let page = await readRecords('SleepSession', { timeRangeFilter });
  const sessions = [...page.records];
  while (page.pageToken) {
    page = await readRecords('SleepSession', { timeRangeFilter, pageToken: page.pageToken });
    sessions.push(...page.records);
  }
  return sessions.flatMap(asleepIn);
}

/** A session that says nothing of its stages counts whole. */
function asleepIn(session: RecordResult<'SleepSession'>): TimeSpan[] {
  const stages = session.stages ?? [];
  const spans = stages.every(({ stage }) => stage === UNKNOWN)
    ? [session]
    : stages.filter(({ stage }) => ASLEEP.includes(stage));
  return spans.map((span) => ({
    start: Date.parse(span.startTime),
    end: Date.parse(span.endTime),
  }));
}
