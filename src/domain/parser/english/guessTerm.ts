import { listedRole } from './lexicon';
import type { Word } from './splitWords';
import type { Role, Term } from './term';

const NUMBER = /^\d/;
const WORD = /^\p{L}/u;
const SINGLE_LETTER = /^[a-z]$/;
const INFLECTION = /(?:ed|ing|ly|er|est|ish|ful|less|y)$/;
const PREFIX = /^(?:un|re|pre|over|under|mis|dis)(?=.{4})/;
const ENGLISH_ENDING =
  /...(?:tion|sion|ment|ness|ity|ous|[^l]ly|ally|able|ible|ive|ical|ology|ism|ship|ence|ance|ize|scopy)$/;
const PARTICIPLE = /...[^e]ed$/;
const DRAWN_OUT = /(.)\1{2,}/g;

/** The role of a word that is in no list. It is an unknown food unless its shape says otherwise. */
export function guessTerm({ typed, stem }: Word): Term {
  const name = typed.toLowerCase();
  return { role: roleByShape(stem), name, isCapitalised: typed !== name };
}

function roleByShape(stem: string): Role {
  if (NUMBER.test(stem)) return 'amount';
  if (!WORD.test(stem) || SINGLE_LETTER.test(stem)) return 'aside';
  const inflected = roleOfInflection(stem);
  if (inflected) return inflected;
  if (PARTICIPLE.test(stem)) return 'descriptor';
  const isOrdinary =
    ENGLISH_ENDING.test(stem) ||
    isDrawnOut(stem) ||
    listedRole(stem.replace(PREFIX, '')) === 'ordinary';
  return isOrdinary ? 'ordinary' : 'unknown';
}

/** "sooo", "yummmm", "goooood" */
function isDrawnOut(stem: string): boolean {
  const shortest = stem.replace(DRAWN_OUT, '$1');
  if (shortest === stem) return false;
  return [shortest, stem.replace(DRAWN_OUT, '$1$1')].some(
    (word) => (listedRole(word) ?? 'food') !== 'food',
  );
}

/** "Walked" is as ordinary as "walk", while "peppered" and "lemony" describe a food. */
export function roleOfInflection(stem: string): Role | undefined {
  const root = stem.replace(INFLECTION, '');
  if (root === stem || root.length < 3) return undefined;
  const role =
    listedRole(root) ??
    listedRole(`${root}e`) ??
    listedRole(root.replace(/i$/, 'y')) ??
    listedRole(root.replace(/(.)\1$/, '$1'));
  if (role === 'food') return /(?:ed|y|ish|less)$/.test(stem) ? 'descriptor' : undefined;
  if (role === 'descriptor' || role === 'variety') return 'descriptor';
  return role && 'ordinary';
}
