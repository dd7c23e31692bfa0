import { addMeal } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { foodChips, MEAL_TEXT } from '@test/editorSteps';
import { openApp, tap, type } from '@test/screens';
import { screen } from '@testing-library/react-native';

async function startMeal(text) {
  await openApp(await aPhone(), '/meal/new');
  await type(MEAL_TEXT, text);
}

async function addFood(name) {
  await tap('Add a food');
  await type('Food name', name);
  await tap('Done');
}

it('shows chips as the text is typed', async () => {
  await startMeal('eggs');
  await type(MEAL_TEXT, 'eggs on toast');

  expect(foodChips()).toEqual(['egg', 'toast']);
});

it('keeps an added food while the text changes', async () => {
  await startMeal('toast');
  await addFood('Tomatoes');
  await type(MEAL_TEXT, 'bagel');

  expect(foodChips()).toEqual(['bagel', 'tomato']);
});

it('asks for a name when an added food has none', async () => {
  await startMeal('toast');
  await addFood('  ');

  expect(screen.getByRole('alert')).toHaveTextContent(/Write the name of a food/);
});

it('keeps a removed food off after the meal is reopened and edited', async () => {
  await startMeal('toast and butter');
  await tap('Remove butter');
  await tap('Save');
  await tap(/^toast and butter/);
  await type(MEAL_TEXT, 'toast and butter and jam');

  expect(foodChips()).toEqual(['toast', 'jam']);
});

it('brings a removed food back with Parse', async () => {
  await startMeal('toast and butter');
  await tap('Remove butter');
  await tap('Parse');

  expect(foodChips()).toEqual(['toast', 'butter']);
});

it('keeps a renamed chip while the typing goes on', async () => {
  await startMeal('bread');
  await tap('Rename bread');
  await type('Food name', 'rye bread');
  await tap('Done');
  await type(MEAL_TEXT, 'bread, soup');

  expect(foodChips()).toEqual(['soup', 'rye bread']);
});

describe('a near miss of a known food', () => {
  beforeEach(async () => {
    const phone = await aPhone();
    addMeal(phone.diary, '2026-03-09 08:00', 'banana');
    await openApp(phone, '/meal/new');
    await type(MEAL_TEXT, 'bannana');
  });

  it('stays as typed', () => {
    expect(foodChips()).toEqual(['bannana']);
  });

  it('is corrected with one tap', async () => {
    await tap('Change bannana to banana');

    expect(foodChips()).toEqual(['banana']);
  });
});
