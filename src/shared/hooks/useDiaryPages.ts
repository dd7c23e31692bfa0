import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { openPages, type PageQuery } from '@/diary/pages';
import type { Day } from '@/domain/time';
import { useDiaryQuery } from './useDiaryQuery';

interface Pages<Entry> {
  entries: Entry[];
  readMore: () => void;
}

/** `useDiaryQuery` for a list of any length, which reads a page more each time its end is near. */
export function useDiaryPages<Entry extends { day: Day }, Args extends unknown[]>(
  readPage: PageQuery<Entry, Args>,
  ...args: Args
): Pages<Entry> {
  const isShown = useIsFocused();
  const [pageCount, setPageCount] = useState(1);
  const firstPages = useDiaryQuery(openPages<Entry, Args>, readPage, args);
  const entries = firstPages(pageCount);

  const readMore = (): void => {
    // A covered list can measure as empty, and so as always at its end.
    if (!isShown) return;
    if (firstPages(pageCount + 1).length > entries.length) setPageCount(pageCount + 1);
  };
  return { entries, readMore };
}
