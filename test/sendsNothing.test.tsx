import { readdirSync } from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { aPhone, type Phone } from './aPhone';
import { lastShared, withEntries } from './backup/steps';
import { MEAL_TEXT } from './editorSteps';
import { aPickedPhoto } from './fakes/fakePhotoPicker';
import { IN_SEOUL } from './photoSteps';
import { openApp, restartApp, returnToApp, tap, type, wait } from './screens';

const ROUTES = readdirSync('app', { recursive: true })
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace(/(\/index)?\.tsx$/, ''));

let phone: Phone;
const visited = new Set<string>();
const noteRoute = () => visited.add(screen.getSegments().join('/'));

async function tapThrough(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    await tap(label);
    await wait(phone, 100);
    noteRoute();
  }
}

async function followLink(path: string) {
  act(() => router.navigate(path));
  noteRoute();
  await wait(phone, 100);
}

async function logEntries() {
  await tapThrough('Add meal');
  await type(MEAL_TEXT, 'a pizza');
  await tapThrough('Choose', 'Save');
  await tapThrough(/^a pizza/);
  await type(MEAL_TEXT, 'a pizza and a salad');
  await tapThrough('Save');
  await followLink('/camera');
  await tapThrough('Stool', 'Type 5, soft', 'Details', 'Take photo', 'Save');
}

async function lookForPatterns() {
  await tapThrough('Meals', 'All foods', /^pizza/, 'Back', 'Back');
  await tapThrough('Calendar', 'Patterns', 'Habit');
  await tapThrough('Reading', 'Run reading', '6 months', 'Run reading');
}

async function readAboutTheApp() {
  await tapThrough('Settings', /^Your diary is only on this phone/, 'Back');
  await tapThrough('Widgets, voice and shortcuts', 'Back', 'Licences', 'Back');
  await followLink('/nowhere');
  await tapThrough('Open my diary');
}

async function exportEraseAndRestore() {
  await tapThrough('Settings', 'PDF for your doctor', 'Make PDF', 'Back');
  await tapThrough('Export JSON', 'Export JSON', 'Back');
  await tapThrough(/^Back up and restore/, 'Make a backup', 'Back', 'Delete everything');
  await type('Type DELETE to confirm', 'DELETE');
  await tapThrough('Delete everything', 'Settings', /^Back up and restore/, /^Restore from a file/);
  phone.services.files.willPick(lastShared(phone).bytes);
  await tapThrough('Choose a file', 'Restore', 'Open my diary');
}

/** Fails when app/ has a route that these steps do not reach. */
async function visitEveryScreen() {
  await openApp(phone);
  await logEntries();
  await returnToApp(phone);
  await lookForPatterns();
  await restartApp(phone);
  await readAboutTheApp();
  await exportEraseAndRestore();
  await restartApp(phone);
  expect([...visited].sort()).toEqual(ROUTES.sort());
}

it('sends nothing with default settings, even when my photos have coordinates', async () => {
  globalThis.fetch = jest.fn().mockRejectedValue(new Error('Nothing may be sent'));
  phone = await withEntries(await aPhone());
  phone.services.photoPicker.pick.mockResolvedValue(aPickedPhoto(IN_SEOUL));
  const waysOut = [fetch, ...Object.values(phone.services.remote).flatMap(Object.values)];

  await visitEveryScreen();

  expect(waysOut.flatMap(({ mock }) => mock.calls.map(([sent]) => sent))).toEqual([]);
});
