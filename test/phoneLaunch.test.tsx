import { MEAL_TEXT } from '@test/editorSteps';
import { fakeNativeSqlite, loadSqlite } from '@test/fakes/fakeNativeSqlite';
import { control, launchApp, settle, tap, type } from '@test/screens';
import { screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { launchCameraAsync } from 'expo-image-picker';
import { phoneServices } from '@/adapters/phoneServices';
import { readSettings } from '@/diary/settings';
import { inboxFileOf } from '@/domain/inbox/inboxEntry';
import { registerHeadlessWork } from '@/root/headless/headlessWork';
import { launchWith } from '@/root/launch';

// The app starts as index.ts starts it, on its real adapters. Only libraries are replaced.
const mockExclude = jest.fn();
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const modules = {
    ExpoSQLite: jest.requireActual('@test/fakes/fakeNativeSqlite').fakeNativeSqlite,
    BackupExclusion: { exclude: (uri) => mockExclude(uri) },
  };
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) => modules[name] ?? expo.requireNativeModule(name),
    requireOptionalNativeModule: (name) => modules[name] ?? expo.requireOptionalNativeModule(name),
  };
});
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));
jest.mock('@kingstinct/react-native-healthkit', () => ({ CategoryValueSleepAnalysis: {} }));
jest.mock('react-native-health-connect', () => ({ SleepStageType: {} }));
jest.mock('react-native-android-widget', () => ({ registerWidgetTaskHandler: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => null,
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn().mockResolvedValue({ canceled: true, assets: null }),
}));

let launch;
beforeAll(loadSqlite);
beforeEach(() => {
  launch = launchWith(phoneServices());
  registerHeadlessWork(launch);
});

function leaveInInbox(content) {
  const { inbox, newId } = launch.services;
  const entry = { ...content, id: newId(), ...launch.diary().now() };
  inbox.add(entry.id, inboxFileOf(entry));
}

it('saves a meal', async () => {
  await launchApp(launch, '/meal/new');
  await type(MEAL_TEXT, 'Some toast');
  await tap('Save');

  expect(control(/^Some toast/)).toBeOnTheScreen();
});

it('logs a type with one tap', async () => {
  await launchApp(launch, '/stool');
  await tap(/ype 5/);

  expect(control(/^Undo/)).toBeOnTheScreen();
});

it('takes in a spoken meal', async () => {
  leaveInInbox({ kind: 'meal', text: 'Some toast' });
  await launchApp(launch);

  expect(control(/^Some toast/)).toBeOnTheScreen();
});

it('opens the camera for the Action button', async () => {
  leaveInInbox({ kind: 'camera' });
  await launchApp(launch);
  await settle();

  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});

it('leaves no statement running on any tab, which would stop Delete everything', async () => {
  leaveInInbox({ kind: 'meal', text: 'Some toast' });
  await launchApp(launch);
  for (const tab of ['Stool', 'Patterns', 'Calendar', 'Settings']) await tap(tab);
  screen.unmount();

  expect(() => launch.diary().erase()).not.toThrow();
});

it.each(['SQLite', 'photos', 'inbox'])('keeps the %s folder out of backups', async (name) => {
  mockExclude.mockClear();
  await launchApp(launch);

  expect(mockExclude).toHaveBeenCalledWith(new Directory(Paths.document, name).uri);
});

it('keeps one statement for a query, however often it runs', () => {
  const diary = launch.diary();
  const prepare = jest.spyOn(fakeNativeSqlite.NativeDatabase.prototype, 'prepareSync');
  readSettings(diary);
  readSettings(diary);

  expect(prepare).toHaveBeenCalledTimes(1);
});
