import { canEndWord, canFollow } from './canFollow';
import { guessRole } from './guessRole';
import { listedEndingOf } from './koreanNames';
import { lexicon } from './lexicon';
import { isParticle, type Token } from './token';

/** Unknown dishes end in these too (옹심이, 아사도), so they are particles only in mid-sentence. */
const DOUBTFUL_PARTICLE = /^[이가도만로과와나의서다야요산식표용경들에엔은째론]$/;
/** These are more often the last syllable of an unknown dish than a particle after one. */
const UNLIKELY_PARTICLE = /^[나서다야요산식용경]$/;

/** The listed tokens that could begin the text, longest first. */
function openings(text: string, previous: Token, isAttached: boolean): Token[] {
  const found: Token[] = [];
  for (let end = 1; end <= text.length; end++) {
    const opening = text.slice(0, end);
    if (!lexicon().has(opening)) break;
    const token = listedToken(opening, previous, isAttached);
    if (token) found.unshift(token);
  }
  return found;
}

function listedToken(text: string, previous: Token, isAttached: boolean): Token | undefined {
  for (const role of lexicon().get(text) ?? []) {
    const token = { text, role, isAttached };
    if (canFollow(previous, token)) return token;
  }
  return undefined;
}

/** Reads all of a text as listed tokens, or gives up. `deadEnds` keeps the search linear. */
function readListed(
  text: string,
  previous: Token,
  isAttached: boolean,
  deadEnds: Set<string>,
): Token[] | undefined {
  for (const token of openings(text, previous, isAttached)) {
    const rest = text.slice(token.text.length);
    if (rest === '' && canEndWord(token)) return [token];
    const attempt = token.role + rest.length;
    if (deadEnds.has(attempt)) continue;
    const tokens = readListed(rest, token, true, deadEnds);
    if (tokens) return [token, ...tokens];
    deadEnds.add(attempt);
  }
  return undefined;
}

/** A listed word and its particle before something unknown: 김밥이랑 + 하차푸리. */
function listedStart(
  word: string,
  previous: Token,
  isAttached: boolean,
): [Token, Token] | undefined {
  const [noun] = openings(word, previous, isAttached);
  if (!noun) return undefined;
  const rest = word.slice(noun.text.length);
  const [particle] = openings(rest, noun, true);
  if (!particle || !isParticle(particle) || rest.length - particle.text.length < 2)
    return undefined;
  const isSure = noun.role === 'food' ? /^(랑|와|과|에|을|를|는)$/.test(particle.text) : true;
  return particle.text.length > 1 || (noun.text.length > 1 && isSure)
    ? [noun, particle]
    : undefined;
}

/** Something unknown, then the particle, amount or verb that ends it: 하차푸리 + 를. */
function splitUnknown(word: string, isAttached: boolean, isLast: boolean): Token[] {
  const whole: Token = { text: word, role: guessRole(word), isAttached };
  for (let cut = 2; cut < word.length; cut++) {
    const rest = word.slice(cut);
    if (rest.length === 1 && whole.role !== 'unknown') break;
    if ((isLast ? DOUBTFUL_PARTICLE : UNLIKELY_PARTICLE).test(rest)) break;
    const name: Token = { text: word.slice(0, cut), role: 'unknown', isAttached };
    const tail = readListed(rest, name, true, new Set());
    if (tail && isSureEnd(tail) && !cutsFood(word, cut))
      return [{ ...name, role: guessRole(name.text) }, ...tail];
  }
  return [whole];
}

/** In 언양식불고기 the 식 only looks like a particle. */
function isSureEnd([first, next]: readonly Token[]): boolean {
  return (
    next?.role !== 'food' || first?.role === 'joiner' || !DOUBTFUL_PARTICLE.test(first?.text ?? '')
  );
}

function cutsFood(word: string, cut: number): boolean {
  return (listedEndingOf(word.slice(0, cut + 1))?.length ?? 0) > 1;
}

/** Splits a run of Hangul into its words and particles. `isLast`: no word follows it directly. */
export function splitWord(
  word: string,
  previous: Token,
  isAttached: boolean,
  isLast: boolean,
): Token[] {
  const single = listedToken(word, previous, isAttached);
  if (single) return [single];
  const listed = readListed(word, previous, isAttached, new Set());
  if (listed) return listed;
  const start = listedStart(word, previous, isAttached);
  if (!start) return splitUnknown(word, isAttached, isLast);
  const [noun, particle] = start;
  const rest = word.slice(noun.text.length + particle.text.length);
  return [noun, particle, ...splitWord(rest, particle, true, isLast)];
}
