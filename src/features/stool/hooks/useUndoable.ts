import { useEffect, useState } from 'react';
import { readUndoable } from '@/diary/movements/readMovements';
import type { Movement } from '@/domain/movement';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useServices } from '@/shared/providers/ServicesContext';
import { useNow } from '@/shared/store/ambient';

/** Comes from the diary, so it outlasts a restart and covers a widget's tap too. */
export function useUndoable(): Movement | undefined {
  const { clock } = useServices();
  const now = useNow();
  const [lastExpiry, setLastExpiry] = useState(0);
  const movement = useDiaryQuery(readUndoable, Math.max(now, lastExpiry));
  const undoUntil = movement?.undoUntil;

  // `now` moves once a minute, and Undo ends on the second.
  useEffect(() => {
    if (undoUntil === undefined) return;
    const expiry = setTimeout(() => setLastExpiry(undoUntil), undoUntil - clock.now());
    return () => clearTimeout(expiry);
  }, [clock, undoUntil, now]);

  return movement;
}
