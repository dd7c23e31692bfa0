import { canEndWord, canFollow } from './canFollow';
import { LONGEST_LISTED_WORD } from './koreanNames';
import { lexicon } from './lexicon';
import type { Token } from './token';

/** The longest listed token, of `most` syllables at most, that can begin the text in its place. */
export function longestOpening(
  text: string,
  previous: Token,
  isAttached: boolean,
  most: number = text.length,
): Token | undefined {
  const rolesOf = lexicon();
  for (let length = Math.min(most, LONGEST_LISTED_WORD); length > 0; length--) {
    const opening = text.slice(0, length);
    const roles = rolesOf.get(opening);
    for (let i = 0; roles && i < roles.length; i++) {
      const token = { text: opening, role: roles[i], isAttached };
      if (canFollow(previous, token)) return token;
    }
  }
  return undefined;
}

/** A verb and its endings become one token: 먹 + 었 + 는데. */
function prepend(token: Token, rest: Token[]): Token[] {
  if (rest[0].role === 'ending') rest[0] = { ...token, text: token.text + rest[0].text };
  else rest.unshift(token);
  return rest;
}

/** Reads all of a text as listed tokens, or gives up. `deadEnds` keeps the search linear. */
export function readListed(
  text: string,
  previous: Token,
  isAttached: boolean,
  deadEnds: string[] = [],
): Token[] | undefined {
  let token = longestOpening(text, previous, isAttached);
  while (token) {
    const rest = text.slice(token.text.length);
    if (rest === '' && canEndWord(token)) return [token];
    const attempt = token.role + rest.length;
    if (!deadEnds.includes(attempt)) {
      const tokens = readListed(rest, token, true, deadEnds);
      if (tokens) return prepend(token, tokens);
      deadEnds.push(attempt);
    }
    token = longestOpening(text, previous, isAttached, token.text.length - 1);
  }
  return undefined;
}
