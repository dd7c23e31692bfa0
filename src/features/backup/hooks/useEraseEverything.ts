import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { eraseEverything } from '@/diary/eraseEverything';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { useOverlays } from '@/shared/store/overlays';

/** Deletes everything, puts the app back as it was at its first launch, and tells what was left. */
export function useEraseEverything(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const diary = useDiary();
  const services = useServices();
  const { notify, dismissNotice, closeMovement } = useOverlays((overlays) => overlays);

  return async () => {
    const erasing = eraseEverything(diary, services);
    closeMovement();
    dismissNotice();
    navigation.dispatch(StackActions.popToTop());
    // New tabs take the place of the old ones, so that none keeps a search or a picked day.
    navigation.dispatch(StackActions.replace('(tabs)'));

    const parts = (await erasing).map((part) => t(`backup.erase.parts.${part}`));
    if (parts.length > 0) notify(t('backup.erase.failed', { parts: parts.join(', ') }));
    else services.feedback.announce(t('backup.erase.done'));
  };
}
