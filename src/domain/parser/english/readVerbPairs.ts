import { groupedBy } from '../../collections';
import { once } from '../once';
import { skipSmallWords } from './reach';
import { isFood, type Term } from './term';
import { entriesOf } from './wordList';
import { AROUND_LEFT_OUT, AROUND_REPLACEMENT } from './words/uneaten';

const pairsByVerb = once(() => {
  const pairs = [AROUND_LEFT_OUT, AROUND_REPLACEMENT].flatMap((list) =>
    entriesOf(list).map(([pair]) => {
      const [verb, closing] = pair.split(' _ ');
      return { verb, closing, isReplacement: list === AROUND_REPLACEMENT };
    }),
  );
  return groupedBy(pairs, (pair) => pair.verb);
});

/**
 * Rewrites the phrases that stand around a food as a plain "without": "took the pickles off" is
 * "without the pickles", and "chose soup over salad" is "soup without salad".
 */
export function readVerbPairs(terms: readonly Term[]): Term[] {
  const read = [...terms];
  const byVerb = pairsByVerb();
  terms.forEach(({ name }, verb) => {
    const pairs = byVerb.get(name);
    const end = pairs && endOfFoods(terms, verb + 1);
    const pair = end && pairs.find(({ closing }) => closing === terms[end]?.name);
    if (!pair) return;
    if (!pair.isReplacement) {
      read[verb] = { role: 'without', name };
    } else if (isFood(terms[skipSmallWords(terms, end + 1)])) {
      read[verb] = { role: 'eating', name };
      read[end] = { role: 'without', name: pair.closing };
    }
  });
  return read;
}

/** The index after the one or two foods that a verb acts on, if it acts on any. */
function endOfFoods(terms: readonly Term[], start: number): number | undefined {
  const food = skipSmallWords(terms, start);
  if (!isFood(terms[food])) return undefined;
  return terms[food + 1]?.role === 'and' && isFood(terms[food + 2]) ? food + 3 : food + 1;
}
