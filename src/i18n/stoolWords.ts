import type { TFunction } from 'i18next';
import { consistencyOf, type BristolType } from '@/domain/bristol';
import { LOCALES } from '@/domain/food';
import { isSymptomKey, SYMPTOM_KEYS } from '@/domain/movement';
import type { NamedSymptom } from '@/domain/symptoms';
import { i18nFor } from './i18nFor';

/** "Mushy" */
export function consistencyName(t: TFunction, type: BristolType): string {
  return t(`scale.consistency.${consistencyOf(type)}`);
}

/** "Type 6 · Mushy" */
export function typeTitle(t: TFunction, type: BristolType): string {
  return `${t('scale.type', { type })} · ${consistencyName(t, type)}`;
}

/** "Type 6, mushy" */
export function spokenType(t: TFunction, type: BristolType): string {
  return `${t('scale.type', { type })}, ${consistencyName(t, type).toLowerCase()}`;
}

export function typeDescription(t: TFunction, type: BristolType): string {
  return t(`scale.description.${consistencyOf(type)}`);
}

/** A symptom that the user typed is shown as typed. */
export function symptomName(t: TFunction, symptom: string): string {
  return isSymptomKey(symptom) ? t(`scale.symptom.${symptom}`) : symptom;
}

/** The built-in symptoms under their names in every language, and then the user's own. */
export function namedSymptoms(used: readonly string[]): NamedSymptom[] {
  return [...SYMPTOM_KEYS, ...used].flatMap((symptom) =>
    LOCALES.map((locale) => ({ symptom, name: symptomName(i18nFor(locale).t, symptom) })),
  );
}
