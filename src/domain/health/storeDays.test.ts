import { momentAt, zoneNamed } from '@test/fakes/fakeClock';
import { storeDays } from './storeDays';

const NEW_YORK = zoneNamed('America/New_York');
const MARCH = { first: '2026-03-01', last: '2026-03-31' };

/** Each span is from one time in March to another, such as "09 23:00". */
function sleepByDay(...spans) {
  const at = (when) => momentAt(`2026-03-${when}`, NEW_YORK).at;
  const asleep = spans.map(([start, end]) => ({ start: at(start), end: at(end) }));
  const none = new Map();
  const days = storeDays(MARCH, NEW_YORK, {
    steps: none,
    exerciseMin: none,
    weightKg: none,
    asleep,
  });
  return Object.fromEntries(days.map(({ day, sleepMin }) => [day, sleepMin]));
}

describe('sleep', () => {
  it('belongs to the day of waking, also the part before a waking at midnight', () => {
    expect(sleepByDay(['09 22:00', '09 23:30'], ['10 00:30', '10 06:30'])).toEqual({
      '2026-03-10': 450,
    });
  });

  it('counts once what a phone and a watch both recorded', () => {
    const spans = [
      ['10 01:00', '10 07:00'],
      ['09 23:00', '10 06:00'],
      ['10 02:00', '10 03:00'],
    ];

    expect(sleepByDay(...spans)).toEqual({ '2026-03-10': 480 });
  });

  it('adds an afternoon nap to its own day', () => {
    expect(sleepByDay(['09 14:00', '09 14:30'], ['09 23:00', '10 06:00'])).toEqual({
      '2026-03-09': 30,
      '2026-03-10': 420,
    });
  });

  it('is an hour shorter on the night that the clocks go forward', () => {
    expect(sleepByDay(['07 23:00', '08 07:00'])).toEqual({ '2026-03-08': 420 });
  });
});
