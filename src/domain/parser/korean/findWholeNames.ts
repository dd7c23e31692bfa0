import { lexicon } from './lexicon';
import { isMark, isNoun, isParticle, isVerb, textOf, type KnownName, type Token } from './token';

const MOST_TOKENS_IN_A_NAME = 6;

/** How many tokens from `start` spell the longest listed food. 약 + 과 is only "medicine and". */
function listedLength(tokens: readonly Token[], start: number): number {
  let length = 0;
  let phrase = tokens[start].text;
  for (let i = start + 1; i < tokens.length; i++) {
    if (isParticle(tokens[i]) || isVerb(tokens[i])) break;
    phrase += tokens[i].text;
    const roles = lexicon().get(phrase);
    if (!roles) break;
    if (roles.includes('food')) length = i - start + 1;
  }
  return length;
}

/** The same for the user's own foods, which may be spelt with any words at all: 엄마표 건강식. */
function ownLength(tokens: readonly Token[], start: number, knownName: KnownName): number {
  const end = Math.min(tokens.length, start + MOST_TOKENS_IN_A_NAME);
  let length = 0;
  let phrase = '';
  let isOneWord = true;
  for (let i = start; i < end && tokens[i].text !== ',' && tokens[i].text !== '\n'; i++) {
    const token = tokens[i];
    phrase += token.text;
    isOneWord &&= i === start || token.isAttached;
    const couldEndName = isNoun(token) || (isOneWord && !tokens[i + 1]?.isAttached);
    if (couldEndName && knownName(phrase) !== undefined) length = i - start + 1;
  }
  return length;
}

function nameLength(tokens: readonly Token[], start: number, knownName: KnownName): number {
  const first = tokens[start];
  const isCounter = first.role === 'counter' || first.role === 'otherCounter';
  if (isCounter || isParticle(first) || isMark(first)) return 0;
  const length = Math.max(listedLength(tokens, start), ownLength(tokens, start, knownName));
  // A shop that once stood for a whole meal is still only a shop before a food.
  return length === 1 && first.role === 'brand' ? 0 : length;
}

/** Makes one food of the words that spell a known name, however they are spaced: 김치 찌개. */
export function findWholeNames(tokens: readonly Token[], knownName: KnownName): Token[] {
  const found: Token[] = [];
  for (let i = 0; i < tokens.length;) {
    const token = tokens[i];
    const length = nameLength(tokens, i, knownName);
    if (length === 0) found.push(token);
    else found.push({ ...token, text: textOf(tokens.slice(i, i + length)), role: 'food' });
    i += Math.max(length, 1);
  }
  return found;
}
