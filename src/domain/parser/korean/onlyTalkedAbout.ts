import { cameTrue, deniedFoods } from './deniedFoods';
import { ahead, behind, wordBefore } from './neighbours';
import type { Token } from './token';
import { ABOUT_A_FOOD, CROWDS, HABITS, ILL_EFFECTS, LATER, OBSTACLES } from './words/talk';
import { wordSet } from './wordSets';

const IN_ORDER_TO = '러';
const IF = '면';
const BUT = /(는데|지만|다가|더니)$/;
const WAS_ABOUT_TO = /려다가?$/;
/** After 냄새, these make it a remark on what was eaten: 삼겹살 냄새가 좋다. */
const REMARK = /^([이가도안]$|없)/;

const aboutAFood = wordSet(ABOUT_A_FOOD);
const crowds = wordSet(CROWDS);
const habits = wordSet(HABITS);
const illEffects = wordSet(ILL_EFFECTS);
const later = wordSet(LATER);
const obstacles = wordSet(OBSTACLES);

function startsWithAny(token: Token, stems: ReadonlySet<string>): boolean {
  return [...stems].some((stem) => token.text.startsWith(stem));
}

function isObstacle(tokens: readonly Token[], index: number): boolean {
  const subject = tokens[wordBefore(tokens, index)]?.text;
  const isNoCrowd = tokens[index].role === 'without' && crowds().has(subject);
  return startsWithAny(tokens[index], obstacles()) && !isNoCrowd;
}

/** 찜닭 먹으러 갔다가 문 닫아서: something got in the way before another food is named. */
function isFoiledTrip(tokens: readonly Token[], verb: number): boolean {
  if (!tokens[verb].text.endsWith(IN_ORDER_TO)) return false;
  const rest = ahead(tokens, verb);
  const nextFood = rest.findIndex(({ role }) => role === 'food');
  const trip = nextFood < 0 ? rest : rest.slice(0, nextFood);
  const wentOtherwise = trip.some(({ text }) => BUT.test(text));
  return wentOtherwise && trip.some((_, i) => isObstacle(trip, i));
}

/** 우유 마시면 설사해서: what the food would do. */
function isWarning(tokens: readonly Token[], verb: number): boolean {
  if (!tokens[verb].text.endsWith(IF)) return false;
  return ahead(tokens, verb).some((token) => startsWithAny(token, illEffects()));
}

/** 평소엔 라떼 마시는데 오늘은 녹차. */
function isBrokenHabit(tokens: readonly Token[], verb: number): boolean {
  const isOtherwiseToday = tokens[verb + 1].text === '오늘' && tokens[verb + 2]?.text === '은';
  if (!isOtherwiseToday || !BUT.test(tokens[verb].text)) return false;
  return behind(tokens, verb).some(({ text }) => habits().has(text));
}

/** Whether a verb of eating tells of a changed plan, a warning or a habit, and not of this meal. */
function tellsOfNoMeal(tokens: readonly Token[], verb: number): boolean {
  if (WAS_ABOUT_TO.test(tokens[verb].text)) return true;
  return isFoiledTrip(tokens, verb) || isWarning(tokens, verb) || isBrokenHabit(tokens, verb);
}

/** 피자 가게, 치킨 냄새: the food only says which shop or smell. */
function describesAThing(tokens: readonly Token[], food: number): boolean {
  const thing = tokens[food + 1];
  return (
    thing.role === 'noun' && aboutAFood().has(thing.text) && !REMARK.test(tokens[food + 2].text)
  );
}

/** 내일 먹을 샌드위치. */
function isForLater(tokens: readonly Token[], food: number): boolean {
  const verb = tokens[food - 1]?.text;
  if (verb !== '먹을' && verb !== '마실') return false;
  return behind(tokens, food).some(({ text }) => later().has(text));
}

/** The foods that are only talked about on the way to the last one, which is what was eaten. */
export function onlyTalkedAbout(tokens: readonly Token[]): Token[] {
  const foods: Token[] = [];
  const lastFood = tokens.map(({ role }) => role).lastIndexOf('food');
  for (let i = 0; i < lastFood; i++) {
    const { role } = tokens[i];
    if (role === 'food' && (describesAThing(tokens, i) || isForLater(tokens, i))) {
      foods.push(tokens[i]);
    } else if (role === 'eat' && tellsOfNoMeal(tokens, i) && !cameTrue(tokens, i)) {
      foods.push(...deniedFoods(tokens, i, 'whole'));
    }
  }
  return foods;
}
