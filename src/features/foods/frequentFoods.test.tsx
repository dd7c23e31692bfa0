import { addMeal, addMovement, refuseInserts } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { foodChips, MEAL_TEXT } from '@test/editorSteps';
import { control, openApp, tap, type } from '@test/screens';
import { screen } from '@testing-library/react-native';
import { findFoodId } from '@/diary/foods/foodIdentity';
import { readTopDrink } from '@/diary/foods/topDrink';

const SEARCH = 'Search foods and meals';

const heading = (name) => screen.queryByRole('heading', { name });
const labels = (name) =>
  screen.queryAllByRole('button', { name }).map((button) => button.props.accessibilityLabel);
const frequentChips = () => labels(/, \d+ meals?$/);
const foodRows = () => labels(/, \d+ meals?, /).map((label) => label.split(',')[0]);

let phone;
beforeEach(async () => {
  phone = await aPhone({ now: '2026-03-10 08:15' });
  addMeal(phone.diary, '2026-03-07 15:00', 'Latte');
  addMeal(phone.diary, '2026-03-08 19:00', 'Beans on toast');
  addMeal(phone.diary, '2026-03-09 07:30', 'Toast with butter');
});

const openFood = (name) => openApp(phone, `/food/${findFoodId(phone.diary, name)}`);

describe('the Meals tab', () => {
  it('opens a frequent food with every meal that holds it', async () => {
    await openApp(phone);
    await tap('toast, 2 meals');

    expect(labels(/\d:\d\d/)).toEqual([
      'Toast with butter, Yesterday 07:30, Nothing yet',
      'Beans on toast, Sun 8 Mar 19:00, Nothing yet',
    ]);
  });

  it('leads to all foods, by frequency or by name', async () => {
    await openApp(phone);
    await tap('All foods');
    expect(foodRows()).toEqual(['toast', 'butter', 'bean', 'latte']);

    await tap('By name');
    expect(foodRows()).toEqual(['bean', 'butter', 'latte', 'toast']);
  });
});

