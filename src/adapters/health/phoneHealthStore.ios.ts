import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  type FilterForSamples,
  type QueryStatisticsResponse,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { HealthDay } from '@/domain/health';
import { spanToRead, storeDays, type TimeSpan, type ValuesByDay } from '@/domain/health/storeDays';
import type { Zone } from '@/domain/moment';
import { livedDay, type Day, type Period } from '@/domain/time';
import type { HealthStore } from '@/services/HealthStore';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const EXERCISE = 'HKQuantityTypeIdentifierAppleExerciseTime';
const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const ACCESS = { toRead: [STEPS, EXERCISE, WEIGHT, SLEEP] } as const;

const NOT_ASLEEP = [CategoryValueSleepAnalysis.inBed, CategoryValueSleepAnalysis.awake];
const DAILY = { day: 1 };

export function phoneHealthStore(): HealthStore {
  return {
    kind: 'appleHealth',
    askForAccess,
    readDays,
    openSettings: () => void Linking.openSettings(),
  };
}

async function askForAccess(): Promise<boolean> {
  if (!isHealthDataAvailable()) return false;
  await requestAuthorization(ACCESS);
  return true;
}

/** Reading a type that was never asked for can crash the app. */
async function hasAsked(): Promise<boolean> {
  if (!isHealthDataAvailable()) return false;
  return (
    (await getRequestStatusForAuthorization(ACCESS)) === AuthorizationRequestStatus.unnecessary
  );
}

async function readDays(period: Period, zone: Zone): Promise<HealthDay[]> {
  if (!(await hasAsked())) return [];
  const { start, end } = spanToRead(period, zone);
  const midnight = new Date(start);
  const filter = { date: { startDate: midnight, endDate: new Date(end) } };

  // HealthKit's statistics merge a phone and a watch, where raw samples would count steps twice.
  // Each unit is named, since the default is whatever the user prefers.
  const statistics = queryStatisticsCollectionForQuantity;
  const [steps, exercise, weight, asleep] = await Promise.all([
    statistics(STEPS, ['cumulativeSum'], midnight, DAILY, { filter, unit: 'count' }),
    statistics(EXERCISE, ['cumulativeSum'], midnight, DAILY, { filter, unit: 'min' }),
    statistics(WEIGHT, ['discreteAverage'], midnight, DAILY, { filter, unit: 'kg' }),
    readAsleep(filter),
  ]);
  return storeDays(period, zone, {
    steps: byDay(steps, zone),
    exerciseMin: byDay(exercise, zone),
    weightKg: byDay(weight, zone),
    asleep,
  });
}

async function readAsleep(filter: FilterForSamples): Promise<TimeSpan[]> {
  // A limit of 0 means all.
  const samples = await queryCategorySamples(SLEEP, { filter, limit: 0 });
  return samples
    .filter(({ value }) => !NOT_ASLEEP.includes(value))
    .map(({ startDate, endDate }) => ({ start: startDate.getTime(), end: endDate.getTime() }));
}

function byDay(statistics: readonly QueryStatisticsResponse[], zone: Zone): ValuesByDay {
  const values = new Map<Day, number>();
  for (const { startDate, sumQuantity, averageQuantity } of statistics) {
    const at = startDate?.getTime();
    const figure = sumQuantity ?? averageQuantity;
    if (at !== undefined && figure) values.set(livedDay(at, zone(at)), figure.quantity);
  }
  return values;
}
