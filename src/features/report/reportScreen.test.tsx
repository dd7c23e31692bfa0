import { aStoredPhoto } from '@test/aStoredPhoto';
import { screen } from '@testing-library/react-native';
import { addMeal, addMovement } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { printedOn } from '@test/reportSteps';
import { control, openApp, settle, tap, type, wait } from '@test/screens';
import { PRINT_TIME_LIMIT } from './pdf/printInTime';

async function openReport() {
  const phone = await aPhone();
  addMeal(phone.diary, '2025-11-02 08:00', 'porridge');
  addMeal(phone.diary, '2026-03-09 08:00', 'toast', {
    photos: [await aStoredPhoto(phone, 'toast')],
  });
  addMovement(phone.diary, '2026-03-09 10:00', 4, { photos: [await aStoredPhoto(phone, 'stool')] });
  await openApp(phone, '/settings');
  await tap('PDF for your doctor');
  return { phone, ...phone.services };
}

async function pick(end: string, day: string) {
  await tap(new RegExp(`^${end}`));
  await type(end, day);
}

describe('the period', () => {
  it('is the last 30 days at first', async () => {
    const { phone } = await openReport();
    await tap('Make PDF');

    expect(printedOn(phone).summary).toContain('9 Feb 2026 – 10 Mar 2026');
  });

  it('counts the whole diary under All', async () => {
    await openReport();
    await tap('All');

    expect(screen.getByText('2 meals')).toBeVisible();
  });

  it('reaches an entry that a flight has left on tomorrow’s date', async () => {
    const phone = await aPhone({ zone: 'Asia/Seoul' });
    addMeal(phone.diary, '2026-03-10 08:00', 'rice');
    phone.clock.travelTo('America/Los_Angeles');
    await openApp(phone, '/report');

    expect(control('Last day, Tue 10 Mar')).toBeVisible();
  });

  it.each([
    ['holds no entry', 'First day', '2026-03-10', /^Nothing was logged on these days/],
    ['ends before it begins', 'Last day', '2026-01-01', /^The first day is after the last/],
    ['is a century long', 'First day', '1926-01-01', /^A PDF can cover 20 years/],
  ])('gets a message and no PDF when it %s', async (_case, end, day, message) => {
    await openReport();
    await pick(end, day);

    expect(screen.getByText(message)).toBeVisible();
    expect(control('Make PDF')).toBeDisabled();
  });

  it('has nothing to offer in a new diary', async () => {
    await openApp(await aPhone(), '/report');

    expect(screen.getByText('Nothing to put in a PDF yet')).toBeVisible();
  });
});

describe('photos', () => {
  it('leaves stool photos out until they are asked for', async () => {
    const { phone } = await openReport();
    await tap('Make PDF');

    expect(printedOn(phone).photos).toEqual(['toast']);
  });

  it('makes a new PDF after meal photos are switched off', async () => {
    const { phone } = await openReport();
    await tap('Make PDF');
    await tap('Meal photos, 1 photo');
    await tap('Make PDF');

    expect(printedOn(phone).photos).toEqual([]);
  });

  it('shows how far it has come', async () => {
    const { photos } = await openReport();
    photos.shrink = () => new Promise(() => {});
    await tap('Make PDF');

    expect(screen.getByRole('progressbar', { name: 'Adding photo 1 of 1' })).toBeVisible();
  });

  it('says that one could not be read', async () => {
    const { photos } = await openReport();
    await photos.clear();
    await tap('Make PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(/1 photo couldn’t be read/);
  });
});

describe('making it', () => {
  it('writes English on a Korean phone, around the user’s own words', async () => {
    const phone = await aPhone({ region: { language: 'ko', uses24Hours: false } });
    addMovement(phone.diary, '2026-03-09 19:05', 6, { symptoms: ['pain', '두통'], note: '야식' });
    await openApp(phone, '/report');
    await tap('PDF 만들기');

    expect(printedOn(phone).diary).toContain('7:05 PM 6 Type 6 · Mushy Pain · 두통 · “야식”');
  });

  it('shares the same PDF again without making it again', async () => {
    const { printer } = await openReport();
    await tap('Make PDF');
    await tap('Share PDF');
    const [first, second] = printer.shared();

    expect(second).toBe(first);
  });

  it.each(['Cancel', 'Back'])('opens no share sheet after %s', async (way) => {
    const { printer } = await openReport();
    const finish = printer.stall();
    await tap('Make PDF');
    await tap(way);
    finish();
    await settle();

    expect(printer.shared()).toEqual([]);
  });

  it('can start again straight after Cancel', async () => {
    const { printer } = await openReport();
    const finish = printer.stall();
    await tap('Make PDF');
    await tap('Cancel');
    await tap('Make PDF');
    finish();
    await settle();

    expect(printer.shared()).toHaveLength(1);
  });

  it('gives up on a print that never ends', async () => {
    const { phone, printer } = await openReport();
    printer.stall();
    await tap('Make PDF');
    await wait(phone, PRINT_TIME_LIMIT);

    expect(screen.getByRole('alert')).toHaveTextContent(/The PDF took too long/);
  });

  it('says when the phone is full', async () => {
    const { printer } = await openReport();
    printer.fillDisk();
    await tap('Make PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(/no room for the PDF/);
  });

  it('says when printing fails for another reason', async () => {
    const { printer } = await openReport();
    printer.breakDown();
    await tap('Make PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t make the PDF/);
  });

  it('says when the share sheet does not open', async () => {
    const { printer } = await openReport();
    printer.shareSheet.mockRejectedValue(
      new Error('Another share request is being processed now.'),
    );
    await tap('Make PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t open the share sheet/);
  });
});
