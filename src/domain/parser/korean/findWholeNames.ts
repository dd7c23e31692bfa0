import { lexicon } from './lexicon';
import { isMark, isParticle, isVerb, textOf, type KnownName, type Token } from './token';

const MOST_TOKENS_IN_A_NAME = 8;

function canStartName(token: Token): boolean {
  const isCounter = token.role === 'counter' || token.role === 'otherCounter';
  return !isCounter && !isMark(token) && !isParticle(token) && token.role !== 'ending';
}

/** How many tokens from `start` spell the longest of the user's foods or a listed one. */
function nameLength(tokens: readonly Token[], start: number, knownName: KnownName): number {
  let length = 0;
  let phrase = '';
  let mayBeListed = true;
  for (let count = 1; count <= MOST_TOKENS_IN_A_NAME; count++) {
    const token = tokens[start + count - 1];
    if (!token || token.text === ',' || token.text === '\n') break;
    phrase += token.role === 'latin' ? token.text.toLowerCase() : token.text;
    if (count === 1 && (token.role === 'latin' || token.role === 'food')) continue;
    const roles: readonly string[] | undefined = mayBeListed ? lexicon().get(phrase) : undefined;
    // 약 + 과 is "medicine and", however it is spelt.
    mayBeListed = roles !== undefined && !isParticle(token) && !isVerb(token);
    const isListed = count > 1 && mayBeListed && roles?.includes('food');
    if (isListed || knownName(phrase) !== undefined) length = count;
  }
  return length;
}

/** Makes one food of the words that spell a known name, however they are spaced: 김치 찌개. */
export function findWholeNames(tokens: readonly Token[], knownName: KnownName): Token[] {
  const found: Token[] = [];
  let next = 0;
  tokens.forEach((token, i) => {
    if (i < next) return;
    const length = canStartName(token) ? nameLength(tokens, i, knownName) : 0;
    next = i + length;
    if (length > 0) found.push({ ...token, text: textOf(tokens.slice(i, next)), role: 'food' });
    // A verb's endings say nothing that the later steps need.
    else if (token.role !== 'ending') found.push(token);
  });
  return found;
}
