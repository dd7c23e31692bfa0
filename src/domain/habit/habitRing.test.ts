import { habitDaysOf, ONLY_MEALS } from '@test/habitDaysOf';
import { habitFigures } from './habitDays';
import { habitRing } from './habitRing';

const RADIUS = 50;

const ringOf = (types) => habitRing(habitFigures(habitDaysOf(types)), RADIUS);

it('has an arc for each type that came, in the scale’s order', () => {
  expect(ringOf([6, 2, 4, 4]).map((arc) => arc.type)).toEqual([2, 4, 6]);
});

it('gives a type that came half the time half the ring', () => {
  expect(ringOf([4, 4, 5, 6])[0].length).toBeCloseTo(Math.PI * RADIUS);
});

it('runs clockwise from the top', () => {
  expect(ringOf([2, 6])[0].middle).toEqual({ x: RADIUS, y: expect.closeTo(0) });
});

it('has no arc without a movement', () => {
  expect(ringOf(ONLY_MEALS)).toEqual([]);
});
