import { useEffect, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { dropDraft, type PhotoPurpose } from '@/diary/drafts';
import { pickPhoto, type PhotoProblem } from '@/diary/photos/addPhoto';
import { removeUnsavedFiles } from '@/diary/photos/photoFiles';
import { tidyUp } from '@/diary/photos/tidyUp';
import type { NewPhoto, PhotoSource } from '@/domain/photo';
import { useDiary } from '../../providers/DiaryContext';
import { useServices } from '../../providers/ServicesContext';

export interface PhotoAdding {
  isBusy: boolean;
  problem: PhotoProblem | undefined;
  add: (source: PhotoSource) => Promise<void>;
}

/** Adds photos to a form. When the form closes, the files of those that it did not save go too. */
export function usePhotoAdding(
  purpose: PhotoPurpose,
  onAdded: (added: NewPhoto) => void,
): PhotoAdding {
  const { id } = purpose;
  const diary = useDiary();
  const services = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem>();
  const isOpen = useRef(true);
  const everHeld = useRef([...(purpose.form?.photos ?? [])]);
  const latestOnAdded = useRef(onAdded);

  useEffect(() => {
    latestOnAdded.current = onAdded;
  });

  useEffect(() => {
    const held = everHeld.current;
    isOpen.current = true;
    // A form that was recovered has taken over from its draft.
    tidyUp(() => dropDraft(diary, id));

    return () => {
      isOpen.current = false;
      // Android unmounts an app that it closes behind the camera, and that form is to come back.
      if (AppState.currentState === 'background') return;
      tidyUp(() => {
        dropDraft(diary, id);
        removeUnsavedFiles(diary, services.photos, held);
      });
    };
  }, [diary, services, id]);

  async function add(source: PhotoSource): Promise<void> {
    if (isBusy) return;
    Keyboard.dismiss();
    setIsBusy(true);
    setProblem(undefined);
    const outcome = await pickPhoto(diary, services, purpose, source);
    const { added } = outcome;
    if (!isOpen.current) return tidyUp(() => added && services.photos.remove(added.photo.fileName));

    tidyUp(() => dropDraft(diary, id));
    setIsBusy(false);
    setProblem(outcome.problem);
    if (!added) return;
    everHeld.current.push(added.photo);
    latestOnAdded.current(added);
  }

  return { isBusy, problem, add };
}
