import { addMeal } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { aStoredPhoto } from '@test/aStoredPhoto';
import { foodChips, MEAL_TEXT, pickTime } from '@test/editorSteps';
import { choosePhoto, holdCameraOpen, IN_SEOUL, savedMeals, shownPictures } from '@test/photoSteps';
import { control, openApp, restartApp, settle, tap, type } from '@test/screens';
import { screen } from '@testing-library/react-native';
import { changeSettings } from '@/diary/settings';
import { CameraDeniedError } from '@/services/PhotoPicker';

const ON_SATURDAY = { DateTimeOriginal: '2026:03:07 19:30:00' };

async function startMeal(settings = { placeLookup: false }) {
  const phone = await aPhone();
  changeSettings(phone.diary, settings);
  await openApp(phone, '/meal/new');
  return phone;
}

async function openSoupWithPhoto(more = {}) {
  const phone = await aPhone();
  const id = addMeal(phone.diary, '2026-03-10 12:00', 'soup', {
    photos: [await aStoredPhoto(phone)],
    ...more,
  });
  await openApp(phone, `/meal/${id}`);
  return phone;
}

describe('a meal’s photo', () => {
  it('saves alone as a meal to describe, and shows in its ring', async () => {
    const phone = await startMeal();
    await tap('Take photo');
    await tap('Save');

    const [{ status, photos }] = savedMeals(phone);
    expect(status).toBe('toDescribe');
    expect(phone.services.photos.list()).toEqual([`${photos[0].id}.jpg`]);
    expect(shownPictures()).toEqual([`file:///documents/photos/${photos[0].id}.jpg`]);
  });

  it('still shows after the documents folder has moved', async () => {
    const phone = await openSoupWithPhoto();
    const [fileName] = phone.services.photos.list();
    phone.services.photos.moveTo('file:///moved/photos');
    await restartApp(phone);

    expect(shownPictures()).toEqual([`file:///moved/photos/${fileName}`]);
  });

  it('opens full screen', async () => {
    await openSoupWithPhoto();
    await tap('View photo 1');

    expect(screen.getByRole('img', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it('cannot be added to a meal that has four', async () => {
    await startMeal();
    for (let count = 0; count < 4; count += 1) await tap('Take photo');

    expect(screen.getByText('4 of 4')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  it('keeps Save out of reach while it is on its way', async () => {
    holdCameraOpen(await startMeal());
    await tap('Take photo');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('a photo from the library', () => {
  it('taken on Saturday at 19:30 at 0, 0 makes that evening’s dinner, with no place', async () => {
    const phone = await startMeal({ placeLookup: true });
    await choosePhoto(phone, { ...ON_SATURDAY, GPSLatitude: 0, GPSLongitude: 0 });
    expect(screen.getByText(/This photo has no location/)).toBeOnTheScreen();
    await tap('Save');

    expect(savedMeals(phone)).toMatchObject([
      { eatenAt: Date.parse('2026-03-07T19:30Z'), slot: 'dinner', lat: null },
    ]);
    expect(phone.services.remote.place.lookup).not.toHaveBeenCalled();
  });

  it('leaves a time that was set by hand', async () => {
    const phone = await startMeal();
    await pickTime('2026-03-07 08:00');
    await choosePhoto(phone, ON_SATURDAY);
    await tap('Save');

    expect(savedMeals(phone)[0].eatenAt).toBe(Date.parse('2026-03-07T08:00Z'));
  });

  it('leaves the time of a saved meal', async () => {
    const phone = await openSoupWithPhoto();
    await choosePhoto(phone, { DateTimeOriginal: '2026:03:10 08:00:00' });
    await tap('Save');

    expect(savedMeals(phone)[0].eatenAt).toBe(Date.parse('2026-03-10T12:00Z'));
  });

  it.each([
    [false, { lat: null, lng: null }],
    [true, { lat: 37.5, lng: 127 }],
  ])('with place lookup %s gives the meal %j', async (placeLookup, position) => {
    const phone = await startMeal({ placeLookup });
    await choosePhoto(phone, IN_SEOUL);
    await tap('Save');

    expect(savedMeals(phone)).toMatchObject([{ ...position, photos: [position] }]);
  });

  it('can have its location forgotten before anything is sent', async () => {
    const phone = await startMeal({ placeLookup: true });
    await choosePhoto(phone, IN_SEOUL);
    await tap('Forget location');
    await tap('Save');

    expect(savedMeals(phone)).toMatchObject([{ lat: null, photos: [{ lat: null }] }]);
  });

  it('has the name of its place credited to OpenStreetMap', async () => {
    await openSoupWithPhoto({ lat: 37.5, lng: 127, placeName: 'Corner café' });

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });
});

describe('no file is left', () => {
  it('when a new meal is discarded', async () => {
    const phone = await startMeal();
    await tap('Take photo');
    await tap('Close');

    expect(phone.services.feedback.confirm).toHaveBeenCalledTimes(1);
    expect(phone.services.photos.list()).toEqual([]);
  });

  it('when a photo is cancelled on its way', async () => {
    const phone = await startMeal();
    const shoot = holdCameraOpen(phone);
    await tap('Take photo');
    await tap('Cancel');
    shoot();
    await settle();

    expect(phone.services.photos.list()).toEqual([]);
  });

  it.each([[['Delete']], [['Remove photo 1', 'Save']]])('after %j', async (labels) => {
    const phone = await openSoupWithPhoto();
    for (const label of labels) await tap(label);

    expect(phone.services.photos.list()).toEqual([]);
  });

  it('but the saved one, when swapping photos is discarded', async () => {
    const phone = await openSoupWithPhoto();
    const [fileName] = phone.services.photos.list();
    await tap('Remove photo 1');
    await tap('Take photo');
    await tap('Close');

    expect(phone.services.photos.list()).toEqual([fileName]);
  });
});

describe('when a photo cannot be added', () => {
  it('a denied camera leads to the phone’s settings', async () => {
    const { services } = await startMeal();
    services.photoPicker.pick.mockRejectedValue(new CameraDeniedError());
    await tap('Take photo');
    await tap('Open phone settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/Allow it in the phone’s settings/);
    expect(services.feedback.openSystemSettings).toHaveBeenCalled();
  });

  it('a full phone says so, and keeps what was typed', async () => {
    const { services } = await startMeal();
    jest.spyOn(services.photos, 'write').mockRejectedValue(new Error('No space left on device'));
    await type(MEAL_TEXT, 'soup');
    await tap('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t keep the photo/);
    expect(foodChips()).toEqual(['soup']);
    expect(control('Save')).toBeEnabled();
  });
});
