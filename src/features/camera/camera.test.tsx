import { addMovement, refuseInserts } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { aStoredPhoto } from '@test/aStoredPhoto';
import { MEAL_TEXT } from '@test/editorSteps';
import { aPickedPhoto } from '@test/fakes/fakePhotoPicker';
import {
  choosePhoto,
  closeAppBehindCamera,
  holdCameraOpen,
  IN_SEOUL,
  savedMeals,
  shownPictures,
} from '@test/photoSteps';
import { control, openApp, restartApp, settle, tap, type } from '@test/screens';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readMovementPage } from '@/diary/movements/readMovements';
import { changeSettings } from '@/diary/settings';
import { MINUTE } from '@/domain/time';
import { CameraDeniedError } from '@/services/PhotoPicker';

const savedMovements = ({ diary }) => readMovementPage(diary, undefined);

async function openDetails(phone, more = {}) {
  addMovement(phone.diary, '2026-03-10 12:29', 6, more);
  await openApp(phone, '/stool');
  await tap('Details');
}

async function loseTheAppBehindTheCamera(phone, picked) {
  holdCameraOpen(phone);
  await tap('Take photo');
  closeAppBehindCamera();
  phone.clock.advance(2 * MINUTE);
  phone.services.photoPicker.recover.mockResolvedValueOnce(picked);
  await openApp(phone);
}

describe('the camera shortcut', () => {
  it('saves a meal to describe from a cold start, and shows it in Meals', async () => {
    const phone = await aPhone();
    await openApp(phone, '/camera');

    expect(savedMeals(phone)).toMatchObject([
      { eatenAt: phone.clock.now(), slot: 'lunch', photos: [{}] },
    ]);
    expect(control(/^1 meal to describe/)).toBeOnTheScreen();
  });

  it('goes to Meals from another tab', async () => {
    await openApp(await aPhone(), '/stool');
    act(() => router.navigate('/camera'));
    await settle();

    expect(control(/^1 meal to describe/)).toBeOnTheScreen();
  });

  it('saves nothing when the camera is cancelled', async () => {
    const phone = await aPhone();
    phone.services.photoPicker.pick.mockResolvedValue(undefined);
    await openApp(phone, '/camera');

    expect(screen.getByText(/^No meals yet/)).toBeOnTheScreen();
  });

  it('goes back to a meal that was being written', async () => {
    const phone = await aPhone();
    await openApp(phone, '/meal/new');
    await type(MEAL_TEXT, 'half a sent');
    act(() => router.navigate('/camera'));
    await settle();

    expect(screen.getByRole('alert')).toHaveTextContent('Photo saved as a meal to describe.');
    expect(screen.getByLabelText(MEAL_TEXT)).toHaveDisplayValue('half a sent');
  });

  it('can be tried again once the camera is allowed', async () => {
    const phone = await aPhone();
    phone.services.photoPicker.pick.mockRejectedValueOnce(new CameraDeniedError());
    await openApp(phone, '/camera');
    await tap('Open phone settings');
    await tap('Try again');

    expect(savedMeals(phone)).toHaveLength(1);
  });

  it('says when the meal could not be saved, and leaves no file', async () => {
    const phone = await aPhone();
    refuseInserts(phone.database, 'meals');
    await openApp(phone, '/camera');

    expect(screen.getByText('No photo was saved')).toBeOnTheScreen();
    expect(phone.services.photos.list()).toEqual([]);
  });

  it.each(['/', '/camera'])(
    'saves one meal when the phone closes the app and opens it at %s',
    async (url) => {
      const phone = await aPhone();
      holdCameraOpen(phone);
      await openApp(phone, '/camera');
      closeAppBehindCamera();
      phone.services.photoPicker.recover.mockResolvedValueOnce(aPickedPhoto());
      await openApp(phone, url);

      expect(savedMeals(phone)).toHaveLength(1);
      expect(phone.services.photos.list()).toHaveLength(1);
      expect(phone.services.photoPicker.pick).toHaveBeenCalledTimes(1);
    },
  );
});

describe('a form that the phone closes behind the camera', () => {
  async function recoverSoup(picked) {
    const phone = await aPhone();
    await openApp(phone, '/meal/new');
    await type(MEAL_TEXT, 'soup');
    await tap('Take photo');
    await loseTheAppBehindTheCamera(phone, picked);
    return phone;
  }

  it('comes back with its words, its earlier photo and the new one', async () => {
    const phone = await recoverSoup(aPickedPhoto());
    await tap('Save');

    expect(savedMeals(phone)).toMatchObject([{ text: 'soup', photos: [{}, {}] }]);
    expect(phone.services.photos.list()).toHaveLength(2);
  });

  it('keeps the time at which it was being written', async () => {
    const phone = await recoverSoup(undefined);
    await tap('Save');

    expect(savedMeals(phone)[0].eatenAt).toBe(Date.parse('2026-03-10T12:30Z'));
  });

  it('comes back when no picture was taken', async () => {
    await recoverSoup(undefined);

    expect(screen.getByLabelText(MEAL_TEXT)).toHaveDisplayValue('soup');
  });

  it('asks before it is discarded, and then is gone for good', async () => {
    const phone = await recoverSoup(aPickedPhoto());
    await tap('Close');
    expect(phone.services.feedback.confirm).toHaveBeenCalledTimes(1);
    expect(phone.services.photos.list()).toEqual([]);
    await restartApp(phone);

    expect(screen.queryByLabelText(MEAL_TEXT)).toBeNull();
  });

  it('comes back as Stool Details when it was a movement', async () => {
    const phone = await aPhone();
    await openDetails(phone);
    await type('Note', 'After the run');
    await loseTheAppBehindTheCamera(phone, aPickedPhoto());
    await tap('Save');

    expect(savedMovements(phone)).toMatchObject([{ note: 'After the run', photos: [{}] }]);
    expect(phone.services.photos.list()).toHaveLength(1);
  });
});

describe('a stool photo', () => {
  it('is not drawn until it is tapped', async () => {
    const phone = await aPhone();
    const photo = await aStoredPhoto(phone);
    await openDetails(phone, { photos: [photo] });
    expect(shownPictures()).toEqual([]);
    await tap('Show photo 1');

    expect(shownPictures()).toEqual([`file:///documents/photos/${photo.fileName}`]);
  });

  it('has no position and is never read, with every switch on', async () => {
    const phone = await aPhone();
    changeSettings(phone.diary, { placeLookup: true, cloudPhoto: true });
    await openDetails(phone);
    await choosePhoto(phone, IN_SEOUL);
    await tap('Save');

    expect(savedMovements(phone)).toMatchObject([{ photos: [{ lat: null, lng: null }] }]);
    expect(phone.services.remote.photoRead.suggest).not.toHaveBeenCalled();
  });

  it.each([[['Close']], [['Save', 'Undo']]])('leaves no file after %j', async (labels) => {
    const phone = await aPhone();
    await openDetails(phone);
    await tap('Take photo');
    expect(phone.services.photos.list()).toHaveLength(1);
    for (const label of labels) await tap(label);

    expect(phone.services.photos.list()).toEqual([]);
  });
});
