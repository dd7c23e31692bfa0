import { stemOf } from './stem';

export interface Word {
  typed: string;
  stem: string;
  /** Set when `stem` is that of the listed word which the typed one nearly spells. */
  isMisspelt?: boolean;
}

// A word, a number, a dash beside a space, or any sign but a hyphen or a quotation mark.
const PIECES = /\p{L}[\p{L}\p{M}]*(?:'\p{L}+)*|\d+(?:[.:/⁄]\d+)*%?| -|- |[^ '"“”„«»_-]/gu;

export function splitWords(text: string): Word[] {
  return (text.match(PIECES) ?? []).map((piece) => {
    const typed = piece.trim() || '\n';
    return { typed, stem: stemOf(typed.toLowerCase()) };
  });
}

export function stemsOf(text: string): string[] {
  return splitWords(text).map((word) => word.stem);
}
