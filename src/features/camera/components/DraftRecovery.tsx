import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { readDrafts } from '@/diary/drafts';
import type { PhotoProblem } from '@/diary/photos/addPhoto';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { useOverlays } from '@/shared/store/overlays';
import { recoverQuickPhoto } from '../quickPhoto';
import { recoverForm } from '../recoverForm';

/** At launch, carries on with whatever the phone closed behind the camera. */
export function DraftRecovery(): null {
  const { t } = useTranslation();
  const diary = useDiary();
  const services = useServices();
  const router = useRouter();
  const notify = useOverlays((overlays) => overlays.notify);
  const openMovement = useOverlays((overlays) => overlays.openMovement);
  const isCameraOpen = usePathname() === '/camera';
  const hasRun = useRef(false);

  function tell(problem: PhotoProblem | undefined): void {
    if (problem) notify(t(`photos.problem.${problem}`));
  }

  const recover = useEffectEvent(async () => {
    for (const left of readDrafts(diary)) {
      if (left.kind === 'shortcut') {
        tell((await recoverQuickPhoto(diary, services)).problem);
        continue;
      }
      const { draft, problem } = await recoverForm(diary, services, left);
      tell(problem);
      if (draft.kind === 'movement') openMovement({ id: draft.id, start: draft.form });
      else router.push({ pathname: '/meal/[id]', params: { id: draft.id } });
    }
  });

  useEffect(() => {
    if (hasRun.current || isCameraOpen) return;
    hasRun.current = true;
    void recover();
  }, [isCameraOpen]);

  return null;
}
