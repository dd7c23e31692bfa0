import { aDiary, addMeal, refuseInserts } from '@test/aDiary';
import { momentAt, zoneNamed } from '@test/fakes/fakeClock';
import { fakeInbox } from '@test/fakes/fakeInbox';
import { bareMovement } from '@/domain/movement';
import { readMeal, readMealPage } from '../meals/readMeals';
import { readMovement, readMovementPage } from '../movements/readMovements';
import { saveMovement } from '../movements/writeMovements';
import { describedMeal } from '../meals/describedMeal';
import { saveMeal } from '../meals/writeMeals';
import { takeIn } from './takeIn';

const MORNING = '2026-03-10 08:00';
const SIX = { kind: 'movement', bristol: 6 };
const COFFEE = { kind: 'drink', text: 'coffee' };
const later = (milliseconds) => ({ at: momentAt(MORNING).at + milliseconds });

let diary, database, inbox;
const types = () => readMovementPage(diary, undefined).map(({ bristol }) => bristol);
const foodsOf = (id) => readMeal(diary, id).foods.map(({ name }) => name);

beforeEach(async () => {
  ({ diary, database } = await aDiary({ now: '2026-03-10 12:30' }));
  inbox = fakeInbox();
});

describe('an entry', () => {
  it('keeps the time of the tap, not of the next launch', () => {
    const id = inbox.leave(MORNING, SIX);
    takeIn(diary, inbox);

    expect(readMovement(diary, id)).toMatchObject({ bristol: 6, ...momentAt(MORNING) });
  });

  it('goes through the parser when it was spoken', () => {
    const id = inbox.leave(MORNING, { kind: 'meal', text: 'Toast with butter and coffee' });
    takeIn(diary, inbox);

    expect(foodsOf(id)).toEqual(['toast', 'butter', 'coffee']);
  });

  it('is still breakfast in Seoul after the phone has travelled', () => {
    const inSeoul = momentAt(MORNING, zoneNamed('Asia/Seoul'));
    const id = inbox.leave(MORNING, { kind: 'meal', text: 'rice', ...inSeoul });
    takeIn(diary, inbox);

    expect(readMeal(diary, id)).toMatchObject({ day: '2026-03-10', slot: 'breakfast' });
  });

  it('is a drink of that very food, whatever the user named it', () => {
    const name = 'no sugar, 2 shots';
    addMeal(diary, '2026-03-09 08:00', 'usual', { foods: [{ name, source: 'manual' }] });
    const id = inbox.leave(MORNING, { kind: 'drink', text: name });
    takeIn(diary, inbox);

    expect(readMeal(diary, id)).toMatchObject({ isDrink: true, foods: [{ name }] });
  });

  it('leaves the inbox once it is saved', () => {
    inbox.leave(MORNING, SIX);
    takeIn(diary, inbox);

    expect(inbox.list()).toEqual([]);
  });

  it('may have keys that this version does not know', () => {
    inbox.leave(MORNING, { ...SIX, from: 'watch' });
    takeIn(diary, inbox);

    expect(types()).toEqual([6]);
  });
});

describe('an entry that is taken in twice', () => {
  it('keeps the user’s correction of its type', () => {
    const id = inbox.leave(MORNING, SIX);
    saveMovement(diary, id, bareMovement(5, momentAt('2026-03-10 07:00')));
    takeIn(diary, inbox);

    expect(types()).toEqual([5]);
  });

  it('keeps the user’s correction of its words', () => {
    const id = inbox.leave(MORNING, { kind: 'meal', text: 'serial' });
    saveMeal(diary, id, describedMeal(diary, 'cereal', momentAt(MORNING)));
    takeIn(diary, inbox);

    expect(readMealPage(diary, undefined)).toMatchObject([{ text: 'cereal' }]);
  });
});

describe('a second tap', () => {
  it('is ignored within half a second, whichever file is listed first', () => {
    inbox.leave(MORNING, { ...SIX, bristol: 7, ...later(300) });
    inbox.leave(MORNING, SIX);
    takeIn(diary, inbox);

    expect(types()).toEqual([6]);
  });

  it('is ignored when the first was taken in without it', () => {
    inbox.leave(MORNING, SIX);
    takeIn(diary, inbox);
    inbox.leave(MORNING, { ...SIX, ...later(499) });
    takeIn(diary, inbox);

    expect(types()).toEqual([6]);
  });

  it('counts after half a second', () => {
    inbox.leave(MORNING, SIX);
    inbox.leave(MORNING, { ...SIX, ...later(500) });
    takeIn(diary, inbox);

    expect(types()).toEqual([6, 6]);
  });

  it('is ignored on the drink too', () => {
    inbox.leave(MORNING, COFFEE);
    inbox.leave(MORNING, { ...COFFEE, ...later(300) });
    takeIn(diary, inbox);

    expect(readMealPage(diary, undefined)).toHaveLength(1);
  });
});

describe('a bad file', () => {
  it.each([
    ['type 8', { ...SIX, bristol: 8 }],
    ['a type in quotes', { ...SIX, bristol: '6' }],
    ['no type', { kind: 'movement' }],
    ['blank words', { kind: 'meal', text: ' ' }],
    ['too many words', { kind: 'meal', text: 'a'.repeat(2001) }],
    ['an unknown kind', { kind: 'nap' }],
    ['a newer format', { ...SIX, version: 2 }],
    ['an offset in seconds', { ...SIX, utcOffset: 32400 }],
    ['a time six minutes ahead', { ...SIX, ...momentAt('2026-03-10 12:36') }],
  ])('is one with %s', (_name, fields) => {
    const id = inbox.leave(MORNING, fields);

    expect(takeIn(diary, inbox).badFiles).toEqual([id]);
  });

  it.each(['', '{"version":1,"id"', 'null', '[]'])('such as “%s” holds up no other', (content) => {
    inbox.add('damaged', content);
    inbox.leave(MORNING, SIX);

    expect(takeIn(diary, inbox).badFiles).toEqual(['damaged']);
    expect(types()).toEqual([6]);
  });
});

it('keeps an entry through a full disk, and saves it afterwards', () => {
  inbox.leave(MORNING, SIX);
  const freeSpace = refuseInserts(database, 'movements');
  takeIn(diary, inbox);
  freeSpace();
  takeIn(diary, inbox);

  expect(types()).toEqual([6]);
});

it('forgets a request for the camera after a minute', () => {
  inbox.leave('2026-03-10 12:29', { kind: 'camera' });

  expect(takeIn(diary, inbox).isCameraWanted).toBe(false);
});
