import type { TFunction } from 'i18next';
import { array, mixed, object, string, type ObjectSchema } from 'yup';
import { isBristolType, type BristolType } from '@/domain/bristol';
import type { MovementDraft } from '@/domain/draft/movementDraft';
import { NOTE_LIMIT, STOOL_COLOURS, TYPED_SYMPTOM_LIMIT } from '@/domain/movement';
import type { Clock } from '@/services/Clock';
import { momentRule } from '@/shared/components/fields/momentRule';

export function movementRules(t: TFunction, clock: Clock): ObjectSchema<MovementDraft> {
  return object({
    bristol: mixed<BristolType>()
      .nullable()
      .defined()
      .test('is-a-type', t('stool.details.noType'), isBristolType),
    moment: momentRule(t, clock),
    colour: string().oneOf(STOOL_COLOURS).nullable().defined(),
    symptoms: array().defined(),
    typedSymptom: string().defined().max(TYPED_SYMPTOM_LIMIT, t('stool.details.symptomTooLong')),
    note: string().defined().max(NOTE_LIMIT, t('stool.details.noteTooLong')),
    photos: array().defined(),
  });
}
