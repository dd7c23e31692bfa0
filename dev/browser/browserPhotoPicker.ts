import { load } from 'exifreader';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { Exif } from '@/domain/exif';
import { CameraDeniedError, STORED_SIZE, type PhotoPicker } from '@/services/PhotoPicker';
import { jpegAddressOf } from './browserPhotoEncoder';

/** Both sources open the browser's file chooser. */
export function browserPhotoPicker(): PhotoPicker {
  return {
    async pick(source) {
      // A browser opens its chooser only after a click, which a visit to /camera lacks.
      if (!navigator.userActivation.isActive) throw new CameraDeniedError();
      const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const file = (await launch()).assets?.at(0)?.file;
      if (!file) return undefined;

      const jpeg = await fetch(await jpegAddressOf(file, STORED_SIZE));
      return { jpeg: new Uint8Array(await jpeg.arrayBuffer()), exif: await exifOf(file) };
    },
    // A reload closes the chooser, so only the form comes back.
    recover: async () => undefined,
  };
}

async function exifOf(file: File): Promise<Exif> {
  const { exif, gps } = await load(file, { expanded: true });
  return {
    DateTimeOriginal: exif?.DateTimeOriginal?.description,
    OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
    GPSLatitude: gps?.Latitude,
    GPSLongitude: gps?.Longitude,
  };
}
