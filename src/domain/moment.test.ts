import { momentAt, zoneNamed } from '@test/fakes/fakeClock';
import { movedOnWall, wallTimeOf } from './moment';

const NEW_YORK = zoneNamed('America/New_York');
const SEOUL = zoneNamed('Asia/Seoul');

it('gives a back-dated entry the offset of its own date', () => {
  const summerTime = momentAt('2026-03-10 08:00', NEW_YORK);

  expect(movedOnWall(NEW_YORK, summerTime, '2026-03-07T08:00')).toEqual({
    at: Date.parse('2026-03-07T13:00Z'),
    utcOffset: -300,
  });
});

it('keeps a Seoul entry in Seoul when its time is corrected in New York', () => {
  const breakfast = momentAt('2026-03-10 08:00', SEOUL);

  expect(movedOnWall(NEW_YORK, breakfast, '2026-03-10T08:30')).toEqual(
    momentAt('2026-03-10 08:30', SEOUL),
  );
});

it.each(['2026-03-08T01:59', '2026-03-08T02:30', '2026-03-08T03:00', '2026-11-01T01:30'])(
  'shows %s as it was picked, though the clocks change that night',
  (wall) => {
    expect(wallTimeOf(momentAt(wall, NEW_YORK))).toBe(wall);
  },
);
