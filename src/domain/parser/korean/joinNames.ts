import { couldFlavour, namesDish } from './foodKinds';
import { isAmount, isParticle, isSeparator, mayBeFood, textOf, type Token } from './token';
import { TRAILING_QUALITIES } from './words/nameParts';
import { wordSet } from './wordSets';

/** No dish is this long, and without a limit each word joined would cost more than the last. */
const LONGEST_NAME = 30;

const trailingQualities = wordSet(TRAILING_QUALITIES);

/** Two words of a text, and the tokens on either side of them. */
interface Pair {
  before: Token | undefined;
  first: Token;
  second: Token;
  after: Token | undefined;
}

function fitOneName(first: Token, second: Token): boolean {
  return first.text.length + second.text.length <= LONGEST_NAME;
}

/** Two words that share one comma, particle or amount are one food: 소고기 미역국 한 그릇. */
function isOneListItem({ before, first, second, after }: Pair): boolean {
  if (mayBeFood(before) || mayBeFood(after)) return false;
  const isClosed = isSeparator(after) || isParticle(after) || isAmount(after);
  if (!isClosed && !isSeparator(before)) return false;
  return couldFlavour(first.text, second.text);
}

function joinedName(pair: Pair): string | undefined {
  const { first, second, after } = pair;
  if (first.role === 'food' && second.role === 'quality') {
    const trails = trailingQualities().has(second.text) && (second.isAttached || !mayBeFood(after));
    if (trails) return `${second.text} ${first.text}`;
    return second.isAttached && after?.isAttached ? first.text + second.text : undefined;
  }
  if (second.role !== 'food' || first.role === 'brand') return undefined;
  if (first.role === 'food' && second.isAttached) return first.text + second.text;
  // The rest of the second word is still to come: 두부 볶음우동.
  if (after?.role === 'food' && after.isAttached) return undefined;
  if (namesDish(first, second.text)) return textOf([first, second]);
  return isOneListItem(pair) ? first.text + second.text.replaceAll(' ', '') : undefined;
}

/** Joins the words of a name that no list holds: 닭가슴살 샐러드, 돈육김치볶음, 콜라 제로. */
export function joinNames(tokens: readonly Token[]): Token[] {
  const joined: Token[] = [];
  tokens.forEach((token, i) => {
    // A comma before the next meal separates meals, and says nothing about foods.
    const after =
      tokens[i + 1]?.role === 'comma' && tokens[i + 2]?.role === 'time' ? undefined : tokens[i + 1];
    let second = token;
    while (second.role === 'food' || second.role === 'quality') {
      const first = joined.at(-1);
      if (!first || !mayBeFood(first) || !fitOneName(first, second)) break;
      const text = joinedName({ before: joined.at(-2), first, second, after });
      if (text === undefined) break;
      joined.pop();
      second = { text, role: 'food', isAttached: first.isAttached };
    }
    joined.push(second);
  });
  return joined;
}

/** Keeps a word that matters to a gut with its food, unless it is denied: 안 매운 떡볶이. */
export function attachQualities(tokens: readonly Token[]): Token[] {
  const attached: Token[] = [];
  for (let token of tokens) {
    while (token.role === 'food' || token.role === 'unknown') {
      const quality = attached[attached.length - 1];
      if (quality?.role !== 'quality' || attached.at(-2)?.role === 'not') break;
      if (!fitOneName(quality, token)) break;
      attached.pop();
      token = { ...quality, text: textOf([quality, token]), role: token.role };
    }
    attached.push(token);
  }
  return attached;
}
