import { addMeal, addMovement, aDiary } from '@test/aDiary';
import { momentAt } from '@test/fakes/fakeClock';
import type { BristolType } from '@/domain/bristol';
import { bareMovement } from '@/domain/movement';
import { HOUR, MINUTE } from '@/domain/time';
import type { Diary } from '../Diary';
import { readFoodsBefore } from './readFoodsBefore';
import { readMovementPage, readRecentSymptoms, readUndoable } from './readMovements';
import { removeMovement, saveMovement } from './writeMovements';

describe('saving a movement', () => {
  it.each([0, 8, 4.5, 'six'])('refuses type %p and saves nothing', async (type) => {
    const { diary } = await aDiary();

    expect(() => addMovement(diary, '2026-03-10 09:00', type as BristolType)).toThrow(
      'movement_bristol',
    );
    expect(readMovementPage(diary, undefined)).toEqual([]);
  });

  it('makes one entry when it is saved twice', async () => {
    const { diary } = await aDiary();
    saveMovement(diary, 'one', bareMovement(4, diary.now()));
    saveMovement(diary, 'one', bareMovement(4, diary.now()));

    expect(readMovementPage(diary, undefined)).toHaveLength(1);
  });
});

describe('Undo', () => {
  it('lasts until five minutes after the movement', async () => {
    const { diary, clock } = await aDiary();
    const id = addMovement(diary, '2026-03-10 12:30', 4);

    expect(readUndoable(diary, clock.now() + 5 * MINUTE - 1)?.id).toBe(id);
    expect(readUndoable(diary, clock.now() + 5 * MINUTE)).toBeUndefined();
  });

  it('acts on the newest of two entries', async () => {
    const { diary, clock } = await aDiary();
    const newest = addMovement(diary, '2026-03-10 12:29', 6);
    addMovement(diary, '2026-03-10 12:27', 4);

    expect(readUndoable(diary, clock.now())?.id).toBe(newest);
  });

  it('ends when the entry is back-dated', async () => {
    const { diary, clock } = await aDiary();
    const id = addMovement(diary, '2026-03-10 12:30', 4);
    saveMovement(diary, id, bareMovement(4, momentAt('2026-03-10 09:00')));

    expect(readUndoable(diary, clock.now())).toBeUndefined();
  });

  it('does not come back when an old entry is moved up to now', async () => {
    const { diary, clock } = await aDiary();
    const id = addMovement(diary, '2026-03-10 09:00', 4);
    saveMovement(diary, id, bareMovement(4, diary.now()));

    expect(readUndoable(diary, clock.now())).toBeUndefined();
  });

  it('is not offered for hours because the phone’s clock was set back', async () => {
    const { diary, clock } = await aDiary();
    addMovement(diary, '2026-03-10 12:00', 4);

    expect(readUndoable(diary, clock.now() - 3 * HOUR)).toBeUndefined();
  });
});

it('recalls each symptom once, the last used first', async () => {
  const { diary } = await aDiary();
  addMovement(diary, '2026-03-08 09:00', 6, { symptoms: ['dizzy', 'gas'] });
  addMovement(diary, '2026-03-09 09:00', 6, { symptoms: ['gas', 'headache'] });
  addMovement(diary, '2026-03-10 09:00', 4);

  expect(readRecentSymptoms(diary)).toEqual(['gas', 'headache', 'dizzy']);
});

describe('the foods before a movement', () => {
  function hoursBefore(diary: Diary) {
    return readFoodsBefore(diary, diary.clock.now()).map(
      ({ stat, gap }) => `${stat.food.name} ${gap / HOUR}`,
    );
  }

  it('come nearest first, each at the last time that it was eaten', async () => {
    const { diary } = await aDiary({ now: '2026-03-10 11:00' });
    addMeal(diary, '2026-03-09 08:00', 'coffee and a banana');
    addMeal(diary, '2026-03-10 08:00', 'toast and coffee');

    expect(hoursBefore(diary)).toEqual(['toast 3', 'coffee 3', 'banana 27']);
  });

  it('reach back 48 hours and not a minute more', async () => {
    const { diary } = await aDiary({ now: '2026-03-10 11:00' });
    addMeal(diary, '2026-03-08 10:59', 'pizza');
    addMeal(diary, '2026-03-08 11:00', 'rice');

    expect(hoursBefore(diary)).toEqual(['rice 48']);
  });

  it('leave out a meal at the same instant, and a later one', async () => {
    const { diary } = await aDiary({ now: '2026-03-10 11:00' });
    addMeal(diary, '2026-03-10 11:00', 'rice');
    addMeal(diary, '2026-03-10 11:01', 'pizza');

    expect(hoursBefore(diary)).toEqual([]);
  });

  it('count the hours that passed across a clock change', async () => {
    const { diary } = await aDiary({ now: '2026-03-09 08:30', zone: 'America/New_York' });
    addMeal(diary, '2026-03-07 08:00', 'rice');

    expect(hoursBefore(diary)).toEqual(['rice 47.5']);
  });

  it('lose a verdict as soon as a movement that it rested on is deleted', async () => {
    const { diary, clock } = await aDiary();
    const ids = ['08', '09', '10'].map((day) => {
      addMeal(diary, `2026-03-${day} 08:00`, 'rice');
      return addMovement(diary, `2026-03-${day} 10:00`, 6);
    });
    const standing = () => readFoodsBefore(diary, clock.now())[0].stat.standing;

    expect(standing()).toBe('noClearPattern');
    removeMovement(diary, ids[2]);
    expect(standing()).toBe('tooFewMeals');
  });
});
