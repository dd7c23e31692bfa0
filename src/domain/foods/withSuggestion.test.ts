import * as fc from 'fast-check';
import { withoutFood, withText } from '../draft/draftFoods';
import { BLANK_DRAFT } from '../draft/mealDraft';
import { listedEnglishFoods } from '../parser/english/englishNames';
import { foodKey, tidyFoodName } from '../parser/foodName';
import { listedKoreanFoods } from '../parser/korean/koreanNames';
import { cursorAfterEdit } from './suggestions';
import { withSuggestion } from './withSuggestion';

const KNOWN = ['toast', 'butter', 'jam', 'mac and cheese', '김치'].map((name) => ({ name }));

const typed = (text) => withText(BLANK_DRAFT, text, KNOWN);
const tapped = (text, suggestion) => withSuggestion(typed(text), suggestion, KNOWN);
const chipsOf = (draft) => draft.foods.map((food) => food.name);

describe('a suggested food', () => {
  it.each([
    ['', 'toast', 'toast'],
    ['toast', 'butter', 'toast, butter'],
    ['toast, ', 'butter', 'toast, butter'],
    ['Toast with', 'butter', 'Toast with butter'],
    ['Had', 'toast', 'Had toast'],
    ['toast +', 'jam', 'toast + jam'],
    ['toast\n', 'jam', 'toast\njam'],
    ['toast', 'mac and cheese', 'toast, mac and cheese'],
    ['라면이랑', '김치', '라면이랑 김치'],
    ['밥과', '김치', '밥과 김치'],
    ['사과', '김치', '사과, 김치'],
  ])('after %j, %s reads %j', (text, name, written) => {
    expect(tapped(text, { name }).text).toBe(written);
  });

  it('always becomes a chip, and leaves the others as they are', () => {
    const listed = fc.constantFrom(...listedEnglishFoods(), ...listedKoreanFoods());
    const taps = fc.uniqueArray(listed.map(tidyFoodName), { selector: foodKey, maxLength: 4 });
    const property = fc.property(taps, (names) => {
      const known = names.map((name) => ({ name }));
      const draft = known.reduce((soFar, food) => withSuggestion(soFar, food, known), BLANK_DRAFT);

      expect(chipsOf(draft).sort()).toEqual([...names].sort());
    });
    fc.assert(property, { seed: 5, numRuns: 200 });
  });

  it('is added as a chip alone where the sentence would deny it', () => {
    const draft = tapped('toast, no butter and', { name: 'jam' });

    expect(chipsOf(draft)).toEqual(['toast', 'jam']);
  });
});

describe('a completion', () => {
  it('takes the place of the half-typed word, and keeps its capital', () => {
    const draft = tapped('To and jam', { name: 'toast', replaces: { start: 0, end: 2 } });

    expect(draft.text).toBe('Toast and jam');
    expect(chipsOf(draft)).toEqual(['toast', 'jam']);
  });

  it('adds no chip after "no"', () => {
    const draft = tapped('toast, no bu', { name: 'butter', replaces: { start: 10, end: 12 } });

    expect(chipsOf(draft)).toEqual(['toast']);
  });

  it('brings back a chip that was removed', () => {
    const draft = { ...withoutFood(typed('jam'), 'jam'), text: 'j' };
    const completed = withSuggestion(draft, { name: 'jam', replaces: { start: 0, end: 1 } }, KNOWN);

    expect(chipsOf(completed)).toEqual(['jam']);
  });
});

it.each([
  ['typing at the end', 'to', 'too', 3],
  ['typing in the middle', 'egg,  and tea', 'egg, r and tea', 6],
  ['deleting', 'egg, ri and tea', 'egg, r and tea', 6],
  ['composing Hangul', '람', '라며', 2],
])('finds the cursor after %s', (_edit, before, after, cursor) => {
  expect(cursorAfterEdit(before, after)).toBe(cursor);
});
