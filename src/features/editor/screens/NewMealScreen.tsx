import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isDay } from '@/domain/time';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useOverlays } from '@/shared/store/overlays';
import { MealEditor } from '../components/MealEditor';
import { prefilledDraft, type Prefill } from '../prefilledDraft';

export default function NewMealScreen(): ReactElement {
  const { t } = useTranslation();
  const diary = useDiary();
  const notify = useOverlays((overlays) => overlays.notify);
  const prefill = useLocalSearchParams<Prefill>();
  const [{ id, start }] = useState(() => ({
    id: diary.newId(),
    start: prefilledDraft(diary, prefill),
  }));

  const hasBadDay = prefill.day !== undefined && !isDay(prefill.day);
  useEffect(() => {
    if (hasBadDay) notify(t('editor.badDay'));
  }, [hasBadDay, notify, t]);

  return <MealEditor id={id} saved={undefined} start={start} />;
}
