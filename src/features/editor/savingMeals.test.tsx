import { addMeal, addMovement, refuseInserts } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { foodChips, MEAL_TEXT, pickTime } from '@test/editorSteps';
import { control, openApp, settle, tap, type, wait } from '@test/screens';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readMeal, readMealPage } from '@/diary/meals/readMeals';

const savedMeals = ({ diary }) => readMealPage(diary, undefined);

async function startMeal(text, now = '2026-03-10 21:00') {
  const phone = await aPhone({ now });
  await openApp(phone, '/meal/new');
  await type(MEAL_TEXT, text);
  return phone;
}

describe('a new meal', () => {
  it('is refused when it has neither words nor a photo', async () => {
    await startMeal('   ');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Write what you had, or add a photo/);
  });

  it('loses its message as soon as something is typed', async () => {
    await startMeal('');
    await tap('Save');
    await type(MEAL_TEXT, 'soup');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is refused more than five minutes ahead', async () => {
    await startMeal('soup');
    await pickTime('2026-03-10 21:06');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/still to come/);
  });

  it('keeps a text of over 2,000 characters and says that it is too long', async () => {
    const long = 'rice, '.repeat(400);
    await startMeal(long);
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/2,000 characters/);
    expect(screen.getByLabelText(MEAL_TEXT).props.value).toBe(long);
  });

  it('saves text in which no food is found', async () => {
    const phone = await startMeal('???');
    await tap('Save');

    expect(savedMeals(phone)).toMatchObject([{ text: '???', foods: [], status: 'complete' }]);
  });

  it('makes one entry when Save is tapped twice', async () => {
    const phone = await startMeal('soup');
    const save = control('Save');
    fireEvent.press(save);
    fireEvent.press(save);
    await settle();

    expect(savedMeals(phone)).toHaveLength(1);
  });

  it('becomes breakfast, followed by that morning’s movement, when back-dated to 08:00', async () => {
    const phone = await aPhone({ now: '2026-03-10 21:00' });
    addMovement(phone.diary, '2026-03-10 10:00', 6);
    await openApp(phone, '/meal/new');
    await type(MEAL_TEXT, 'porridge');
    await pickTime('2026-03-10 08:00');
    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Breakfast' })).toBeOnTheScreen();
    expect(screen.getByText('Type 6 · 2 h later')).toBeOnTheScreen();
  });

  it('keeps a slot that was set by hand when the time changes', async () => {
    await startMeal('soup');
    await tap('Snack');
    await pickTime('2026-03-10 08:00');

    expect(control('Snack')).toBeChecked();
  });

  it('is a drink when all its foods are', async () => {
    await startMeal('coffee and orange juice');

    expect(control('Just a drink')).toBeChecked();
  });

  it('keeps what was typed when the save fails', async () => {
    const phone = await startMeal('soup');
    refuseInserts(phone.database, 'meal_foods');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText(MEAL_TEXT)).toHaveDisplayValue('soup');
  });

  it('stays open when the user would rather not discard it', async () => {
    const phone = await startMeal('soup');
    phone.services.feedback.confirm.mockResolvedValue(false);
    await tap('Close');

    expect(screen.getByLabelText(MEAL_TEXT)).toHaveDisplayValue('soup');
  });

  it('closes without a question when nothing was typed', async () => {
    const phone = await startMeal('');
    await tap('Close');

    expect(phone.services.feedback.confirm).not.toHaveBeenCalled();
    expect(screen.queryByLabelText(MEAL_TEXT)).toBeNull();
  });
});

