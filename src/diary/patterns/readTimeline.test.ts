import { addMeal, addMovement, aDiary } from '@test/aDiary';
import { readTimeline } from './readTimeline';

const idsOnMonday = (diary) =>
  readTimeline(diary, { first: '2026-03-09', last: '2026-03-09' }).map((entry) => entry.id);

it('orders entries by when they happened, not by when they were logged', async () => {
  const { diary } = await aDiary();
  const lunch = addMeal(diary, '2026-03-09 12:00', 'soup');
  const breakfast = addMeal(diary, '2026-03-09 08:00', 'toast');
  const movement = addMovement(diary, '2026-03-09 10:00', 4);

  expect(idsOnMonday(diary)).toEqual([breakfast, movement, lunch]);
});

it('puts a movement before a meal of the same instant, which it did not follow', async () => {
  const { diary } = await aDiary();
  const meal = addMeal(diary, '2026-03-09 08:00', 'toast');
  const movement = addMovement(diary, '2026-03-09 08:00', 4);

  expect(idsOnMonday(diary)).toEqual([movement, meal]);
});

it('ends a day at midnight', async () => {
  const { diary } = await aDiary();
  const late = addMovement(diary, '2026-03-09 23:59', 4);
  addMovement(diary, '2026-03-10 00:00', 4);

  expect(idsOnMonday(diary)).toEqual([late]);
});
