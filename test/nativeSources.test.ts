import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { INBOX_VERSION, parseInboxFile } from '@/domain/inbox/inboxEntry';
import { MEAL_TEXT_LIMIT } from '@/domain/meal';
import { widgetFaceIn } from '@/features/outside/readWidgetFace';
import { outside as en } from '@/i18n/locales/en/outside';
import { outside as ko } from '@/i18n/locales/ko/outside';
import config from '../app.config';

// No test compiles Swift or Kotlin, so these read them as text and hold them to the TypeScript.
const read = (path) => readFileSync(path, 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, capture]) => capture);
const face = widgetFaceIn('en', 'coffee');

function fieldsOf(struct, path) {
  const [body] = captures(read(path), new RegExp(`^struct ${struct}:(.*?)^}`, 'gms'));
  return captures(body, /^ {2}(?:let|var) (\w+):/gm);
}

describe('Swift’s inbox entry', () => {
  const path = 'targets/widgets/_shared/InboxEntry.swift';
  const kinds = captures(read(path), /case (.+)/g)[0].split(', ');

  it.each(kinds)('is one that the app reads, as a %s', (kind) => {
    const id = '3f2b8c1e-5a47-4d09-9e63-7b1c0d2a4f58';
    const values = { version: 1, id, at: 0, utcOffset: 540, kind, bristol: 4, text: 'tea' };
    const file = JSON.stringify(values, fieldsOf('InboxEntry', path));

    expect(parseInboxFile(file, 0)).toEqual(values);
  });

  it('has the version that the app reads', () => {
    expect(read(path)).toContain(`let version: Int = ${INBOX_VERSION}\n`);
  });
});

it.each(['targets/widgets/_shared/SharedFolder.swift', 'src/adapters/outside/sharedFolder.ts'])(
  '%s names the App Group that the app is signed for',
  (path) => {
    expect(captures(read(path), /['"](group\.[\w.]+)/g)).toEqual(
      config.ios.entitlements['com.apple.security.application-groups'],
    );
  },
);

it.each([
  ['WidgetFace', face],
  ['TypeButton', face.types[0]],
  ['WidgetWords', face.words],
  ['WidgetColours', face.light],
])('Swift’s %s has the fields that the app writes', (struct, written) => {
  expect(fieldsOf(struct, 'targets/widgets/WidgetFace.swift')).toEqual(Object.keys(written));
});

describe('Siri', () => {
  const visit = read('app-intents/LogVisitIntent.swift');

  it('offers each type with the app’s name for it', () => {
    expect(captures(visit, /(\.type\d: Display.+),/g)).toEqual(
      face.types.map(
        ({ bristol, name }) =>
          `.type${bristol}: DisplayRepresentation(title: "Type ${bristol}", subtitle: "${name}")`,
      ),
    );
  });

  it('saves each type under its number, and confirms with its consistency', () => {
    expect(captures(visit, /case (\.type.+)/g)).toEqual(
      face.types.map(
        ({ bristol, name }) => `.type${bristol}: return (${bristol}, "${name.toLowerCase()}")`,
      ),
    );
  });

  it('takes as long a meal as the editor does', () => {
    expect(read('app-intents/LogMealIntent.swift')).toContain(`textLimit = ${MEAL_TEXT_LIMIT}\n`);
  });

  it('knows every phrase that the guide gives', () => {
    const known = captures(
      read('app-intents/DiaryShortcuts.swift'),
      /"(.+applicationName\))"/g,
    ).map((phrase) =>
      phrase.replace('\\(.applicationName)', config.name).replace('\\(\\.$choice)', 'Type 4'),
    );
    const given = [en, ko].flatMap(({ ios }) => ios.voice.phrases.map(({ say }) => say));

    expect(known).toEqual(expect.arrayContaining(given));
  });
});

describe('Android’s launcher', () => {
  it('previews the widget in the scale’s colours', () => {
    const [, ...fills] = captures(read('plugins/widgetPreviews/stool.xml'), /fillColor="(.+?)"/g);

    expect(fills).toEqual(face.types.map(({ fill }) => fill));
  });

  it('has every word in Korean too', () => {
    const namesIn = (folder) =>
      captures(read(`plugins/android/res/${folder}/launcher_strings.xml`), /name="(\w+)"/g);

    expect(namesIn('values-ko')).toEqual(namesIn('values'));
  });
});

describe('a link in a widget or shortcut', () => {
  const routes = ['targets', 'plugins', 'src/adapters/outside/android']
    .flatMap((folder) => readdirSync(folder, { recursive: true, withFileTypes: true }))
    .filter((item) => item.isFile())
    .flatMap((file) =>
      captures(read(`${file.parentPath}/${file.name}`), /afterfork:\/\/([\w/]+)/g),
    );

  it.each([...new Set(routes)])('to /%s has a screen', (route) => {
    expect([`app/${route}.tsx`, `app/(tabs)/${route}.tsx`].filter(existsSync)).toHaveLength(1);
  });
});
