import { addMeal, addMovement, refuseInserts } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { MEAL_TEXT, pickTime } from '@test/editorSteps';
import { control, openApp, settle, tap, type } from '@test/screens';
import { fireEvent, screen } from '@testing-library/react-native';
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
