import { addMeal, addMovement } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { MEAL_TEXT } from '@test/editorSteps';
import { control, openApp, returnToApp, tap, type } from '@test/screens';
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MINUTE } from '@/domain/time';

const openCalendar = (phone) => openApp(phone, '/calendar');
const swipe = (translationX) =>
  act(async () => fireGestureHandler(getByGestureTestId('month swipe'), [{ translationX }]));

describe('a day', () => {
  it('goes to the looser type when two are equally far from 4', async () => {
    const phone = await aPhone();
    addMovement(phone.diary, '2026-03-09 08:00', 6);
    addMovement(phone.diary, '2026-03-09 15:00', 2);
    await openCalendar(phone);

    expect(control('Mon 9 Mar, worst: type 6')).toHaveTextContent(/T6/);
  });

  it('keeps a late meal, while the movement after midnight goes to the next', async () => {
    const phone = await aPhone();
    addMeal(phone.diary, '2026-03-08 23:30', 'pizza');
    addMovement(phone.diary, '2026-03-09 02:30', 6);
    await openCalendar(phone);

    expect(control('Sun 8 Mar, meals only, no movement')).toBeOnTheScreen();
    expect(control('Mon 9 Mar, worst: type 6')).toBeOnTheScreen();
  });

  it('lists its meals and movements in order when tapped', async () => {
    const phone = await aPhone();
    addMeal(phone.diary, '2026-03-03 12:00', 'soup');
    addMeal(phone.diary, '2026-03-03 08:00', 'toast');
    addMovement(phone.diary, '2026-03-03 10:00', 4);
    await openCalendar(phone);
    await tap(/^Tue 3 Mar/);

    const times = screen.getAllByText(/^\d\d:\d\d$/).map((time) => time.props.children);
    expect(times).toEqual(['08:00', '10:00', '12:00']);
  });

  it('opens a meal for editing', async () => {
    const phone = await aPhone();
    addMeal(phone.diary, '2026-03-10 08:00', 'toast');
    await openCalendar(phone);
    await tap(/^toast/);

    expect(screen.getByLabelText(MEAL_TEXT)).toHaveDisplayValue('toast');
  });

  it('takes a meal that was forgotten', async () => {
    await openCalendar(await aPhone());
    await tap('Tue 3 Mar, nothing logged');
    await tap('Add meal');
    await type(MEAL_TEXT, 'soup');
    await tap('Save');

    expect(control('Tue 3 Mar, meals only, no movement')).toBeSelected();
  });

  it('takes a movement that was forgotten', async () => {
    await openCalendar(await aPhone());
    await tap('Tue 3 Mar, nothing logged');
    await tap('Add movement');
    await tap(/^Type 6/);
    await tap('Save');

    expect(control('Tue 3 Mar, worst: type 6')).toBeSelected();
  });

  it('loses its colour when its only movement is deleted', async () => {
    const phone = await aPhone();
    addMovement(phone.diary, '2026-03-10 08:00', 7);
    await openCalendar(phone);
    await tap('Type 7, watery, 08:00');
    await tap('Delete');

    expect(control('Tue 10 Mar, nothing logged, today')).toBeOnTheScreen();
  });

  it('cannot be opened before it has come', async () => {
    await openCalendar(await aPhone());

    expect(control(/^Wed 11 Mar/)).toBeDisabled();
  });
});

describe('after a flight from Seoul to Los Angeles, where it is still the 9th', () => {
  async function openTheTenth() {
    const phone = await aPhone({ now: '2026-03-10 09:00', zone: 'Asia/Seoul' });
    addMeal(phone.diary, '2026-03-10 08:00', 'Rice');
    phone.clock.travelTo('America/Los_Angeles');
    await openCalendar(phone);
    await tap(/^Tue 10 Mar/);
  }

  it('keeps breakfast on 10 March at 08:00', async () => {
    await openTheTenth();

    expect(control(/^Rice/)).toHaveTextContent(/Breakfast.*08:00/);
  });

  it('takes no new entry on the 10th', async () => {
    await openTheTenth();

    expect(screen.queryByRole('button', { name: /^Add/ })).not.toBeOnTheScreen();
  });
});

describe('the month', () => {
  it('turns back with the arrow, to the same date', async () => {
    await openCalendar(await aPhone());
    await tap('Previous month');

    expect(control(/^Tue 10 Feb/)).toBeSelected();
  });

  it('turns back with a swipe to the right', async () => {
    await openCalendar(await aPhone());
    await swipe(120);

    expect(screen.getByText('February 2026')).toBeOnTheScreen();
  });

  it('does not turn past this one', async () => {
    await openCalendar(await aPhone());
    await swipe(-120);

    expect(screen.getByText('March 2026')).toBeOnTheScreen();
    expect(control('Next month')).toBeDisabled();
  });

  it('turns on to today when the same date is still to come', async () => {
    await openCalendar(await aPhone());
    await tap('Previous month');
    await tap(/^Fri 27 Feb/);
    await tap('Next month');

    expect(control(/^Tue 10 Mar/)).toBeSelected();
  });

  it('comes back to today in one tap', async () => {
    await openCalendar(await aPhone());
    await tap('Previous month');
    await tap('Back to today');

    expect(control('Tue 10 Mar, nothing logged, today')).toBeSelected();
  });

  it('moves on when the app resumes after its last midnight', async () => {
    const phone = await aPhone({ now: '2026-03-31 23:58' });
    await openCalendar(phone);
    await returnToApp(phone, 4 * MINUTE);

    expect(control('Wed 1 Apr, nothing logged, today')).toBeSelected();
  });
});

describe('the year', () => {
  it('counts each month’s days by their worst type', async () => {
    const phone = await aPhone();
    addMovement(phone.diary, '2026-01-05 08:00', 4);
    addMovement(phone.diary, '2026-01-05 15:00', 7);
    addMovement(phone.diary, '2026-01-31 08:00', 1);
    await openCalendar(phone);
    await tap(/Pick a month/);

    expect(control(/^January 2026/)).toHaveAccessibleName(/1 hard, 0 normal, 1 loose/);
  });

  it('opens a month of an earlier year at its first day', async () => {
    await openCalendar(await aPhone());
    await tap(/Pick a month/);
    await tap('Previous year');
    await tap(/^July 2025/);

    expect(control(/^Tue 1 Jul 2025/)).toBeSelected();
  });

  it('offers no month that is still to come', async () => {
    await openCalendar(await aPhone());
    await tap(/Pick a month/);

    expect(control(/^April 2026/)).toBeDisabled();
  });
});

describe('the phone’s region', () => {
  it.each([
    [{ language: 'en', firstWeekday: 1 }, 'MTWTFSS'],
    [{ language: 'en', firstWeekday: 0 }, 'SMTWTFS'],
    [{ language: 'ko', firstWeekday: 1 }, '월화수목금토일'],
  ] as const)('%j orders the week as %s', async (region, week) => {
    await openCalendar(await aPhone({ region }));

    const initials = screen.getAllByText(/^\p{Letter}$/u, { includeHiddenElements: true });
    expect(initials.map((initial) => initial.props.children).join('')).toBe(week);
  });

  it('writes an English time in 24 hours', async () => {
    const phone = await aPhone({ now: '2026-03-10 20:00', region: { uses24Hours: true } });
    addMovement(phone.diary, '2026-03-10 19:05', 4);
    await openCalendar(phone);

    expect(screen.getByText('19:05')).toBeOnTheScreen();
  });
});
