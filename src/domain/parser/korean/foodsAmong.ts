import { isBareHead } from './foodKinds';
import { meansTheFood } from './homonyms';
import { isListedKoreanFood } from './koreanNames';
import { isPlace } from './neighbours';
import { standsLikeFood } from './standsLikeFood';
import { isParticle, isSeparator, isVerb, type Token } from './token';

function hasOnlySpaces(tokens: readonly Token[]): boolean {
  return !tokens.some((token) => isSeparator(token) || isParticle(token) || isVerb(token));
}

/** The tokens that name a food where they stand. */
export function foodsAmong(tokens: readonly Token[]): Token[] {
  const isBareList = hasOnlySpaces(tokens);
  return tokens.filter(({ role, text }, i) => {
    switch (role) {
      case 'food':
        if (isListedKoreanFood(text)) return meansTheFood(tokens, i);
        return !isBareHead(text) && !isPlace(tokens, i);
      case 'latin':
        return !isPlace(tokens, i);
      case 'unknown':
        return standsLikeFood(tokens, i, isBareList);
      case 'brand':
        return tokens[i + 1]?.role !== 'aside' && standsLikeFood(tokens, i, false);
      default:
        return false;
    }
  });
}
