import { groupedBy } from '../collections';
import { isWorthTellingADoctor, STOOL_COLOURS, type Movement, type StoolColour } from '../movement';
import type { Day } from '../time';

/** How often something was recorded with a movement. */
export interface Finding<Name extends string = string> {
  name: Name;
  entryCount: number;
  /** Each day once, oldest first. */
  days: Day[];
}

export type Sign = 'blood' | StoolColour;

/** The most frequent first. "Headache" and "headache" count as one, under the first spelling. */
export function symptomFindings(movements: readonly Movement[]): Finding[] {
  const mentions = movements.flatMap((movement) =>
    movement.symptoms.map((symptom) => ({ symptom, movement })),
  );
  return [...groupedBy(mentions, ({ symptom }) => symptom.toLowerCase()).values()]
    .map((group) => findingOf(group[0].symptom, [...new Set(group.map((each) => each.movement))]))
    .sort((a, b) => b.entryCount - a.entryCount || b.days.length - a.days.length);
}

/** Blood and each colour that a doctor asks about, also where the answer is "never". */
export function signFindings(movements: readonly Movement[]): Finding<Sign>[] {
  const colours = STOOL_COLOURS.filter((colour) => isWorthTellingADoctor({ colour, symptoms: [] }));
  const byColour = groupedBy(movements, (movement) => movement.colour);
  const withBlood = movements.filter((movement) => movement.symptoms.includes('blood'));
  return [
    findingOf('blood', withBlood),
    ...colours.map((colour) => findingOf(colour, byColour.get(colour) ?? [])),
  ];
}

function findingOf<Name extends string>(name: Name, movements: readonly Movement[]): Finding<Name> {
  const days = [...new Set(movements.map((movement) => movement.day))].sort();
  return { name, entryCount: movements.length, days };
}
