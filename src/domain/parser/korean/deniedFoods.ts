import { isGarnish, isIngredient } from './foodKinds';
import { wordBefore } from './neighbours';
import { isMark, isParticle, isVerb, mayBeFood, type Token } from './token';

/** Left out of a dish that was eaten, or not eaten at all. */
export type Denial = 'part' | 'whole';

const TOPIC_REACH = 6;
/** As in "떡 같은 건 안 먹고". */
const AND_THE_LIKE = /^(같은(거|건|걸)?|[거건것걸류등]|종류|따위)$/;

/** "고수랑 숙주 빼고" leaves out both, but "김밥이랑 오이 뺀 냉면" only the cucumber. */
function sharesDenial(
  earlier: Token,
  link: Token | undefined,
  food: Token,
  denial: Denial,
): boolean {
  const isJoined = link?.text === '도' || (link?.role === 'joiner' && !link.text.startsWith('에'));
  if (!isJoined) return !isParticle(link) && isGarnish(earlier.text) && isGarnish(food.text);
  return denial === 'whole' || (isIngredient(earlier.text) && isIngredient(food.text));
}

/** "커피는 속이 쓰려서 안 마심": a food marked as the topic, with nothing eaten since. */
function topicBefore(tokens: readonly Token[], index: number): number | undefined {
  for (let i = index; i >= Math.max(0, index - TOPIC_REACH); i--) {
    const token = tokens[i];
    const isTopic = tokens[i + 1].text === '은' || tokens[i + 1].text === '는';
    if (token.role === 'food' && isTopic) return i;
    if (token.role === 'eat' || isMark(token) || isTopic) break;
  }
  return undefined;
}

/** Where the last food that the denial at `index` is about stands. In Korean it comes before. */
function lastDenied(tokens: readonly Token[], index: number, denial: Denial): number {
  const followsItsVerb = tokens[index].role === 'wish' || tokens[index].role === 'notAfterVerb';
  let start = index;
  while (tokens[start - 1]?.role === (followsItsVerb ? 'eat' : 'aside')) start--;
  if (tokens[start - 1]?.role === 'not') start--;
  let nearest = wordBefore(tokens, start);
  while (AND_THE_LIKE.test(tokens[nearest]?.text ?? '')) nearest = wordBefore(tokens, nearest);
  const isObject = mayBeFood(tokens[nearest]) || isBareMeal(tokens, nearest);
  return isObject || denial === 'part' ? nearest : (topicBefore(tokens, nearest) ?? nearest);
}

/** The 저녁 of "저녁 안 먹음", as against "저녁에 안 먹음". */
function isBareMeal(tokens: readonly Token[], index: number): boolean {
  return tokens[index]?.role === 'time' && !/^[에엔]/.test(tokens[index + 1].text);
}

/** The foods that the denial at `index` is about. */
export function deniedFoods(tokens: readonly Token[], index: number, denial: Denial): Token[] {
  let i = lastDenied(tokens, index, denial);
  const denied: Token[] = [];
  let food: Token | undefined = tokens[i];
  while (food && mayBeFood(food)) {
    denied.push(food);
    const before = tokens[i - 1];
    const link = isParticle(before) || before?.role === 'comma' ? before : undefined;
    i -= link ? 2 : 1;
    const earlier = tokens[i];
    food = earlier && sharesDenial(earlier, link, food, denial) ? earlier : undefined;
  }
  return denied;
}

/** "떡볶이가 땡겨서 시켜 먹음": the wish came true if eating follows with no other food named. */
export function cameTrue(tokens: readonly Token[], wish: number): boolean {
  for (let i = wish + 1; i < tokens.length; i++) {
    const token = tokens[i];
    if (token.role === 'eat') return tokens[i + 1]?.role !== 'notAfterVerb';
    const endsSearch = isVerb(token) ? token.role !== 'verb' : token.role === 'not';
    if (endsSearch || mayBeFood(token) || token.role === 'stop') return false;
  }
  return false;
}
