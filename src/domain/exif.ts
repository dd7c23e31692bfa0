import { momentOnWall, type Moment, type Zone } from './moment';
import { isDay, isTooFarAhead, type Instant } from './time';

/** A picture's tags by name. Any app may have written them, so nothing in them is trusted. */
export type Exif = Record<string, unknown>;

const DATE_AND_TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T]((?:[01]\d|2[0-3])(?::[0-5]\d){1,2})/;
const OFFSET = /^([+-])(0\d|1[0-4]):([0-5]\d)/;

/** A camera whose clock was never set counts from 1970, 1980 or 2000. */
const FIRST_REAL_DAY = '2001-01-01';

/** In the zone that the photo names, or else the phone's. A time still to come is no time. */
export function exifMoment(exif: Exif, phoneZone: Zone, now: Instant): Moment | null {
  const parts = DATE_AND_TIME.exec(String(exif.DateTimeOriginal));
  if (!parts) return null;
  const [, year, month, date, time] = parts;
  const day = `${year}-${month}-${date}`;
  if (!isDay(day) || day < FIRST_REAL_DAY) return null;

  const moment = momentOnWall(namedZone(exif) ?? phoneZone, `${day}T${time}`);
  return isTooFarAhead(moment.at, now) ? null : moment;
}

function namedZone(exif: Exif): Zone | undefined {
  const parts = OFFSET.exec(String(exif.OffsetTimeOriginal));
  if (!parts) return undefined;
  const [, sign, hours, minutes] = parts;
  return () => (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function exifPosition(exif: Exif): { lat: number; lng: number } | null {
  const lat = signedDegrees(exif.GPSLatitude, exif.GPSLatitudeRef);
  const lng = signedDegrees(exif.GPSLongitude, exif.GPSLongitudeRef);
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  // A camera without a fix writes zeros, and so does Android when it hides a position.
  const isBlank = lat === 0 && lng === 0;
  return isOnEarth && !isBlank ? { lat, lng } : null;
}

/** iOS leaves the sign to the hemisphere's letter. Android gives both, and must not be negated twice. */
function signedDegrees(degrees: unknown, hemisphere: unknown): number {
  if (typeof degrees !== 'number') return NaN;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}
