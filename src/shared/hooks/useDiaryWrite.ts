import { useTranslation } from 'react-i18next';
import type { Diary } from '@/diary/Diary';
import { useDiary } from '../providers/DiaryContext';
import { useOverlays } from '../store/overlays';

/** Runs a write and says whether it was saved. When it was not, the user has been told. */
export function useDiaryWrite(): (write: (diary: Diary) => void) => boolean {
  const { t } = useTranslation();
  const diary = useDiary();
  const notify = useOverlays((overlays) => overlays.notify);
  const dismissNotice = useOverlays((overlays) => overlays.dismissNotice);

  return (write) => {
    try {
      write(diary);
      dismissNotice();
      return true;
    } catch {
      notify(t('common.saveFailed'));
      return false;
    }
  };
}
