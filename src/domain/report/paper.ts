/** In points, of which an inch has 72. */
export interface Paper {
  name: 'A4' | 'Letter';
  width: number;
  height: number;
}

export const PAPER_MARGIN = 36;

const A4: Paper = { name: 'A4', width: 595, height: 842 };
const LETTER: Paper = { name: 'Letter', width: 612, height: 792 };
const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperIn(country: string | null): Paper {
  return LETTER_COUNTRIES.some((each) => each === country) ? LETTER : A4;
}
