import { aPhone } from '../aPhone';
import { control, openApp, tap, type } from '../screens';
import { foodChips, MEAL_TEXT } from '../editorSteps';

describe('3. Meal parsing', () => {
  async function saveAndReopen() {
    await openApp(await aPhone({ now: '2026-03-10 08:15' }));
    await tap('Add meal');
    await type(MEAL_TEXT, 'toast with butter and coffee');
    await tap('Save');
    await tap(/^toast with butter and coffee/);
  }

  it('finds three foods in “toast with butter and coffee”', async () => {
    await saveAndReopen();

    expect(foodChips()).toEqual(['toast', 'butter', 'coffee']);
  });

  it('takes the slot from the hour', async () => {
    await saveAndReopen();

    expect(control('Breakfast')).toBeChecked();
  });
});
