import { screen, within } from '@testing-library/react-native';
import { addMeal, addMovement } from '../aDiary';
import { aPhone } from '../aPhone';
import { openApp, tap } from '../screens';

describe('8. Before this', () => {
  async function foodRowsInDetails() {
    const phone = await aPhone();
    addMeal(phone.diary, '2026-03-07 21:00', 'pizza');
    addMeal(phone.diary, '2026-03-09 13:00', 'salmon with rice');
    addMovement(phone.diary, '2026-03-10 09:00', 6);
    await openApp(phone, '/stool');
    await tap('Type 6, mushy, 09:00');
    return screen.getAllByRole('button', { name: / before/ });
  }

  it('lists the foods of the meal 20 hours before, and not those of 60 hours before', async () => {
    const rows = await foodRowsInDetails();

    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveAccessibleName(/^salmon, 20 h before/);
    expect(rows[1]).toHaveAccessibleName(/^rice, 20 h before/);
  });

  it('gives each food its badge', async () => {
    for (const row of await foodRowsInDetails())
      expect(within(row).getByText('too few meals yet')).toBeOnTheScreen();
  });
});
