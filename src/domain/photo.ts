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