describe('a meal and a movement in the same minute', () => {
  const TEN_SECONDS = 10_000;

  it('are paired when the movement is tapped just after Save', async () => {
    const phone = await startMeal('soup');
    await tap('Save');
    await tap(/^Stool/);
    await wait(phone, TEN_SECONDS);
    await tap(/^Type 6/);

    expect(savedMeals(phone)[0].follower).toMatchObject({ bristol: 6 });
  });

  it('keep their order when a new meal is given that minute', async () => {
    const phone = await aPhone({ now: '2026-03-10 21:00' });
    phone.clock.advance(TEN_SECONDS);
    addMovement(phone.diary, '2026-03-10 21:00', 6, phone.diary.now());
    phone.clock.advance(TEN_SECONDS);
    await openApp(phone, '/meal/new?text=soup');
    await pickTime('2026-03-10 21:00');
    await tap('Save');

    expect(savedMeals(phone)).toMatchObject([{ follower: undefined }]);
  });

  it('keep their order when a saved meal’s time is changed and changed back', async () => {
    const phone = await aPhone({ now: '2026-03-10 21:00' });
    const eatenAt = phone.clock.now() + TEN_SECONDS;
    await openApp(phone, `/meal/${addMeal(phone.diary, '2026-03-10 21:00', 'soup', { eatenAt })}`);
    await pickTime('2026-03-10 20:00');
    await pickTime('2026-03-10 21:00');
    await tap('Save');

    expect(savedMeals(phone)).toMatchObject([{ eatenAt }]);
  });
});

describe('a meal begun by a link', () => {
  it('asks before its words are left behind', async () => {
    const phone = await aPhone();
    phone.services.feedback.confirm.mockResolvedValue(false);
    await openApp(phone, '/meal/new?text=soup');
    await tap('Close');

    expect(screen.getByLabelText(MEAL_TEXT)).toHaveDisplayValue('soup');
  });

  it('takes the words of a second link too', async () => {
    await openApp(await aPhone(), '/meal/new?text=soup');
    await act(async () => router.navigate('/meal/new?text=toast'));

    expect(foodChips()).toEqual(['soup', 'toast']);
  });

  it('says so when its day is no date', async () => {
    await openApp(await aPhone(), '/meal/new?day=2026-02-30');

    expect(screen.getByText(/date couldn’t be read/)).toBeOnTheScreen();
  });

  it('has an earlier day and its time in the title', async () => {
    await openApp(await aPhone({ now: '2026-03-10 21:00' }), '/meal/new?day=2026-03-09');

    expect(screen.getByRole('heading', { name: 'New meal · Yesterday 21:00' })).toBeOnTheScreen();
  });

  it('starts at "Now" when its day is today', async () => {
    await openApp(await aPhone({ now: '2026-03-10 21:00' }), '/meal/new?day=2026-03-10');

    expect(control('Now')).toBeChecked();
  });
});

describe('a saved meal', () => {
  it('keeps its time, offset, slot, added food and photo when a typo is fixed', async () => {
    const phone = await aPhone({ zone: 'Asia/Seoul' });
    const id = addMeal(phone.diary, '2026-03-03 16:30', 'rice wiht nothing', {
      slot: 'lunch',
      foods: [
        { name: 'rice', source: 'parsed' },
        { name: 'kimchi', source: 'manual' },
      ],
      photos: [{ id: 'photo', fileName: 'lunch.jpg', takenAt: null, lat: null, lng: null }],
    });
    const before = readMeal(phone.diary, id);
    phone.clock.travelTo('America/Los_Angeles');
    await openApp(phone, `/meal/${id}`);
    await type(MEAL_TEXT, 'Rice');
    await tap('Save');

    expect(readMeal(phone.diary, id)).toEqual({ ...before, text: 'Rice' });
  });

  it('is deleted after a confirm', async () => {
    const phone = await aPhone();
    addMeal(phone.diary, '2026-03-10 08:00', 'Some toast');
    await openApp(phone);
    await tap(/^Some toast/);
    await tap('Delete');

    expect(screen.getByText('No meals yet — log your first')).toBeOnTheScreen();
  });

  it('stays when the confirm is declined', async () => {
    const phone = await aPhone();
    const id = addMeal(phone.diary, '2026-03-10 08:00', 'toast');
    phone.services.feedback.confirm.mockResolvedValue(false);
    await openApp(phone, `/meal/${id}`);
    await tap('Delete');

    expect(savedMeals(phone)).toHaveLength(1);
  });

  it('gets a message when it is no longer in the diary', async () => {
    await openApp(await aPhone(), '/meal/gone');

    expect(screen.getByText('This meal is not in your diary')).toBeOnTheScreen();
  });
});
