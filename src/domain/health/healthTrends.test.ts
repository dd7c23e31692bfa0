import { aHealthDay } from '@test/fakes/fakeHealthStore';
import { daysOf, periodEnding } from '../time';
import { healthTrends } from './healthTrends';

const TODAY = '2026-03-10';

/** The last value is today's, and null is a day without data. */
function trendOf(metric, ...values) {
  const period = periodEnding(TODAY, values.length);
  const days = daysOf(period).map((day, index) => aHealthDay(day, { [metric]: values[index] }));
  return healthTrends(days, period, TODAY).trends[0];
}

describe('a health row', () => {
  it('draws a day without data as a gap', () => {
    expect(trendOf('sleepMin', 400, null, 440).bars).toEqual([400, null, 440]);
  });

  it('does not count a day without data as 0', () => {
    expect(trendOf('sleepMin', 400, null, 440).average).toBe(420);
  });

  it('leaves the steps of a day that is not over out of the average', () => {
    expect(trendOf('steps', 8000, 6000, 300).average).toBe(7000);
  });

  it('gives today’s steps when there are no others', () => {
    expect(trendOf('steps', null, 300).average).toBe(300);
  });

  it('fits five years into 30 bars', () => {
    expect(trendOf('steps', ...Array(1825).fill(5000)).bars).toEqual(Array(30).fill(5000));
  });
});
