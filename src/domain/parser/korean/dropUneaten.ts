import { cameTrue, deniedFoods, type Denial } from './deniedFoods';
import { onlyTalkedAbout } from './onlyTalkedAbout';
import { isVerb, mayBeFood, textOf, type Token } from './token';
import { PARTLY } from './words/grammar';
import { wordSet } from './wordSets';

const partly = wordSet(PARTLY);
const ADDING_VERB = /^(넣|들어|뿌|올|얹|바[르른]|발[라랐]|찍|섞|[타탄])/;
const SWAP = /^으?로 ?(바[꾸꿔꿨꿈]|대체|변경|교체)/;
const TOPIC_PARTICLE = /^[은는도]$/;

function denialOf(verb: Token | undefined, before: Token | undefined): Denial | undefined {
  if (verb?.role !== 'eat' || partly().has(before?.text ?? '')) return undefined;
  return ADDING_VERB.test(verb.text) ? 'part' : 'whole';
}

function denialAt(tokens: readonly Token[], i: number): Denial | undefined {
  switch (tokens[i].role) {
    case 'without':
      if (tokens[i - 1]?.role === 'not' || isVerb(tokens[i - 1])) return undefined;
      return TOPIC_PARTICLE.test(tokens[i - 1]?.text ?? '') ? 'whole' : 'part';
    case 'skipped':
      return tokens[i - 1]?.role === 'not' || isVerb(tokens[i - 1]) ? undefined : 'whole';
    case 'wish':
      return cameTrue(tokens, i) ? undefined : 'whole';
    case 'not':
      return denialOf(tokens[i + 1], tokens[i - 1]);
    case 'notAfterVerb':
      return denialOf(tokens[i - 1], tokens[i - 2]);
    default:
      return undefined;
  }
}

/** "친구는 짜장면, 나는 짬뽕": what follows another person, in a text that also says "I". */
function eatenByOthers(tokens: readonly Token[]): Token[] {
  const isMe = (token: Token): boolean => token.role === 'me' || token.text === '난';
  if (!tokens.some(isMe)) return [];
  let isOthers = false;
  return tokens.filter((token, i) => {
    if (isMe(token) || isVerb(token) || token.role === 'stop') isOthers = false;
    if (token.role === 'person') isOthers = /^들?[은는]$/.test(tokens[i + 1]?.text ?? '');
    return isOthers && mayBeFood(token);
  });
}

/** "밥을 곤약밥으로 바꿔서": the first food gave way to the second. */
function isSwapped(tokens: readonly Token[], i: number): boolean {
  if (tokens[i].role !== 'food' || tokens[i + 1]?.role !== 'particle') return false;
  return mayBeFood(tokens[i + 2]) && SWAP.test(textOf(tokens.slice(i + 3, i + 5)));
}

/** Turns each food that was left out, skipped, only talked about or someone else's into a noun. */
export function dropUneaten(tokens: readonly Token[]): readonly Token[] {
  const uneaten = new Set(eatenByOthers(tokens).concat(onlyTalkedAbout(tokens)));
  tokens.forEach((token, i) => {
    if (tokens[i - 1]?.role === 'no' || isSwapped(tokens, i)) uneaten.add(token);
    const denial = denialAt(tokens, i);
    if (denial) deniedFoods(tokens, i, denial).forEach((food) => uneaten.add(food));
  });
  if (uneaten.size === 0) return tokens;
  return tokens.map((token) => (uneaten.has(token) ? { ...token, role: 'noun' } : token));
}
