import type { Diary } from '@/diary/Diary';
import { dropDraft, readDrafts } from '@/diary/drafts';
import { saveMeal } from '@/diary/meals/writeMeals';
import { pickPhoto, recoverPhoto, type PickOutcome } from '@/diary/photos/addPhoto';
import { removeUnsavedFiles } from '@/diary/photos/photoFiles';
import { tidyUp } from '@/diary/photos/tidyUp';
import { withPhoto } from '@/domain/draft/draftPhotos';
import { BLANK_DRAFT, settleDraft } from '@/domain/draft/mealDraft';
import type { Services } from '@/services/Services';

/** Opens the camera, and saves the picture that the user takes as a meal to describe. */
export async function takeQuickPhoto(diary: Diary, services: Services): Promise<PickOutcome> {
  // Android starts an app that it closed behind the camera from the same link again.
  const recovered = await recoverQuickPhoto(diary, services);
  if (recovered.added) return recovered;

  const id = diary.newId();
  const outcome = await pickPhoto(diary, services, { id, kind: 'shortcut' }, 'camera');
  return saveToDescribe(diary, services, id, outcome);
}

export async function recoverQuickPhoto(diary: Diary, services: Services): Promise<PickOutcome> {
  const draft = readDrafts(diary).find(({ kind }) => kind === 'shortcut');
  if (!draft) return {};
  return saveToDescribe(diary, services, draft.id, await recoverPhoto(diary, services, draft));
}

function saveToDescribe(
  diary: Diary,
  { photos }: Services,
  id: string,
  outcome: PickOutcome,
): PickOutcome {
  const { added } = outcome;
  tidyUp(() => dropDraft(diary, id));
  if (!added) return outcome;
  try {
    saveMeal(diary, id, settleDraft(withPhoto(BLANK_DRAFT, added), diary.now()));
    return outcome;
  } catch {
    tidyUp(() => removeUnsavedFiles(diary, photos, [added.photo]));
    return { problem: 'unsaved' };
  }
}
