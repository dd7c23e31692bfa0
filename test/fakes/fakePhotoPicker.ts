import type { Exif } from '@/domain/exif';

export function aPickedPhoto(exif: Exif = {}) {
  return { jpeg: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9), exif };
}

/** Its user always picks a photo that has no tags. Each call is a jest mock. */
export function fakePhotoPicker() {
  return {
    pick: jest.fn().mockResolvedValue(aPickedPhoto()),
    recover: jest.fn().mockResolvedValue(undefined),
  };
}
