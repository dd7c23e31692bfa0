import type { Diary } from '@/diary/Diary';
import { putDraftAside, type Draft } from '@/diary/drafts';
import { recoverPhoto, type PhotoProblem } from '@/diary/photos/addPhoto';
import { withPhoto } from '@/domain/draft/draftPhotos';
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
  if (!added) return { draft: left, problem };
  try {
    const draft = including(left, added);
    putDraftAside(diary, draft);
    return { draft, problem };
  } catch {
    return { draft: left, problem: 'unsaved' };
  }
}

function including(draft: FormDraft, added: NewPhoto): FormDraft {
  if (draft.kind === 'meal') return { ...draft, form: withPhoto(draft.form, added) };
  return { ...draft, form: { ...draft.form, photos: [...draft.form.photos, added.photo] } };
}
