import { MINUTE, type Day, type Instant, type UtcOffset } from './time';

/** An instant, with the offset that it was lived in. */
export interface Moment {
  at: Instant;
  utcOffset: UtcOffset;
}

/** What a calendar and a clock on the wall show, as YYYY-MM-DDTHH:mm. It names no zone. */
export type WallTime = string;

/** A time zone, as the offset that it has at any instant. */
export type Zone = (at: Instant) => UtcOffset;

export function momentIn(zone: Zone, at: Instant): Moment {
  return { at, utcOffset: zone(at) };
}

export function wallTimeOf({ at, utcOffset }: Moment): WallTime {
  return new Date(at + utcOffset * MINUTE).toISOString().slice(0, 16);
}

/** Takes the offset of that date, which a clock change may have made different from today's. */
export function momentOnWall(zone: Zone, wall: WallTime): Moment {
  const asIfUtc = Date.parse(`${wall}Z`);
  const utcOffset = zone(asIfUtc - zone(asIfUtc) * MINUTE);
  return { at: asIfUtc - utcOffset * MINUTE, utcOffset };
}

/** An entry that was made in another zone stays in it when its time is corrected. */
export function movedOnWall(zone: Zone, moment: Moment, wall: WallTime): Moment {
  const wasLivedElsewhere = zone(moment.at) !== moment.utcOffset;
  return momentOnWall(wasLivedElsewhere ? () => moment.utcOffset : zone, wall);
}

/** The same time on the clock, on another day. */
export function movedToDay(zone: Zone, moment: Moment, day: Day): Moment {
  return momentOnWall(zone, day + wallTimeOf(moment).slice(day.length));
}
