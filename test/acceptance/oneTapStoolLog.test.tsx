import { screen } from '@testing-library/react-native';
import { readMovementPage } from '@/diary/movements/readMovements';
import { aPhone } from '../aPhone';
import { control, openApp, tap } from '../screens';

describe('1. One-tap stool log', () => {
  async function tapFive() {
    const phone = await aPhone({ now: '2026-03-10 11:05' });
    await openApp(phone);
    await tap('Stool');
    await tap('Type 5, soft');
    return phone;
  }

  it('saves one entry of type 5 at the current time', async () => {
    const { diary, clock } = await tapFive();

    expect(readMovementPage(diary, undefined)).toMatchObject([{ bristol: 5, at: clock.now() }]);
  });

  it('shows a toast with Details and Undo', async () => {
    await tapFive();

    expect(screen.getByText('Soft, logged 11:05')).toBeOnTheScreen();
    expect(control('Details')).toBeOnTheScreen();
    expect(control('Undo')).toBeOnTheScreen();
  });
});
