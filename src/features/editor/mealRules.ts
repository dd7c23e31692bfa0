import type { TFunction } from 'i18next';
import { array, boolean, mixed, number, object, string, type ObjectSchema } from 'yup';
import type { MealDraft } from '@/domain/draft/mealDraft';
import { MEAL_TEXT_LIMIT, PLACE_NAME_LIMIT, SLOTS } from '@/domain/meal';
import type { Clock } from '@/services/Clock';
import { momentRule } from '@/shared/components/fields/momentRule';

export function mealRules(t: TFunction, clock: Clock): ObjectSchema<MealDraft> {
  return object({
    text: string()
      .defined()
      .max(MEAL_TEXT_LIMIT, t('editor.tooLong'))
      .test(
        'words-or-photo',
        t('editor.blank'),
        (text, { parent }) => text.trim() !== '' || parent.photos.length > 0,
      ),
    foods: array().defined(),
    removedFoods: array().defined(),
    moment: momentRule(t, clock),
    isTimeChosen: boolean().defined(),
    photoMoments: mixed<MealDraft['photoMoments']>().defined(),
    slot: string().oneOf(SLOTS).nullable().defined(),
    isDrink: boolean().nullable().defined(),
    placeName: string().defined().max(PLACE_NAME_LIMIT, t('editor.placeTooLong')),
    lat: number().nullable().defined(),
    lng: number().nullable().defined(),
    photos: array().defined(),
  });
}
