import type { Instant } from './time';

export interface Photo {
  id: string;
  /** A name in the photo folder, never a path: the folder moves when iOS updates the app. */
  fileName: string;
  takenAt: Instant | null;
  lat: number | null;
  lng: number | null;
}
