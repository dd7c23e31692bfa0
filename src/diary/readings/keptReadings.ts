import { desc, eq, sql } from 'drizzle-orm';
import type { NewReading, Reading } from '@/domain/reading';
import type { Diary } from '../Diary';
import { readings } from '../schema';

/** Newest first. */
export function readKeptReadings({ db }: Diary): Reading[] {
  return db
    .select()
    .from(readings)
    .orderBy(desc(readings.createdAt), desc(sql`rowid`))
    .all();
}

/** It replaces one that says the very same, so a second tap on Run leaves one reading. */
export function keepReading(diary: Diary, reading: NewReading): void {
  diary.write(() => {
    diary.db.delete(readings).where(eq(readings.text, reading.text)).run();
    diary.db
      .insert(readings)
      .values({ ...reading, id: diary.newId(), createdAt: diary.clock.now() })
      .run();
  });
}

export function removeReading(diary: Diary, id: string): void {
  diary.write(() => diary.db.delete(readings).where(eq(readings.id, id)).run());
}
