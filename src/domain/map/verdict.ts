/** How many meals were followed by a movement, and how many of those by a loose one. */
export interface Tally {
  followed: number;
  loose: number;
}

export type Verdict = 'oftenLoose' | 'fineSoFar' | 'noClearPattern';

/** How much weight "often loose" can bear. */
export type Evidence = 'consistent' | 'couldBeChance';

export function looseRate({ followed, loose }: Tally): number {
  return followed === 0 ? 0 : loose / followed;
}

/**
 * A food stands out when its loose rate is 0.15 (3/20) or more from the average. Both sides are
 * multiplied out to whole numbers, because floating point gets the exact ties wrong.
 */
export function verdictOf(food: Tally, overall: Tally): Verdict {
  const difference = 20 * (food.loose * overall.followed - overall.loose * food.followed);
  const margin = 3 * food.followed * overall.followed;
  if (difference >= margin) return 'oftenLoose';
  if (difference <= -margin) return 'fineSoFar';
  return 'noClearPattern';
}

/** Loose movements beyond what the user's average would give for this many. */
export function extraLoose(distinct: Tally, overall: Tally): number {
  if (overall.followed === 0) return 0;
  // Dividing last keeps a whole number whole.
  return distinct.loose - (distinct.followed * overall.loose) / overall.followed;
}

/** `distinct` counts each follower once: three meals before one bad morning are one observation. */
export function evidenceOf(distinct: Tally, overall: Tally): Evidence {
  const isBeyondChance = extraLoose(distinct, overall) >= 1 + Math.sqrt(distinct.followed);
  return isBeyondChance ? 'consistent' : 'couldBeChance';
}
