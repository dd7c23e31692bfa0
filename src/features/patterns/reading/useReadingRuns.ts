import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { readFindings, type SixMonths } from '@/diary/readings/entriesToRead';
import { keepReading } from '@/diary/readings/keptReadings';
import { readSettings } from '@/diary/settings';
import type { NewReading } from '@/domain/reading';
import { withNamesBack } from '@/domain/remote/withheldNames';
import { last30Reading, sixMonthReading } from '@/i18n/reading/wordedReadings';
import { useDiaryWrite } from '@/shared/hooks/useDiaryWrite';
import { useTimeWords } from '@/shared/hooks/useTimeWords';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';
import { useLanguage } from '@/shared/store/ambient';
import { storePerDiary } from '@/shared/store/storePerDiary';

export type CloudStatus = 'idle' | 'running' | 'failed';

interface ReadingRuns {
  cloudStatus: CloudStatus;
  runOnPhone: () => void;
  /** Sends exactly this payload, which is the one that the user agreed to. */
  runInCloud: (agreed: SixMonths) => Promise<void>;
  /** Stops a running reading, or forgets that one failed. */
  cancel: () => void;
}

const cloudRunOf = storePerDiary<{ status: CloudStatus; request?: AbortController }>({
  status: 'idle',
});

export function useReadingRuns(): ReadingRuns {
  const { t } = useTranslation();
  const { remote, feedback } = useServices();
  const diary = useDiary();
  const write = useDiaryWrite();
  const words = useTimeWords();
  const language = useLanguage();
  const cloudRun = cloudRunOf(diary);
  const cloudStatus = useStore(cloudRun, (run) => run.status);

  function keep(reading: NewReading): void {
    if (!write(() => keepReading(diary, reading))) return;
    feedback.tick();
    feedback.announce(t('reading.ready'));
  }

  async function runInCloud({ payload, withheld }: SixMonths): Promise<void> {
    const isRunning = cloudRun.getState().status === 'running';
    if (isRunning || !remote || !readSettings(diary).sixMonthReading) return;

    const request = new AbortController();
    const signal = AbortSignal.any([request.signal, diary.untilErased()]);
    cloudRun.setState({ status: 'running', request });
    const reply = await remote.reading.run(payload, { language, signal }).catch(() => undefined);
    // After a cancel the status may already be that of a newer run.
    if (signal.aborted) return;

    cloudRun.setState({ status: reply ? 'idle' : 'failed' });
    if (reply)
      keep(sixMonthReading(t, words, payload.summary, withNamesBack(reply.text, withheld)));
  }

  function cancel(): void {
    cloudRun.getState().request?.abort();
    cloudRun.setState({ status: 'idle' });
  }

  return {
    cloudStatus,
    runOnPhone: () => keep(last30Reading(t, words, readFindings(diary))),
    runInCloud,
    cancel,
  };
}
