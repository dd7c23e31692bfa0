import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { takeIn } from '@/diary/inbox/takeIn';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { useOverlays } from '@/shared/store/overlays';

export function useInbox(): void {
  const { t } = useTranslation();
  const diary = useDiary();
  const { inbox } = useServices();
  const notify = useOverlays((overlays) => overlays.notify);
  const navigation = useNavigationContainerRef();

  // On a cold start the router can be later than this, and would drop the request.
  function openCamera(): void {
    if (navigation.isReady()) return router.navigate('/camera');
    const stopWaiting = navigation.addListener('ready', () => {
      stopWaiting();
      router.navigate('/camera');
    });
  }

  function emptyInbox(): void {
    try {
      const { badFiles, hasUnsaved, isCameraWanted } = takeIn(diary, inbox);
      if (isCameraWanted) openCamera();
      if (hasUnsaved) {
        notify(t('outside.inbox.unsaved'));
      } else if (badFiles.length > 0) {
        badFiles.forEach(inbox.setAside);
        notify(t('outside.inbox.bad', { count: badFiles.length }));
      }
    } catch {
      notify(t('outside.inbox.unsaved'));
    }
  }

  useOnForeground(emptyInbox);

  // Siri and the Action button also leave files while the app is open, or just after it opens.
  const handleFiles = useEffectEvent(emptyInbox);
  useEffect(() => inbox.watch(() => handleFiles()), [inbox]);
}
