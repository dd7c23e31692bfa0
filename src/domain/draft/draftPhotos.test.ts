import { momentAt } from '@test/fakes/fakeClock';
import { barePhoto } from '../photo';
import { withPhotoFood, withText } from './draftFoods';
import { withoutPhoto, withPhoto } from './draftPhotos';
import { BLANK_DRAFT, settleDraft } from './mealDraft';

const NOW = momentAt('2026-03-10 12:30');
const aPhoto = (id, when, position) => ({
  photo: { ...barePhoto(id, null), ...position },
  moment: momentAt(when),
});
const SEOUL = { lat: 37.5, lng: 127 };
const BUSAN = { lat: 35.2, lng: 129 };
const dinner = aPhoto('dinner', '2026-03-07 19:30', SEOUL);
const breakfast = aPhoto('breakfast', '2026-03-09 08:00', BUSAN);
const withBoth = withPhoto(withPhoto(BLANK_DRAFT, dinner), breakfast);

it('takes the time and the place of the first photo', () => {
  expect(settleDraft(withBoth, NOW)).toMatchObject({ eatenAt: dinner.moment.at, ...SEOUL });
});

it('goes over to the second photo when the first is removed', () => {
  const draft = withoutPhoto(withBoth, 'dinner', undefined);

  expect(settleDraft(draft, NOW)).toMatchObject({ eatenAt: breakfast.moment.at, ...BUSAN });
});

it('is blank again once its only photo is removed', () => {
  expect(withoutPhoto(withPhoto(BLANK_DRAFT, dinner), 'dinner', undefined)).toEqual(BLANK_DRAFT);
});

it('keeps the position that a meal was saved with when its photo is removed', () => {
  expect(withoutPhoto(withBoth, 'dinner', SEOUL)).toMatchObject(SEOUL);
});

describe('a meal that is added to a day of the calendar', () => {
  const onTheNinth = { ...BLANK_DRAFT, moment: momentAt('2026-03-09 12:30') };

  it('takes the time of a photo from that day', () => {
    expect(settleDraft(withPhoto(onTheNinth, breakfast), NOW).eatenAt).toBe(breakfast.moment.at);
  });

  it('is not moved by a photo from another day', () => {
    expect(settleDraft(withPhoto(onTheNinth, dinner), NOW).eatenAt).toBe(onTheNinth.moment.at);
  });
});

describe('foods that are tapped in a photo', () => {
  it('are written into a blank text', () => {
    expect(withPhotoFood(withPhotoFood(BLANK_DRAFT, 'pancake'), 'honey').text).toBe(
      'pancake, honey',
    );
  });

  it('leave the user’s own words alone', () => {
    expect(withPhotoFood(withText(BLANK_DRAFT, 'Two pancakes', []), 'honey').text).toBe(
      'Two pancakes',
    );
  });
});
