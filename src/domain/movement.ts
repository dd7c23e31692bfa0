import type { BristolType } from './bristol';
import type { Moment } from './moment';
import type { Photo } from './photo';
import { MINUTE, type Day, type Instant, type UtcOffset } from './time';

export const STOOL_COLOURS = ['brown', 'yellow', 'green', 'black', 'red', 'pale', 'other'] as const;
export type StoolColour = (typeof STOOL_COLOURS)[number];

export const SYMPTOM_KEYS = [
  'pain',
  'cramps',
  'bloating',
  'gas',
  'urgency',
  'straining',
  'incomplete',
  'nausea',
  'mucus',
  'blood',
  'wokeMe',
] as const;
export type SymptomKey = (typeof SYMPTOM_KEYS)[number];

export const UNDO_WINDOW = 5 * MINUTE;

export const NOTE_LIMIT = 2000;
export const TYPED_SYMPTOM_LIMIT = 80;

export interface Movement {
  id: string;
  at: Instant;
  utcOffset: UtcOffset;
  day: Day;
  bristol: BristolType;
  colour: StoolColour | null;
  /** Keys from SYMPTOM_KEYS, beside any that the user typed. */
  symptoms: string[];
  note: string | null;
  photos: Photo[];
  createdAt: Instant;
  undoUntil: Instant;
}

/** What a person says about a movement. The diary works out the rest. */
export type MovementInput = Omit<Movement, 'id' | 'day' | 'createdAt' | 'undoUntil'>;

/** What one tap says: a type and a time. */
export function bareMovement(bristol: BristolType, moment: Moment): MovementInput {
  return { ...moment, bristol, colour: null, symptoms: [], note: null, photos: [] };
}

const COLOURS_FOR_A_DOCTOR: readonly (StoolColour | null)[] = ['black', 'red', 'pale'];

export function isSymptomKey(symptom: string): symptom is SymptomKey {
  return SYMPTOM_KEYS.some((key) => key === symptom);
}

export function isWorthTellingADoctor({
  colour,
  symptoms,
}: Pick<Movement, 'colour' | 'symptoms'>): boolean {
  return COLOURS_FOR_A_DOCTOR.includes(colour) || symptoms.includes('blood');
}
