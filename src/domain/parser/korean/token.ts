export type Role =
  | 'food' // 김밥
  | 'unknown' // unlisted, and perhaps a dish: 하차푸리
  | 'brand' // 스타벅스
  | 'latin' // English words or an emoji, left to the English side
  | 'quality' // matters to a gut: 매운
  | 'person' // 엄마
  | 'me' // 나는
  | 'time' // 점심
  | 'noun' // any other thing that is no food: 회사
  | 'adverb' // 그냥
  | 'number' // 두, 2
  | 'counter' // 그릇
  | 'otherCounter' // counts no food: 시간
  | 'amount' // 조금, 150g
  | 'joiner' // a particle that joins foods: 이랑
  | 'particle' // any other: 를
  | 'eat' // a verb of eating, cooking or ordering: 먹었다
  | 'verb' // any other verb or adjective: 갔다
  | 'ending' // 었, 다; joined to its verb once the word is read
  | 'without' // 빼고
  | 'skipped' // 굶었다
  | 'wish' // 싶다
  | 'no' // the 노 of 노양파
  | 'not' // 안, 못
  | 'notAfterVerb' // the 않고 of 먹지 않고
  | 'comma' // also + / & and 그리고
  | 'aside' // an opening bracket, a colon or a dash
  | 'stop'; // the end of a sentence, a line or a bracket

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
