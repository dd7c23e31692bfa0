import { eq } from 'drizzle-orm';
import type { MealDraft } from '@/domain/draft/mealDraft';
import type { Moment } from '@/domain/moment';
import type { MovementInput } from '@/domain/movement';
import type { Photo, PhotoSource } from '@/domain/photo';
import type { Diary } from './Diary';
import { drafts } from './schema';

/** What a photo is being picked for, under the id of its entry. The camera shortcut has no form. */
export type PhotoPurpose =
  | { id: string; kind: 'meal'; form: MealDraft }
  | { id: string; kind: 'movement'; form: Partial<MovementInput> & { photos: Photo[] } }
  | { id: string; kind: 'shortcut'; form?: undefined };

/** Kept while the camera or the library is open, since the phone may close the app behind it. */
export type Draft = PhotoPurpose & { source: PhotoSource; opened: Moment };

export function readDrafts(diary: Diary): Draft[] {
  const rows = diary.db.select().from(drafts).all();
  return rows.map((row) => row.content as Draft);
}

export function readDraft(diary: Diary, id: string): Draft | undefined {
  return readDrafts(diary).find((draft) => draft.id === id);
}

export function putDraftAside(diary: Diary, draft: Draft): void {
  diary.write(() => {
    diary.db
      .insert(drafts)
      .values({ id: draft.id, content: draft })
      .onConflictDoUpdate({ target: drafts.id, set: { content: draft } })
      .run();
  });
}

/** Writes nothing when there is no such draft, so that no screen reads the diary again for it. */
export function dropDraft(diary: Diary, id: string): void {
  if (!readDraft(diary, id)) return;
  diary.write(() => diary.db.delete(drafts).where(eq(drafts.id, id)).run());
}
