import { screen } from '@testing-library/react-native';
import { addMovement } from '../aDiary';
import { aPhone } from '../aPhone';
import { openApp, tap } from '../screens';

describe('6. Habit gaps', () => {
  async function openTwoWeeks() {
    const phone = await aPhone({ now: '2026-03-14 12:00' });
    for (const date of ['01', '02', '03', '08', '09', '10']) {
      addMovement(phone.diary, `2026-03-${date} 08:00`, 4);
    }
    await openApp(phone, '/patterns');
    await tap('Habit');
    await tap('14 d');
  }

  it('has a gap from day 4 to day 7', async () => {
    await openTwoWeeks();

    expect(screen.getByLabelText(/not logged from Wed 4 Mar to Sat 7 Mar/)).toBeOnTheScreen();
  });

  it('writes “Not logged” in that gap, and in the one after day 10', async () => {
    await openTwoWeeks();

    expect(screen.getAllByText('Not logged')).toHaveLength(2);
  });
});
