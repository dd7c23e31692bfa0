import type { TFunction } from 'i18next';
import type { MealWithFollower } from '@/domain/follower';
import { momentOf } from '@/domain/meal';
import { isWorthTellingADoctor, type Movement } from '@/domain/movement';
import type { Photo } from '@/domain/photo';
import type { ReportEntry } from '@/domain/report/buildReport';
import type { Instant } from '@/domain/time';
import { followerWords } from '@/i18n/followerWords';
import { symptomName, typeTitle } from '@/i18n/stoolWords';
import type { TimeWords } from '@/i18n/timeWords';
import type { ShrunkPhotos } from '../pdf/shrinkPhotos';
import { markup, type Markup } from './markup';
import { typeDigit } from './parts';

export interface EntryContext {
  t: TFunction;
  words: TimeWords;
  now: Instant;
  photos: ShrunkPhotos;
}

export function diaryEntry(entry: ReportEntry, context: EntryContext): Markup {
  const cells =
    entry.kind === 'meal' ? mealCells(entry.meal, context) : movementCells(entry.movement, context);
  return markup`<article class="${entry.kind}">${cells}</article>`;
}

function mealCells(meal: MealWithFollower, { t, words, now, photos }: EntryContext): Markup[] {
  const text = meal.text.trim();
  // A food that was added by hand, or renamed since, is not in the text.
  const otherFoods = meal.foods
    .filter(({ name, source }) => source !== 'parsed' || !text.toLowerCase().includes(name))
    .map((food) => food.name)
    .join(', ');
  const said = dotted([
    text || otherFoods || 'Not described',
    text && otherFoods && markup`<small>${otherFoods}</small>`,
    meal.placeName && markup`<small>at ${meal.placeName}</small>`,
  ]);

  return [
    markup`<time>${words.time(momentOf(meal))}</time>`,
    markup`<h3>${meal.isDrink ? 'Drink' : t(`entry.slot.${meal.slot}`)}</h3>`,
    markup`<div>${said}</div>${pictures(meal.photos, photos)}`,
    markup`<small>${followerWords(t, words, meal, now)}</small>`,
  ];
}

function movementCells(movement: Movement, { t, words, photos }: EntryContext): Markup[] {
  const { bristol, colour, symptoms, note } = movement;
  const said = dotted([
    colour &&
      markedIfSign(`Colour: ${t(`scale.colour.${colour}`).toLowerCase()}`, {
        colour,
        symptoms: [],
      }),
    ...symptoms.map((symptom) =>
      markedIfSign(symptomName(t, symptom), { colour: null, symptoms: [symptom] }),
    ),
    note && `“${note}”`,
  ]);

  return [
    markup`<time>${words.time(movement)}</time>`,
    markup`<h3>${typeDigit(bristol)} ${typeTitle(t, bristol)}</h3>`,
    markup`<div>${said}</div>${pictures(movement.photos, photos)}`,
  ];
}

function markedIfSign(
  name: string,
  detail: Pick<Movement, 'colour' | 'symptoms'>,
): Markup | string {
  return isWorthTellingADoctor(detail) ? markup`<mark>${name}</mark>` : name;
}

function dotted(parts: (Markup | string | null)[]): Markup[] {
  return parts.filter(Boolean).map((part, index) => markup`${index > 0 && ' · '}${part}`);
}

function pictures(entryPhotos: readonly Photo[], shrunk: ShrunkPhotos): Markup | false {
  const shown = entryPhotos
    .filter(({ fileName }) => shrunk.has(fileName))
    .map(({ fileName }) => shrunk.get(fileName))
    .map((jpeg) =>
      jpeg
        ? markup`<img alt="Photo" src="data:image/jpeg;base64,${jpeg}">`
        : markup`<small>Photo not available</small>`,
    );
  return shown.length > 0 && markup`<figure>${shown}</figure>`;
}
