import { hasBatchim } from 'es-hangul';
import { isGarnish } from './foodKinds';
import { nonFoodEndings } from './guessRole';
import { isParticle, isVerb, type Token } from './token';
import { AFTER_CONSONANT, AFTER_VOWEL } from './words/grammar';
import { wordSet } from './wordSets';

/** The one-syllable verbs that people run on after a food: 양파빼고. */
const VERB_AFTER_FOOD = /[빼뺀뺐뺌없넣찍섞끊삶하해했함사샀좋남]/;
const SPACED_PARTICLE = /^([와과랑에을를]|이랑|하고|에서|으로)$/;
const BEFORE_NOT = /(지[는도]?|진|질)$/;
const CLAUSE_ENDING = /[고구서은는던데]$/;

const afterConsonant = wordSet(AFTER_CONSONANT);
const afterVowel = wordSet(AFTER_VOWEL);

/** Whether Korean lets a token stand straight after another. This is what keeps 사과 from 사 + 과. */
export function canFollow(previous: Token, token: Token): boolean {
  switch (token.role) {
    case 'ending':
      return token.isAttached && (isVerb(previous) || previous.role === 'ending');
    case 'notAfterVerb':
      // 넣지 말아 denies, and 넣고 말아 rolls it up.
      return (isVerb(previous) || previous.role === 'ending') && BEFORE_NOT.test(previous.text);
    case 'wish':
      // 먹을 거야 is a plan, and 먹은 거야 is not.
      if (/^[거겁건]/.test(token.text)) return /[을실킬]$/.test(previous.text);
      return !token.isAttached || canRunOn(previous, token);
    case 'counter':
      return previous.role === 'number';
    case 'otherCounter':
      return previous.role === 'number' && (token.isAttached || !/\d/.test(previous.text));
    case 'joiner':
    case 'particle':
      return takesParticle(previous, token);
    default:
      return !token.isAttached || canRunOn(previous, token);
  }
}

/** The last syllable of an unlisted word may be spelt like a number: 완두, 든든한. */
export function canEndWord(token: Token): boolean {
  return token.role !== 'number' || !token.isAttached || token.text === '반';
}

function takesParticle(noun: Token, particle: Token): boolean {
  if (isVerb(noun) || isParticle(noun) || noun.role === 'ending') return false;
  if (noun.role === 'adverb' && noun.text.length === 1) return false;
  if (noun.role === 'number' && endsInHangul(noun) && noun.text !== '반') return false;
  // People put a space before a particle mostly after Latin letters or a bracket.
  if (!particle.isAttached) return SPACED_PARTICLE.test(particle.text);
  if (afterConsonant().has(particle.text)) return !endsInHangul(noun) || endsInConsonant(noun);
  return !afterVowel().has(particle.text) || !endsInConsonant(noun);
}

function endsInHangul(token: Token): boolean {
  return /[가-힣]$/.test(token.text);
}

function endsInConsonant(token: Token): boolean {
  return hasBatchim(token.text.slice(-1));
}

/** People leave spaces out, but single syllables would explain any unknown dish away. */
function canRunOn(previous: Token, token: Token): boolean {
  if (!endsInHangul(previous)) return true;
  if (previous.role === 'not') return isVerb(token) || token.role === 'quality';
  if (previous.role === 'no') return isGarnish(token.text);
  if (previous.role === 'number') return false;
  if (token.role === 'number') return !/^[일이삼]$/.test(token.text);
  if (token.role === 'not' || token.text === '먹') return true;
  if (token.role === 'amount' && token.text.length > 1) return true;
  if (previous.role === 'unknown') return token.role === 'without';
  if (token.role === 'food') return canRunIntoFood(previous, token);
  if (previous.role === 'ending') return isVerb(token) || token.text.length > 1;
  if (previous.role !== 'food') return !isShort(previous);
  if (token.text.length > 1) return !nonFoodEndings().has(token.text);
  return isVerb(token) && VERB_AFTER_FOOD.test(token.text);
}

/** A noun before a food is part of the dish's name: 대구조림, 춘천닭갈비. */
function canRunIntoFood(previous: Token, food: Token): boolean {
  if (previous.role === 'food') return previous.text.length > 1 || food.text.length > 1;
  if (previous.role === 'ending') return CLAUSE_ENDING.test(previous.text);
  return previous.role !== 'noun' && !isShort(previous);
}

function isShort(token: Token): boolean {
  const standsAlone = ['quality', 'counter', 'otherCounter'].includes(token.role);
  return token.text.length === 1 && !standsAlone && !isParticle(token);
}
