import { aStoredPhoto } from '@test/aStoredPhoto';
import { addMeal, addMovement } from '@test/aDiary';
import { aPrintingPhone, pdfOn, printedOn } from '@test/reportSteps';
import { CancelledError } from '@/diary/slowWork';
import { PDF_PHOTO_LIMIT } from '@/domain/report/reportPhotos';
import { PRINT_TIME_LIMIT } from './printInTime';

async function aPhoneWithPhotos(count: number) {
  const phone = await aPrintingPhone();
  const photos = Array.from({ length: count }, (_, index) => aStoredPhoto(phone, `photo${index}`));
  addMeal(phone.diary, '2026-03-10 08:00', 'toast', { photos: await Promise.all(photos) });
  return phone;
}

afterEach(() => jest.useRealTimers());

it.each([
  ['US', 'Letter'],
  ['KR', 'A4'],
  [null, 'A4'],
])('prints in the region %s on %s', async (country, paperName) => {
  const phone = await aPrintingPhone();
  await pdfOn(phone, { region: { country, uses24Hours: true } });

  expect(printedOn(phone).paper.name).toBe(paperName);
});

it('refuses more text than Android can lay out', async () => {
  const phone = await aPrintingPhone();
  addMovement(phone.diary, '2026-03-10 08:00', 4, { note: '밥'.repeat(5_000_000) });

  await expect(pdfOn(phone)).rejects.toMatchObject({ problem: 'tooLong' });
});

describe('photos', () => {
  it.each([100, 1000, PDF_PHOTO_LIMIT])(
    'shrinks %i detailed photos to 8 MB in all',
    async (count) => {
      const phone = await aPhoneWithPhotos(count);
      phone.services.photos.shrink = async (_name, { longSide }) =>
        'A'.repeat(0.75 * longSide ** 2);
      await pdfOn(phone);
      const { photos } = printedOn(phone);

      expect(photos).toHaveLength(count);
      expect(photos.join('').length).toBeLessThanOrEqual(8_000_000);
    },
  );

  it('refuses too many before it shrinks any', async () => {
    const phone = await aPhoneWithPhotos(PDF_PHOTO_LIMIT + 1);
    const shrink = jest.spyOn(phone.services.photos, 'shrink');

    await expect(pdfOn(phone)).rejects.toMatchObject({ problem: 'tooManyPhotos' });
    expect(shrink).not.toHaveBeenCalled();
  });

  it('marks the place of one whose file is gone, and keeps the others', async () => {
    const phone = await aPhoneWithPhotos(2);
    const { photos } = phone.services;
    photos.remove(photos.list()[0]);
    await pdfOn(phone);

    expect(printedOn(phone)).toMatchObject({
      diary: expect.stringContaining('Photo not available'),
      photos: ['photo1'],
    });
  });

  it('does not pass a full disk off as missing photos', async () => {
    const phone = await aPhoneWithPhotos(2);
    phone.services.printer.freeBytes = () => 1000;
    phone.services.photos.shrink = () => Promise.reject(new Error('Could not write the image'));

    await expect(pdfOn(phone)).rejects.toMatchObject({ problem: 'noSpace' });
  });

  it('shrinks no more once cancelled', async () => {
    const phone = await aPhoneWithPhotos(5);
    const shrink = jest.spyOn(phone.services.photos, 'shrink');
    const work = new AbortController();
    const making = pdfOn(phone, { signal: work.signal, onProgress: () => work.abort() });

    await expect(making).rejects.toThrow(CancelledError);
    expect(shrink).toHaveBeenCalledTimes(1);
  });
});

describe('a print that ends late', () => {
  async function stalledPrint() {
    const phone = await aPhoneWithPhotos(0);
    jest.useFakeTimers();
    const finish = phone.services.printer.stall();
    const work = new AbortController();
    const outcome = Promise.allSettled([pdfOn(phone, { signal: work.signal })]);
    await jest.advanceTimersByTimeAsync(0);

    async function filesOnceItEnds() {
      finish();
      await jest.advanceTimersByTimeAsync(0);
      await outcome;
      return [...phone.services.printer.files];
    }
    return { phone, work, filesOnceItEnds };
  }

  it('leaves no file after Cancel', async () => {
    const { work, filesOnceItEnds } = await stalledPrint();
    work.abort();

    expect(await filesOnceItEnds()).toEqual([]);
  });

  it('leaves no file after Delete everything', async () => {
    const { phone, filesOnceItEnds } = await stalledPrint();
    phone.diary.erase();

    expect(await filesOnceItEnds()).toEqual([]);
  });

  it('leaves no file after the time limit', async () => {
    const { filesOnceItEnds } = await stalledPrint();
    await jest.advanceTimersByTimeAsync(PRINT_TIME_LIMIT);

    expect(await filesOnceItEnds()).toEqual([]);
  });
});
