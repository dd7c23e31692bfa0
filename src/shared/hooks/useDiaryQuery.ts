import { useIsFocused } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import type { Diary } from '@/diary/Diary';
import { useDiary } from '../providers/DiaryContext';

const subscribeToNothing = () => (): void => {};

/**
 * Runs `query(diary, ...args)`, and again when the diary or the arguments change. A hidden screen
 * keeps its last result until it is shown. `query` is a module's function, never a closure, and the
 * arguments are compared as JSON.
 */
export function useDiaryQuery<Args extends unknown[], Result>(
  query: (diary: Diary, ...args: Args) => Result,
  ...args: Args
): Result {
  const diary = useDiary();
  const isShown = useIsFocused();
  const revision = useSyncExternalStore(
    isShown ? diary.subscribe : subscribeToNothing,
    diary.revision,
  );
  const key = JSON.stringify([revision, args]);
  const [latest, setLatest] = useState(() => ({ key, result: query(diary, ...args) }));

  if (!isShown || latest.key === key) return latest.result;
  const result = query(diary, ...args);
  setLatest({ key, result });
  return result;
}
