import { useEffect, useEffectEvent } from 'react';
import { copyAllHealth, copyNewHealth, periodToCopy } from '@/diary/health/copyHealth';
import { useHealthLink } from '@/shared/components/health/useHealthLink';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { useDiary } from '@/shared/providers/DiaryContext';

/** Copies the new days at each return, and all of them when a restore makes the diary older. */
export function useHealthSync(): void {
  const diary = useDiary();
  const { isOn, refresh } = useHealthLink();
  const copyAll = useEffectEvent(() => refresh(copyAllHealth));

  useOnForeground(() => refresh(copyNewHealth));

  useEffect(() => {
    if (!isOn) return;
    let { first } = periodToCopy(diary);
    return diary.subscribe(() => {
      const before = first;
      first = periodToCopy(diary).first;
      if (first < before) void copyAll();
    });
  }, [diary, isOn]);
}
