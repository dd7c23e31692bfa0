import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useDiary } from '@/shared/providers/DiaryContext';
import { MealEditor } from '../components/MealEditor';
import { prefilledDraft, type Prefill } from '../prefilledDraft';

export default function NewMealScreen(): ReactElement {
  const diary = useDiary();
  const prefill = useLocalSearchParams<Prefill>();
  const [{ id, start }] = useState(() => ({
    id: diary.newId(),
    start: prefilledDraft(diary, prefill),
  }));

  return <MealEditor id={id} saved={undefined} start={start} />;
}
