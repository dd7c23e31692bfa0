import { monthAround, plusMonths, weeksCovering } from './month';

it('steps from the 31st to the last day of a shorter month', () => {
  expect(plusMonths('2026-03-31', -1)).toBe('2026-02-28');
});

it('steps over the new year', () => {
  expect(plusMonths('2026-12-15', 1)).toBe('2027-01-15');
});

it('gives February 29 days in a leap year', () => {
  expect(monthAround('2028-02-10')).toEqual({ first: '2028-02-01', last: '2028-02-29' });
});

it.each([
  ['Sunday', 0, '2026-03-01'],
  ['Monday', 1, '2026-02-23'],
  ['Saturday', 6, '2026-02-28'],
] as const)('starts the weeks of March 2026 on a %s', (_name, firstWeekday, firstDay) => {
  expect(weeksCovering(monthAround('2026-03-10'), firstWeekday)[0][0]).toBe(firstDay);
});

it.each([
  ['2027-02-01', 4],
  ['2026-04-01', 5],
  ['2026-03-01', 6],
])('lays the month from %s out in %i weeks', (day, weekCount) => {
  expect(weeksCovering(monthAround(day), 1)).toHaveLength(weekCount);
});
