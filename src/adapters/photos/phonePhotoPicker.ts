import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';
import {
  CameraDeniedError,
  STORED_SIZE,
  type PhotoPicker,
  type PickedPhoto,
} from '@/services/PhotoPicker';
import { readDocumentExif } from '../../../modules/photo-exif';
import { deleteIfThere } from '../deleteIfThere';
import { emptyPictureCaches, readAsJpeg } from './pictureFiles';

const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true };
const ANDROID_10 = 29;

export function phonePhotoPicker(): PhotoPicker {
  return {
    pick(source, wants) {
      if (source === 'camera') return takePhoto();
      return wants.place && Platform.OS === 'android' ? chooseWithPlace() : chooseFromLibrary();
    },

    async recover() {
      try {
        const pending = await getPendingResultAsync();
        return pending && 'assets' in pending ? await photoOf(pending) : undefined;
      } finally {
        emptyPictureCaches();
      }
    },
  };
}

async function takePhoto(): Promise<PickedPhoto | undefined> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraDeniedError();
  const result = await launchCameraAsync(OPTIONS).catch((error: { code?: string }) => {
    // Before Android 10 the camera goes on to ask for storage as well.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new CameraDeniedError() : error;
  });
  return photoOf(result);
}

/** The system's picker needs no permission, since the app sees only what is picked. */
async function chooseFromLibrary(): Promise<PickedPhoto | undefined> {
  return photoOf(await launchImageLibraryAsync(OPTIONS));
}

/** Android's photo picker blanks a photo's position, and its document picker does not. */
async function chooseWithPlace(): Promise<PickedPhoto | undefined> {
  if (!(await maySeePlaces())) {
    const picked = await chooseFromLibrary();
    return picked && { ...picked, isPlaceDenied: true };
  }
  // This is the user's own file rather than a copy, so it is only read.
  const { result: original } = await File.pickFileAsync({ mimeTypes: ['image/*'] });
  if (!original) return undefined;
  return { jpeg: await jpegOf(original.uri), exif: await readDocumentExif(original.uri) };
}

async function maySeePlaces(): Promise<boolean> {
  if (Number(Platform.Version) < ANDROID_10) return true;
  const answer = await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
  return answer === 'granted';
}

async function photoOf({ assets }: ImagePickerResult): Promise<PickedPhoto | undefined> {
  const copy = assets?.at(0);
  if (!copy) return undefined;
  try {
    return { jpeg: await jpegOf(copy.uri), exif: copy.exif ?? {} };
  } finally {
    deleteIfThere(new File(copy.uri));
  }
}

function jpegOf(uri: string): Promise<Uint8Array> {
  return readAsJpeg(uri, STORED_SIZE, (jpeg) => jpeg.bytes());
}
