import { percentWords } from './percentWords';

it.each([
  [0, 300, '0%'],
  [1, 300, '<1%'],
  [2, 3, '67%'],
  [299, 300, '>99%'],
  [300, 300, '100%'],
  [0, 0, '–'],
])('writes %i of %i as %s', (part, whole, words) => {
  expect(percentWords(part, whole)).toBe(words);
});
