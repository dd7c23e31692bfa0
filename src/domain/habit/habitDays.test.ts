import { habitDaysOf, ONLY_MEALS, UNLOGGED } from '@test/habitDaysOf';
import { habitDays, habitFigures } from './habitDays';

it('tells a day with only meals from a day with no entry', () => {
  const days = habitDays(
    { first: '2026-03-01', last: '2026-03-03' },
    ['2026-03-02'],
    [{ day: '2026-03-01', bristol: 4 }],
  );

  expect(days).toEqual(habitDaysOf([4], ONLY_MEALS, UNLOGGED));
});

it('divides movements by the logged days alone', () => {
  expect(habitFigures(habitDaysOf([4, 5, 6], ONLY_MEALS, UNLOGGED)).perLoggedDay).toBe(1.5);
});

it('does not count an unlogged day as a day with no movement', () => {
  expect(habitFigures(habitDaysOf([4], ONLY_MEALS, UNLOGGED)).loggedDaysWithNone).toBe(1);
});

it('has a frequency of 0 when nothing was logged', () => {
  expect(habitFigures(habitDaysOf(UNLOGGED)).perLoggedDay).toBe(0);
});
