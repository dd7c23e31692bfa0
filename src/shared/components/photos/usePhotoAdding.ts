import { useEffect, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { dropDraft, type PhotoPurpose } from '@/diary/drafts';
import { pickPhoto, type PhotoProblem, type PickOutcome } from '@/diary/photos/addPhoto';
import { removeUnsavedFiles } from '@/diary/photos/photoFiles';
import { tidyUp } from '@/diary/photos/tidyUp';
import type { NewPhoto, PhotoSource } from '@/domain/photo';
import { useDiary } from '../../providers/DiaryContext';
import { useServices } from '../../providers/ServicesContext';

export interface PhotoAdding {
  isBusy: boolean;
  problem: PhotoProblem | undefined;
  add: (source: PhotoSource) => Promise<void>;
  /** Gives up on the photo that is on its way. */
  stop: () => void;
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
  const awaited = useRef<Promise<PickOutcome>>(undefined);
  const everHeld = useRef([...(purpose.form?.photos ?? [])]);
  const latestOnAdded = useRef(onAdded);

  useEffect(() => {
    latestOnAdded.current = onAdded;
  });

  useEffect(() => {
    const held = everHeld.current;
    // A form that was recovered has taken over from its draft.
    tidyUp(() => dropDraft(diary, id));

    return () => {
      awaited.current = undefined;
      // Android unmounts an app that it closes behind the camera, and that form is to come back.
      if (AppState.currentState === 'background') return;
      tidyUp(() => {
        dropDraft(diary, id);
        removeUnsavedFiles(diary, services.photos, held);
      });
    };
  }, [diary, services, id]);

  function stop(): void {
    awaited.current = undefined;
    tidyUp(() => dropDraft(diary, id));
    setIsBusy(false);
  }

  async function add(source: PhotoSource): Promise<void> {
    if (awaited.current) return;
    Keyboard.dismiss();
    setIsBusy(true);
    setProblem(undefined);
    const picking = pickPhoto(diary, services, purpose, source);
    awaited.current = picking;
    const outcome = await picking;
    const { added } = outcome;
    if (awaited.current !== picking)
      return tidyUp(() => added && services.photos.remove(added.photo.fileName));

    stop();
    setProblem(outcome.problem);
    if (!added) return;
    everHeld.current.push(added.photo);
    latestOnAdded.current(added);
  }

  return { isBusy, problem, add, stop };
}
