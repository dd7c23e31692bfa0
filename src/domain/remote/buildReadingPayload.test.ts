import * as fc from 'fast-check';
import { ate, diaryOf, everyMorning, TODAY, went } from '@test/server/diaryToRead';
import { BRISTOL_TYPES } from '../bristol';
import { STOOL_COLOURS, SYMPTOM_KEYS } from '../movement';
import { plusDays } from '../time';
import { buildReadingPayload } from './buildReadingPayload';
import { READING_ENDPOINT } from './endpoints';

const payloadOf = (...entries) => buildReadingPayload(diaryOf(entries), TODAY);
const daysAgo = (count) => `${plusDays(TODAY, -count)} 08:00`;

function expectServerToAccept(payload) {
  const body = JSON.stringify(payload);
  expect(() =>
    READING_ENDPOINT.request.validateSync(JSON.parse(body), { strict: true }),
  ).not.toThrow();
  expect(Buffer.byteLength(body)).toBeLessThanOrEqual(READING_ENDPOINT.maxBodyBytes);
}

describe('what is sent', () => {
  it('lists my entries oldest first, at the times that I lived them', () => {
    const { entries } = payloadOf(
      went('2026-03-31 10:05', 6, { colour: 'yellow', symptoms: ['gas'] }),
      ate('2026-03-31 08:00', ['toast', 'milk']),
    );

    expect(entries).toEqual([
      {
        kind: 'meal',
        day: TODAY,
        time: '08:00',
        slot: 'breakfast',
        isDrink: false,
        foods: ['toast', 'milk'],
        followedBy: 6,
      },
      {
        kind: 'movement',
        day: TODAY,
        time: '10:05',
        bristol: 6,
        consistency: 'mushy',
        colour: 'yellow',
        symptoms: ['gas'],
      },
    ]);
  });

  it('sends entries of today and the 13 days before', () => {
    const { entries } = payloadOf(went(daysAgo(14), 4), went(daysAgo(13), 4), went(daysAgo(0), 4));

    expect(entries.map(({ day }) => day)).toEqual(['2026-03-18', '2026-03-31']);
  });

  it('keeps the breakfast that I ate "tomorrow", before flying over the date line', () => {
    expect(payloadOf(ate(daysAgo(-1), ['rice'])).entries).toHaveLength(1);
  });

  it('counts the types of the last 180 days', () => {
    const { summary } = payloadOf(
      went(daysAgo(180), 7),
      went(daysAgo(179), 1),
      went(daysAgo(0), 1),
    );

    expect(summary.types.filter(({ count }) => count > 0)).toEqual([
      { bristol: 1, consistency: 'veryHard', band: 'hard', count: 2 },
    ]);
  });

  it('gives the dates and counts of what it covers', () => {
    const { summary } = payloadOf(
      ate(daysAgo(30), ['rice']),
      went(daysAgo(30), 4),
      went(daysAgo(2), 4),
    );

    expect(summary).toMatchObject({
      firstDay: '2026-03-01',
      lastDay: '2026-03-29',
      loggedDays: 2,
      mealCount: 1,
      movementCount: 2,
    });
  });

  it('sends the first ten foods of the List', () => {
    const milk = [20, 21, 22].flatMap((ago) => [
      ate(daysAgo(ago), ['milk']),
      went(`${plusDays(TODAY, -ago)} 10:00`, 7),
    ]);

    const { foods } = payloadOf(...everyMorning(10, [...'abcdefghijkl'], 4), ...milk).summary;

    expect(foods.map(({ name }) => name)).toEqual(['milk', ...'abcdefghi']);
    expect(foods[0]).toMatchObject({ followed: 3, loose: 3, standing: 'oftenLoose' });
  });
});

describe('what stays on the phone', () => {
  it('sends the same whatever my text, notes, places, photos and ids are', () => {
    const photos = [{ id: 'p', fileName: 'p.jpg', takenAt: 1, lat: 37.57, lng: 127 }];
    const meal = {
      id: 'm',
      text: "rice at Mum's",
      placeName: 'Jong-ro',
      lat: 37.57,
      lng: 127,
      photos,
    };
    const movement = { id: 'b', note: 'at the office', photos };

    expect(payloadOf(ate(daysAgo(1), ['rice'], meal), went(daysAgo(0), 4, movement))).toEqual(
      payloadOf(ate(daysAgo(1), ['rice']), went(daysAgo(0), 4)),
    );
  });

  it('sends no id with the food stats', () => {
    expect(JSON.stringify(payloadOf(...everyMorning(5, ['rice'], 4)))).not.toContain('id-');
  });

  it('counts the symptoms that I typed as "other", without my words', () => {
    const payload = payloadOf(
      went(daysAgo(0), 6, { symptoms: ['dizzy at work', 'pain', 'dizzy at home'] }),
    );

    expect(payload.summary.symptoms).toEqual([
      { symptom: 'pain', count: 1 },
      { symptom: 'other', count: 1 },
    ]);
    expect(JSON.stringify(payload)).not.toContain('dizzy');
  });
});

describe("the server's limits", () => {
  it('fits an empty diary', () => {
    expectServerToAccept(payloadOf());
  });

  it('leaves out the oldest entries of a crowded fortnight, and says how many', () => {
    const crowd = Array.from({ length: 999 }, () => went(daysAgo(5), 7));

    const { entries, entriesLeftOut } = payloadOf(went(daysAgo(0), 4), ...crowd);

    expect(entries.at(-1).day).toBe(TODAY);
    expect(entriesLeftOut).toBe(1000 - entries.length);
  });

  it.each(['밥', '🍚', '"', '\u0001'])(
    'fits huge meals whose foods are long runs of %j',
    (letter) => {
      const foods = Array.from({ length: 100 }, (_, index) => index + letter.repeat(500));

      expectServerToAccept(payloadOf(...everyMorning(20, foods, 6)));
    },
  );

  it('fits any diary', () => {
    const when = fc.integer({ min: -1, max: 20 }).map(daysAgo);
    const words = fc.string({ unit: 'binary', minLength: 1, maxLength: 120, size: 'max' });
    const foods = fc.uniqueArray(fc.oneof(words, fc.constantFrom('rice', '김치')));
    const details = fc.record({
      colour: fc.constantFrom(null, ...STOOL_COLOURS),
      symptoms: fc.array(fc.oneof(words, fc.constantFrom(...SYMPTOM_KEYS))),
    });
    const entry = fc.oneof(
      fc.tuple(when, foods).map((given) => ate(...given)),
      fc.tuple(when, fc.constantFrom(...BRISTOL_TYPES), details).map((given) => went(...given)),
    );

    fc.assert(
      fc.property(fc.array(entry, { size: 'medium' }), (entries) =>
        expectServerToAccept(payloadOf(...entries)),
      ),
      { seed: 8, numRuns: 30 },
    );
  });
});
