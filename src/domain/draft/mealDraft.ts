import type { FoodChoice } from '../food';
import { momentOf, slotForHour, type Meal, type MealInput, type Slot } from '../meal';
import type { Moment } from '../moment';
import { isDrinkFood } from '../parser/foodName';
import type { Photo } from '../photo';
import { livedDay, livedTime, type Day } from '../time';

/** A meal while it is being written. */
export interface MealDraft {
  text: string;
  foods: FoodChoice[];
  removedFoods: string[];
  /** Null means the moment of saving. */
  moment: Moment | null;
  /** A time that was set by hand or saved holds against the time of a photo. */
  isTimeChosen: boolean;
  /** The photos added in this form, by id, and when each says that it was taken. */
  photoMoments: Record<string, Moment | null>;
  /** Null follows the time. */
  slot: Slot | null;
  /** Null follows the foods. */
  isDrink: boolean | null;
  placeName: string;
  lat: number | null;
  lng: number | null;
  photos: Photo[];
}

export const BLANK_DRAFT: MealDraft = {
  text: '',
  foods: [],
  removedFoods: [],
  moment: null,
  isTimeChosen: false,
  photoMoments: {},
  slot: null,
  isDrink: null,
  placeName: '',
  lat: null,
  lng: null,
  photos: [],
};

/** A slot or drink flag that differs from what would follow was set by hand, and stays so. */
export function draftOf(meal: Meal): MealDraft {
  const moment = momentOf(meal);
  return {
    text: meal.text,
    foods: meal.foods.map(({ name, source }) => ({ name, source })),
    removedFoods: meal.removedFoods,
    moment,
    isTimeChosen: true,
    photoMoments: {},
    slot: meal.slot === slotAt(moment) ? null : meal.slot,
    isDrink: meal.isDrink === areAllDrinks(meal.foods) ? null : meal.isDrink,
    placeName: meal.placeName ?? '',
    lat: meal.lat,
    lng: meal.lng,
    photos: meal.photos,
  };
}

/** Takes what was eaten from an earlier meal, and leaves its time, place and photos. */
export function withMealAgain(draft: MealDraft, earlier: Meal): MealDraft {
  const { text, foods, removedFoods, isDrink } = draftOf(earlier);
  const words = text.trim() === '' ? foods.map((food) => food.name).join(', ') : text;
  return { ...draft, text: words, foods, removedFoods, isDrink };
}

/** The time of the first photo that has one. A meal that was begun on a given day stays on it. */
export function photoMomentOf(draft: MealDraft): Moment | undefined {
  if (draft.isTimeChosen) return undefined;
  const dayOf = ({ at, utcOffset }: Moment): Day => livedDay(at, utcOffset);
  return draft.photos
    .flatMap((photo) => draft.photoMoments[photo.id] ?? [])
    .find((taken) => draft.moment === null || dayOf(taken) === dayOf(draft.moment));
}

/** The meal that saving the draft at `now` would make. */
export function settleDraft(draft: MealDraft, now: Moment): MealInput {
  const { moment, isTimeChosen, photoMoments, ...fields } = draft;
  const eaten = photoMomentOf(draft) ?? moment ?? now;
  return {
    ...fields,
    eatenAt: eaten.at,
    utcOffset: eaten.utcOffset,
    slot: draft.slot ?? slotAt(eaten),
    isDrink: draft.isDrink ?? areAllDrinks(draft.foods),
    placeName: draft.placeName.trim() || null,
  };
}

function slotAt({ at, utcOffset }: Moment): Slot {
  return slotForHour(livedTime(at, utcOffset).hour);
}

function areAllDrinks(foods: readonly FoodChoice[]): boolean {
  return foods.length > 0 && foods.every((food) => isDrinkFood(food.name));
}
