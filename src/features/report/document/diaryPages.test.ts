import { addMeal, addMovement } from '@test/aDiary';
import { aPrintingPhone, pdfOn, printedOn, type PrintingPhone } from '@test/reportSteps';

async function diaryOf(phone: PrintingPhone) {
  await pdfOn(phone);
  return printedOn(phone).diary;
}

it('has the 1st at 00:00 and the 10th at 23:59, and neither minute beside them', async () => {
  const phone = await aPrintingPhone({ now: '2026-03-12 12:00' });
  addMeal(phone.diary, '2026-02-28 23:59', 'apple');
  addMeal(phone.diary, '2026-03-01 00:00', 'banana');
  addMeal(phone.diary, '2026-03-10 23:59', 'cherry');
  addMeal(phone.diary, '2026-03-11 00:00', 'melon');

  expect((await diaryOf(phone)).match(/apple|banana|cherry|melon/g)).toEqual(['banana', 'cherry']);
});

it('keeps a breakfast in Seoul on its day and hour once the phone is in Los Angeles', async () => {
  const phone = await aPrintingPhone({ zone: 'Asia/Seoul' });
  addMeal(phone.diary, '2026-03-10 08:00', 'rice');
  phone.clock.travelTo('America/Los_Angeles');

  expect(await diaryOf(phone)).toMatch(/Tuesday 10 March 2026 .* 08:00 Breakfast rice/);
});

it('keeps the days in order when a flight goes back to yesterday', async () => {
  const phone = await aPrintingPhone({ zone: 'Asia/Seoul' });
  addMeal(phone.diary, '2026-03-10 08:00', 'rice');
  phone.clock.travelTo('America/Los_Angeles');
  addMeal(phone.diary, '2026-03-09 20:00', 'taco');

  expect(await diaryOf(phone)).toMatch(/Monday 9 March .* taco .* Tuesday 10 March .* rice/);
});

it('prints “fish & chips <3” as typed', async () => {
  const phone = await aPrintingPhone();
  addMeal(phone.diary, '2026-03-10 12:00', 'fish & chips <3');

  expect(await diaryOf(phone)).toContain('Lunch fish & chips <3');
});

it('lets nothing that the user wrote become a tag', async () => {
  const phone = await aPrintingPhone();
  const tag = '<u>';
  for (const day of ['2026-03-01', '2026-03-02', '2026-03-03']) {
    addMeal(phone.diary, `${day} 08:00`, tag, {
      placeName: tag,
      foods: [{ name: `${tag}pie`, source: 'manual' }],
    });
    addMovement(phone.diary, `${day} 10:00`, 4, { symptoms: [tag], note: tag });
  }
  await pdfOn(phone);

  expect(printedOn(phone).html).not.toContain(tag);
});

it('says what followed the last meal, though that was after the period', async () => {
  const phone = await aPrintingPhone({ now: '2026-03-12 12:00' });
  addMeal(phone.diary, '2026-03-10 23:30', 'pizza');
  addMovement(phone.diary, '2026-03-11 02:30', 6);

  expect(await diaryOf(phone)).toContain('pizza Type 6 · 3 h later');
});

it('tells days that were not logged from a day without a movement', async () => {
  const phone = await aPrintingPhone();
  addMeal(phone.diary, '2026-03-09 08:00', 'toast');

  expect(await diaryOf(phone)).toMatch(
    /Nothing logged: 1 Mar 2026 – 8 Mar 2026 Monday 9 March 2026 No movement logged .* Nothing logged: 10 Mar 2026/,
  );
});

it('lists a food that was added by hand', async () => {
  const phone = await aPrintingPhone();
  addMeal(phone.diary, '2026-03-10 08:00', 'The usual', {
    foods: [{ name: 'kefir', source: 'manual' }],
  });

  expect(await diaryOf(phone)).toContain('The usual · kefir');
});

it('never prints where a meal was by its coordinates', async () => {
  const phone = await aPrintingPhone();
  addMeal(phone.diary, '2026-03-10 08:00', 'toast', { lat: 37.5665, lng: 126.978 });
  await pdfOn(phone);

  expect(printedOn(phone).html).not.toMatch(/37\.5665|126\.978/);
});
