import type { Exif } from '@/domain/exif';
import type { PhotoSource } from '@/domain/photo';
import type { PhotoSize } from './PhotoStore';

export const STORED_SIZE: PhotoSize = { longSide: 1600, quality: 0.75 };

export interface PickedPhoto {
  /** At most `STORED_SIZE`, and without metadata. */
  jpeg: Uint8Array;
  /** What the original said of itself. */
  exif: Exif;
  /** Its place was wanted, and the user has not let the app see where photos were taken. */
  isPlaceDenied?: boolean;
}

export class CameraDeniedError extends Error {}

/** The camera and the photo library. It saves to neither, and keeps no copy of what it hands over. */
export interface PhotoPicker {
  /** Gives nothing when the user cancels. */
  pick: (source: PhotoSource, wants: { place: boolean }) => Promise<PickedPhoto | undefined>;
  /** The picture that was being picked when the phone closed the app, if there was one. */
  recover: () => Promise<PickedPhoto | undefined>;
}
