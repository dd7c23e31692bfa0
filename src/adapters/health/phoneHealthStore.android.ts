import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthDay } from '@/domain/health';
import { spanToRead, storeDays } from '@/domain/health/storeDays';
import type { Zone } from '@/domain/moment';
import { periodEnding, type Period } from '@/domain/time';
import type { HealthStore } from '@/services/HealthStore';
import { readHealthConnect, RECORD_TYPES } from './readHealthConnect';

/** With the evening before, this stays inside the 30 days that need no history permission. */
const DAYS_WITHOUT_HISTORY = 29;

export function phoneHealthStore(): HealthStore {
  return { kind: 'healthConnect', askForAccess, readDays, openSettings: openHealthConnectSettings };
}

async function connect(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function askForAccess(): Promise<boolean> {
  if (!(await connect())) return false;
  await requestPermission([
    ...RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType }) as const),
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
  return true;
}

async function readDays(period: Period, zone: Zone): Promise<HealthDay[]> {
  if (!(await connect())) return [];
  const granted = (await getGrantedPermissions()).map(({ recordType }) => recordType);
  const read = async (days: Period): Promise<HealthDay[]> =>
    storeDays(days, zone, await readHealthConnect(spanToRead(days, zone), granted));

  // The library never lists the history permission as granted, so only trying can tell.
  const lastMonth = periodEnding(period.last, DAYS_WITHOUT_HISTORY);
  return period.first < lastMonth.first ? read(period).catch(() => read(lastMonth)) : read(period);
}
