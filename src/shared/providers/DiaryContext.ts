import { createContext } from 'react';
import type { Diary } from '@/diary/Diary';
import { useProvided } from './useProvided';

export const DiaryContext = createContext<Diary | undefined>(undefined);

/** For writes. To show what the diary holds, use `useDiaryQuery`. */
export function useDiary(): Diary {
  return useProvided(DiaryContext);
}
