import { evidenceOf, verdictOf } from './verdict';

const tally = (loose, followed) => ({ loose, followed });

it('calls a food often loose at exactly 15 points over the average', () => {
  expect(verdictOf(tally(7, 10), tally(11, 20))).toBe('oftenLoose');
});

it('calls a food fine so far at exactly 15 points under the average', () => {
  expect(verdictOf(tally(1, 5), tally(7, 20))).toBe('fineSoFar');
});

it.each([36, 64])('sees no clear pattern in %i of 100 against an average of half', (loose) => {
  expect(verdictOf(tally(loose, 100), tally(100, 200))).toBe('noClearPattern');
});

it('counts a food as consistent at exactly 1 + √count extra loose movements', () => {
  expect(evidenceOf(tally(13, 25), tally(28, 100))).toBe('consistent');
});

it('says that one loose movement fewer could be chance', () => {
  expect(evidenceOf(tally(12, 25), tally(28, 100))).toBe('couldBeChance');
});
