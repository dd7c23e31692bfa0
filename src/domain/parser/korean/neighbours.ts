import { isAmount, isMark, isParticle, isVerb, type Token } from './token';

const CLAUSE_REACH = 8;
const PLACE_PARTICLE = /^(에서|에선|서$)/;
/** Particles of who, where, when and how, which the thing eaten does not take. */
const NON_FOOD_PARTICLE =
  /^(에[서선게는도]|엔|한테|께서|부터|마다|처럼|보다|으?[로론]|쯤|들[과이하]|[이가의서표용]$)/;

export function ahead(tokens: readonly Token[], index: number): Token[] {
  return tokens.slice(index + 1, index + CLAUSE_REACH);
}

export function behind(tokens: readonly Token[], index: number): Token[] {
  return tokens.slice(Math.max(0, index - CLAUSE_REACH), index);
}

/** What the sentence goes on to, past the word's particles, its amount and any adverbs. */
export function nextWord(tokens: readonly Token[], index: number): Token | undefined {
  return ahead(tokens, index).find(
    (token) => !isParticle(token) && !isAmount(token) && token.role !== 'adverb',
  );
}

/** The index of the nearest earlier word that is more than a particle, an amount or an adverb. */
export function wordBefore(tokens: readonly Token[], index: number): number {
  let i = index - 1;
  while (isParticle(tokens[i]) || isAmount(tokens[i]) || tokens[i]?.role === 'adverb') i--;
  return i;
}

export function nextVerb(tokens: readonly Token[], index: number): Token | undefined {
  return ahead(tokens, index).find(isVerb);
}

export function isCounted(tokens: readonly Token[], index: number): boolean {
  const start = tokens[index + 1]?.role === 'particle' ? index + 2 : index + 1;
  return isAmount(tokens[start]) && tokens[start + 1]?.role !== 'otherCounter';
}

export function isEdge(token: Token | undefined): boolean {
  return token === undefined || isMark(token);
}

function hasParticle(tokens: readonly Token[], index: number, particle: RegExp): boolean {
  const after = tokens[index + 1];
  return after?.role === 'particle' && particle.test(after.text);
}

export function isPlace(tokens: readonly Token[], index: number): boolean {
  return hasParticle(tokens, index, PLACE_PARTICLE);
}

export function hasNonFoodParticle(tokens: readonly Token[], index: number): boolean {
  return hasParticle(tokens, index, NON_FOOD_PARTICLE);
}
