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
  | 'food' // soup
  | 'unknown' // a word in no list
  | 'qualifier' // decaf, spicy
  | 'variety' // red, smoked
  | 'cuisine' // thai
  | 'link' // glazed, con
  | 'form' // powder, bowl
  | 'brand' // starbucks
  | 'descriptor' // grilled, tasty
  // Words around a name
  | 'emoji' // 🍕
  | 'amount' // 2, slice
  | 'determiner' // the, my
  | 'ordinary' // morning, walked
  | 'aside' // um, really
  | 'eating' // had, drank
  | 'serving' // made, brought
  | 'self' // I, we
  | 'person' // mum, Sarah
  | 'venue' // cafe
  | 'at' // at, went to
  | 'from' // from, near
  | 'in' // in, on, for
  // Words between names
  | 'and'
  | 'or'
  | 'with'
  | 'comma' // also bullets
  | 'bracket' // also colons and dashes
  | 'stop' // a full stop, but, then
  // Words for what was not eaten
  | 'without' // no, hold the
  | 'not' // didn't, never
  | 'wish' // craving
  | 'habit' // usually
  | 'correction' // no wait
  | 'removed' // picked off
  | 'leftOut' // threw it away
  | 'free'; // as in "corn free"

export interface Term {
  role: Role;
  /** A listed name in its stored form, or an unknown word as typed, in lower case. */
  name: string;
  group?: FoodGroup;
  /** Set on a food that can end a longer name, as soup ends "lentil soup". */
  ending?: Ending;
  /** The food that a word is known to stand for with no other beside it: "a decaf". */
  alone?: string;
  /** Typed in the plural, which marks the end of a name. */
  isPlural?: boolean;
  isCapitalised?: boolean;
}

export interface Ending {
  /** The groups whose foods join it wherever they stand before it. */
  after: readonly FoodGroup[];
  /** The groups that join it only outside a longer list: "lemon tea", but not "eggs lemon tea". */
  aloneAfter: readonly FoodGroup[];
  /** How many foods the name can hold, the ending included. */
  mostFoods: number;
  /** A whole dish goes beside another dish, never into it. */
  isDish?: boolean;
}

export const KEPT_IN_A_NAME = new Set<Role>([
  'food',
  'unknown',
  'qualifier',
  'variety',
  'cuisine',
  'link',
  'form',
]);

export function isFood(term: Term | undefined): boolean {
  return term?.role === 'food' || term?.role === 'unknown';
}

/** The link in "lime flavored water", which ties two foods together but is no part of their name. */
export function isFlavourWord({ role, name }: Term): boolean {
  return role === 'link' && (name === 'flavored' || name === 'flavor');
}
