import { addMeal, refuseInserts } from '@test/aDiary';
import {
  aNewPhone,
  aPhoneInUse,
  aPhoneRestoredFrom,
  contentsOf,
  halfWay,
  jsonOf,
  restore,
  zipOf,
  type Phone,
} from '@test/backup/steps';
import { eraseEverything } from '../eraseEverything';
import { readMealsWhere } from '../meals/readMeals';
import { saveMeal } from '../meals/writeMeals';
import { readTally } from './readDiaryCopy';
import { CancelledError } from '../slowWork';

async function expectEmpty(phone: Phone) {
  expect(await contentsOf(phone)).toEqual(await contentsOf(await aNewPhone()));
}

it('gives the same diary with its photos after Delete everything', async () => {
  const phone = await aPhoneInUse();
  const before = await contentsOf(phone);
  const zip = await zipOf(phone);
  await eraseEverything(phone.diary, phone.services);
  await restore(phone, zip);

  expect(await contentsOf(phone)).toEqual(before);
});

it('makes no doubles the second time', async () => {
  const zip = await zipOf(await aPhoneInUse());
  const phone = await aPhoneRestoredFrom(zip);
  const before = await contentsOf(phone);
  const { added } = await restore(phone, zip);

  expect(added).toEqual({ meals: 0, movements: 0, photos: 0 });
  expect(await contentsOf(phone)).toEqual(before);
});

it('restores text that is longer than the editor allows', async () => {
  const old = await aNewPhone();
  addMeal(old.diary, '2026-03-10 08:00', '', {
    text: 'rice '.repeat(1000),
    placeName: 'p'.repeat(1000),
    foods: [{ name: 'f'.repeat(1000), source: 'parsed' }],
  });

  expect(await contentsOf(await aPhoneRestoredFrom(await zipOf(old)))).toEqual(
    await contentsOf(old),
  );
});

describe('photos', () => {
  it('keeps the entry of a photo that was lost before the backup, and counts the photo', async () => {
    const old = await aPhoneInUse();
    old.services.photos.remove(old.services.photos.list()[0]);

    expect(await restore(await aNewPhone(), await zipOf(old))).toEqual({
      added: { meals: 2, movements: 1, photos: 1 },
      missingPhotos: 1,
    });
  });

  it('counts a photo that was damaged in the zip as missing', async () => {
    const zip = Buffer.from(await zipOf(await aPhoneInUse()));
    zip[zip.indexOf('picture of a plate')] ^= 1;

    expect(await restore(await aNewPhone(), zip)).toEqual({
      added: { meals: 2, movements: 1, photos: 1 },
      missingPhotos: 1,
    });
  });

  it('fills the photos in when the zip is restored after the bare JSON', async () => {
    const old = await aPhoneInUse();
    const phone = await aPhoneRestoredFrom(await jsonOf(old));
    await restore(phone, await zipOf(old));

    expect(await contentsOf(phone)).toEqual(await contentsOf(old));
  });

  it('does not bring back a photo that was taken off its meal', async () => {
    const phone = await aPhoneInUse();
    const zip = await zipOf(phone);
    const [{ day, ...meal }] = readMealsWhere(phone.diary, undefined);
    saveMeal(phone.diary, meal.id, { ...meal, photos: [] });
    phone.services.photos.remove(meal.photos[0].fileName);
    await restore(phone, zip);

    expect(phone.services.photos.list()).not.toContain(meal.photos[0].fileName);
    expect(readTally(phone.diary).photos).toBe(1);
  });
});

describe('changes nothing and leaves no file', () => {
  it.each(['foods', 'meals', 'meal_foods', 'movements', 'photos'])(
    'when the disk fills at the table of %s',
    async (table) => {
      const phone = await aNewPhone();
      refuseInserts(phone.database, table);

      await expect(restore(phone, await zipOf(await aPhoneInUse()))).rejects.toThrow(
        'disk is full',
      );
      await expectEmpty(phone);
    },
  );

  it('when the disk fills half-way through a photo', async () => {
    const phone = await aNewPhone();
    const { write } = phone.services.photos;
    jest
      .spyOn(phone.services.photos, 'write')
      .mockImplementationOnce(write)
      .mockImplementationOnce(async (name, jpeg) => {
        await write(name, jpeg.subarray(0, 3));
        throw new Error('disk is full');
      });

    await expect(restore(phone, await zipOf(await aPhoneInUse()))).rejects.toThrow('disk is full');
    await expectEmpty(phone);
  });

  it('when it is cancelled', async () => {
    const phone = await aNewPhone();
    const user = halfWay((cancel) => cancel());

    await expect(restore(phone, await zipOf(await aPhoneInUse()), user)).rejects.toThrow(
      CancelledError,
    );
    await expectEmpty(phone);
  });

  it('when everything is deleted meanwhile', async () => {
    const phone = await aNewPhone();
    const user = halfWay(() => phone.diary.erase());

    await expect(restore(phone, await zipOf(await aPhoneInUse()), user)).rejects.toThrow(
      CancelledError,
    );
    await expectEmpty(phone);
  });
});

it('keeps the phone’s own photos when a restore of the same ones fails', async () => {
  const old = await aPhoneInUse();
  const phone = await aPhoneRestoredFrom(await zipOf(old));
  const before = await contentsOf(phone);
  addMeal(old.diary, '2026-03-10 12:00', 'soup');
  refuseInserts(phone.database, 'meals');

  await expect(restore(phone, await zipOf(old))).rejects.toThrow('disk is full');
  expect(await contentsOf(phone)).toEqual(before);
});
