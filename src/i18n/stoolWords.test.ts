import { BRISTOL_TYPES } from '@/domain/bristol';
import { LOCALES } from '@/domain/food';
import { i18nFor } from './i18nFor';
import { spokenType, symptomName, typeDescription, typeTitle } from './stoolWords';

const english = i18nFor('en').t;
const korean = i18nFor('ko').t;

it.each([
  [1, 'Type 1 · Very hard', '1형 · 매우 딱딱함'],
  [2, 'Type 2 · Hard', '2형 · 딱딱함'],
  [3, 'Type 3 · Firm', '3형 · 단단함'],
  [4, 'Type 4 · Smooth', '4형 · 매끈함'],
  [5, 'Type 5 · Soft', '5형 · 부드러움'],
  [6, 'Type 6 · Mushy', '6형 · 죽 같음'],
  [7, 'Type 7 · Watery', '7형 · 물 같음'],
] as const)('names type %i “%s” and “%s”', (type, ...titles) => {
  expect([typeTitle(english, type), typeTitle(korean, type)]).toEqual(titles);
});

it('speaks a type with a pause in place of the dot', () => {
  expect([spokenType(english, 6), spokenType(korean, 6)]).toEqual([
    'Type 6, mushy',
    '6형, 죽 같음',
  ]);
});

it.each(LOCALES)('describes each type in words of its own in %s', (locale) => {
  const descriptions = BRISTOL_TYPES.map((type) => typeDescription(i18nFor(locale).t, type));

  expect(new Set(descriptions).size).toBe(7);
});

it('translates a built-in symptom', () => {
  expect(symptomName(korean, 'wokeMe')).toBe('자다 깸');
});

it('shows a typed symptom as it was typed', () => {
  expect(symptomName(korean, 'scale.type {{type}}')).toBe('scale.type {{type}}');
});
