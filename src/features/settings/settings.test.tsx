import { aPhone } from '@test/aPhone';
import { openApp, tap } from '@test/screens';
import { screen } from '@testing-library/react-native';
import { dependencies } from '../../../package.json';

beforeEach(async () => openApp(await aPhone(), '/settings'));

it('says that the app shows timing, not cause', () => {
  expect(screen.getByText(/shows timing, not cause.*See a doctor/)).toBeOnTheScreen();
});

it('says that the diary is left out of cloud backups', async () => {
  await tap(/^Your diary is only on this phone/);

  expect(screen.getByText(/left out of iCloud and Google backups/)).toBeOnTheScreen();
});

it('credits every library that the app depends on', async () => {
  await tap('Licences');

  expect(Object.keys(dependencies).filter((name) => !screen.queryByText(name))).toEqual([]);
});
