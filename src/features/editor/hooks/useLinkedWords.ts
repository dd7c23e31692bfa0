import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { withText } from '@/domain/draft/draftFoods';
import type { Prefill } from '../prefilledDraft';
import type { MealForm } from './useMealForm';

/**
 * Writes a link's words into the form as if they were typed, so that leaving them behind asks first.
 * A second link opens no second editor: its words go under those already there.
 */
export function useLinkedWords({ edit, knownFoods }: MealForm): void {
  const words = String(useLocalSearchParams<Prefill>().text ?? '');

  const write = useEffectEvent((more: string) =>
    edit((draft) => withText(draft, `${draft.text.trim()}\n${more}`.trim(), knownFoods)),
  );
  useEffect(() => {
    if (words !== '') write(words);
  }, [words]);
}
