import { act, screen } from '@testing-library/react-native';
import { addMeal, addMovement } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { control, openApp, restartApp, tap, wait } from '@test/screens';
import { readKeptReadings } from '@/diary/readings/keptReadings';
import { changeSettings } from '@/diary/settings';

const ON_PHONE = /This covers 1 meal and 1 movement/;
const FROM_SERVER = 'A reading from the server.';

async function openReading({ isOn = true, hasServer = true } = {}) {
  const phone = await aPhone();
  const { run } = phone.services.remote.reading;
  if (!hasServer) phone.services.remote = undefined;
  changeSettings(phone.diary, { sixMonthReading: isOn });
  addMeal(phone.diary, '2026-03-10 08:00', 'latte');
  addMovement(phone.diary, '2026-03-10 11:00', 6);
  await openApp(phone, '/patterns');
  await tap('Reading');
  return { phone, run };
}

async function askForSixMonths() {
  await tap('6 months');
  await tap('Run reading');
}

async function runSixMonths() {
  await askForSixMonths();
  await tap('Agree and send');
}

async function startASlowReading() {
  const { phone, run } = await openReading();
  run.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 500, { text: FROM_SERVER })),
  );
  await runSixMonths();
  return { phone, finish: () => wait(phone, 500) };
}

describe('the last-30 reading', () => {
  it('cannot run on an empty diary, and says why', async () => {
    await openApp(await aPhone(), '/patterns');
    await tap('Reading');

    expect(control('Run reading')).toBeDisabled();
    expect(screen.getByText(/nothing to read until you log/)).toBeVisible();
  });

  it('sends nothing', async () => {
    const { run } = await openReading();
    await tap('Run reading');

    expect(run).not.toHaveBeenCalled();
  });

  it('is still there, with its disclaimer, after a restart', async () => {
    const { phone } = await openReading();
    await tap('Run reading');
    await restartApp(phone, '/patterns');
    await tap('Reading');

    expect(screen.getByText(ON_PHONE)).toBeOnTheScreen();
    expect(screen.getByText(/^This is not a diagnosis/)).toBeOnTheScreen();
  });

  it('is kept once when Run is tapped twice', async () => {
    await openReading();
    await tap('Run reading');
    await tap('Run reading');

    expect(screen.getAllByText(ON_PHONE)).toHaveLength(1);
  });

  it('can be deleted', async () => {
    await openReading();
    await tap('Run reading');
    await tap('Delete the reading of Today 12:30');

    expect(screen.queryByText(ON_PHONE)).toBeNull();
  });
});

describe('the six-month reading', () => {
  it.each([
    ['while it is switched off', { isOn: false }, /off until you switch it on/],
    ['in a build without a server', { hasServer: false }, /has no server/],
  ])('cannot run %s, and says so', async (_when, options, reason) => {
    await openReading(options);
    await tap('6 months');

    expect(control('Run reading')).toBeDisabled();
    expect(screen.getByText(reason)).toBeVisible();
  });

  it('sends nothing when consent is refused', async () => {
    const { run } = await openReading();
    await askForSixMonths();
    await tap('Cancel');

    expect(run).not.toHaveBeenCalled();
  });

  it('asks again before the second run', async () => {
    const { run } = await openReading();
    await runSixMonths();
    await tap('Run reading');

    expect(control('Agree and send')).toBeOnTheScreen();
    expect(run).toHaveBeenCalledTimes(1);
  });

  it('sends exactly what the consent sheet showed', async () => {
    const { run } = await openReading();
    await askForSixMonths();
    await tap('Show exactly what is sent');
    const shown = screen.getAllByRole('listitem').map((line) => line.props.children);
    await tap('Agree and send');

    expect(run.mock.lastCall[0]).toEqual(JSON.parse(shown.join('')));
  });

  it('checks the switch at the moment of sending', async () => {
    const { phone, run } = await openReading();
    await askForSixMonths();
    act(() => changeSettings(phone.diary, { sixMonthReading: false }));
    await tap('Agree and send');

    expect(run).not.toHaveBeenCalled();
  });

  it('puts the server’s three paragraphs under their questions', async () => {
    const { phone, run } = await openReading();
    run.mockResolvedValue({ text: 'Latte.\n\nRice,\nand egg.\n\nLog more.' });
    await runSixMonths();

    expect(readKeptReadings(phone.diary)[0].text).toContain('Not before them\nRice, and egg.');
  });

  it('shows my own name for a food that was sent as a number', async () => {
    const { phone, run } = await openReading();
    const foods = [{ name: 'zorblat', source: 'manual' }];
    act(() => void addMeal(phone.diary, '2026-03-10 09:00', 'Zorblat', { foods }));
    run.mockResolvedValue({ text: 'A loose movement followed #1.' });
    await runSixMonths();

    expect(screen.getByText('A loose movement followed zorblat.')).toBeOnTheScreen();
  });

  it('goes above an earlier reading', async () => {
    const { phone } = await openReading();
    await tap('Run reading');
    await runSixMonths();

    expect(readKeptReadings(phone.diary)).toMatchObject([
      { scope: 'sixMonths' },
      { scope: 'last30' },
    ]);
  });

  it('says “Couldn’t read now” on a refusal, and keeps earlier readings', async () => {
    const { run } = await openReading();
    await tap('Run reading');
    run.mockRejectedValue(new Error('The server answered /reading with 502'));
    await runSixMonths();

    expect(screen.getByText('Couldn’t read now')).toBeVisible();
    expect(screen.getByText(ON_PHONE)).toBeOnTheScreen();
  });

  it('goes on through a look at another segment', async () => {
    const { finish } = await startASlowReading();
    await tap('Map');
    await tap('Reading');
    expect(control('Reading…')).toBeBusy();
    await finish();

    expect(screen.getByText(FROM_SERVER)).toBeOnTheScreen();
  });

  it('keeps nothing after Cancel', async () => {
    const { finish } = await startASlowReading();
    await tap('Cancel');
    await finish();

    expect(screen.queryByText(FROM_SERVER)).toBeNull();
  });

  it('does not come back after Delete everything', async () => {
    const { phone, finish } = await startASlowReading();
    act(() => phone.diary.erase());
    await finish();

    expect(readKeptReadings(phone.diary)).toEqual([]);
  });
});
