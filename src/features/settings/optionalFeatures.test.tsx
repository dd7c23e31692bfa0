import { act, screen } from '@testing-library/react-native';
import { addMeal, addMovement } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { aNewPhone } from '@test/backup/steps';
import { aHealthDay } from '@test/fakes/fakeHealthStore';
import { control, openApp, returnToApp, settle, tap } from '@test/screens';
import { readDiaryCopy } from '@/diary/backup/readDiaryCopy';
import { takeInCopy } from '@/diary/backup/takeInCopy';
import { readHealthDays } from '@/diary/health/healthDays';

const HEALTH_SWITCH = /^Apple Health/;
const HINT = /^Grant in system settings/;

describe('the features that send data', () => {
  it('start off, and each says what it sends', async () => {
    await openApp(await aPhone(), '/settings');

    expect(screen.getAllByRole('switch', { name: /, Sends /, checked: false })).toHaveLength(3);
  });

  it('cannot be switched on in a build without a server, which says so', async () => {
    const phone = await aPhone();
    phone.services.remote = undefined;
    await openApp(phone, '/settings');

    expect(screen.getAllByRole('switch', { name: /, Sends /, disabled: true })).toHaveLength(3);
    expect(screen.getByText(/has no server/)).toBeVisible();
  });

  it('never send the coordinates of a meal from before they were switched on', async () => {
    const phone = await aPhone();
    await openApp(phone, '/settings');
    act(() => void addMeal(phone.diary, '2026-03-10 12:00', 'pizza', { lat: 37.5, lng: 127 }));
    await settle();
    await tap(/^Record where you ate/);

    expect(phone.services.remote.place.lookup).not.toHaveBeenCalled();
  });
});

describe('health access', () => {
  const today = aHealthDay('2026-03-10', { steps: 7420, sleepMin: 410, weightKg: 64 });

  async function switchOn(days, options = {}) {
    const phone = await aPhone(options);
    addMovement(phone.diary, '2026-03-10 08:00', 4);
    phone.services.health.share(...days);
    await openApp(phone, '/settings');
    await tap(HEALTH_SWITCH);
    return phone;
  }

  async function figuresInCalendar() {
    await tap('Calendar');
    return screen
      .queryAllByLabelText(/^(Steps|Exercise|Sleep|Weight), /)
      .map((figure) => figure.props['aria-label'] ?? figure.props.accessibilityLabel);
  }

  it('leaves the store alone until it is switched on', async () => {
    const phone = await aPhone();
    await openApp(phone, '/settings');
    await returnToApp(phone);

    expect(phone.services.health.askForAccess).not.toHaveBeenCalled();
    expect(phone.services.health.readDays).not.toHaveBeenCalled();
  });

  it('shows a day’s figures in the Calendar, and no 0 for what is missing', async () => {
    await switchOn([today]);

    expect(await figuresInCalendar()).toEqual([
      'Steps, 7,420',
      'Sleep, 6 h 50 min',
      'Weight, 64.0 kg',
    ]);
  });

  it('shows daily averages under the Habit chart', async () => {
    await switchOn([aHealthDay('2026-03-09', { sleepMin: 430 }), today]);
    await tap('Patterns');
    await tap('Habit');

    expect(
      screen.getByRole('img', { name: /^Sleep, daily average 7 h,.* 2 of 14 days$/ }),
    ).toBeVisible();
  });

  it('shows weight in pounds where the phone does', async () => {
    await switchOn([today], { region: { usesPounds: true } });

    expect(await figuresInCalendar()).toContain('Weight, 141.1 lb');
  });

  it('leads to system settings when it is denied', async () => {
    const phone = await switchOn([]);
    await tap(HINT);

    expect(phone.services.health.openSettings).toHaveBeenCalled();
  });

  it('drops that hint on return from granting it', async () => {
    const phone = await switchOn([]);
    phone.services.health.share(today);
    await returnToApp(phone);

    expect(screen.queryByRole('button', { name: HINT })).toBeNull();
  });

  it('hides the figures when it is taken away later', async () => {
    const phone = await switchOn([today]);
    phone.services.health.share();
    await returnToApp(phone);

    expect(await figuresInCalendar()).toEqual([]);
  });

  describe('to a weight from nine days ago', () => {
    const weighed = aHealthDay('2026-03-01', { weightKg: 64 });
    const walked = aHealthDay('2026-03-10', { steps: 7420 });

    it.each([
      ['keeps its row while the store still shares it', [weighed, walked], 1],
      ['hides its row when only weight is taken away', [walked], 0],
    ])('%s', async (_title, stillShared, rowCount) => {
      const phone = await switchOn([weighed, walked]);
      phone.services.health.share(...stillShared);
      await returnToApp(phone);
      await tap('Patterns');
      await tap('Habit');

      expect(screen.getByRole('img', { name: /^Steps/ })).toBeVisible();
      expect(screen.queryAllByRole('img', { name: /^Weight/ })).toHaveLength(rowCount);
    });
  });

  it('fetches the days of an older diary as soon as it is restored', async () => {
    const longAgo = aHealthDay('2024-05-01', { steps: 5000 });
    const oldPhone = await aNewPhone();
    addMovement(oldPhone.diary, '2024-05-01 08:00', 4);
    const phone = await switchOn([longAgo, today]);
    await act(async () => void takeInCopy(phone.diary, readDiaryCopy(oldPhone.diary)));
    await settle();

    expect(readHealthDays(phone.diary, { first: longAgo.day, last: longAgo.day })).toEqual([
      longAgo,
    ]);
  });

  it('hides the figures when it is switched off', async () => {
    await switchOn([today]);
    await tap(HEALTH_SWITCH);

    expect(await figuresInCalendar()).toEqual([]);
  });

  it('keeps the figures when the store cannot be read for once, and says so', async () => {
    const phone = await switchOn([today]);
    phone.services.health.readDays.mockRejectedValueOnce(new Error('The store is locked'));
    await returnToApp(phone);

    expect(screen.getByText(/^Couldn’t read Apple Health/)).toBeVisible();
    expect(await figuresInCalendar()).toContain('Steps, 7,420');
  });

  it('stays off on a phone without a store, and says why', async () => {
    const phone = await aPhone();
    phone.services.health.askForAccess.mockResolvedValue(false);
    await openApp(phone, '/settings');
    await tap(HEALTH_SWITCH);

    expect(control(HEALTH_SWITCH)).not.toBeChecked();
    expect(screen.getByText(/isn’t available on this device/)).toBeVisible();
  });
});
