import { guessRole } from './guessRole';
import { listedEndingOf } from './koreanNames';
import { longestOpening, readListed } from './readListed';
import { isNoun, isParticle, type Token } from './token';

/** Unknown dishes end in these too (옹심이, 아사도), so they are particles only in mid-sentence. */
const DOUBTFUL_PARTICLE = /^[이가도만로과와나의서다야요산식표용경들에엔은째론]$/;
/** These are more often the last syllable of an unknown dish than a particle after one. */
const UNLIKELY_PARTICLE = /^[나서다야요산식용경]$/;
/** Any other syllable after a food may be the middle of a longer name: 미소가츠동. */
const SURE_AFTER_FOOD = /^[랑와과에을를는]$/;
const ONLY_OR_TOO = /^[만도][을은요]?$/;
const WORD_START = /^ ?[가-힣a-z]/;

/** A listed word and its particle before something unknown: 김밥이랑 + 하차푸리. */
function listedStart(word: string, previous: Token, isAttached: boolean): Token[] | undefined {
  const noun = longestOpening(word, previous, isAttached);
  const particle = noun && longestOpening(word.slice(noun.text.length), noun, true);
  if (!noun || !particle || !isParticle(particle)) return undefined;
  if (word.length - noun.text.length - particle.text.length < 2) return undefined;
  if (particle.text.length > 1) return [noun, particle];
  const isSure = noun.role !== 'food' || SURE_AFTER_FOOD.test(particle.text);
  return isSure && noun.text.length > 1 ? [noun, particle] : undefined;
}

/** The 식 of 언양식불고기 only looks like a particle, and the 이 of 신당동떡볶이랑 is not one. */
function isSureCut(word: string, cut: number, [first, next]: readonly Token[]): boolean {
  // Few unlisted dishes are as short as two syllables, so 라그만 is not "only 라그".
  const isTooShort = cut === 2 && ONLY_OR_TOO.test(first.text);
  if (isTooShort && guessRole(word.slice(0, cut)) === 'unknown') return false;
  const isInsideName = isNoun(next) && first.role !== 'joiner';
  if (isInsideName && DOUBTFUL_PARTICLE.test(first.text)) return false;
  return (listedEndingOf(word.slice(0, cut + 1)) ?? '').length < 2;
}

/** Something unknown, then the particle, amount or verb that ends it: 하차푸리 + 를. */
function splitUnknown(word: string, isAttached: boolean, following: string): Token[] {
  const whole: Token = { text: word, role: guessRole(word), isAttached };
  const ownEnding = WORD_START.test(following) ? UNLIKELY_PARTICLE : DOUBTFUL_PARTICLE;
  for (let cut = 2; cut < word.length; cut++) {
    const rest = word.slice(cut);
    if (rest.length === 1 && (whole.role !== 'unknown' || ownEnding.test(rest))) break;
    const name: Token = { text: word.slice(0, cut), role: 'unknown', isAttached };
    const tail = readListed(rest, name, true);
    if (tail && isSureCut(word, cut, tail)) {
      return [{ ...name, role: guessRole(name.text) }, ...tail];
    }
  }
  return [whole];
}

/** Splits a run of Hangul into its words and particles. `following` is the text after it. */
export function splitWord(
  word: string,
  previous: Token,
  isAttached: boolean,
  following: string,
): Token[] {
  const listed = readListed(word, previous, isAttached);
  if (listed) return listed;
  const start = listedStart(word, previous, isAttached);
  if (!start) return splitUnknown(word, isAttached, following);
  const [noun, particle] = start;
  const rest = word.slice(noun.text.length + particle.text.length);
  return [noun, particle, ...splitWord(rest, particle, true, following)];
}
