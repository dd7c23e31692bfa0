const NOT_ASCII = /[^\t-~]/;
const HANGUL = /[가-힣ㄱ-ㅣ\u1100-\u11ff]/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff™®©]|\ufe0f/g;
const APOSTROPHES = /[‘’ʼ´′]/g;
// NFKC would turn the loose letters of "ㅋㅋ" into parts of a syllable, and ´ into a space.
const ALL_BUT_EXCEPTIONS = /[^ㄱ-ㅣ´]+/g;

/** One form for what keyboards write in several: full-width letters, curly quotes, split accents. */
export function plainText(text: string): string {
  if (!NOT_ASCII.test(text)) return text;
  return text
    .replace(INVISIBLE, '')
    .replace(ALL_BUT_EXCEPTIONS, (run) => run.normalize('NFKC'))
    .replace(APOSTROPHES, "'");
}

export function withoutAccents(text: string): string {
  if (!NOT_ASCII.test(text)) return text;
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

export function hasHangul(text: string): boolean {
  return HANGUL.test(text);
}

/** The identity of a name that is already tidy. */
export function keyOfTidyName(name: string): string {
  return withoutAccents(name).replace(/[\s\p{P}]/gu, '') || name;
}
