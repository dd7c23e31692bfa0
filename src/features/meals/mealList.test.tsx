import { addMeal, addMovement } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { MEAL_TEXT } from '@test/editorSteps';
import { control, openApp, returnToApp, tap, type, wait } from '@test/screens';
import { screen } from '@testing-library/react-native';
import { MINUTE } from '@/domain/time';

const heading = (name) => screen.queryByRole('heading', { name });

it('tells a new user that the diary stays on the phone', async () => {
  await openApp(await aPhone());

  expect(screen.getByText('Your diary stays on this phone')).toBeOnTheScreen();
});

describe('a slot heading', () => {
  it('says what followed, also past midnight', async () => {
    const phone = await aPhone();
    addMeal(phone.diary, '2026-03-09 23:30', 'pizza');
    addMovement(phone.diary, '2026-03-10 02:30', 6);
    await openApp(phone);

    expect(screen.getByText('Type 6 · 3 h later')).toBeOnTheScreen();
  });

  it('counts in minutes under an hour', async () => {
    const phone = await aPhone();
    addMeal(phone.diary, '2026-03-10 08:00', 'toast');
    addMovement(phone.diary, '2026-03-10 08:40', 4);
    await openApp(phone);

    expect(screen.getByText('Type 4 · 40 min later')).toBeOnTheScreen();
  });

  it('reports on the meal rather than on a later drink', async () => {
    const phone = await aPhone();
    addMeal(phone.diary, '2026-03-10 07:00', 'toast');
    addMovement(phone.diary, '2026-03-10 08:00', 4);
    addMeal(phone.diary, '2026-03-10 09:00', 'coffee');
    await openApp(phone);

    expect(screen.getByText('Type 4 · 1 h later')).toBeOnTheScreen();
  });

  it('stops waiting once 48 hours have passed', async () => {
    const phone = await aPhone({ now: '2026-03-10 08:00' });
    addMeal(phone.diary, '2026-03-08 08:00', 'toast');
    await openApp(phone);
    expect(screen.getByText('Nothing yet')).toBeOnTheScreen();

    await wait(phone, MINUTE);
    expect(screen.getByText('None within 48 h')).toBeOnTheScreen();
  });
});

it('keeps a Seoul breakfast on its day and time after a flight to Los Angeles', async () => {
  const phone = await aPhone({ now: '2026-03-14 12:00', zone: 'Asia/Seoul' });
  addMeal(phone.diary, '2026-03-10 08:00', 'Rice');
  phone.clock.travelTo('America/Los_Angeles');
  await openApp(phone);

  expect(heading('Tue 10 Mar')).toBeOnTheScreen();
  expect(heading('Breakfast')).toBeOnTheScreen();
  expect(control(/^Rice, 08:00/)).toBeOnTheScreen();
});

it('puts a meal under the new day when the app resumes after midnight', async () => {
  const phone = await aPhone({ now: '2026-03-09 23:58' });
  await openApp(phone, '/meal/new');
  await returnToApp(phone, 4 * MINUTE);
  await type(MEAL_TEXT, 'crackers');
  await tap('Save');

  expect(heading('Today')).toBeOnTheScreen();
  expect(screen.getByText('Tue 10 Mar')).toBeOnTheScreen();
});

it.each([
  [{ language: 'en', uses24Hours: true }, '19:05'],
  [{ language: 'en', uses24Hours: false }, '7:05 PM'],
  [{ language: 'ko', uses24Hours: false }, '오후 7:05'],
])('writes the time as a phone set to %j does', async (region, time) => {
  const phone = await aPhone({ region });
  addMeal(phone.diary, '2026-03-09 19:05', 'soup');
  await openApp(phone);

  expect(screen.getByText(time)).toBeOnTheScreen();
});

it('says when a meal has no foods to count', async () => {
  const phone = await aPhone();
  addMeal(phone.diary, '2026-03-10 08:00', '???');
  await openApp(phone);

  expect(screen.getByText('No foods listed')).toBeOnTheScreen();
});

it('opens the oldest of the meals that wait for a description', async () => {
  const phone = await aPhone();
  addMeal(phone.diary, '2026-03-10 08:00', '');
  addMeal(phone.diary, '2026-03-09 19:00', '');
  await openApp(phone);
  await tap(/^2 meals to describe/);

  expect(control(/Yesterday 19:00/)).toBeOnTheScreen();
});
