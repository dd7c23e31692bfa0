export type Role =
  | 'food'
  | 'unknown'
  | 'brand'
  | 'latin'
  | 'quality'
  | 'person'
  | 'me'
  | 'time'
  | 'noun'
  | 'adverb'
  | 'number'
  | 'counter'
  | 'otherCounter'
  | 'amount'
  | 'joiner'
  | 'particle'
  | 'eat'
  | 'verb'
  | 'ending'
  | 'without'
  | 'skipped'
  | 'wish'
  | 'no'
  | 'not'
  | 'notAfterVerb'
  | 'comma'
  | 'aside'
  | 'stop';

export interface Token {
  text: string;
  role: Role;
  /** No space stands between this token and the one before it. */
  isAttached: boolean;
}

export type KnownName = (phrase: string) => string | undefined;

function hasRole(...roles: Role[]): (token: Token | undefined) => boolean {
  const wanted = new Set(roles);
  return (token) => token !== undefined && wanted.has(token.role);
}

export const mayBeFood = hasRole('food', 'unknown', 'brand', 'latin');
export const isNoun = hasRole(
  'food',
  'unknown',
  'brand',
  'latin',
  'quality',
  'person',
  'time',
  'noun',
);
export const isParticle = hasRole('joiner', 'particle');
export const isAmount = hasRole('number', 'counter', 'amount');
export const isVerb = hasRole('eat', 'verb', 'without', 'skipped', 'wish', 'notAfterVerb');
export const isMark = hasRole('comma', 'aside', 'stop');
export const isSeparator = hasRole('comma', 'joiner');

/** The tokens as they were typed. */
export function textOf(tokens: readonly Token[]): string {
  return tokens
    .map(({ text, isAttached }, i) => (isAttached || i === 0 ? text : ` ${text}`))
    .join('');
}
