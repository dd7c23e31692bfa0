import * as fc from 'fast-check';
import { addMeal, addMovement } from '@test/aDiary';
import { diaryOf, readingOf } from '@test/aReading';
import { BRISTOL_TYPES } from '../bristol';
import { LOCALES } from '../food';

const CALM_DAY = ['rice', 4, 'egg', 4, 'tea'];

describe('the last 30 entries', () => {
  it('leave out the 31st', async () => {
    const diary = await diaryOf([7], ...Array(6).fill(CALM_DAY));

    expect(readingOf(diary)).toMatch(/18 meals and 12 movements.* Every movement was normal/);
  });

  it('do not take a day that they cut in two for one without a movement', async () => {
    const diary = await diaryOf([4, 'tea'], ...Array(5).fill(CALM_DAY), ['rice', 4, 'egg', 4]);

    expect(readingOf(diary)).not.toContain('meals but no movement');
  });

  it('are not given as all that was logged on a day that they cut in two', async () => {
    const diary = await diaryOf([7, 'tea'], ...Array(5).fill(CALM_DAY), ['rice', 4, 'egg', 4]);

    expect(readingOf(diary)).toContain('This covers 18 meals and 12 movements, from Tue 3 Mar');
  });

  it('do not count today as a day without a movement', async () => {
    const diary = await diaryOf(CALM_DAY);
    addMeal(diary, '2026-03-10 08:00', 'toast');

    expect(readingOf(diary)).not.toContain('meals but no movement');
  });

  it('do not count an unlogged day as one without a movement', async () => {
    const diary = await diaryOf(['rice'], [], [], ['rice', 4]);

    expect(readingOf(diary)).toContain('One day had meals but no movement.');
  });
});

describe('what came before bad days', () => {
  it('counts three meals before one movement as once', async () => {
    const diary = await diaryOf(CALM_DAY, [4, 'latte', 'latte', 'latte', 6]);

    expect(readingOf(diary)).toContain('on Mon 9 Mar, you had latte. Once is not a pattern.');
  });

  it('does not say “both times” of a food that was eaten three times', async () => {
    const diary = await diaryOf(['pasta', 6], ['rice', 4], ['pasta', 'pasta', 6]);

    expect(readingOf(diary)).toContain('Both movements that followed pasta were loose');
  });

  it('does not deny a meal before a bad movement that was the second after it', async () => {
    const diary = await diaryOf(CALM_DAY, ['pizza', 4, 1]);

    expect(readingOf(diary)).toContain('No hard movement is matched with a food');
  });

  it('does not blame a food that came before everything', async () => {
    const diary = await diaryOf(['rice', 6], ['rice', 4], ['rice', 6]);

    expect(readingOf(diary)).not.toContain('rice');
  });

  it('names what was new before bad movements that share no food', async () => {
    const diary = await diaryOf(['rice, curry', 6], ['rice', 4], ['rice, beer', 6]);

    expect(readingOf(diary)).toContain('A loose one followed curry and beer');
  });

  it('blames nothing when every movement was loose', async () => {
    const diary = await diaryOf(['latte', 6], ['latte', 7], ['rice', 6]);

    expect(readingOf(diary)).toContain('Whatever you had, the next movement was loose');
  });

  it('does not name a food that was bad only beside one that stands out more', async () => {
    const both = ['bread and cheese', 2];
    const diary = await diaryOf(both, both, ['bread', 4], ['rice', 4]);

    expect(readingOf(diary)).not.toContain('bread');
  });

  it('never names a generic word', async () => {
    const diary = await diaryOf(['sauce', 6], ['rice', 4], ['sauce', 6], ['rice', 4]);

    expect(readingOf(diary)).not.toContain('sauce');
  });

  it('suggests parting two foods that always came together', async () => {
    const together = ['latte and a croissant', 6];
    const diary = await diaryOf(together, ['rice', 4], together, ['rice', 4]);

    expect(readingOf(diary)).toMatch(/If latte and croissant .* a few days apart/);
  });

  it('gives the times when a food did no harm too', async () => {
    const diary = await diaryOf(['latte', 6], ['latte', 6], ['latte', 4], ['egg', 4, 'rice', 4]);

    expect(readingOf(diary)).toContain('Of the 3 movements that followed latte, 2 were loose');
  });

  it('gives delays that differ as a range', async () => {
    const diary = await diaryOf(['latte', 6], ['latte', 'rice', 6], ['rice', 4]);

    expect(readingOf(diary)).toContain('were loose, 3 to 6 hours later.');
  });
});

describe('the rest of a reading', () => {
  it('does not clear a food that no movement followed for two days', async () => {
    const diary = await diaryOf(['rice'], [], [], ['egg', 4], ['rice, egg', 4], ['rice', 4]);

    expect(readingOf(diary)).toContain('always normal after egg (2 movements).');
  });

  it('does not clear a food when a loose movement came second, before any other meal', async () => {
    const diary = await diaryOf(['curry', 4, 7], ['egg', 4], ['curry', 4, 7], ['egg', 4]);

    expect(readingOf(diary)).toContain('always normal after egg (2 movements).');
  });

  it('does not simply tell me to stop what may be water or a medicine', async () => {
    const diary = await diaryOf(['water', 6], ['rice', 4], ['water', 6]);

    expect(readingOf(diary)).toContain('water. If it is a food you can do without, skip it');
  });

  it('advises a doctor for blood or black stool, however few the entries', async () => {
    const diary = await diaryOf();
    addMovement(diary, '2026-03-10 08:00', 4, { colour: 'black', symptoms: ['blood'] });

    expect(readingOf(diary)).toContain('You logged blood and black stool. Please tell a doctor');
  });

  it('quotes a typed symptom as it was typed', async () => {
    const diary = await diaryOf();
    addMovement(diary, '2026-03-10 08:00', 4, { symptoms: ['wokeMe', 'Dizzy $t(common.save) <3'] });

    expect(readingOf(diary)).toContain('You noted being woken and “Dizzy $t(common.save) <3”.');
  });

  it('asks for a photo-only meal to be described', async () => {
    expect(readingOf(await diaryOf(['', 6]))).toContain('One meal is still only a photo.');
  });

  it('is whole sentences that claim no cause, whatever the diary', async () => {
    const entry = fc.constantFrom('rice', 'latte, bagel', 'sauce', '김치', '', ...BRISTOL_TYPES);
    const days = fc.array(fc.array(entry, { minLength: 1, maxLength: 5 }), {
      minLength: 1,
      maxLength: 8,
    });
    const broken =
      /\{\{|reading\.\w|undefined|NaN|Infinity| [,.]|trigger|cause|intoleran|safe|유발|원인/;

    await fc.assert(
      fc.asyncProperty(days, async (someDays) => {
        const diary = await diaryOf(...someDays);
        for (const language of LOCALES) expect(readingOf(diary, language)).not.toMatch(broken);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
