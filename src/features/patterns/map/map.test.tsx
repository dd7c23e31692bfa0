import { addMovement } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { addFollowedMeals } from '@test/followedMeals';
import { control, openApp, settle, tap } from '@test/screens';
import { act, fireEvent, screen } from '@testing-library/react-native';

const SEVEN_LOOSE = [6, 6, 6, 6, 6, 7, 7];
const TWENTY_NORMAL = Array(20).fill(4);

async function openMap(meals) {
  const phone = await aPhone();
  addFollowedMeals(phone.diary, meals);
  await openApp(phone, '/patterns');
  return phone;
}

it('shows how near a food is to an empty List', async () => {
  await openMap([['rice', [4, 4]]]);

  expect(screen.getByText('Log at least 5 meals of one food to see it here')).toBeOnTheScreen();
  expect(screen.getByText('rice: 2 of 3 for the List')).toBeOnTheScreen();
});

it('gives “often loose” with its counts and how sure it is', async () => {
  await openMap([
    ['latte', SEVEN_LOOSE],
    ['rice', TWENTY_NORMAL],
  ]);

  expect(control('latte, often loose, 7 of 7 loose · consistent')).toBeOnTheScreen();
});

it('counts hard stools beside “fine so far”', async () => {
  await openMap([
    ['latte', SEVEN_LOOSE],
    ['cheese', [1, 1, 1]],
  ]);

  expect(control('cheese, fine so far, 0 of 3 loose · 3 hard')).toBeOnTheScreen();
});

it('gives the share of hard movements when hard foods come first', async () => {
  await openMap([['cheese', [1, 1, 2, 4]]]);
  await tap(/^Loose first/);

  expect(screen.getByText('75%')).toBeOnTheScreen();
});

it('keeps hard foods first after a look at Habit', async () => {
  await openMap([['cheese', [1, 1, 1]]]);
  await tap(/^Loose first/);
  await tap('Habit');
  await tap('Map');

  expect(control(/^Hard first/)).toBeOnTheScreen();
});

it('opens a food from its name on the Chart', async () => {
  await openMap([['latte', SEVEN_LOOSE]]);
  await tap('Chart');
  fireEvent.press(screen.getByText('latte', { includeHiddenElements: true }));
  await settle();

  expect(screen.getByRole('heading', { name: 'latte' })).toBeOnTheScreen();
});

it('opens a food from its dot', async () => {
  await openMap([
    ['latte', SEVEN_LOOSE],
    ['rice', TWENTY_NORMAL],
  ]);
  await tap('Chart');
  await tap(/^latte/);

  expect(screen.getByText(/The loose ones came about 3 h later/)).toBeOnTheScreen();
});

it('asks which food was meant when dots overlap', async () => {
  await openMap([['toast and butter', SEVEN_LOOSE]]);
  await tap('Chart');
  await tap(/^toast/);
  await tap(/^butter/);

  expect(screen.getByRole('heading', { name: 'butter' })).toBeOnTheScreen();
});

it('says when a food was mostly eaten with a consistent one', async () => {
  await openMap([
    ['latte', SEVEN_LOOSE],
    ['latte and a croissant', [6, 6, 6]],
    ['rice', TWENTY_NORMAL],
  ]);
  await tap(/^croissant/);

  expect(screen.getByText('Often eaten with latte')).toBeOnTheScreen();
});

it('reads nothing for the map while its tab is out of view', async () => {
  const phone = await openMap([['rice', [4, 4, 4]]]);
  await tap('Settings');
  const select = jest.spyOn(phone.diary.db, 'select');
  const mapReads = () => select.mock.calls.filter(([fields]) => fields?.mealRows).length;

  await act(async () => addMovement(phone.diary, '2026-03-10 09:00', 6));
  expect(mapReads()).toBe(0);

  await tap('Patterns');
  expect(mapReads()).toBe(1);
});
