import { isListedFood, tidyFoodName } from '../parser/foodName';
import { KOREAN_NAMES } from './koreanLabelNames';
import { labelledFoods } from './labelledFoods';

const sure = (...identifiers) => identifiers.map((identifier) => ({ identifier, confidence: 0.9 }));

it('keeps the foods, and drops the scene and the families that they belong to', () => {
  const labels = sure(
    'structure',
    'wood_processed',
    'food',
    'fruit',
    'banana',
    'water',
    'rose',
    'seasonings',
  );

  expect(labelledFoods(labels, 'en')).toEqual(['banana']);
});

it('puts the likeliest first, and drops a mere guess', () => {
  const labels = [
    { identifier: 'rice', confidence: 0.3 },
    { identifier: 'pizza', confidence: 0.02 },
    { identifier: 'curry', confidence: 0.7 },
  ];

  expect(labelledFoods(labels, 'en')).toEqual(['curry', 'rice']);
});

it('names foods as the diary does', () => {
  const labels = sure('scrambled_eggs', 'tea_drink', 'cake_regular', 'omelet');

  expect(labelledFoods(labels, 'en')).toEqual(['scrambled egg', 'tea', 'cake', 'omelette']);
});

it('gives each Korean name once, and no English among them', () => {
  expect(labelledFoods(sure('dumpling', 'gyoza', 'rice', 'tabbouleh'), 'ko')).toEqual([
    '만두',
    '밥',
  ]);
});

it('translates between names that the parser knows, so a tapped food is the typed one', () => {
  const names = [...KOREAN_NAMES].flat();

  expect(names.filter((name) => !isListedFood(name) || tidyFoodName(name) !== name)).toEqual([]);
});
