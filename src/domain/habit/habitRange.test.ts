import { habitPeriod } from './habitRange';

const TODAY = '2026-03-10';

it.each([
  ['twoWeeks', '2026-02-25'],
  ['month', '2026-02-09'],
  ['sixMonths', '2025-09-12'],
  ['all', '2024-01-05'],
] as const)('runs the %s range from %s up to and including today', (range, first) => {
  const logged = { first: '2024-01-05', last: '2026-03-01' };

  expect(habitPeriod(range, TODAY, logged)).toEqual({ first, last: TODAY });
});

it('reaches an entry that a flight over the date line left on tomorrow', () => {
  const logged = { first: '2026-03-11', last: '2026-03-11' };

  expect(habitPeriod('all', TODAY, logged)).toEqual(logged);
});
