import type { PhotoSize, PhotoStore } from '@/services/PhotoStore';

/** For all the photos of one PDF, in characters of base64: 8 MB of JPEG. */
const PHOTO_BUDGET = (8_000_000 * 4) / 3;

/** Largest first, each with the length in base64 below which it is not worth trying. */
const STEPS: { size: PhotoSize; leastRoom: number }[] = [
  { size: { longSide: 640, quality: 0.7 }, leastRoom: 100_000 },
  { size: { longSide: 480, quality: 0.6 }, leastRoom: 50_000 },
  { size: { longSide: 320, quality: 0.6 }, leastRoom: 25_000 },
  { size: { longSide: 200, quality: 0.5 }, leastRoom: 10_000 },
  { size: { longSide: 136, quality: 0.5 }, leastRoom: 5_000 },
  { size: { longSide: 80, quality: 0.4 }, leastRoom: 0 },
];

/** JPEGs in base64 by file name. Null stands for a photo that could not be put in. */
export type ShrunkPhotos = ReadonlyMap<string, string | null>;

interface ShrinkOptions {
  signal: AbortSignal;
  onProgress: (done: number) => void;
  /** May throw, to give up on all the photos. */
  onFailure: (cause: unknown) => void;
}

/** One at a time, since a decoded photo takes megabytes. Each gets an even share of the room left. */
export async function shrinkPhotos(
  store: PhotoStore,
  fileNames: readonly string[],
  { signal, onProgress, onFailure }: ShrinkOptions,
): Promise<ShrunkPhotos> {
  const photos = new Map<string, string | null>();
  let roomLeft = PHOTO_BUDGET;

  for (const [done, fileName] of fileNames.entries()) {
    if (signal.aborted) break;
    onProgress(done);
    try {
      const jpeg = await shrunkToFit(store, fileName, roomLeft / (fileNames.length - done));
      photos.set(fileName, jpeg);
      roomLeft -= jpeg.length;
    } catch (cause) {
      onFailure(cause);
      photos.set(fileName, null);
    }
  }
  return photos;
}

async function shrunkToFit(store: PhotoStore, fileName: string, room: number): Promise<string> {
  let jpeg = '';
  for (const { size } of STEPS.filter((step) => step.leastRoom <= Math.max(room, 0))) {
    jpeg = await store.shrink(fileName, size);
    if (jpeg.length <= room) break;
  }
  return jpeg;
}
