import { addMeal, addMovement } from '@test/aDiary';
import { aPrintingPhone, pdfOn, printedOn, type PrintingPhone } from '@test/reportSteps';
import type { BristolType } from '@/domain/bristol';
import { plusDays, type Period } from '@/domain/time';

const MARCH = { first: '2026-03-01', last: '2026-03-31' };

let phone: PrintingPhone;

beforeEach(async () => {
  phone = await aPrintingPhone({ now: '2026-04-10 12:00' });
});

async function summaryOf(period: Period = MARCH) {
  await pdfOn(phone, { period });
  return printedOn(phone).summary;
}

function eatDaily(firstDay: string, dayCount: number, text: string, followedBy: BristolType) {
  for (let index = 0; index < dayCount; index += 1) {
    addMeal(phone.diary, `${plusDays(firstDay, index)} 08:00`, text);
    addMovement(phone.diary, `${plusDays(firstDay, index)} 11:00`, followedBy);
  }
}

describe('with days of [4, 6, 7], [4, 4], [1], meals only and nothing', () => {
  const FIVE_DAYS = { first: '2026-03-01', last: '2026-03-05' };

  beforeEach(() => {
    addMovement(phone.diary, '2026-03-01 08:00', 4);
    addMovement(phone.diary, '2026-03-01 12:00', 6);
    addMovement(phone.diary, '2026-03-01 18:00', 7);
    addMovement(phone.diary, '2026-03-02 08:00', 4);
    addMovement(phone.diary, '2026-03-02 18:00', 4);
    addMovement(phone.diary, '2026-03-03 08:00', 1);
    addMeal(phone.diary, '2026-03-04 08:00', 'toast');
  });

  it('divides the movements by the days that were logged', async () => {
    expect(await summaryOf(FIVE_DAYS)).toContain(
      '4 of 5 days logged 6 bowel movements 1.5 per logged day 3 most in a day 1 logged day with none',
    );
  });

  it('gives the hard, normal and loose shares', async () => {
    expect(await summaryOf(FIVE_DAYS)).toMatch(
      /Hard 17% 1 of 6 .* Normal 50% 3 of 6 .* Loose 33% 2 of 6/,
    );
  });

  it('names the consistency of each type beside its count', async () => {
    expect(await summaryOf(FIVE_DAYS)).toContain('0 3 Firm 3 4 Smooth 0 5 Soft');
  });

  it('says that it shows timing, not cause', async () => {
    expect(await summaryOf(FIVE_DAYS)).toContain('timing, not cause, and is not a diagnosis');
  });
});

it('has no broken figure when only meals were logged', async () => {
  addMeal(phone.diary, '2026-03-04 08:00', 'toast');
  await pdfOn(phone);

  expect(printedOn(phone).html).not.toMatch(/NaN|Infinity|undefined/);
});

describe('symptoms', () => {
  it('counts each by entries and by days, the most frequent first', async () => {
    addMovement(phone.diary, '2026-03-01 08:00', 6, { symptoms: ['pain'] });
    addMovement(phone.diary, '2026-03-01 09:00', 6, { symptoms: ['pain'] });
    addMovement(phone.diary, '2026-03-02 09:00', 6, { symptoms: ['gas', 'pain'] });

    expect(await summaryOf()).toContain('Pain 3 entries, 2 days Gas 1 entry, 1 day');
  });

  it('counts a typed symptom as one whatever its capitals', async () => {
    addMovement(phone.diary, '2026-03-01 08:00', 4, { symptoms: ['Headache'] });
    addMovement(phone.diary, '2026-03-02 08:00', 4, { symptoms: ['headache'] });

    expect(await summaryOf()).toMatch(/headache 2 entries, 2 days/i);
  });

  it('keeps a rare “Woke me” when there are too many typed ones to list', async () => {
    const typed = Array.from({ length: 15 }, (_, index) => `ache ${index}`);
    addMovement(phone.diary, '2026-03-01 08:00', 4, { symptoms: typed });
    addMovement(phone.diary, '2026-03-02 08:00', 4, { symptoms: [...typed, 'wokeMe'] });

    expect(await summaryOf()).toMatch(/4 more in the diary .* Woke me 1 entry/);
  });
});

describe('blood and stool colour', () => {
  it('says of each that none was recorded', async () => {
    addMovement(phone.diary, '2026-03-01 08:00', 4, { colour: 'green' });

    expect(await summaryOf()).toContain(
      'Blood None recorded Black stool None recorded Red stool None recorded Pale stool None recorded',
    );
  });

  it('dates those that were', async () => {
    addMovement(phone.diary, '2026-03-07 08:00', 4, { colour: 'black', symptoms: ['blood'] });
    addMovement(phone.diary, '2026-03-02 08:00', 4, { colour: 'black' });

    expect(await summaryOf()).toContain(
      'Blood 1 entry, 1 day 7 Mar 2026 Black stool 2 entries, 2 days 2 Mar 2026, 7 Mar 2026',
    );
  });

  it('gives the first and the latest of many dates', async () => {
    for (let day = 1; day <= 9; day += 1) {
      addMovement(phone.diary, `2026-03-0${day} 08:00`, 4, { symptoms: ['blood'] });
    }

    expect(await summaryOf()).toContain(
      'First 1 Mar 2026; latest 7 Mar 2026, 8 Mar 2026, 9 Mar 2026',
    );
  });
});

describe('foods', () => {
  it('gives a food with its counts and evidence', async () => {
    eatDaily('2026-03-01', 8, 'latte', 6);
    eatDaily('2026-03-09', 16, 'rice', 4);

    expect(await summaryOf()).toContain('latte 100% 8 of 8 0 often loose, consistent');
  });

  it('says when a food was mostly eaten with one above it', async () => {
    eatDaily('2026-03-01', 4, 'latte', 6);
    eatDaily('2026-03-05', 4, 'latte and a croissant', 6);
    eatDaily('2026-03-09', 16, 'rice', 4);

    expect(await summaryOf()).toContain(
      'croissant 100% 4 of 4 0 often loose, could be chance latte (too few to tell apart)',
    );
  });

  it('lists five at most, and no generic word', async () => {
    eatDaily('2026-03-01', 3, 'apple, banana, dressing, egg, rice, toast, yogurt', 4);

    expect((await summaryOf()).match(/\w+(?= 0% 0 of 3 0 no )/g)).toEqual([
      'apple',
      'banana',
      'egg',
      'rice',
      'toast',
    ]);
  });

  it('counts the movement after the period that followed its last dinner', async () => {
    eatDaily('2026-03-01', 2, 'rice', 4);
    addMeal(phone.diary, '2026-03-31 19:00', 'rice');
    addMovement(phone.diary, '2026-04-01 07:00', 7);

    expect(await summaryOf()).toContain('rice 33% 1 of 3');
  });

  it('leaves out the meals of other days', async () => {
    eatDaily('2026-02-25', 6, 'rice', 6);

    expect(await summaryOf()).toContain('No food was in 3 meals that a movement followed.');
  });
});
