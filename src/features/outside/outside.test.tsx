import { addMeal, refuseInserts } from '@test/aDiary';
import { aPhone } from '@test/aPhone';
import { MEAL_TEXT } from '@test/editorSteps';
import { control, openApp, restartApp, returnToApp, settle, tap, type, wait } from '@test/screens';
import { act, screen } from '@testing-library/react-native';
import { readMealPage } from '@/diary/meals/readMeals';

const NOW = '2026-03-10 12:30';
const TOAST = { kind: 'meal', text: 'Some toast' };

let phone, inbox, widgets;
beforeEach(async () => {
  phone = await aPhone({ now: NOW });
  ({ inbox, widgets } = phone.services);
});

describe('a spoken meal', () => {
  it('is in the list at launch', async () => {
    inbox.leave(NOW, TOAST);
    await openApp(phone);

    expect(control(/^Some toast/)).toBeOnTheScreen();
  });

  it('is in the list on return to the app', async () => {
    await openApp(phone);
    inbox.leave(NOW, TOAST);
    await returnToApp(phone);

    expect(control(/^Some toast/)).toBeOnTheScreen();
  });

  it('joins the list while the app is open', async () => {
    await openApp(phone);
    inbox.leave(NOW, TOAST);
    await wait(phone, 100);

    expect(control(/^Some toast/)).toBeOnTheScreen();
  });

  it('is said to be waiting when the disk is full', async () => {
    refuseInserts(phone.database, 'meals');
    inbox.leave(NOW, TOAST);
    await openApp(phone);

    expect(screen.getByRole('alert')).toHaveTextContent(/It is kept for next time/);
  });
});

it('says that a damaged entry was set aside', async () => {
  inbox.add('damaged', '{');
  await openApp(phone);

  expect(screen.getByRole('alert')).toHaveTextContent(/^One entry .* was set aside/);
  expect([...inbox.setAsideNames]).toEqual(['damaged']);
});

describe('the widgets', () => {
  async function saveCoffee() {
    await openApp(phone, '/meal/new');
    await type(MEAL_TEXT, 'coffee');
    await tap('Save');
  }

  it('make no save wait for them', async () => {
    await saveCoffee();

    expect(widgets.face).toBeUndefined();
  });

  it('get the top drink soon after a save', async () => {
    await saveCoffee();
    await wait(phone, 2000);

    expect(widgets.face.drink).toBe('coffee');
  });

  it('get it at once when the app is left', async () => {
    await saveCoffee();
    await returnToApp(phone);

    expect(widgets.face.drink).toBe('coffee');
  });

  it('follow the language that is chosen in Settings', async () => {
    await openApp(phone, '/settings');
    await tap('한국어');
    await wait(phone, 2000);

    expect(widgets.face.types[5].spoken).toBe('6형, 죽 같음');
  });
});

describe('Delete everything, with a widget tap still queued', () => {
  beforeEach(async () => {
    addMeal(phone.diary, '2026-03-10 08:00', 'coffee');
    await openApp(phone, '/erase');
    await wait(phone, 2000);
    inbox.leave(NOW, { kind: 'drink', text: widgets.face.drink });
    await type('Type DELETE to confirm', 'DELETE');
    await tap('Delete everything');
  });

  it('blanks the widget', () => {
    expect(widgets.face.drink).toBeNull();
  });

  it('lets nothing come back', async () => {
    await restartApp(phone);

    expect(screen.getByText(/^No meals yet/)).toBeOnTheScreen();
  });
});

describe('the Action button', () => {
  it('saves a photo to describe from a cold start', async () => {
    inbox.leave(NOW, { kind: 'camera' });
    await openApp(phone);
    await wait(phone, 100);

    expect(readMealPage(phone.diary, undefined)).toMatchObject([{ status: 'toDescribe' }]);
  });

  it('opens the camera once when its request comes just after the app', async () => {
    await openApp(phone);
    inbox.leave(NOW, { kind: 'camera' });
    await wait(phone, 100);
    await returnToApp(phone);

    expect(phone.services.photoPicker.pick).toHaveBeenCalledTimes(1);
  });
});

describe('a link', () => {
  async function follow(url) {
    const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
    await openApp(phone);
    const [, deliver] = listen.mock.lastCall;
    await act(() => deliver({ url }));
    await settle();
  }

  it.each(['fish & chips', '100% juice', 'salt + vinegar crisps #2', '김밥이랑 라면'])(
    'fills the editor with “%s”, whole',
    async (text) => {
      await follow(`afterfork://meal/new?text=${encodeURIComponent(text)}`);

      expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
    },
  );

  it('saves nothing by itself', async () => {
    await follow('afterfork://meal/new?text=toast');

    expect(readMealPage(phone.diary, undefined)).toEqual([]);
  });

  it('gets a message when it is garbled', async () => {
    await follow('afterfork://me%E0%A4al?text=%');

    expect(screen.getByText('This link doesn’t lead anywhere')).toBeOnTheScreen();
  });
});

describe('the guide in Settings', () => {
  it('gives Siri’s phrases on an iPhone', async () => {
    await openApp(phone, '/settings');
    await tap(/^Widgets, voice and shortcuts/);

    expect(screen.getByText('“Log a bathroom visit in Afterfork”')).toBeOnTheScreen();
  });

  it('says how far voice goes on Android', async () => {
    widgets.system = 'android';
    await openApp(phone, '/shortcuts');

    expect(screen.getByText(/cannot save by voice without opening the app/)).toBeOnTheScreen();
  });
});
