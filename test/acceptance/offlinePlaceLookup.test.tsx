import { act, screen } from '@testing-library/react-native';
import { registerPlaceRetry } from '@/root/headless/registerPlaceRetry';
import { OfflineError } from '@/services/remote';
import { addMeal } from '../aDiary';
import { aPhone } from '../aPhone';
import { control, openApp, restartApp, returnToApp, settle, tap } from '../screens';

describe('10. Offline place lookup', () => {
  async function saveAMealOffline() {
    const phone = await aPhone();
    phone.services.remote.place.lookup.mockRejectedValueOnce(new OfflineError());
    await openApp(phone, '/settings');
    await tap(/^Record where you ate/);
    await tap('Meals');
    act(() => void addMeal(phone.diary, '2026-03-10 12:00', 'a pizza', { lat: 37.5, lng: 127 }));
    await settle();
    return phone;
  }

  it('saves the meal without a place name', async () => {
    await saveAMealOffline();

    expect(control(/^a pizza/)).not.toHaveTextContent(/Corner café/);
  });

  it('shows no error', async () => {
    await saveAMealOffline();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not try again before the next launch', async () => {
    const phone = await saveAMealOffline();
    await returnToApp(phone);

    expect(phone.services.remote.place.lookup).toHaveBeenCalledTimes(1);
  });

  it('names the place at the next launch', async () => {
    await restartApp(await saveAMealOffline());

    expect(control(/^a pizza/)).toHaveTextContent(/at Corner café/);
  });

  it('retries with the app closed, and then leaves nothing scheduled', async () => {
    const { services, diary } = await saveAMealOffline();
    screen.unmount();
    registerPlaceRetry({ services, diary: () => diary });
    await services.placeRetry.wake();

    expect(services.remote.place.lookup).toHaveBeenCalledTimes(2);
    expect(services.placeRetry.isScheduled()).toBe(false);
  });
});
