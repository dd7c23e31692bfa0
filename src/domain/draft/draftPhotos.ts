import type { NewPhoto, Photo } from '../photo';
import type { MealDraft } from './mealDraft';

type Placed = Pick<Photo, 'lat' | 'lng'>;

const NOWHERE: Placed = { lat: null, lng: null };

export function isSamePosition(one: Placed, other: Placed | undefined): boolean {
  return one.lat === other?.lat && one.lng === other.lng;
}

/** The first photo that has a position gives it to the meal. */
export function withPhoto(draft: MealDraft, { photo, moment }: NewPhoto): MealDraft {
  const { lat, lng } = draft.lat === null ? photo : draft;
  return {
    ...draft,
    lat,
    lng,
    photos: [...draft.photos, photo],
    photoMoments: { ...draft.photoMoments, [photo.id]: moment },
  };
}

/** A photo takes its position with it, unless the meal was saved there. */
export function withoutPhoto(draft: MealDraft, id: string, saved: Placed | undefined): MealDraft {
  const photos = draft.photos.filter((photo) => photo.id !== id);
  const { [id]: itsMoment, ...photoMoments } = draft.photoMoments;
  const { lat, lng } = isSamePosition(draft, saved)
    ? draft
    : (photos.find((photo) => photo.lat !== null) ?? NOWHERE);
  return { ...draft, lat, lng, photos, photoMoments };
}

export function withoutPosition(draft: MealDraft): MealDraft {
  return { ...draft, ...NOWHERE, photos: draft.photos.map((photo) => ({ ...photo, ...NOWHERE })) };
}