describe('search', () => {
  it('opens a food that it found', async () => {
    await openApp(phone);
    await type(SEARCH, 'BEANS');
    await tap(/^bean, 1 meal, /);

    expect(heading('bean')).toBeOnTheScreen();
  });

  it('keeps the same field from the first letter to no result and back', async () => {
    await openApp(phone);
    const field = screen.getByLabelText(SEARCH);
    for (const query of ['t', 'tz', '']) await type(SEARCH, query);

    expect(field).toBeOnTheScreen();
  });

  it('offers to log what it cannot find', async () => {
    await openApp(phone);
    await type(SEARCH, 'mango');
    await tap('Log it as a meal');

    expect(foodChips()).toEqual(['mango']);
  });

  it('gives way to the diary on Cancel', async () => {
    await openApp(phone);
    await type(SEARCH, 'latte');
    expect(heading('Yesterday')).toBeNull();

    await tap('Cancel');
    expect(heading('Yesterday')).toBeOnTheScreen();
  });

  it('never says "often loose" without the counts and their weight', async () => {
    for (const day of ['01', '02', '03']) {
      addMeal(phone.diary, `2026-03-${day} 12:00`, 'Curry');
      addMovement(phone.diary, `2026-03-${day} 15:00`, 6);
    }
    addMovement(phone.diary, '2026-03-09 09:00', 4);
    await openApp(phone);
    await type(SEARCH, 'curry');

    expect(screen.getByText('3 of 3 loose · could be chance')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('repeats yesterday’s breakfast in two taps', async () => {
    await openApp(phone);
    await tap('Add meal');
    await tap('Log again: Toast with butter');

    expect(control(/^Toast with butter, 08:15/)).toBeOnTheScreen();
    expect(frequentChips().slice(0, 2)).toEqual(['toast, 3 meals', 'butter, 2 meals']);
  });

  it('fills the form from a usual meal', async () => {
    await openApp(phone, '/meal/new');
    await tap(/^Start from Toast with butter/);

    expect(foodChips()).toEqual(['toast', 'butter']);
  });

  it('logs any past meal again, and leaves the first as it was', async () => {
    await openApp(phone);
    await tap(/^Latte, 15:00/);
    await tap('Log again');
    await tap('Save');

    expect(labels(/^Latte, /).sort()).toEqual([
      'Latte, 08:15, Nothing yet',
      'Latte, 15:00, None within 48 h',
    ]);
  });

  it('writes tapped suggestions into the text', async () => {
    await openApp(phone, '/meal/new');
    await tap('Add toast');
    await tap('Add butter');

    expect(screen.getByLabelText(MEAL_TEXT)).toHaveDisplayValue('toast, butter');
  });

  it('finishes a half-typed word', async () => {
    await openApp(phone, '/meal/new');
    await type(MEAL_TEXT, 'Eggs and a la');
    await tap('Complete to latte');

    expect(screen.getByLabelText(MEAL_TEXT)).toHaveDisplayValue('Eggs and a latte');
  });
});

describe('Food Detail', () => {
  async function renameTo(name) {
    await tap('Food options');
    await tap(/^Rename/);
    await type('Food name', name);
    await tap('Done');
  }

  it('renames the food', async () => {
    await openFood('latte');
    await renameTo('Oat latte');

    expect(heading('oat latte')).toBeOnTheScreen();
  });

  it('forgets an old name when asked', async () => {
    await openFood('latte');
    await renameTo('Oat latte');
    await tap('Food options');
    await tap('Forget the name latte');

    expect(findFoodId(phone.diary, 'latte')).toBeUndefined();
  });

  it('says so when the new name cannot be saved', async () => {
    await openFood('latte');
    refuseInserts(phone.database, 'food_aliases');
    await renameTo('Oat latte');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  it('only offers to merge when the new name is taken', async () => {
    phone.services.feedback.confirm.mockResolvedValue(false);
    await openFood('bean');
    await renameTo('Toast');

    expect(phone.services.feedback.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Merge “bean” into “toast”?' }),
    );
    expect(heading('bean')).toBeOnTheScreen();
  });

  it('shows the kept food, with the meals of both, after a merge', async () => {
    addMeal(phone.diary, '2026-03-06 15:00', 'Flat white');
    await openFood('flat white');
    await tap('Food options');
    await tap(/^Merge/);
    await type('Search foods', 'lat');
    await tap('latte, 1 meal');

    expect(heading('latte')).toBeOnTheScreen();
    expect(labels(/15:00/)).toHaveLength(2);
  });

  it('offers a like name first for a merge', async () => {
    addMeal(phone.diary, '2026-03-06 15:00', 'Oat latte');
    await openFood('oat latte');
    await tap('Food options');
    await tap(/^Merge/);

    expect(labels(/, \d+ meals?$/).slice(0, 2)).toEqual(['latte, 1 meal', 'toast, 2 meals']);
  });

  it('hides the food from the frequent ones', async () => {
    await openFood('toast');
    await tap('Food options');
    await tap(/^Hide from Most eaten/);
    await tap('Close');
    await tap('Back');

    expect(frequentChips()).toEqual(['butter, 1 meal', 'bean, 1 meal', 'latte, 1 meal']);
  });

  it('gives the widget a favourite drink', async () => {
    addMeal(phone.diary, '2026-03-01 15:00', 'Green tea');
    await openFood('green tea');
    await tap('Food options');
    await tap(/^Favourite drink/);

    expect(readTopDrink(phone.diary)?.name).toBe('green tea');
  });

  it('takes any food of a drink entry for a drink', async () => {
    addMeal(phone.diary, '2026-03-01 15:00', 'Ginger', { isDrink: true });
    await openFood('ginger');
    await tap('Food options');

    expect(control(/^Favourite drink/)).toBeOnTheScreen();
  });

  it('says that the food has gone once its last meal is deleted', async () => {
    await openFood('latte');
    await tap(/^Latte, /);
    await tap('Delete');

    expect(heading('This food is not in your diary')).toBeOnTheScreen();
  });
});
