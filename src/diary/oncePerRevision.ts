import type { Diary } from './Diary';

/** For a costly query that several screens share. Inside a write it gives the state before it. */
export function oncePerRevision<T>(
  query: (diary: Diary, earlier: T | undefined) => T,
): (diary: Diary) => T {
  const latest = new WeakMap<Diary, { revision: number; result: T }>();
  return (diary) => {
    const kept = latest.get(diary);
    if (kept?.revision === diary.revision()) return kept.result;

    const result = query(diary, kept?.result);
    latest.set(diary, { revision: diary.revision(), result });
    return result;
  };
}
