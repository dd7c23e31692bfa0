import { addMeal, addMovement, aDiary } from '@test/aDiary';
import { aHealthDay } from '@test/fakes/fakeHealthStore';
import { saveHealthDays } from '../health/healthDays';
import { readSixMonths } from './entriesToRead';

const TODAY = '2026-03-10';
const POSITION = { lat: 37.5665, lng: 126.978 };

const aPhoto = (id) => ({ id, fileName: `${id}.jpg`, takenAt: 1, ...POSITION });

describe('what the six-month reading sends', () => {
  it('is the same with a place, photos, a note and health data in the diary as without', async () => {
    const { diary: bare } = await aDiary();
    addMeal(bare, '2026-03-09 12:00', 'pizza');
    addMovement(bare, '2026-03-09 15:00', 6);

    const { diary: full } = await aDiary();
    const place = { placeName: 'Harbour Grill', ...POSITION };
    addMeal(full, '2026-03-09 12:00', 'pizza at the office', { ...place, photos: [aPhoto('a')] });
    addMovement(full, '2026-03-09 15:00', 6, { note: 'At the station', photos: [aPhoto('b')] });
    saveHealthDays(full, [aHealthDay('2026-03-09', { steps: 8123, weightKg: 64.2 })], TODAY);

    expect(readSixMonths(bare, TODAY).payload.entries).toHaveLength(2);
    expect(readSixMonths(full, TODAY)).toStrictEqual(readSixMonths(bare, TODAY));
  });

  it('has a number for a place that was taken for a food', async () => {
    const { diary } = await aDiary();
    const foods = ['zorblat quay', 'naan', '김치'].map((name) => ({ name, source: 'parsed' }));
    for (const day of ['2026-03-07', '2026-03-08', '2026-03-09']) {
      addMeal(diary, `${day} 12:00`, 'Zorblat Quay: naan, 김치', { foods });
      addMovement(diary, `${day} 15:00`, 6);
    }

    const { summary, entries } = readSixMonths(diary, TODAY).payload;

    expect(entries[0].foods).toEqual(['#1', 'naan', '김치']);
    expect(summary.foods.map(({ name }) => name).sort()).toEqual(['#1', 'naan', '김치']);
  });

  it('sums up 180 days, and lists only 14', async () => {
    const { diary } = await aDiary();
    for (const day of ['2025-09-11', '2025-09-12', '2026-02-24', '2026-02-25'])
      addMovement(diary, `${day} 08:00`, 4);

    expect(readSixMonths(diary, TODAY).payload).toMatchObject({
      summary: { firstDay: '2025-09-12', movementCount: 3 },
      entries: [{ day: '2026-02-25' }],
    });
  });
});
