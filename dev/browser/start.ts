import { loadAsync } from 'expo-font';
import type { ComponentType } from 'react';
import { appFor } from '@/root/App';
import { launchWith } from '@/root/launch';
import { typeface } from '@/shared/theme/tokens';
import regular from '../../assets/fonts/Pretendard-Regular.otf';
import strong from '../../assets/fonts/Pretendard-SemiBold.otf';
import { DEV_DIARIES, isDevDiary, type DevDiary } from '../sample/devDiaries';
import { sqlJsDatabase } from '../standIns/sqlJsDatabase';
import { browserServices } from './browserServices';
import { keepDiary, keptDiary } from './keptDiary';
import { mendTextInput } from './mendTextInput';
import './preview.css';

export async function start(): Promise<ComponentType> {
  mendTextInput();
  // A phone has these built in.
  await loadAsync({ [typeface.regular]: regular, [typeface.strong]: strong });

  const asked = takeAskedDiary();
  const kept = asked ? undefined : await keptDiary();
  const database = await sqlJsDatabase(kept);
  const launch = launchWith(await browserServices(database));
  if (!kept) await DEV_DIARIES[asked ?? 'sample'](launch);

  const keep = (): Promise<void> => keepDiary(database.fileBytes());
  launch.diary().subscribe(keep);
  await keep();
  return appFor(launch);
}

/** Takes `?diary=` out of the address, so that a reload does not reset the diary again. */
function takeAskedDiary(): DevDiary | undefined {
  const address = new URL(location.href);
  const name = address.searchParams.get('diary') ?? '';
  address.searchParams.delete('diary');
  history.replaceState(null, '', address);
  return isDevDiary(name) ? name : undefined;
}
