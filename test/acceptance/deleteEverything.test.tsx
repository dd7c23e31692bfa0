import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { changeSettings } from '@/diary/settings';
import { aPhone, type Phone } from '../aPhone';
import { withEntries } from '../backup/steps';
import { control, openApp, tap, type } from '../screens';

const CONFIRMATION = 'Type DELETE to confirm';

describe('11. Delete everything', () => {
  let phone: Phone;

  beforeEach(async () => {
    phone = await withEntries(await aPhone());
  });

  async function deleteEverything() {
    await tap('Settings');
    await tap('Delete everything');
    await type(CONFIRMATION, 'DELETE');
    await tap('Delete everything');
  }

  it('leaves empty lists', async () => {
    await openApp(phone);
    await deleteEverything();

    expect(screen.getByText('No meals yet — log your first')).toBeOnTheScreen();
    await tap('Stool');
    expect(screen.getByText('No movements yet')).toBeOnTheScreen();
  });

  it('leaves no photos', async () => {
    await openApp(phone);
    await deleteEverything();

    expect(phone.services.photos.list()).toEqual([]);
  });

  it('leaves no page to go back to', async () => {
    await openApp(phone);
    await deleteEverything();

    expect(router.canGoBack()).toBe(false);
  });

  it('forgets what a tab was showing', async () => {
    await openApp(phone, '/patterns');
    await tap('Habit');
    await deleteEverything();
    await tap('Patterns');

    expect(control('Map')).toBeChecked();
  });

  it.each([
    ['DELET', true],
    [' Delete ', false],
  ])('with “%s” typed, the button is disabled: %s', async (typed, disabled) => {
    await openApp(phone, '/erase');
    await type(CONFIRMATION, typed);

    expect(screen.getByRole('button', { name: 'Delete everything', disabled })).toBeOnTheScreen();
  });

  it('goes back to the phone’s language', async () => {
    changeSettings(phone.diary, { language: 'ko' });
    await openApp(phone, '/erase');
    await type('계속하려면 “삭제”라고 입력하세요', '삭제');
    await tap('모든 데이터 삭제');

    expect(screen.getByRole('heading', { name: 'Meals' })).toBeOnTheScreen();
  });

  it('says what could not be deleted', async () => {
    jest.spyOn(phone.services.photos, 'clear').mockRejectedValue(new Error('disk I/O error'));
    await openApp(phone);
    await deleteEverything();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t delete: photos\./);
  });
});
