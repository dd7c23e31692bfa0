import { momentAt, zoneNamed } from '@test/fakes/fakeClock';
import { exifMoment, exifPosition } from './exif';

const NEW_YORK = zoneNamed('America/New_York');
const NOW = momentAt('2026-03-10 12:30', NEW_YORK).at;

describe('a photo’s time', () => {
  it('takes the offset that the phone’s zone had on that date', () => {
    expect(exifMoment({ DateTimeOriginal: '2026:03:07 19:30:00' }, NEW_YORK, NOW)).toEqual({
      at: Date.parse('2026-03-08T00:30:00Z'),
      utcOffset: -300,
    });
  });

  it.each([
    ['+09:00', 540],
    ['-03:30', -210],
  ])('stays in the zone that the photo names: %s', (offset, utcOffset) => {
    const exif = { DateTimeOriginal: '2026:03:07 19:30:15', OffsetTimeOriginal: offset };

    expect(exifMoment(exif, NEW_YORK, NOW)).toEqual({
      at: Date.parse(`2026-03-07T19:30:15${offset}`),
      utcOffset,
    });
  });

  it.each(['2026-03-07T19:30:00', '2026:03:07 19:30', '2026:03:07 19:30:00\0'])(
    'is read as other apps write it: %j',
    (DateTimeOriginal) => {
      expect(exifMoment({ DateTimeOriginal }, NEW_YORK, NOW)).toEqual(
        momentAt('2026-03-07 19:30', NEW_YORK),
      );
    },
  );

  it.each([
    undefined,
    null,
    '',
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '1970:01:01 00:00:00',
    '2000:01:03 14:12:09',
    '2026:02:30 12:00:00',
    '2026:03:07 25:00:00',
  ])('is missing when the tag is %j', (DateTimeOriginal) => {
    expect(exifMoment({ DateTimeOriginal }, NEW_YORK, NOW)).toBeNull();
  });

  it('is missing when it is more than five minutes ahead', () => {
    expect(exifMoment({ DateTimeOriginal: '2026:03:10 12:36:00' }, NEW_YORK, NOW)).toBeNull();
  });
});

describe('a photo’s position', () => {
  const southWest = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };

  it.each([
    ['iOS', { GPSLatitude: 34.6, GPSLongitude: 58.4, ...southWest }],
    ['Android', { GPSLatitude: -34.6, GPSLongitude: -58.4, ...southWest }],
    ['Android’s document picker', { GPSLatitude: -34.6, GPSLongitude: -58.4 }],
  ])('is Buenos Aires as %s gives it', (_phone, exif) => {
    expect(exifPosition(exif)).toEqual({ lat: -34.6, lng: -58.4 });
  });

  it('can lie on the Greenwich meridian', () => {
    expect(exifPosition({ GPSLatitude: 51.48, GPSLongitude: 0 })).toEqual({ lat: 51.48, lng: 0 });
  });

  it.each([
    [0, 0],
    [91, 10],
    [10, 181],
    [37.5, undefined],
    [null, null],
    [NaN, NaN],
  ])('is missing at %s, %s', (GPSLatitude, GPSLongitude) => {
    expect(exifPosition({ GPSLatitude, GPSLongitude })).toBeNull();
  });
});
