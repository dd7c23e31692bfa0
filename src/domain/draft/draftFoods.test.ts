import { MEAL_TEXT_LIMIT } from '../meal';
import { withText, withTypedFoods } from './draftFoods';
import { BLANK_DRAFT } from './mealDraft';

const namesOf = ({ foods }) => foods.map((food) => food.name);

it.each([
  ['2 eggs', ['egg']],
  ['A banana', ['banana']],
  ['Toast.', ['toast']],
  ['jam, honey', ['jam', 'honey']],
  ['사과 2개', ['사과']],
  ['rice and ham', ['rice and ham']],
  ['homemade bread', ['homemade bread']],
])('adds %j by hand as %j', (typed, names) => {
  expect(namesOf(withTypedFoods(BLANK_DRAFT, typed, []))).toEqual(names);
});

it('writes foods added to a blank editor into its text, so that it can be saved', () => {
  expect(withTypedFoods(BLANK_DRAFT, 'Jam, 2 eggs', []).text).toBe('jam, egg');
});

it('makes no chips of the words past the limit', () => {
  const text = `${'rice,'.padEnd(MEAL_TEXT_LIMIT)}toast`;

  expect(namesOf(withText(BLANK_DRAFT, text, []))).toEqual(['rice']);
});
