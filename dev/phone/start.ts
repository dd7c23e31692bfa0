import type { ComponentType } from 'react';
import { phoneDatabase } from '@/adapters/phoneDatabase';
import { phoneServices } from '@/adapters/phoneServices';
import { phonePhotoStore } from '@/adapters/photos/phonePhotoStore';
import { formatVersionOf } from '@/diary/migrate';
import { appFor } from '@/root/App';
import { registerHeadlessWork } from '@/root/headless/headlessWork';
import { launchWith } from '@/root/launch';
import { DEV_DIARIES } from '../sample/devDiaries';
import { standInRemote } from '../standIns/standInRemote';

/** The phone's real parts, with a diary of its own and stand-ins for the server. */
export async function start(): Promise<ComponentType> {
  const launch = launchWith({
    ...phoneServices(),
    database: phoneDatabase('dev-diary.db'),
    photos: phonePhotoStore('dev-photos'),
    remote: standInRemote(),
  });
  const isFirstLaunch = formatVersionOf(launch.services.database()) === 0;

  registerHeadlessWork(launch);
  if (isFirstLaunch) await DEV_DIARIES.sample(launch);
  return appFor(launch);
}
