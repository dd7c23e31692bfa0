import { addMeal, addMovement } from '../aDiary';
import { aPhone } from '../aPhone';
import { aStoredPhoto } from '../aStoredPhoto';
import { printedOn } from '../reportSteps';
import { openApp, tap, type } from '../screens';

describe('9. PDF order', () => {
  async function exportTheDay() {
    const phone = await aPhone({ now: '2026-03-10 12:30' });
    addMeal(phone.diary, '2026-03-10 12:00', 'meal B', {
      photos: [await aStoredPhoto(phone, 'B')],
    });
    addMeal(phone.diary, '2026-03-10 08:00', 'meal A', {
      photos: [await aStoredPhoto(phone, 'A')],
    });
    addMovement(phone.diary, '2026-03-10 10:00', 6, {
      photos: [await aStoredPhoto(phone, 'stool')],
    });
    await openApp(phone, '/settings');
    await tap('PDF for your doctor');
    await tap(/^First day/);
    await type('First day', '2026-03-10');
    await tap(/^Stool photos/);
    await tap('Make PDF');
    return phone;
  }

  it('opens with the summary figures', async () => {
    const { summary } = printedOn(await exportTheDay());

    expect(summary).toMatch(/1 of 1 day logged 1 bowel movement 1.0 per logged day .* Loose 100%/);
  });

  it('then gives meal A, the stool entry and meal B in that order', async () => {
    const { diary } = printedOn(await exportTheDay());

    expect(diary).toMatch(/08:00 Breakfast meal A .* 10:00 6 Type 6 · Mushy 12:00 Lunch meal B/);
  });

  it('embeds their photos', async () => {
    const { photos } = printedOn(await exportTheDay());

    expect(photos).toEqual(['A', 'stool', 'B']);
  });

  it('hands the PDF to the share sheet', async () => {
    const { services } = await exportTheDay();

    expect(services.printer.shared()).toMatchObject([
      { fileName: 'Afterfork-2026-03-10-to-2026-03-10.pdf' },
    ]);
  });
});
