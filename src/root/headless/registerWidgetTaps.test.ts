import { aDiary } from '@test/aDiary';
import { fakeInbox } from '@test/fakes/fakeInbox';
import { fakeWidgets } from '@test/fakes/fakeWidgets';
import { readMovementPage } from '@/diary/movements/readMovements';
import { changeSettings } from '@/diary/settings';
import { MINUTE } from '@/domain/time';
import { registerWidgetTaps } from './registerWidgetTaps';

const SIX = { kind: 'movement', bristol: 6 };

function fail() {
  throw new Error('disk I/O error');
}

async function aClosedApp({ openDiary } = {}) {
  const { diary, clock } = await aDiary({ now: '2026-03-10 12:30', zone: 'Asia/Seoul' });
  const services = {
    clock,
    newId: diary.newId,
    region: () => ({ language: 'en', uses24Hours: true }),
    inbox: fakeInbox(),
    widgets: fakeWidgets(),
  };
  registerWidgetTaps({ services, diary: openDiary ?? (() => diary) });
  return { diary, clock, services, ...services.widgets.answers };
}

it('saves a tap at its own time, however late the phone hands it over', async () => {
  const { log, diary, clock } = await aClosedApp();
  const at = clock.now() - 10 * MINUTE;
  log(SIX, at);

  expect(readMovementPage(diary, undefined)).toMatchObject([{ bristol: 6, at, utcOffset: 540 }]);
});

it('confirms a tap in the language that is chosen in Settings', async () => {
  const { log, diary, clock } = await aClosedApp();
  changeSettings(diary, { language: 'ko' });

  expect(log(SIX, clock.now())).toBe('기록됨 · 12:30');
});

it('says so when a tap could not be kept', async () => {
  const { log, services, clock } = await aClosedApp();
  services.inbox.add = fail;

  expect(log(SIX, clock.now())).toBe('Couldn’t save');
});

it('keeps a tap in the inbox while the diary cannot be opened', async () => {
  const { log, services, clock } = await aClosedApp({ openDiary: fail });
  log(SIX, clock.now());

  expect(services.inbox.list()).toHaveLength(1);
});

it('draws the seven buttons while the diary cannot be opened', async () => {
  const { face } = await aClosedApp({ openDiary: fail });

  expect(face().types).toHaveLength(7);
});
