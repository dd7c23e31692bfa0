import { isFood, type Term } from './term';

/** Tells foods from people and places by the words beside them: "with Priya", "at Taco Palace". */
export function dropPeopleAndPlaces(terms: readonly Term[]): Term[] {
  return terms.map((term, index): Term => {
    if (!isFood(term) && term.role !== 'brand') return term;
    const before: Term | undefined =
      terms[terms[index - 1]?.role === 'determiner' ? index - 2 : index - 1];
    const after: Term | undefined = terms[index + 1];

    if (isPlace(term, before, after)) return { role: 'venue', name: term.name };
    if (term.role === 'unknown' && isPerson(term, before, after))
      return { role: 'person', name: term.name };
    if (term.role !== 'brand') return term;
    // "Had McDonald's" is all that is known of a meal, but in "fries (McDonald's)" it is a label.
    const isLabel =
      (before?.role === 'bracket' || after?.role === 'bracket') &&
      terms.slice(Math.max(0, index - 4), index + 5).some(isFood);
    return { role: isLabel ? 'venue' : 'food', name: term.name };
  });
}

function isPlace(term: Term, before?: Term, after?: Term): boolean {
  if (before?.role === 'at' || after?.role === 'venue') return true;
  if (term.role === 'food') return false;
  return (
    before?.role === 'from' ||
    (before?.role === 'in' && (term.isCapitalised || term.role === 'brand'))
  );
}

function isPerson(term: Term, before?: Term, after?: Term): boolean {
  if (term.name.endsWith("'s") || before?.role === 'person') return true;
  if (!term.isCapitalised) return false;
  return before?.role === 'with' || after?.role === 'eating' || after?.role === 'serving';
}
