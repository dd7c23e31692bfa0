import { addMeal } from '@test/aDiary';
import { aNewPhone, aPhoneInUse, halfWay, jsonOf, lastShared, zipOf } from '@test/backup/steps';
import { strFromU8, unzipSync } from 'fflate';
import { readSettings } from '../settings';
import { CancelledError } from '../slowWork';

describe('the JSON export', () => {
  it('names its format and version, even for an empty diary', async () => {
    const json = JSON.parse(await jsonOf(await aNewPhone()));

    expect(json).toMatchObject({ format: 'afterfork', version: 1, meals: [], movements: [] });
  });

  it('gives the meals oldest first, with their days and the names of their foods', async () => {
    const { meals } = JSON.parse(await jsonOf(await aPhoneInUse()));

    expect(meals).toMatchObject([
      { day: '2026-03-08', foods: [{ name: '김치찌개' }, { name: '밥' }] },
      { day: '2026-03-10', foods: [{ name: 'toast' }, { name: 'butter' }] },
    ]);
  });

  it('is whole when it takes several pieces to write', async () => {
    const phone = await aNewPhone();
    for (let count = 0; count < 501; count += 1) addMeal(phone.diary, '2026-03-10 08:00', '');

    expect(JSON.parse(await jsonOf(phone)).meals).toHaveLength(501);
  });

  it('is named after the day where the phone is', async () => {
    const phone = await aNewPhone();
    phone.clock.travelTo('Pacific/Auckland');
    await jsonOf(phone);

    expect(lastShared(phone).name).toBe('afterfork-diary-2026-03-11.json');
  });

  it('does not count as a backup', async () => {
    const phone = await aPhoneInUse();
    await jsonOf(phone);

    expect(readSettings(phone.diary).lastBackupAt).toBeNull();
  });
});

describe('a backup', () => {
  it('holds the same JSON as the export', async () => {
    const phone = await aPhoneInUse();
    const json = await jsonOf(phone);

    expect(strFromU8(unzipSync(await zipOf(phone))['diary.json'])).toBe(json);
  });

  it('holds the photos of entries, and no other file of the photo folder', async () => {
    const phone = await aPhoneInUse();
    const paths = phone.services.photos.list().map((name) => `photos/${name}`);
    await phone.services.photos.write('abandoned.jpg', new Uint8Array([1]));

    expect(Object.keys(unzipSync(await zipOf(phone)))).toEqual(['diary.json', ...paths]);
  });

  it('writes each photo out before it reads the next', async () => {
    const phone = await aPhoneInUse();
    const { files, photos } = phone.services;
    const jpeg = new Uint8Array([1]);
    const events: string[] = [];
    jest.spyOn(photos, 'read').mockImplementation(async () => (events.push('read'), jpeg));
    jest.spyOn(files, 'create').mockReturnValue({
      ...files.create('backup', 'zip'),
      append: (bytes) => bytes === jpeg && events.push('write'),
    });
    await zipOf(phone);

    expect(events).toEqual(['read', 'write', 'read', 'write']);
  });

  it('leaves no file and no date when it is cancelled', async () => {
    const phone = await aPhoneInUse();
    const making = zipOf(
      phone,
      halfWay((cancel) => cancel()),
    );

    await expect(making).rejects.toThrow(CancelledError);
    expect(phone.services.files.cachedCount()).toBe(0);
    expect(readSettings(phone.diary).lastBackupAt).toBeNull();
  });

  it.each([0, 1, 5, 12])('is not shared when the disk fills at write %i', async (failingWrite) => {
    const phone = await aPhoneInUse();
    const { files } = phone.services;
    let writes = 0;
    const append = () => {
      if (writes++ === failingWrite) throw new Error('disk is full');
    };
    const file = { ...files.create('backup', 'zip'), append };
    jest.spyOn(files, 'create').mockReturnValue(file);

    await expect(zipOf(phone)).rejects.toThrow('disk is full');
    expect(files.shared).toEqual([]);
  });

  it('is not shared after Delete everything', async () => {
    const phone = await aPhoneInUse();
    const making = zipOf(
      phone,
      halfWay(() => phone.diary.erase()),
    );

    await expect(making).rejects.toThrow(CancelledError);
    expect(phone.services.files.shared).toEqual([]);
  });
});
