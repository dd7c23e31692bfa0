import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { sqlJsDatabase } from '@dev/standIns/sqlJsDatabase';
import { strFromU8, unzipSync } from 'fflate';
import { readDiaryCopy } from '@/diary/backup/readDiaryCopy';
import { Diary } from '@/diary/Diary';
import { readSettings } from '@/diary/settings';
import { fakeClock } from '../fakes/fakeClock';
import rows from '../fixtures/version1/rows.json';
import { aPhoneRestoredFrom } from './steps';
import { tableRows } from './tableRows';

// Release 1.0 wrote these files from one diary that uses every table and column. Users have files
// like them, so when a test here fails, mend the app and leave the files as they are.
const backup = readFileSync(require.resolve('../fixtures/version1/backup.zip'));
const databaseFile = readFileSync(require.resolve('../fixtures/version1/diary.db'));

async function openDatabaseFile() {
  const database = await sqlJsDatabase(new Uint8Array(databaseFile));
  return new Diary(database, fakeClock('2026-03-10 12:30', 'UTC'), randomUUID);
}

it('opens a version 1 database with every row of every table', async () => {
  expect(tableRows(await openDatabaseFile())).toMatchObject(rows);
});

describe('a version 1 backup', () => {
  it('restores every entry, food, health day and reading', async () => {
    const { drafts, dropped_photos, place_lookups, settings, ...restored } = rows;

    expect(tableRows((await aPhoneRestoredFrom(backup)).diary)).toMatchObject(restored);
  });

  it('restores every photo', async () => {
    const { photos } = (await aPhoneRestoredFrom(backup)).services;
    const files = unzipSync(backup);

    for (const { fileName } of rows.photos) {
      expect([...(await photos.read(fileName))]).toEqual([...files[`photos/${fileName}`]]);
    }
  });

  it('restores the language and the favourite drink', async () => {
    const [{ language, favoriteDrinkFoodId }] = rows.settings;
    const { diary } = await aPhoneRestoredFrom(backup);

    expect(readSettings(diary)).toMatchObject({ language, favoriteDrinkFoodId });
  });

  it('has no key that today’s export lacks', async () => {
    const { format, version, ...exported } = JSON.parse(strFromU8(unzipSync(backup)['diary.json']));
    const { lastBackupAt, ...settings } = exported.settings;

    expect(readDiaryCopy(await openDatabaseFile())).toMatchObject({ ...exported, settings });
  });
});
