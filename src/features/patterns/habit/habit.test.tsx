import { addMeal, addMovement } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { control, openApp, tap } from '@test/screens';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const chart = () => screen.getByRole('adjustable');
const step = (actionName) =>
  fireEvent(chart(), 'accessibilityAction', { nativeEvent: { actionName } });
const touchFirstDay = () =>
  act(async () => fireGestureHandler(getByGestureTestId('habit tap'), [{ x: 25 }]));

async function openHabit(phone) {
  await openApp(phone, '/patterns');
  await tap('Habit');
}

/** In the last 14 days: three movements on two days, and a day with only a meal. */
async function aPhoneInUse() {
  const phone = await aPhone();
  addMovement(phone.diary, '2023-03-10 08:00', 1);
  addMovement(phone.diary, '2026-02-24 08:00', 2);
  addMeal(phone.diary, '2026-02-25 07:00', 'toast');
  addMovement(phone.diary, '2026-02-25 08:00', 4);
  addMovement(phone.diary, '2026-02-25 15:00', 6);
  addMeal(phone.diary, '2026-03-09 19:00', 'soup');
  addMovement(phone.diary, '2026-03-10 08:00', 4);
  return phone;
}

it('sends a new user to the Stool tab', async () => {
  await openHabit(await aPhone());
  await tap('Log a movement');

  expect(screen.getByRole('heading', { name: 'Stool' })).toBeOnTheScreen();
});

it('offers the whole diary after a long break', async () => {
  const phone = await aPhone();
  addMovement(phone.diary, '2026-01-10 08:00', 4);
  await openHabit(phone);
  await tap('Show the whole diary');

  expect(screen.getByText('1 of 60 days logged')).toBeOnTheScreen();
});

it.each([
  ['14 d', '3 of 14 days logged'],
  ['30 d', '4 of 30 days logged'],
  ['180 d', '4 of 180 days logged'],
  ['All', '5 of 1,097 days logged'],
])('over %s says “%s”', async (range, caption) => {
  await openHabit(await aPhoneInUse());
  await tap(range);

  expect(screen.getByText(caption)).toBeOnTheScreen();
});

it('keeps its range after a look at the Map', async () => {
  await openHabit(await aPhoneInUse());
  await tap('30 d');
  await tap('Map');
  await tap('Habit');

  expect(screen.getByText('4 of 30 days logged')).toBeOnTheScreen();
});

it('counts the days that ended with meals and no movement', async () => {
  const phone = await aPhone();
  for (const day of ['07', '09', '10']) addMeal(phone.diary, `2026-03-${day} 08:00`, 'toast');
  await openHabit(phone);

  expect(screen.getByText('2 days had meals and no movement.')).toBeOnTheScreen();
});

it('says how long a column is once days no longer fit', async () => {
  await openHabit(await aPhoneInUse());
  await tap('All');

  expect(screen.getByText(/^Each column is up to 4 weeks/)).toBeOnTheScreen();
});

it('takes in a movement that is logged while it is open', async () => {
  const phone = await aPhoneInUse();
  await openHabit(phone);
  await act(async () => addMovement(phone.diary, '2026-03-10 12:00', 1));

  expect(chart()).toHaveAccessibleName(/1 hard, 2 normal, 1 loose/);
});

describe('a touched day', () => {
  it('shows its entries', async () => {
    await openHabit(await aPhoneInUse());
    await touchFirstDay();

    expect(control(/^toast/)).toBeOnTheScreen();
    expect(control('Type 6, mushy, 15:00')).toBeOnTheScreen();
  });

  it('leads on to the next day, also an unlogged one', async () => {
    await openHabit(await aPhoneInUse());
    await touchFirstDay();
    await tap('Next day');

    expect(chart()).toHaveAccessibilityValue({ text: 'Thu 26 Feb, nothing logged' });
  });

  it('closes when a shorter range leaves it out', async () => {
    await openHabit(await aPhoneInUse());
    await tap('30 d');
    await touchFirstDay();
    await tap('14 d');

    expect(screen.queryByLabelText('Next day')).not.toBeOnTheScreen();
  });

  it('is reached with a screen reader by stepping back from today', async () => {
    await openHabit(await aPhoneInUse());
    step('decrement');
    step('decrement');

    expect(chart()).toHaveAccessibilityValue({ text: 'Mon 9 Mar, meals only, no movement' });
  });
});

describe('the ring', () => {
  it('splits the movements of the same range by type', async () => {
    await openHabit(await aPhoneInUse());
    await tap('30 d');
    await tap('Ring');

    expect(screen.getByLabelText('Type 4, smooth, 2 movements, 50%')).toBeOnTheScreen();
  });

  it('says so when there were meals and no movement', async () => {
    const phone = await aPhone();
    addMeal(phone.diary, '2026-03-10 08:00', 'toast');
    await openHabit(phone);
    await tap('Ring');

    expect(screen.getByText('No movements')).toBeOnTheScreen();
  });
});
