import { lexicon } from './lexicon';
import { termOfWord } from './phraseTree';
import type { Word } from './splitWords';
import type { Role, Term } from './term';

const NUMBER = /^\d/;
const WORD = /^\p{L}/u;
const SINGLE_LETTER = /^[a-z]$/;
const INFLECTION = /(?:ed|ing|ly|er|est|ish|ful|y)$/;
const ABSTRACT_ENDING =
  /..(?:tion|sion|ment|ness|ity|ous|ically|ally|able|ible|ive|ology|ship|ence|ance)$/;
const DRAWN_OUT = /(.)\1{2,}/g;

/** The role of a word that is in no list. It is an unknown food unless its shape says otherwise. */
export function guessTerm({ typed, stem }: Word): Term {
  const name = typed.toLowerCase();
  const isCapitalised = typed !== name && typed !== typed.toUpperCase();
  return { role: roleByShape(stem), name, isCapitalised };
}

function roleByShape(stem: string): Role {
  if (NUMBER.test(stem)) return 'amount';
  if (!WORD.test(stem) || SINGLE_LETTER.test(stem)) return 'aside';
  if (ABSTRACT_ENDING.test(stem) || isDrawnOut(stem)) return 'ordinary';
  return roleOfInflection(stem) ?? 'unknown';
}

/** "sooo", "yummmm", "goooood" */
function isDrawnOut(stem: string): boolean {
  const shortened = [stem.replace(DRAWN_OUT, '$1'), stem.replace(DRAWN_OUT, '$1$1')];
  return shortened.some((word) => (listedRole(word) ?? 'food') !== 'food');
}

/** "Walked" is as ordinary as "walk", while "peppered" and "lemony" describe a food. */
function roleOfInflection(stem: string): Role | undefined {
  const root = stem.replace(INFLECTION, '');
  if (root === stem || root.length < 3) return undefined;
  const role =
    listedRole(root) ??
    listedRole(`${root}e`) ??
    listedRole(root.replace(/i$/, 'y')) ??
    listedRole(root.replace(/(.)\1$/, '$1'));
  if (role === 'food') return /(?:ed|y|ish)$/.test(stem) ? 'descriptor' : undefined;
  if (role === 'descriptor' || role === 'variety') return 'descriptor';
  return role && 'ordinary';
}

function listedRole(stem: string): Role | undefined {
  return termOfWord(lexicon().phrases, stem)?.role;
}
