import { distinctBy } from './collections';
import { isSymptomKey, SYMPTOM_KEYS, type SymptomKey } from './movement';

const COMMON_SYMPTOMS: SymptomKey[] = ['pain', 'bloating', 'gas', 'urgency', 'straining', 'nausea'];
const SHORT_LIST_LENGTH = 6;
const TYPED_ONES_OFFERED = 12;

export interface NamedSymptom {
  /** As it is stored: a key, or the user's own words. */
  symptom: string;
  name: string;
}

/**
 * Adds what was typed, which may be a list. A known name becomes that symptom, so that "Blood"
 * counts with the chip's entries and "Headache" with last week's "headache".
 */
export function withTypedSymptoms(
  chosen: readonly string[],
  typed: string,
  known: readonly NamedSymptom[],
): string[] {
  const added = typed
    .normalize('NFC')
    .split(/[,;，、\n]/)
    .map((part) => part.trim().replace(/\s+/g, ' '))
    .filter((part) => part !== '')
    .map((part) => known.find(({ name }) => folded(name) === folded(part))?.symptom ?? part);
  return distinctBy([...chosen, ...added], folded);
}

export function withSymptomToggled(chosen: readonly string[], symptom: string): string[] {
  return chosen.includes(symptom)
    ? chosen.filter((other) => other !== symptom)
    : [...chosen, symptom];
}

/** The built-in symptoms, then typed ones. `recent` comes with the last used first. */
export function everySymptomOffered(
  recent: readonly string[],
  chosen: readonly string[],
): string[] {
  const typed = recent.filter((symptom) => !isSymptomKey(symptom)).slice(0, TYPED_ONES_OFFERED);
  return [...new Set([...SYMPTOM_KEYS, ...typed, ...chosen])];
}

/** The user's latest symptoms, filled up with common ones. They keep the full list's order. */
export function firstSymptomsOffered(
  recent: readonly string[],
  chosen: readonly string[],
): string[] {
  const likely = [...new Set([...recent, ...COMMON_SYMPTOMS])].slice(0, SHORT_LIST_LENGTH);
  return everySymptomOffered(recent, chosen).filter(
    (symptom) => likely.includes(symptom) || chosen.includes(symptom),
  );
}

/** Case and spacing do not make another symptom: Korean is spaced as people please. */
function folded(name: string): string {
  return name.toLowerCase().replace(/\s/g, '');
}
