import { momentAt } from '@test/fakes/fakeClock';
import { hasDetails, movementDraftOf, settleDetails } from './movementDraft';

const NINE = momentAt('2026-03-10 09:00');
const NOON = momentAt('2026-03-10 12:00');
const PHOTO = { id: 'one', fileName: 'one.jpg', takenAt: null, lat: null, lng: null };

it('gives a new movement the time at which it is saved', () => {
  expect(settleDetails(movementDraftOf({}), NOON, [])).toMatchObject(NOON);
});

it('keeps the time that a new movement was started with', () => {
  expect(settleDetails(movementDraftOf(NINE), NOON, [])).toMatchObject(NINE);
});

it('has nothing to lose while it holds only a type and a time', () => {
  expect(hasDetails(movementDraftOf({ ...NINE, bristol: 6 }))).toBe(false);
});

it.each([
  { colour: 'green' as const },
  { symptoms: ['gas'] },
  { note: 'A run' },
  { photos: [PHOTO] },
])('has something to lose when it starts with %j', (start) => {
  expect(hasDetails(movementDraftOf(start))).toBe(true);
});
