import { lexicon } from './lexicon';
import { splitWord } from './splitWord';
import type { Role, Token } from './token';

const LETTER = 'a-zà-öø-ɏḀ-ỿ';
const UNIT = `(?:kcal|cal|kg|mg|ml|cc|oz|ea|pcs?|cm|km|tbsp|tsp|am|pm|[glpt])(?![${LETTER}])|%`;
const NUMBER = String.raw`\d{1,9}(?:[.,/:~-]\d{1,9}){0,3}`;
const LATIN_WORD = `\\d?[${LETTER}][${LETTER}\\d'’]*`;
const ENGLISH_NO = '(?:no|without|w/o) +(?=[가-힣])';

/** In order of precedence. Whatever matches none, such as ㅋㅋ and quotes, is passed over. */
const RUNS: [Role | 'hangul', string][] = [
  ['no', ENGLISH_NO],
  // The cap bounds the work on one word; nobody types so long without a space.
  ['hangul', '[가-힣]{1,60}'],
  ['comma', String.raw`[,、，+&/·ㆍ•|;→]|w/|->`],
  ['amount', `${NUMBER} ?(?:${UNIT})|[x×*] ?${NUMBER}`],
  ['number', `${NUMBER}(?![${LETTER}]{2})|[½⅓¼]`],
  ['without', `x(?![${LETTER}])|[×❌]|ㄴㄴ`],
  ['latin', `${LATIN_WORD}(?:[ &-](?!${ENGLISH_NO}|x\\b)${LATIN_WORD})*`],
  ['aside', String.raw`[(\[{<:：=–—-]`],
  ['stop', String.raw`[\n\r.!?…~)\]}>]`],
  ['latin', String.raw`[\ud83c-\ud83e][\udc00-\udfff]|☕`],
];
const RUN = new RegExp(RUNS.map(([, pattern]) => `(${pattern})`).join('|'), 'g');
const START: Token = { text: '', role: 'stop', isAttached: false };

function roleOf(match: RegExpMatchArray): Role | 'hangul' {
  const role = RUNS[match.indexOf(match[0], 1) - 1]?.[0] ?? 'stop';
  if (role !== 'latin') return role;
  // The Korean lists hold the Latin words that are no food in a Korean text: GS25, PT.
  return lexicon().get(match[0])?.[0] ?? role;
}

/** Cuts a text into words, particles, amounts and marks, each with its role. */
export function readTokens(text: string): Token[] {
  const tokens: Token[] = [];
  let end = -1;
  for (let match = RUN.exec(text); match; match = RUN.exec(text)) {
    const isAttached = match.index === end;
    end = match.index + match[0].length;
    const role = roleOf(match);
    if (role === 'hangul') {
      const previous = tokens[tokens.length - 1] ?? START;
      tokens.push(...splitWord(match[0], previous, isAttached, text.slice(end, end + 2)));
    } else {
      tokens.push({ text: match[0], role, isAttached });
    }
  }
  return tokens;
}
