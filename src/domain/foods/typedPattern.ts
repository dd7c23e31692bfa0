import {
  canBeChoseong,
  combineCharacter,
  disassemble,
  hasBatchim,
  removeLastCharacter,
} from 'es-hangul';
import { keyOfTidyName, plainText, withoutAccents } from '../parser/plainText';
import type { EatenFood } from './ranking';

const LAST_SYLLABLE = /[가-힣]$/;
const LOOSE_CONSONANT = /[ㄱ-ㅎ]/g;
/** The 천지인 keyboard shows these strokes while a vowel is being built. */
const VOWEL_STROKES = /[\u119e\u11a2]/g;
const REGEXP_SIGNS = /[\\^$.*+?()[\]{}|]/g;

/** The form in which texts are compared: lower case, without accents or curly quotes. */
export function folded(text: string): string {
  return (
    withoutAccents(plainText(text).toLowerCase())
      .replace(/[“”]/g, '"')
      // A keyboard joins ㅂ and ㅅ into ㅄ, though the user means two syllables.
      .replace(LOOSE_CONSONANT, (consonant) => disassemble(consonant))
  );
}

export type NamedFood = Pick<EatenFood, 'name' | 'aliases'>;

// The editor asks about the same foods on every keystroke.
const spellingsByFood = new WeakMap<NamedFood, string>();

/** A food's name and aliases, one a line, and each closed up too: "icecream", "김치찌개". */
export function spellingsOf(food: NamedFood): string {
  let lines = spellingsByFood.get(food);
  if (lines === undefined) {
    const names = [food.name, ...food.aliases].map(folded);
    lines = [...new Set([...names, ...names.map(keyOfTidyName)])].join('\n');
    spellingsByFood.set(food, lines);
  }
  return lines;
}

/** A regular expression's source for what folded text, still being typed, may be the start of. */
export function typedPattern(typed: string): string {
  const text = typed.replace(VOWEL_STROKES, '');
  const finished = text
    .replace(LAST_SYLLABLE, '')
    .replace(REGEXP_SIGNS, '\\$&')
    .replaceAll(' ', '[ -]?')
    .replace(LOOSE_CONSONANT, syllablesOn);
  return LAST_SYLLABLE.test(text) ? finished + unfinishedSyllable(text.slice(-1)) : finished;
}

/** ㄱ stands for itself and for 가 to 깋. */
function syllablesOn(consonant: string): string {
  if (!canBeChoseong(consonant)) return consonant;
  return `[${consonant}${combineCharacter(consonant, 'ㅏ')}-${combineCharacter(consonant, 'ㅣ', 'ㅎ')}]`;
}

/** 고 may grow into 곰 or 과, and the ㅁ of 람 may move on to begin the 면 of 라면. */
function unfinishedSyllable(syllable: string): string {
  const keys = disassemble(syllable);
  // Unicode sorts syllables by their letters, so the ones that begin alike are neighbours.
  let last = syllable.charCodeAt(0);
  while (disassemble(String.fromCharCode(last + 1)).startsWith(keys)) last += 1;
  const grown = `[${syllable}-${String.fromCharCode(last)}]`;

  if (!hasBatchim(syllable)) return grown;
  return `(?:${grown}|${removeLastCharacter(syllable)}${syllablesOn(keys.slice(-1))})`;
}

/** Matches where a word of the text begins with what was typed. */
export function wordStartOf(typed: string): RegExp {
  return new RegExp(`(?:^|[\\s-])${typedPattern(typed)}`);
}
