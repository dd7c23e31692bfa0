import { AppRegistry, NativeModules, Platform } from 'react-native';
import { widgetFaceIn } from '@/features/outside/readWidgetFace';

// The library's own JavaScript runs. Only its Java side is replaced, by a home screen in memory.
const STOOL = { widgetName: 'StoolWidget', widgetId: 1, width: 150, height: 150 };
const DRINK = { widgetName: 'DrinkWidget', widgetId: 2, width: 150, height: 150 };
const pictures = new Map();
NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => [STOOL, DRINK].filter(({ widgetName }) => widgetName === name),
  drawWidgetById: (picture, _name, id) => pictures.set(id, picture),
};
jest.replaceProperty(Platform, 'OS', 'android');
const { phoneWidgets } = jest.requireActual('./phoneWidgets.android');

const propsIn = (view) => [view.props, ...view.children.flatMap(propsIn)];
const buttonsIn = (view) => propsIn(view).filter(({ clickAction }) => clickAction);
const pictureOf = ({ widgetId }) => pictures.get(widgetId).light;
const wordsOn = (widget) => propsIn(pictureOf(widget)).flatMap(({ text }) => text ?? []);
const rowLengths = () => pictureOf(STOOL).children[1].children.map((row) => buttonsIn(row).length);

let widgets, runTask, log, face;
const add = (widget) => runTask({ ...widget, widgetAction: 'WIDGET_ADDED' });

function press(widget, label) {
  const { clickAction, clickActionData } = buttonsIn(pictureOf(widget)).find(
    ({ accessibilityLabel }) => accessibilityLabel === label,
  );
  void runTask({
    ...widget,
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify({ ...clickActionData, tappedAt: 1234 }),
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_name, provider) => {
    runTask = provider();
  });
  face = widgetFaceIn('en', 'oat latte');
  log = jest.fn(() => 'Logged · 12:30');
  widgets = phoneWidgets();
  widgets.answerWith({ face: () => face, log });
});

it('draws the seven types in the scale’s colours', async () => {
  await add(STOOL);

  expect(buttonsIn(pictureOf(STOOL)).map(({ backgroundColor }) => backgroundColor)).toEqual(
    face.types.map(({ fill }) => fill),
  );
});

it('puts the types in two rows at the small size', async () => {
  await add(STOOL);

  expect(rowLengths()).toEqual([4, 3]);
});

it('puts the types in one row when it is stretched', async () => {
  await add({ ...STOOL, width: 320 });

  expect(rowLengths()).toEqual([7]);
});

it('logs the type that was pressed, at the time of the press', async () => {
  await add(STOOL);
  press(STOOL, 'Type 6, mushy');

  expect(log.mock.calls).toEqual([[{ kind: 'movement', bristol: 6 }, 1234]]);
});

it('logs the drink that it shows', async () => {
  await add(DRINK);
  press(DRINK, 'oat latte');

  expect(log.mock.calls).toEqual([[{ kind: 'drink', text: 'oat latte' }, 1234]]);
});

it('opens the editor when there is no drink yet', async () => {
  face = widgetFaceIn('en', null);
  await add(DRINK);

  expect(buttonsIn(pictureOf(DRINK))).toMatchObject([
    { clickAction: 'OPEN_URI', clickActionData: { uri: 'afterfork://meal/new' } },
  ]);
});

it('shows that a tap was logged', async () => {
  await add(DRINK);
  press(DRINK, 'oat latte');

  expect(wordsOn(DRINK)).toEqual(['Logged · 12:30', 'oat latte']);
});

it('takes the time of a tap off again', async () => {
  await add(DRINK);
  press(DRINK, 'oat latte');
  await jest.advanceTimersByTimeAsync(8000);

  expect(wordsOn(DRINK)).toEqual(['Tap to log', 'oat latte']);
});

it('does not cut a second tap’s notice short', async () => {
  await add(DRINK);
  press(DRINK, 'oat latte');
  await jest.advanceTimersByTimeAsync(7000);
  press(DRINK, 'oat latte');
  await jest.advanceTimersByTimeAsync(2000);

  expect(wordsOn(DRINK)).toContain('Logged · 12:30');
});

it('shows nothing of the diary once it is cleared', async () => {
  widgets.show(face);
  await add(DRINK);
  press(DRINK, 'oat latte');
  widgets.clear();
  await jest.advanceTimersByTimeAsync(0);

  expect(wordsOn(DRINK)).toEqual(['Tap to log', 'Add a drink']);
});
