import type { Day } from '@/domain/time';
import type { Diary } from './Diary';

/** Reads the entries of the latest few days before `before`, newest first. */
export type PageQuery<Entry, Args extends unknown[]> = (
  diary: Diary,
  before: Day | undefined,
  ...args: Args
) => Entry[];

/** Gives the entries of the first so many pages, and reads each page only once. */
export function openPages<Entry extends { day: Day }, Args extends unknown[]>(
  diary: Diary,
  readPage: PageQuery<Entry, Args>,
  args: Args,
): (pageCount: number) => Entry[] {
  const pages = [readPage(diary, undefined, ...args)];
  return (pageCount) => {
    while (pages.length < pageCount) {
      const oldest = pages[pages.length - 1].at(-1);
      if (!oldest) break;
      pages.push(readPage(diary, oldest.day, ...args));
    }
    return pages.slice(0, pageCount).flat();
  };
}
