import { exifMoment, exifPosition, type Exif } from './exif';
import type { Moment, Zone } from './moment';
import type { Instant } from './time';

export interface Photo {
  id: string;
  /** A name in the photo folder, never a path: the folder moves when iOS updates the app. */
  fileName: string;
  takenAt: Instant | null;
  lat: number | null;
  lng: number | null;
}

/** For one entry. */
export const PHOTO_LIMIT = 4;

/** A photo that says nothing of where it was taken. */
export function barePhoto(id: string, takenAt: Instant | null): Photo {
  return { id, fileName: `${id}.jpg`, takenAt, lat: null, lng: null };
}

export type PhotoSource = 'camera' | 'library';

/** A photo on its way into a form. */
export interface NewPhoto {
  photo: Photo;
  /** When a photo from the library says that it was taken. */
  moment: Moment | null;
}

interface Picking {
  source: PhotoSource;
  keepsPlace: boolean;
  zone: Zone;
  now: Instant;
}

export function newPhoto(
  id: string,
  exif: Exif,
  { source, keepsPlace, zone, now }: Picking,
): NewPhoto {
  const moment = source === 'library' ? exifMoment(exif, zone, now) : null;
  const takenAt = source === 'camera' ? now : (moment?.at ?? null);
  const position = keepsPlace ? exifPosition(exif) : null;
  return { photo: { ...barePhoto(id, takenAt), ...position }, moment };
}
