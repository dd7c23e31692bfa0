import { screen } from '@testing-library/react-native';
import { registerPlaceRetry } from '@/root/headless/registerPlaceRetry';
import { OfflineError } from '@/services/remote';
import { aPhone } from '../aPhone';
import { MEAL_TEXT } from '../editorSteps';
import { choosePhoto, IN_SEOUL } from '../photoSteps';
import { control, openApp, restartApp, returnToApp, tap, type } from '../screens';

describe('10. Offline place lookup', () => {
  const saveAMealOffline = () => saveAMeal(() => Promise.reject(new OfflineError()));

  async function saveAMeal(firstLookup) {
    const phone = await aPhone();
    phone.services.remote.place.lookup.mockImplementationOnce(firstLookup);
    await openApp(phone, '/settings');
    await tap(/^Record where you ate/);
    await tap('Meals');
    await tap('Add meal');
    await type(MEAL_TEXT, 'a pizza');
    await choosePhoto(phone, IN_SEOUL);
    await tap('Save');
    return phone;
  }

  it('saves the meal without a place name', async () => {
    await saveAMealOffline();

    expect(control(/^a pizza/)).not.toHaveTextContent(/Corner café/);
  });

  it('does not keep Save waiting for a network that never answers', async () => {
    await saveAMeal(() => new Promise(() => {}));

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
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
