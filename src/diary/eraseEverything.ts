import type { Services } from '@/services/Services';
import type { Diary } from './Diary';

const STORES = ['inbox', 'widgets', 'printer', 'files', 'photos'] as const;

type Store = (typeof STORES)[number];
export type Leftover = 'diary' | Store;

/** Gives the parts that could not be deleted. One that fails does not stop the rest. */
export async function eraseEverything(
  diary: Diary,
  services: Pick<Services, Store>,
): Promise<Leftover[]> {
  const parts: Leftover[] = ['diary', ...STORES];
  // All start in one turn, so that a waiting widget tap cannot slip into the emptied diary.
  const outcomes = await Promise.allSettled(
    parts.map(async (part) => (part === 'diary' ? diary.erase() : services[part].clear())),
  );
  return parts.filter((_, index) => outcomes[index].status === 'rejected');
}
