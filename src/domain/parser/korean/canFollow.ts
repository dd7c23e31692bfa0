import { hasBatchim } from 'es-hangul';
import { isMark, isParticle, isVerb, type Token } from './token';
import { AFTER_CONSONANT, AFTER_VOWEL } from './words/grammar';
import { wordSet } from './wordSets';

const afterConsonant = wordSet(AFTER_CONSONANT);
const afterVowel = wordSet(AFTER_VOWEL);

/** Whether Korean lets a token stand straight after another. This is what keeps 사과 from 사 + 과. */
export function canFollow(previous: Token, token: Token): boolean {
  switch (token.role) {
    case 'ending':
      return token.isAttached && (isVerb(previous) || previous.role === 'ending');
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

/** The last syllable of an unlisted dish may be spelt like a number or a verb: 완두, 젓갈. */
export function canEndWord(previous: Token, token: Token): boolean {
  if (!token.isAttached || token.text.length > 1) return true;
  if (token.role === 'number') return token.text === '반';
  return previous.role !== 'food' || (token.role !== 'verb' && token.role !== 'eat');
}

function takesParticle(noun: Token, particle: Token): boolean {
  if (isVerb(noun) || isParticle(noun) || noun.role === 'ending') return false;
  if (!particle.isAttached)
    return particle.role === 'joiner' && particle.text !== '나' && !isMark(noun);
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
  if (previous.role === 'number') return false;
  if (token.role === 'not' || token.role === 'number' || token.text === '먹') return true;
  if (previous.role === 'unknown') return token.role !== 'food' && isSureAfterUnknown(token);
  if (previous.role === 'food' && token.role === 'verb')
    return (previous.text + token.text).length > 2;
  if (isVerb(token))
    return token.text.length > 1 || !isShort(previous) || previous.role === 'ending';
  if (token.role === 'food') return !isShort(previous) || previous.role === 'ending';
  return token.text.length > 1
    ? !isShort(previous)
    : previous.role !== 'food' && !isShort(previous);
}

function isShort(token: Token): boolean {
  const standsAlone = ['food', 'quality', 'counter', 'otherCounter'].includes(token.role);
  return token.text.length === 1 && !standsAlone && !isParticle(token);
}

function isSureAfterUnknown(token: Token): boolean {
  return token.role === 'without' || (token.role === 'amount' && token.text.length > 1);
}
