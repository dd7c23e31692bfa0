import type { Diary } from '@/diary/Diary';
import { putDraftAside, type Draft } from '@/diary/drafts';
import { recoverPhoto, type PhotoProblem } from '@/diary/photos/addPhoto';
import { withPhoto } from '@/domain/draft/draftPhotos';
import { photoMomentOf } from '@/domain/draft/mealDraft';
import type { NewPhoto } from '@/domain/photo';
import type { Services } from '@/services/Services';

type FormDraft = Exclude<Draft, { kind: 'shortcut' }>;

/** Adds the picture that was being picked to the draft, from which its form then opens. */
export async function recoverForm(
  diary: Diary,
  services: Services,
  left: FormDraft,
): Promise<{ draft: FormDraft; problem: PhotoProblem | undefined }> {
  const { added, problem } = await recoverPhoto(diary, services, left);
  try {
    const draft = resumed(left, added);
    putDraftAside(diary, draft);
    return { draft, problem };
  } catch {
    return { draft: left, problem: 'unsaved' };
  }
}

function resumed(draft: FormDraft, added: NewPhoto | undefined): FormDraft {
  if (draft.kind === 'movement') {
    const photos = draft.form.photos.concat(added?.photo ?? []);
    return { ...draft, form: { ...draft.form, photos } };
  }
  const form = added ? withPhoto(draft.form, added) : draft.form;
  // The app may be opened again hours later, when "now" is no longer the time of the meal.
  const isAtNow = form.moment === null && !photoMomentOf(form);
  return { ...draft, form: isAtNow ? { ...form, moment: draft.opened } : form };
}
