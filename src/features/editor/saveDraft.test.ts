import { addMeal, aDiary } from '@test/aDiary';
import { readMeal } from '@/diary/meals/readMeals';
import { meals } from '@/diary/schema';
import { withPhoto } from '@/domain/draft/draftPhotos';
import { BLANK_DRAFT, draftOf } from '@/domain/draft/mealDraft';
import { barePhoto } from '@/domain/photo';
import { saveDraft } from './saveDraft';

const SEOUL = { lat: 37.5, lng: 127 };

async function saveAfterTheNameArrives(edits) {
  const { diary } = await aDiary();
  const id = addMeal(diary, '2026-03-10 12:00', 'soup', SEOUL);
  const opened = readMeal(diary, id);
  diary.db.update(meals).set({ placeName: 'Corner café' }).run();
  saveDraft(diary, id, { ...draftOf(opened), ...edits }, opened);
  return readMeal(diary, id);
}

it('keeps a place name that arrived while the meal was open', async () => {
  expect(await saveAfterTheNameArrives({ text: 'stew' })).toMatchObject({
    text: 'stew',
    placeName: 'Corner café',
    ...SEOUL,
  });
});

it('prefers the place that the user typed meanwhile', async () => {
  expect((await saveAfterTheNameArrives({ placeName: 'Home' })).placeName).toBe('Home');
});

it('stores no new position once place lookup is off', async () => {
  const { diary } = await aDiary();
  const photo = { ...barePhoto('photo', null), ...SEOUL };
  saveDraft(diary, 'meal', withPhoto(BLANK_DRAFT, { photo, moment: null }), undefined);

  expect(readMeal(diary, 'meal')).toMatchObject({ lat: null, photos: [{ lat: null, lng: null }] });
});
