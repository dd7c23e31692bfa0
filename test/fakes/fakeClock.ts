import { momentOnWall, type Zone } from '@/domain/moment';

/** A real zone with its clock changes, such as "America/New_York". */
export function zoneNamed(timeZone: string): Zone {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return (at) => {
    const [, sign = '+', hours = 0, minutes = 0] =
      /([+-])(\d\d):(\d\d)$/.exec(format.format(at)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };
}

/** `when` is a time on the wall, such as "2026-03-10 08:00". */
export function momentAt(when: string, zone: Zone = () => 0) {
  return momentOnWall(zone, when.replace(' ', 'T'));
}

/** A clock that stands still until a test moves it. */
export function fakeClock(when: string, timeZone: string) {
  let zone = zoneNamed(timeZone);
  let now = momentAt(when, zone).at;

  return {
    now: () => now,
    zone: (at: number) => zone(at),
    advance: (milliseconds: number) => void (now += milliseconds),
    travelTo: (otherZone: string) => void (zone = zoneNamed(otherZone)),
  };
}
