import { FIRST_SETTINGS, type Settings } from '@/domain/settings';
import type { Diary } from './Diary';
import { settings } from './schema';

const ONLY_ROW = 1;

export function readSettings(diary: Diary): Settings {
  const row = diary.db.select().from(settings).all().at(0);
  if (!row) return FIRST_SETTINGS;
  const { id, ...stored } = row;
  return stored;
}

export function changeSettings(diary: Diary, changes: Partial<Settings>): void {
  diary.write(() => {
    diary.db
      .insert(settings)
      .values({ id: ONLY_ROW, ...FIRST_SETTINGS, ...changes })
      .onConflictDoUpdate({ target: settings.id, set: changes })
      .run();
  });
}
