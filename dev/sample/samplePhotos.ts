import { Asset } from 'expo-asset';
import type { Diary } from '@/diary/Diary';
import { describedMeal } from '@/diary/meals/describedMeal';
import { readMealsIn } from '@/diary/meals/readMeals';
import { saveMeal } from '@/diary/meals/writeMeals';
import { setPhotosOf } from '@/diary/photos/entryPhotos';
import { todayIn } from '@/diary/today';
import { momentOnWall } from '@/domain/moment';
import { barePhoto, type Photo } from '@/domain/photo';
import { periodEnding, plusDays, type Instant } from '@/domain/time';
import type { PhotoStore } from '@/services/PhotoStore';
import bagel from './pictures/bagel.jpg';
import bibimbap from './pictures/bibimbap.jpg';
import coffee from './pictures/coffee.jpg';
import eggs from './pictures/eggs.jpg';
import kimchiStew from './pictures/kimchiStew.jpg';
import latte from './pictures/latte.jpg';
import oatmeal from './pictures/oatmeal.jpg';
import pancakes from './pictures/pancakes.jpg';
import salad from './pictures/salad.jpg';
import salmon from './pictures/salmon.jpg';
import tacos from './pictures/tacos.jpg';
import yogurt from './pictures/yogurt.jpg';

const DAYS_WITH_PHOTOS = 5;

const PICTURES = [
  { picture: bagel, shows: /bagel|베이글/i },
  { picture: bibimbap, shows: /bibimbap|비빔밥/i },
  { picture: coffee, shows: /^(coffee|아메리카노)/i },
  { picture: eggs, shows: /eggs on toast|토스트랑 계란/i },
  { picture: kimchiStew, shows: /김치찌개/ },
  { picture: latte, shows: /latte|라떼/i },
  { picture: oatmeal, shows: /oatmeal/i },
  { picture: salad, shows: /chicken salad|닭가슴살 샐러드/i },
  { picture: salmon, shows: /salmon/i },
  { picture: tacos, shows: /tacos/i },
  { picture: yogurt, shows: /yogurt|요거트/i },
];

/** Gives the latest meals their pictures, and leaves one from yesterday to describe. */
export async function addSamplePhotos(diary: Diary, photos: PhotoStore): Promise<void> {
  const today = todayIn(diary);

  async function stored(picture: number, takenAt: Instant): Promise<Photo> {
    const photo = barePhoto(diary.newId(), takenAt);
    const reply = await fetch(Asset.fromModule(picture).uri);
    await photos.write(photo.fileName, new Uint8Array(await reply.arrayBuffer()));
    return photo;
  }

  await Promise.all(
    readMealsIn(diary, periodEnding(today, DAYS_WITH_PHOTOS)).map(async (meal) => {
      const match = PICTURES.find(({ shows }) => shows.test(meal.text));
      if (!match) return;
      const photo = await stored(match.picture, meal.eatenAt);
      diary.write(() => setPhotosOf(diary, 'mealId', meal.id, [photo]));
    }),
  );

  const teatime = momentOnWall(diary.clock.zone, `${plusDays(today, -1)}T15:40`);
  saveMeal(diary, diary.newId(), {
    ...describedMeal(diary, '', teatime),
    photos: [await stored(pancakes, teatime.at)],
  });
}
