import { screen } from '@testing-library/react-native';
import { addFollowedMeals } from '../followedMeals';
import { aPhone } from '../aPhone';
import { control, openApp, tap } from '../screens';

describe('4. Map thresholds', () => {
  async function openMapWithRice(mealCount) {
    const phone = await aPhone();
    addFollowedMeals(phone.diary, [['rice', Array(mealCount).fill(6)]]);
    await openApp(phone, '/patterns');
  }

  it('lists rice after four followed meals', async () => {
    await openMapWithRice(4);

    expect(control(/^rice, .*4 of 4 loose/)).toBeOnTheScreen();
  });

  it('keeps rice off the Chart after four', async () => {
    await openMapWithRice(4);
    await tap('Chart');

    expect(screen.queryByRole('button', { name: /^rice/ })).toBeNull();
    expect(screen.getByText('rice: 4 of 5 for the Chart')).toBeOnTheScreen();
  });

  it('charts rice at 100% after the fifth', async () => {
    await openMapWithRice(5);
    await tap('Chart');

    expect(control(/^rice, 100% loose/)).toBeOnTheScreen();
  });
});
