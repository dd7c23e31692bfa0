import { aPhoneInUse, zipOf } from '@test/backup/steps';
import { eraseEverything } from './eraseEverything';

async function aFullPhone() {
  const phone = await aPhoneInUse();
  const aStore = () => ({ clear: jest.fn() });
  const services = { ...phone.services, inbox: aStore(), widgets: aStore(), printer: aStore() };
  return { ...phone, services };
}

const fail = () => {
  throw new Error('disk I/O error');
};

it.each(['toast with butter', '김치찌개', 'after a run'])(
  'leaves no trace of “%s” in the database file',
  async (text) => {
    const { diary, database, services } = await aFullPhone();
    expect(Buffer.from(database.fileBytes()).includes(text)).toBe(true);
    await eraseEverything(diary, services);

    expect(Buffer.from(database.fileBytes()).includes(text)).toBe(false);
  },
);

it('removes a backup that still waits in the cache', async () => {
  const phone = await aFullPhone();
  await zipOf(phone);
  await eraseEverything(phone.diary, phone.services);

  expect(phone.services.files.cachedCount()).toBe(0);
});

it.each(['inbox', 'widgets', 'printer'] as const)('clears the %s', async (store) => {
  const { diary, services } = await aFullPhone();
  await eraseEverything(diary, services);

  expect(services[store].clear).toHaveBeenCalledTimes(1);
});

it('names each part that failed', async () => {
  const { diary, services } = await aFullPhone();
  services.inbox.clear.mockImplementation(fail);
  jest.spyOn(services.photos, 'clear').mockImplementation(async () => fail());

  expect(await eraseEverything(diary, services)).toEqual(['inbox', 'photos']);
});

it('still deletes the photos when the database fails', async () => {
  const { diary, database, services } = await aFullPhone();
  jest.spyOn(database, 'exec').mockImplementation(fail);
  await eraseEverything(diary, services);

  expect(services.photos.list()).toEqual([]);
});
