import { aPhoneInUse, jsonOf } from '@test/backup/steps';
import { BackupError } from './BackupError';
import { readDiaryJson } from './readDiaryJson';
import { isRecord } from './valueRules';

let exported: string;

beforeAll(async () => {
  exported = await jsonOf(await aPhoneInUse());
});

const read = (file: string | Uint8Array) => readDiaryJson(Buffer.from(file));

function withEachRecord(change: (fields: [string, unknown][]) => [string, unknown][]) {
  return JSON.stringify(JSON.parse(exported), (_key, value) =>
    isRecord(value) ? Object.fromEntries(change(Object.entries(value))) : value,
  );
}

function withValue(path: string, value: unknown) {
  const json = JSON.parse(exported);
  const keys = path.split('.');
  const lastKey = keys.pop()!;
  keys.reduce((parent, key) => parent[key], json)[lastKey] = value;
  return JSON.stringify(json);
}

it.each([
  ['a byte-order mark', () => `\ufeff${exported}`],
  ['Windows line ends', () => exported.replaceAll('\n', '\r\n')],
  ['tabs for indents', () => JSON.stringify(JSON.parse(exported), null, '\t')],
  ['its keys in another order', () => withEachRecord((fields) => fields.reverse())],
  ['extra keys', () => withEachRecord((fields) => [...fields, ['comment', 'checked']])],
  ['its nulls left out', () => withEachRecord((all) => all.filter(([, value]) => value !== null))],
])('reads the same diary from a file saved again with %s', (_change, savedAgain) => {
  expect(read(savedAgain())).toEqual(read(exported));
});

it('says that a file is cut off, even in the middle of a Korean letter', () => {
  const bytes = Buffer.from(exported);

  expect(() => read(bytes.subarray(0, bytes.indexOf('김') + 1))).toThrow(new BackupError('cutOff'));
});

it('says that an empty file is cut off', () => {
  expect(() => read('')).toThrow(new BackupError('cutOff'));
});

it.each(['{"version":1,"meals":[]}', '[]', 'null', 'date,food\n2026-03-10,rice'])(
  'says that %j is not one of its own files',
  (text) => {
    expect(() => read(text)).toThrow(new BackupError('foreign'));
  },
);

it.each(['utf16le', 'latin1'] as const)('refuses %s rather than garble its words', (encoding) => {
  const bytes = Buffer.from(withValue('meals.0.text', 'crème brûlée'), encoding);

  expect(() => read(bytes)).toThrow(new BackupError('notUtf8'));
});

it('says that a file is newer, whatever else it holds', () => {
  expect(() => read('{"format":"afterfork","version":2}')).toThrow(new BackupError('newer'));
});

it.each([
  ['version', undefined],
  ['meals', undefined],
  ['meals.1', null],
  ['meals.1.slot', 'brunch'],
  ['meals.1.eatenAt', '2026-03-10'],
  ['meals.1.eatenAt', 1e18],
  ['meals.1.createdAt', 1_773_145_800],
  ['meals.1.utcOffset', 32_400],
  ['movements.0.bristol', 8],
  ['movements.0.symptoms', 'pain'],
  ['foods.0.name', ' '],
])('points at %s when it is %j', (path, value) => {
  expect(() => read(withValue(path, value))).toThrow(new BackupError('badValue', path));
});

it('points at the missing half of a position', () => {
  expect(() => read(withValue('meals.0.lat', 37.5))).toThrow(
    new BackupError('badValue', 'meals.0.lng'),
  );
});

it('points at a meal whose food is not in the file', () => {
  expect(() => read(withValue('foods', []))).toThrow(new BackupError('badValue', 'meals.0.foods'));
});

describe('ids', () => {
  it.each([
    ['a path', 'meals.1.photos.0.id', '../SQLite/diary.db'],
    ['the name of a route', 'meals.0.id', 'new'],
    ['a list', 'foods.0.id', 'a,b'],
  ])('refuses one that is %s', (_kind, path, id) => {
    expect(() => read(withValue(path, id))).toThrow(new BackupError('badValue', path));
  });

  it('refuses two meals with one id', () => {
    const file = withValue('meals.1.id', read(exported).meals[0].id);

    expect(() => read(file)).toThrow(new BackupError('badValue', 'meals.1.id'));
  });

  it('refuses one photo on two entries', () => {
    const file = withValue('movements.0.photos', read(exported).meals[1].photos);

    expect(() => read(file)).toThrow(new BackupError('badValue', 'movements.0.photos'));
  });

  it('names a photo after its id, whatever the file calls it', () => {
    const [photo] = read(withValue('meals.1.photos.0.fileName', '../diary.db')).meals[1].photos;

    expect(photo.fileName).toBe(`${photo.id}.jpg`);
  });
});
