import type { TFunction } from 'i18next';
import { consistencyOf, type BristolType } from '@/domain/bristol';
import { isSymptomKey } from '@/domain/movement';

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
