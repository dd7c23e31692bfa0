import { aStoredPhoto } from '@test/aStoredPhoto';
import { addMeal } from '@test/aDiary';
import {
  aNewPhone,
  aPhoneInUse,
  aPhoneRestoredFrom,
  contentsOf,
  zipOf,
  type Phone,
} from '@test/backup/steps';
import { sourceOf } from '@test/fakes/fakeFileExchange';
import { strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { BackupError, type BackupFault } from './BackupError';
import { JSON_BYTE_LIMIT } from './format';
import { openBackup } from './openBackup';
import { INDEX_ENTRY } from './zip/zipRecords';

let phone: Phone;
let zip: Uint8Array;
let files: Unzipped;

beforeAll(async () => {
  phone = await aPhoneInUse();
  zip = await zipOf(phone);
  files = unzipSync(zip);
});

function renamed(rename: (path: string) => string) {
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [rename(path), bytes]));
}

/** The backup with one field changed in the index's entry for diary.json. */
function withIndexField(field: number, value: number, width: number) {
  const bytes = Buffer.from(zip);
  bytes.writeUIntLE(value, bytes.indexOf('PK\x01\x02') + field, width);
  return bytes;
}

async function expectRefusal(bytes: Uint8Array, fault: BackupFault) {
  await expect(openBackup(sourceOf(bytes))).rejects.toThrow(new BackupError(fault));
}

describe('a backup that was unzipped and zipped again', () => {
  it.each([
    ['deflated', () => zipSync(files, { level: 9 })],
    ['inside a folder', () => zipSync({ '내 백업 (1)': { ...files } })],
    ['with the photos first', () => zipSync(Object.fromEntries(Object.entries(files).reverse()))],
    ['with backslashes', () => zipSync(renamed((path) => path.replace('/', '\\')))],
    ['with paths that lead elsewhere', () => zipSync(renamed((path) => `../../${path}`))],
    ['with another JSON file', () => zipSync({ 'notes.json': strToU8('{}'), ...files })],
    [
      'on a Mac',
      () => zipSync({ ...files, __MACOSX: renamed((path) => path.replace(/[^/]+$/, '._$&')) }),
    ],
    ['with a comment', () => Buffer.concat([zip.subarray(0, -2), strToU8('\x05\x00March')])],
  ])('restores the same %s', async (_how, zipAgain) => {
    expect(await contentsOf(await aPhoneRestoredFrom(zipAgain()))).toEqual(await contentsOf(phone));
  });
});

it('opens a JSON export that was zipped on a Mac', async () => {
  const zipped = zipSync({
    'afterfork-diary.json': files['diary.json'],
    '__MACOSX/._afterfork-diary.json': strToU8('Mac OS X'),
  });

  expect((await openBackup(sourceOf(zipped))).copy.meals).toHaveLength(2);
});

describe('a photo whose bytes are a zip themselves', () => {
  async function aPhoneWithThatPhoto() {
    const odd = await aNewPhone();
    addMeal(odd.diary, '2026-03-10 08:00', 'rice', { photos: [await aStoredPhoto(odd, zip)] });
    return odd;
  }

  it('is restored whole', async () => {
    const odd = await aPhoneWithThatPhoto();

    expect(await contentsOf(await aPhoneRestoredFrom(await zipOf(odd)))).toEqual(
      await contentsOf(odd),
    );
  });

  it('does not hide that the backup is cut off, wherever that is', async () => {
    const whole = await zipOf(await aPhoneWithThatPhoto());

    for (let length = whole.length - 1; length >= 4; length -= 13) {
      await expectRefusal(whole.subarray(0, length), 'cutOff');
    }
  });
});

describe('refuses a zip', () => {
  it('in which one letter of the diary has changed', async () => {
    const bytes = Buffer.from(zip);
    bytes.write('r', bytes.indexOf('toast with butter'));

    await expectRefusal(bytes, 'damaged');
  });

  it('whose index points past its end', async () => {
    await expectRefusal(withIndexField(INDEX_ENTRY.headerStart, zip.length, 4), 'damaged');
  });

  it('of something else', async () => {
    await expectRefusal(zipSync({ 'holiday.jpg': strToU8('a beach') }), 'foreign');
  });

  it('around the backup’s own zip', async () => {
    await expectRefusal(zipSync({ 'afterfork-backup.zip': zip }), 'nested');
  });

  it('of two backups', async () => {
    await expectRefusal(zipSync({ march: { ...files }, april: { ...files } }), 'several');
  });

  it('with a password', async () => {
    await expectRefusal(withIndexField(INDEX_ENTRY.flags, 1, 2), 'locked');
  });

  it('packed with bzip2', async () => {
    await expectRefusal(withIndexField(INDEX_ENTRY.method, 12, 2), 'oddPacking');
  });

  it('whose diary would unpack past the limit', async () => {
    await expectRefusal(withIndexField(INDEX_ENTRY.size, JSON_BYTE_LIMIT + 1, 4), 'tooLarge');
  });
});

it('refuses a bare file past the limit from its size alone', async () => {
  const source = { ...sourceOf(files['diary.json']), size: JSON_BYTE_LIMIT + 1 };

  await expect(openBackup(source)).rejects.toThrow(new BackupError('tooLarge'));
});
