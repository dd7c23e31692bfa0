export type FoodGroup =
  | 'protein'
  | 'vegetable'
  | 'fruit'
  | 'nut'
  | 'grain'
  | 'bread'
  | 'cheese'
  | 'dairy'
  | 'flavour'
  | 'sweet'
  | 'snack'
  | 'drink'
  | 'dish'
  | 'generic';

/** What a word or phrase does in a meal's text. The lists in `words/` explain each role. */
export type Role =
  // Parts of a name
  | 'food'
  | 'unknown'
  | 'qualifier'
  | 'variety'
  | 'form'
  | 'brand'
  | 'descriptor'
  // Words around a name
  | 'emoji'
  | 'amount'
  | 'determiner'
  | 'ordinary'
  | 'aside'
  | 'eating'
  | 'serving'
  | 'self'
  | 'person'
  | 'venue'
  | 'at'
  | 'from'
  | 'in'
  // Words between names
  | 'and'
  | 'or'
  | 'with'
  | 'comma'
  | 'bracket'
  | 'stop'
  // Words for what was not eaten
  | 'without'
  | 'not'
  | 'wish'
  | 'leftOut'
  | 'free';

export interface Term {
  role: Role;
  /** A listed name in its stored form, or an unknown word as typed, in lower case. */
  name: string;
  group?: FoodGroup;
  /** Set on a food that can end a longer name, as soup ends "lentil soup". */
  ending?: Ending;
  /** The food that a describing word stands for with none beside it: "a decaf". */
  alone?: string;
  isPlural?: boolean;
  isCapitalised?: boolean;
}

export interface Ending {
  /** The groups whose foods join it. */
  after: readonly FoodGroup[];
  /** The groups that join it only as a pair: "chicken rice", but not "chicken rice peas". */
  inPairAfter: readonly FoodGroup[];
  /** Whether it takes several foods, as in "chicken bacon ranch wrap". */
  takesSeveral: boolean;
}

export function isFood(term: Term | undefined): boolean {
  return term?.role === 'food' || term?.role === 'unknown';
}
