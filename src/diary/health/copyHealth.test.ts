import { sampleHealth } from '@dev/sample/sampleHealth';
import { addMovement, aDiary } from '@test/aDiary';
import { aHealthDay, fakeHealthStore } from '@test/fakes/fakeHealthStore';
import { DAY } from '@/domain/time';
import { changeSettings } from '../settings';
import { copyAllHealth, copyNewHealth } from './copyHealth';
import { readHealthDays } from './healthDays';

const EVER = { first: '1900-01-01', last: '2100-01-01' };

async function aLinkedDiary(...days) {
  const { diary, clock } = await aDiary();
  const store = fakeHealthStore();
  changeSettings(diary, { healthAccess: true });
  store.share(...days);
  await copyAllHealth(diary, store);
  return { diary, clock, store, copied: () => readHealthDays(diary, EVER) };
}

describe('copying health days', () => {
  const january = aHealthDay('2026-01-05', { steps: 5000 });
  const monday = aHealthDay('2026-03-09', { steps: 8000 });

  it('reaches back as far as the diary does, up to ten years', async () => {
    const { diary, store, copied } = await aLinkedDiary();
    addMovement(diary, '2001-01-01 08:00', 4);
    store.readDays.mockImplementation(async (period) => sampleHealth(period));
    await copyAllHealth(diary, store);

    expect(copied()).toHaveLength(3650);
  });

  it('reads again from a week before the last copy, however long the app was closed', async () => {
    const { diary, clock, store } = await aLinkedDiary(january, monday);
    clock.advance(30 * DAY);
    await copyNewHealth(diary, store);

    expect(store.readDays.mock.lastCall[0]).toEqual({ first: '2026-03-03', last: '2026-04-09' });
  });

  it('drops a recent weight that was deleted in the store', async () => {
    const { diary, store, copied } = await aLinkedDiary({ ...monday, weightKg: 640 });
    store.share(monday);
    await copyNewHealth(diary, store);

    expect(copied()).toEqual([monday]);
  });

  it('fetches the past of a metric that was granted later', async () => {
    const { diary, store, copied } = await aLinkedDiary(january, monday);
    const withSleep = [january, monday].map((day) => ({ ...day, sleepMin: 420 }));
    store.share(...withSleep);
    await copyNewHealth(diary, store);

    expect(copied()).toEqual(withSleep);
  });

  it('fills the gap of a metric that was taken away and granted again', async () => {
    const slept = (day) => aHealthDay(day, { sleepMin: 420 });
    const { diary, store, copied } = await aLinkedDiary(slept('2026-01-05'), monday);
    store.share(slept('2026-01-05'), slept('2026-02-05'), { ...monday, sleepMin: 420 });
    await copyNewHealth(diary, store);

    expect(copied()).toContainEqual(slept('2026-02-05'));
  });

  it('keeps the days that a new phone’s store does not have', async () => {
    const { diary, store, copied } = await aLinkedDiary(january, monday);
    const today = aHealthDay('2026-03-10', { steps: 300 });
    store.share(today);
    await copyAllHealth(diary, store);

    expect(copied()).toEqual([january, monday, today]);
  });

  it('loses nothing when access is taken away', async () => {
    const { diary, store, copied } = await aLinkedDiary(monday);
    store.share();
    await copyNewHealth(diary, store);

    expect(copied()).toEqual([monday]);
  });

  it('brings nothing back after Delete everything', async () => {
    const { diary, store, copied } = await aLinkedDiary(monday);
    const copying = copyNewHealth(diary, store);
    diary.erase();
    await copying;

    expect(copied()).toEqual([]);
  });
});
