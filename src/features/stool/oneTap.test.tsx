import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { addMeal, addMovement, refuseInserts } from '@test/aDiary';
import { aPhone, type Phone } from '@test/aPhone';
import { MEAL_TEXT } from '@test/editorSteps';
import { control, openApp, restartApp, returnToApp, settle, tap, type, wait } from '@test/screens';
import { readMovementPage } from '@/diary/movements/readMovements';
import { MINUTE } from '@/domain/time';

const savedTypes = ({ diary }: Phone) =>
  readMovementPage(diary, undefined).map((movement) => movement.bristol);
const undoButton = () => screen.queryByRole('button', { name: 'Undo' });

async function onStoolTab(options?: Parameters<typeof aPhone>[0]) {
  const phone = await aPhone(options);
  await openApp(phone, '/stool');
  return phone;
}

describe('one tap', () => {
  it('is felt, and heard through a screen reader', async () => {
    const { services } = await onStoolTab();
    await tap('Type 6, mushy');

    expect(services.feedback.tick).toHaveBeenCalledTimes(1);
    expect(services.feedback.announce).toHaveBeenCalledWith('Type 6, mushy, logged');
  });

  it('makes one entry of two taps in 300 ms, and a second a minute later', async () => {
    const phone = await onStoolTab();
    await tap('Type 6, mushy');
    await wait(phone, 300);
    await tap('Type 6, mushy');
    expect(screen.getByText('1 movement')).toBeOnTheScreen();

    await wait(phone, MINUTE);
    await tap('Type 6, mushy');
    expect(screen.getByText('2 movements')).toBeOnTheScreen();
  });

  it('falls on the new day, like a meal, when the app resumes after midnight', async () => {
    const phone = await onStoolTab({ now: '2026-03-10 23:58' });
    await returnToApp(phone, 4 * MINUTE);
    await tap('Type 4, smooth');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(control('Type 4, smooth, 00:02')).toBeOnTheScreen();

    await tap('Meals');
    await tap('Add meal');
    await type(MEAL_TEXT, 'toast');
    await tap('Save');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByText('Wed 11 Mar')).toBeOnTheScreen();
  });

  it('says that it failed, and never that it was logged, on a full phone', async () => {
    const phone = await onStoolTab();
    refuseInserts(phone.database, 'movements');
    await tap('Type 6, mushy');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(undoButton()).toBeNull();
    expect(phone.services.feedback.tick).not.toHaveBeenCalled();
  });

  it('logs from the guide too', async () => {
    await onStoolTab();
    await tap('Which type?');
    await tap(/like porridge/);

    expect(screen.getByText('Mushy, logged 12:30')).toBeOnTheScreen();
  });

  it('keeps the seven digits from outgrowing their buttons in large Korean text', async () => {
    await onStoolTab({ region: { language: 'ko' } });
    const growth = screen.getAllByText(/^[1-7]$/).map((digit) => digit.props.maxFontSizeMultiplier);

    expect(screen.getAllByRole('button', { name: /^[1-7]형, / })).toHaveLength(7);
    expect(growth).toEqual(Array(7).fill(1.3));
  });
});

describe('the toast', () => {
  it('outlasts a change of tab and a restart', async () => {
    const phone = await onStoolTab();
    await tap('Type 6, mushy');
    await tap('Meals');
    await tap('Stool');
    expect(undoButton()).toBeOnTheScreen();

    await restartApp(phone, '/stool');
    expect(undoButton()).toBeOnTheScreen();
  });

  it('goes after five minutes to the second', async () => {
    const phone = await onStoolTab();
    await wait(phone, 20_000);
    await tap('Type 6, mushy');
    await returnToApp(phone, 5 * MINUTE - 1000);
    expect(undoButton()).toBeOnTheScreen();

    await wait(phone, 1000);
    expect(undoButton()).toBeNull();
  });

  it('undoes only the newest entry when Undo is tapped twice by accident', async () => {
    const phone = await onStoolTab();
    await tap('Type 4, smooth');
    await wait(phone, 1000);
    await tap('Type 6, mushy');
    await tap('Undo');
    await wait(phone, 300);
    await tap('Undo');

    expect(savedTypes(phone)).toEqual([4]);
  });
});

describe('the heading of an earlier meal', () => {
  beforeEach(async () => {
    const phone = await aPhone({ now: '2026-03-10 11:05' });
    addMeal(phone.diary, '2026-03-10 08:05', 'toast');
    await openApp(phone, '/');
    await tap('Stool');
    await tap('Type 6, mushy');
  });

  it('shows the type that was tapped', async () => {
    await tap('Meals');

    expect(screen.getByText('Type 6 · 3 h later')).toBeOnTheScreen();
  });

  it('follows a change of type', async () => {
    await tap('Details');
    await tap('Type 2, hard');
    await tap('Save');
    await tap('Meals');

    expect(screen.getByText('Type 2 · 3 h later')).toBeOnTheScreen();
  });

  it('waits again once the movement is deleted', async () => {
    await tap('Details');
    await tap('Delete');
    await tap('Meals');

    expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
  });
});

describe('a link with a type', () => {
  async function fire(text: string) {
    act(() => router.navigate(`/stool?type=${text}`));
    await settle();
  }

  it('opens Details with that type, and saves nothing by itself', async () => {
    const phone = await aPhone();
    await openApp(phone, '/stool?type=6');

    expect(control('Type 6, mushy')).toBeChecked();
    expect(savedTypes(phone)).toEqual([]);
  });

  it('works each time that it is fired', async () => {
    const phone = await aPhone();
    await openApp(phone, '/stool?type=6');
    await tap('Save');
    await fire('6');
    await tap('Save');
    await tap('Meals');
    await fire('6');
    await tap('Save');

    expect(savedTypes(phone)).toEqual([6, 6, 6]);
  });

  it('does not fire again when the user comes back to the tab', async () => {
    await openApp(await aPhone(), '/stool?type=6');
    await tap('Close');
    await tap('Meals');
    await tap('Stool');

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it.each(['0', '8', '4.5', 'six'])('refuses %s with a message', async (text) => {
    const phone = await onStoolTab();
    await fire(text);

    expect(screen.getByRole('alert')).toHaveTextContent(/no type from 1 to 7/);
    expect(savedTypes(phone)).toEqual([]);
  });

  it('asks before it replaces a note that is being written', async () => {
    const phone = await aPhone();
    addMovement(phone.diary, '2026-03-10 12:29', 4);
    await openApp(phone, '/stool');
    await tap('Details');
    await type('Note', 'After a run');
    phone.services.feedback.confirm.mockResolvedValue(false);
    await fire('6');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After a run');
  });
});

describe('the days since the last movement', () => {
  async function afterThreeDays() {
    const phone = await aPhone();
    addMovement(phone.diary, '2026-03-07 08:00', 1);
    await openApp(phone, '/stool');
  }

  it('stand over the list', async () => {
    await afterThreeDays();

    expect(screen.getByText('none yet, last one 3 days ago')).toBeOnTheScreen();
  });

  it('go with the next tap', async () => {
    await afterThreeDays();
    await tap('Type 2, hard');

    expect(screen.queryByText(/^none yet/)).toBeNull();
  });
});
