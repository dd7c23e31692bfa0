import { useStore } from 'zustand';
import { copyAllHealth } from '@/diary/health/copyHealth';
import { changeSettings, readSettings } from '@/diary/settings';
import { HEALTH_METRICS, type HealthMetric } from '@/domain/health';
import { useDiaryWrite } from '../../hooks/useDiaryWrite';
import { useDiary } from '../../providers/DiaryContext';
import { useServices } from '../../providers/ServicesContext';
import { useSettings } from '../../store/ambient';
import { storePerDiary } from '../../store/storePerDiary';

/** How the last look at the store went. "empty" is also what refused access looks like. */
export type HealthStatus = 'unread' | 'asking' | 'shared' | 'empty' | 'noStore' | 'failed';

interface LastLook {
  status: HealthStatus;
  /** Days that were copied earlier are hidden once access to their metric is taken away. */
  hidden: readonly HealthMetric[];
}

interface HealthLink extends LastLook {
  isOn: boolean;
  switchOn: () => Promise<void>;
  switchOff: () => void;
  refresh: (how: typeof copyAllHealth) => Promise<void>;
}

const lastLookOf = storePerDiary<LastLook>({ status: 'unread', hidden: [] });

/** The diary's link to the phone's health store. */
export function useHealthLink(): HealthLink {
  const diary = useDiary();
  const { health } = useServices();
  const { healthAccess } = useSettings();
  const write = useDiaryWrite();
  const lastLook = lastLookOf(diary);
  const { status, hidden } = useStore(lastLook);
  const report = (news: HealthStatus): void => lastLook.setState({ status: news });

  async function copy(how: typeof copyAllHealth): Promise<void> {
    const shared = await how(diary, health);
    lastLook.setState({
      status: shared.length > 0 ? 'shared' : 'empty',
      hidden: HEALTH_METRICS.filter((metric) => !shared.includes(metric)),
    });
  }

  async function askAndCopy(): Promise<void> {
    report('asking');
    const erased = diary.untilErased();
    if (!(await health.askForAccess())) return report('noStore');
    const isOn = !erased.aborted && write(() => changeSettings(diary, { healthAccess: true }));
    return isOn ? copy(copyAllHealth) : report('unread');
  }

  function switchOff(): void {
    if (write(() => changeSettings(diary, { healthAccess: false }))) report('unread');
  }

  async function refresh(how: typeof copyAllHealth): Promise<void> {
    // Closing the phone's question counts as a return to the app.
    const isAsking = lastLook.getState().status === 'asking';
    if (isAsking || !readSettings(diary).healthAccess) return;
    await copy(how).catch(() => report('failed'));
  }

  return {
    status,
    hidden: healthAccess ? hidden : HEALTH_METRICS,
    isOn: healthAccess || status === 'asking',
    switchOn: () => askAndCopy().catch(() => report('failed')),
    switchOff,
    refresh,
  };
}
