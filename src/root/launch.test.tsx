import { addMeal } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { control, launchApp, openApp, tap } from '@test/screens';
import { screen } from '@testing-library/react-native';
import { launchWith } from './launch';

it('says that a diary is from a newer version', async () => {
  const { database, services } = await aPhone();
  database.exec('PRAGMA user_version = 99');
  await launchApp(launchWith(services));

  expect(screen.getByText('This diary is from a newer Afterfork')).toBeOnTheScreen();
});

it('opens the same diary on a second try after it could not be opened', async () => {
  const { diary, database, services } = await aPhone();
  addMeal(diary, '2026-03-10 08:00', 'Some toast');
  const open = jest
    .fn(() => database)
    .mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
  await launchApp(launchWith({ ...services, database: open }));
  expect(screen.getByText('Your diary couldn’t be opened')).toBeOnTheScreen();

  await tap('Try again');
  expect(control(/^Some toast/)).toBeOnTheScreen();
});

it('speaks Korean on a Korean phone', async () => {
  await openApp(await aPhone({ region: { language: 'ko' } }));

  expect(control('식사 추가')).toBeOnTheScreen();
});

it('takes the language that is chosen in Settings over the phone’s', async () => {
  await openApp(await aPhone(), '/settings');
  await tap('한국어');

  expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
});

it('leads from a bad link back to the diary', async () => {
  await openApp(await aPhone(), '/nowhere');
  await tap('Open my diary');

  expect(screen.getByRole('heading', { name: 'Meals' })).toBeOnTheScreen();
});

it('says so when a screen cannot be drawn, and has lost nothing on the next try', async () => {
  // React reports the crash to the console.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await aPhone();
  addMeal(phone.diary, '2026-03-10 08:00', 'Some toast');
  phone.database.exec('ALTER TABLE movements RENAME TO unreadable');
  await openApp(phone);
  expect(screen.getByText('This screen couldn’t be drawn')).toBeOnTheScreen();

  phone.database.exec('ALTER TABLE unreadable RENAME TO movements');
  await tap('Try again');
  expect(control(/^Some toast/)).toBeOnTheScreen();
});
