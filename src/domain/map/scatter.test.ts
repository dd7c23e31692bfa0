import fc from 'fast-check';
import { doOverlap, labelDots } from './dotLabels';
import { dotsUnder, scatterOf } from './scatter';

const PLOT = { width: 200, height: 100 };

const aStat = (name, loose, followed) => ({ food: { name, locale: 'en' }, loose, followed });

it('places a food by its loose rate on a fixed scale of 0 to 100%', () => {
  expect(scatterOf([aStat('rice', 2, 8)], PLOT).dots[0].x).toBe(50);
});

it('doubles the meals from tick to tick, up to just above the most eaten food', () => {
  const { ticks } = scatterOf([aStat('rice', 2, 38)], PLOT);

  expect(ticks.map((tick) => tick.meals)).toEqual([5, 10, 20, 40]);
});

it('labels a dot at the right edge on its left', () => {
  const { dots } = scatterOf([aStat('rice', 5, 5)], PLOT);

  expect(labelDots(dots, PLOT)).toMatchObject([{ align: 'right' }]);
});

it('gives one label to foods that lie on the same spot', () => {
  const stats = [aStat('bacon', 2, 8), aStat('pancake', 2, 8)];

  expect(labelDots(scatterOf(stats, PLOT).dots, PLOT)).toMatchObject([{ stats }]);
});

it('puts no label where it could be read as that of the next dot', () => {
  const { dots } = scatterOf([aStat('rice', 2, 8), aStat('pea', 4, 8)], PLOT);

  expect(labelDots(dots, PLOT)[0].align).toBe('right');
});

it('offers only the dots that a finger could have meant', () => {
  const { dots } = scatterOf(
    [aStat('rice', 1, 10), aStat('pea', 2, 10), aStat('latte', 9, 10)],
    PLOT,
  );

  expect(dotsUnder(dots[0], dots, 44)).toEqual([dots[0], dots[1]]);
});

it('offers the touched dot before its neighbours', () => {
  const { dots } = scatterOf([aStat('rice', 1, 10), aStat('pea', 2, 10)], PLOT);

  expect(dotsUnder(dots[1], dots, 44)).toEqual([dots[1], dots[0]]);
});

it('never lets two labels overlap', () => {
  const stat = fc
    .tuple(fc.string({ minLength: 1, maxLength: 30 }), fc.nat(40), fc.integer({ min: 5, max: 40 }))
    .map(([name, loose, others]) => aStat(name, loose, loose + others));

  fc.assert(
    fc.property(fc.array(stat, { minLength: 2, maxLength: 40 }), (stats) => {
      const boxes = labelDots(scatterOf(stats, PLOT).dots, PLOT).map((label) => label.box);

      expect(boxes.filter((a) => boxes.some((b) => a !== b && doOverlap(a, b)))).toEqual([]);
    }),
    { seed: 1 },
  );
});
