import { groupedBy } from '../../collections';
import { once, oncePer } from '../once';
import { hasSameLetters, slipsAllowedIn, slipsBetween } from '../slips';
import { listedRole } from './lexicon';
import { vocabulary } from './vocabulary';

const SHORTEST_FOOD = 4;
// Mistaking a dish for an ordinary word would lose it, so that takes a longer word.
const SHORTEST_OTHER_WORD = 6;

const wordsByInitial = once(() => groupedBy(vocabulary(), (word) => word[0]));
const wordsByOutline = oncePer((initial: string) =>
  groupedBy(wordsByInitial().get(initial) ?? [], outlineOf),
);

/** The listed word that a typo stands for. It gives the typo a role, and never changes its spelling. */
export function nearWord(typo: string): string | undefined {
  return wordsByOutline(typo[0])
    .get(outlineOf(typo))
    ?.find((word) => isNear(typo, word));
}

function isNear(typo: string, word: string): boolean {
  const slips = slipsBetween(typo, word);
  if (listedRole(word) === 'food' && typo.length >= SHORTEST_FOOD)
    return slips <= slipsAllowedIn(typo);
  if (slips > 1) return false;
  // Many dishes are an English word with another last vowel: "pastilla", "farina", "minestra".
  const endsAlike = typo.at(-1) === word.at(-1) || !/[aiou]$/.test(typo);
  return endsAlike && (typo.length >= SHORTEST_OTHER_WORD || hasSameLetters(typo, word));
}

/** Most typos keep a word's first letter and its set of consonants. */
function outlineOf(word: string): string {
  const consonants = word.replaceAll('k', 'c').replace(/[aeiouyh]/g, '');
  return [...new Set(consonants)].sort().join('');
}
