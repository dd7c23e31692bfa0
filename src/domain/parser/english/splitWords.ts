import { stemOf } from './stem';
import { vocabulary } from './vocabulary';

export interface Word {
  typed: string;
  stem: string;
  /** Set when `stem` is that of the listed word which the typed one nearly spells. */
  isMisspelt?: boolean;
}

// A word with its apostrophes and hyphens, a number, a dash beside a space, or any other sign but
// a quotation mark. The "free" of "gluten-free" is always a word of its own.
const PIECES =
  /\p{L}[\p{L}\p{M}]*(?:['-](?![Ff]ree)[\p{L}\p{M}]+)*|\d+(?:[.:/⁄]\d+)*%?| -(?!\p{L})|- |(?<!\S)-|[^ '"“”„«»_-]/gu;
/** The stem of a dash that is stuck to the front of a word: "-onions". */
export const MINUS = '−';
const PLAIN_WORDS = /^[a-z ]+$/;
const LONGEST_SYLLABLE = 3;

export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const piece of text.match(PIECES) ?? []) {
    const typed = piece.trim() || '\n';
    if (piece === '-') words.push({ typed, stem: MINUS });
    else if (typed.length > 1 && typed.includes('-')) words.push(...splitHyphens(typed));
    else words.push(toWord(typed));
  }
  return words;
}

/** The stems of a list's entry. Nearly all are plain words, which are much quicker to split. */
export function stemsOf(entry: string): string[] {
  if (PLAIN_WORDS.test(entry)) return entry.split(' ').map(stemOf);
  return splitWords(entry).map((word) => word.stem);
}

function toWord(typed: string): Word {
  return { typed, stem: stemOf(typed.toLowerCase()) };
}

/** A hyphen is a space, except in an unlisted name of short or strange parts: "cock-a-leekie". */
function splitHyphens(typed: string): Word[] {
  const parts = typed.split('-').map(toWord);
  const listed = parts.filter((part) => vocabulary().has(part.stem));
  const isOneName =
    listed.length < parts.length &&
    listed.every(({ stem }) => stem.length <= LONGEST_SYLLABLE && stem !== 'no');
  return isOneName ? [{ typed, stem: parts.map((part) => part.stem).join('') }] : parts;
}
