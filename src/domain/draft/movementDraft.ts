import type { BristolType } from '../bristol';
import type { Moment } from '../moment';
import type { MovementInput, StoolColour } from '../movement';
import type { Photo } from '../photo';
import { withTypedSymptoms, type NamedSymptom } from '../symptoms';

/** What Stool Details holds while it is open. */
export interface MovementDraft {
  bristol: BristolType | null;
  /** Null means now. */
  moment: Moment | null;
  colour: StoolColour | null;
  symptoms: string[];
  /** Still in its field. Save takes it along, so that it needs no tap of its own. */
  typedSymptom: string;
  note: string;
  photos: Photo[];
}

export function movementDraftOf(values: Partial<MovementInput>): MovementDraft {
  const { at, utcOffset } = values;
  return {
    bristol: values.bristol ?? null,
    moment: at === undefined || utcOffset === undefined ? null : { at, utcOffset },
    colour: values.colour ?? null,
    symptoms: values.symptoms ?? [],
    typedSymptom: '',
    note: values.note ?? '',
    photos: values.photos ?? [],
  };
}

/** All of a movement but its type, which a draft may still lack. */
export function settleDetails(
  draft: MovementDraft,
  now: Moment,
  known: readonly NamedSymptom[],
): Omit<MovementInput, 'bristol'> {
  return {
    ...(draft.moment ?? now),
    colour: draft.colour,
    symptoms: withTypedSymptoms(draft.symptoms, draft.typedSymptom, known),
    note: draft.note.trim() || null,
    photos: draft.photos,
  };
}

/** Whether it says more than a type and a time, which a link or the calendar can fill in. */
export function hasDetails({ colour, symptoms, note, photos }: MovementDraft): boolean {
  return colour !== null || symptoms.length > 0 || note !== '' || photos.length > 0;
}
