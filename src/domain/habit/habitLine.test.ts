import { habitDaysOf, ONLY_MEALS, UNLOGGED } from '@test/habitDaysOf';
import * as fc from 'fast-check';
import { BRISTOL_TYPES } from '../bristol';
import { dayAcross, habitLine } from './habitLine';

const WIDTH = 300;
const HEIGHT = 150;
const FIVE_YEARS = 5 * 365;

const lineOf = (...days) => habitLine(habitDaysOf(...days), WIDTH, HEIGHT);
const repeated = (count, day) => Array(count).fill(day);

/** The types that each unbroken piece of the line passes through. */
function typesOnLine({ path, rows }) {
  const typeAt = (point) => rows.find(({ y }) => y === Number(point.split(' ')[1])).type;
  return path
    .split('M')
    .slice(1)
    .map((piece) => piece.split('L').map(typeAt));
}

describe('day by day', () => {
  it('puts type 7 at the top', () => {
    const [hard, watery] = lineOf([1, 7]).marks;

    expect(watery.top).toBeLessThan(hard.top);
  });

  it('shows two movements of one type as two dots', () => {
    const [first, second] = lineOf([4, 4]).marks;

    expect(second.top).toBeGreaterThan(first.top);
  });

  it('joins each day’s worst type, and never makes a 4 of a 1 and a 7', () => {
    expect(typesOnLine(lineOf([4, 2], [1, 7], [5]))).toEqual([[2, 7, 5]]);
  });

  it('breaks the line at an unlogged day', () => {
    expect(typesOnLine(lineOf([3], [4], UNLOGGED, [6]))).toEqual([[3, 4], [6]]);
  });

  it('breaks the line at a day with meals and no movement', () => {
    expect(typesOnLine(lineOf([3], ONLY_MEALS, [6]))).toEqual([[3], [6]]);
  });

  it('counts 0 on a day with only meals, and nothing on an unlogged one', () => {
    const { columns } = lineOf([3, 4], ONLY_MEALS, UNLOGGED);

    expect(columns.map((column) => column.perLoggedDay)).toEqual([2, 0]);
  });

  it('makes one gap of unlogged days in a row, as wide as those days', () => {
    expect(lineOf([4], UNLOGGED, UNLOGGED, [4]).gaps).toEqual([
      { first: '2026-03-02', last: '2026-03-03', left: 75, width: 150 },
    ]);
  });

  it('still shows one missed day in six months', () => {
    expect(lineOf(...repeated(90, [4]), UNLOGGED, ...repeated(89, [4])).gaps).toHaveLength(1);
  });
});

describe('over five years', () => {
  it('keeps every column wide enough to read', () => {
    const { columns } = lineOf(...repeated(FIVE_YEARS, [4]));

    expect(Math.min(...columns.map((column) => column.width))).toBeGreaterThan(5);
  });

  it('makes a mark as tall as its type’s share', () => {
    const [smooth, mushy] = lineOf(...repeated(FIVE_YEARS, [4, 4, 4, 6])).marks;

    expect(smooth.height).toBeCloseTo(3 * mushy.height);
  });

  it('keeps a mark for a type that came only once', () => {
    const { marks } = lineOf([7], ...repeated(FIVE_YEARS, [4, 4]));

    expect(marks.find((mark) => mark.type === 7)?.height).toBeGreaterThan(1);
  });

  it('joins the commonest types', () => {
    const [types] = typesOnLine(lineOf(...repeated(FIVE_YEARS, [2, 2, 7])));

    expect(new Set(types)).toEqual(new Set([2]));
  });

  it('leaves a two-week break blank from its first day to its last', () => {
    const { gaps } = lineOf([4], ...repeated(14, UNLOGGED), ...repeated(FIVE_YEARS, [4]));

    expect(gaps).toMatchObject([{ first: '2026-03-02', last: '2026-03-15' }]);
  });
});

describe('with any diary', () => {
  const aDay = fc.option(fc.array(fc.constantFrom(...BRISTOL_TYPES), { maxLength: 12 }));
  const aSpell = fc.tuple(fc.integer({ min: 1, max: 80 }), aDay);
  const anyLine = fc
    .array(aSpell, { minLength: 1, maxLength: 8 })
    .map((spells) => lineOf(...spells.flatMap(([count, day]) => repeated(count, day))));
  const check = (holds) => fc.assert(fc.property(anyLine, holds), { seed: 1 });

  it('draws no mark in a gap', () => {
    check(({ marks, gaps }) => {
      const isInAGap = (x) => gaps.some((gap) => x > gap.left && x < gap.left + gap.width);

      expect(marks.filter((mark) => isInAGap(mark.left + mark.width / 2))).toEqual([]);
    });
  });

  it('draws no mark above or below the plot', () => {
    check(({ marks }) => {
      expect(marks.filter((mark) => mark.top < 0 || mark.top + mark.height > HEIGHT)).toEqual([]);
    });
  });
});

it.each([
  ['on the second day', 150, '2026-03-02'],
  ['off the left edge', -20, '2026-03-01'],
  ['off the right edge', 320, '2026-03-03'],
])('finds the day for a finger %s', (_where, x, day) => {
  expect(dayAcross(habitDaysOf([4], [4], [4]), x, WIDTH).day).toBe(day);
});
