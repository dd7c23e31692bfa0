import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { readMealPage } from '@/diary/meals/readMeals';
import type { Exif } from '@/domain/exif';
import type { Phone } from './aPhone';
import { aPickedPhoto } from './fakes/fakePhotoPicker';
import { tap } from './screens';

export const IN_SEOUL = { GPSLatitude: 37.5, GPSLongitude: 127 };

export const savedMeals = ({ diary }: Phone) => readMealPage(diary, undefined);

export async function choosePhoto({ services }: Phone, exif: Exif) {
  services.photoPicker.pick.mockResolvedValueOnce(aPickedPhoto(exif));
  await tap('Choose');
}

/** The addresses of the pictures that are drawn. They have no labels: their buttons do. */
export function shownPictures() {
  return screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
}

/** The next camera stays open until the function that this gives is called. */
export function holdCameraOpen({ services }: Phone) {
  let finish;
  services.photoPicker.pick.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  return () => finish(aPickedPhoto());
}

export function closeAppBehindCamera() {
  AppState.currentState = 'background';
  screen.unmount();
  AppState.currentState = 'active';
}
