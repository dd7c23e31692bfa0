import { strFromU8, strToU8 } from 'fflate';
import { readDiaryCopy } from '@/diary/backup/readDiaryCopy';
import { restoreDiary } from '@/diary/backup/restoreDiary';
import { shareAsJson, shareAsZip } from '@/diary/backup/shareDiary';
import type { Watcher } from '@/diary/slowWork';
import { openBackup } from '@/domain/backup/openBackup';
import { aDiary, addMeal, addMovement } from '../aDiary';
import { aStoredPhoto } from '../aStoredPhoto';
import { fakeFileExchange, sourceOf } from '../fakes/fakeFileExchange';
import { fakePhotoStore } from '../fakes/fakePhotoStore';

const UNWATCHED: Watcher = { signal: new AbortController().signal, onProgress: () => {} };

/** As much of a phone as a backup touches, which runs in Node. */
export async function aNewPhone() {
  return { ...(await aDiary()), services: { photos: fakePhotoStore(), files: fakeFileExchange() } };
}

export type Phone = Awaited<ReturnType<typeof aNewPhone>>;

/** A user who does something once the work is half done. */
export function halfWay(act: (cancel: () => void) => void): Watcher {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (share) => share >= 0.5 && act(() => controller.abort()),
  };
}

/** Two meals and a movement, with a photo on one of each. */
export async function withEntries<AnyPhone extends Phone>(phone: AnyPhone) {
  const plate = await aStoredPhoto(phone, 'picture of a plate');
  const bowl = await aStoredPhoto(phone, 'picture of a bowl');
  addMeal(phone.diary, '2026-03-08 19:00', '김치찌개랑 밥');
  addMeal(phone.diary, '2026-03-10 08:00', 'toast with butter', { photos: [plate] });
  addMovement(phone.diary, '2026-03-10 11:00', 6, { note: 'after a run', photos: [bowl] });
  return phone;
}

export async function aPhoneInUse() {
  return withEntries(await aNewPhone());
}

export function lastShared({ services }: Phone) {
  return services.files.shared[services.files.shared.length - 1];
}

export async function zipOf(phone: Phone, watcher = UNWATCHED) {
  await shareAsZip(phone.diary, phone.services, watcher);
  return lastShared(phone).bytes;
}

export async function jsonOf(phone: Phone) {
  await shareAsJson(phone.diary, phone.services, UNWATCHED);
  return strFromU8(lastShared(phone).bytes);
}

export async function restore(phone: Phone, file: Uint8Array | string, watcher = UNWATCHED) {
  const backup = await openBackup(sourceOf(typeof file === 'string' ? strToU8(file) : file));
  return restoreDiary(phone.diary, phone.services.photos, backup, watcher);
}

export async function aPhoneRestoredFrom(file: Uint8Array | string) {
  const phone = await aNewPhone();
  await restore(phone, file);
  return phone;
}

/** All that a phone holds but its settings, with the bytes of each photo. */
export async function contentsOf({ diary, services: { photos } }: Phone) {
  const { exportedAt, settings, ...records } = readDiaryCopy(diary);
  const files: Record<string, number[]> = {};
  for (const name of photos.list()) files[name] = [...(await photos.read(name))];
  return { ...records, files };
}
