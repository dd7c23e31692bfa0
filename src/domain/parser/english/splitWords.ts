import { stemOf } from './stem';

export interface Word {
  typed: string;
  stem: string;
}

// A word, a number, a dash beside a space, or any other single sign. A hyphen only parts words.
const PIECES = /\p{L}[\p{L}\p{M}]*(?:'\p{L}+)*|\d+(?:[.:/⁄]\d+)*%?| -|- |[^ '-]/gu;

export function splitWords(text: string): Word[] {
  return (text.match(PIECES) ?? []).map((piece) => {
    const typed = piece.trim() || '\n';
    return { typed, stem: stemOf(typed.toLowerCase()) };
  });
}

export function stemsOf(text: string): string[] {
  return splitWords(text).map((word) => word.stem);
}
