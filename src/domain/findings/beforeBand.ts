import type { Band } from '../bristol';
import { groupedBy } from '../collections';
import type { Day } from '../time';
import { leadUpsByFood, type LeadUp } from './leadUps';

export type BadBand = Exclude<Band, 'normal'>;

/** What happened once is never offered as a pattern. */
export const REPEAT_MINIMUM = 2;

/** How many movements beyond the average a food needs, so that a daily staple is not blamed. */
const EXTRA_MINIMUM = 0.5;
const STANDOUT_LIMIT = 2;

/** So many of `total` movements were in the band. */
export interface BandShare {
  count: number;
  total: number;
}

export interface Standout {
  /** Several when they came before exactly the same movements, and so cannot be told apart. */
  foods: string[];
  after: BandShare;
  otherwise: BandShare;
  /** From the food to each movement in the band, in milliseconds. */
  delays: number[];
}

interface Candidate {
  foods: string[];
  total: number;
  bad: LeadUp[];
  extra: number;
}

export type BeforeBand = { band: BadBand } & (
  | { kind: 'standouts'; standouts: Standout[] }
  | { kind: 'once'; day: Day; foods: string[] }
  /** `foods` came before just one movement, which was in the band. */
  | { kind: 'scattered'; foods: string[] }
  | { kind: 'noFoods' | 'afterEverything' }
);

/** What came before the loose, or the hard, movements. */
export function beforeBand(band: BadBand, leadUps: readonly LeadUp[]): BeforeBand {
  const bad = leadUps.filter((leadUp) => leadUp.band === band);
  if (bad.every(({ foods }) => foods.length === 0)) return { band, kind: 'noFoods' };
  if (bad.length === 1) {
    const [{ day, foods }] = bad;
    return { band, kind: 'once', day, foods: foods.map(({ name }) => name) };
  }
  if (bad.length === leadUps.length) return { band, kind: 'afterEverything' };

  const standouts = standoutsOf(band, leadUps);
  if (standouts.length > 0) return { band, kind: 'standouts', standouts };

  const seenOnce = leadUpsByFood(leadUps).flatMap(({ name, own }) =>
    own.length === 1 ? name : [],
  );
  const foods = bad
    .flatMap((leadUp) => leadUp.foods)
    .sort((a, b) => a.delay - b.delay)
    .map(({ name }) => name)
    .filter((name) => seenOnce.includes(name));
  return { band, kind: 'scattered', foods };
}

function standoutsOf(band: BadBand, leadUps: readonly LeadUp[]): Standout[] {
  const badCount = leadUps.filter((leadUp) => leadUp.band === band).length;
  const companies = groupedBy(leadUpsByFood(leadUps), ({ own }) => own.map(({ id }) => id).join());
  const candidates = [...companies.values()]
    .map((company): Candidate => {
      const [{ own }] = company;
      const bad = own.filter((leadUp) => leadUp.band === band);
      const extra = bad.length - (own.length * badCount) / leadUps.length;
      return { foods: company.map(({ name }) => name), total: own.length, bad, extra };
    })
    .filter(({ bad, total }) => bad.length >= REPEAT_MINIMUM && bad.length >= total / 2)
    .filter(({ extra }) => extra >= EXTRA_MINIMUM);

  return candidates
    .filter((candidate) => !candidates.some((other) => accountsFor(other, candidate)))
    .sort((a, b) => b.extra - a.extra)
    .slice(0, STANDOUT_LIMIT)
    .map(({ foods, total, bad }) => ({
      foods,
      after: { count: bad.length, total },
      otherwise: { count: badCount - bad.length, total: leadUps.length - total },
      delays: bad
        .flatMap((leadUp) => leadUp.foods)
        .filter(({ name }) => foods.includes(name))
        .map(({ delay }) => delay),
    }));
}

/** Bread is not named when cheese stands out more and came before all of bread's bad movements. */
function accountsFor(stronger: Candidate, weaker: Candidate): boolean {
  return stronger.extra > weaker.extra && weaker.bad.every((each) => stronger.bad.includes(each));
}
