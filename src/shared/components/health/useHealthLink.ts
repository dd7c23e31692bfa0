import { useStore } from 'zustand';
import { copyAllHealth, copyNewHealth } from '@/diary/health/copyHealth';
import { changeSettings, readSettings } from '@/diary/settings';
import { useDiaryWrite } from '../../hooks/useDiaryWrite';
import { useDiary } from '../../providers/DiaryContext';
import { useServices } from '../../providers/ServicesContext';
import { useSettings } from '../../store/ambient';
import { storePerDiary } from '../../store/storePerDiary';

/** How the last look at the store went. "empty" is also what refused access looks like. */
export type HealthStatus = 'unread' | 'asking' | 'shared' | 'empty' | 'noStore' | 'failed';

interface HealthLink {
  status: HealthStatus;
  isOn: boolean;
  /** Days that were copied earlier are hidden once access is taken away. */
  showsRows: boolean;
  switchOn: () => Promise<void>;
  switchOff: () => void;
  refresh: () => Promise<void>;
}

const statusOf = storePerDiary<HealthStatus>('unread');

/** The diary's link to the phone's health store. */
export function useHealthLink(): HealthLink {
  const diary = useDiary();
  const { health } = useServices();
  const { healthAccess } = useSettings();
  const write = useDiaryWrite();
  const store = statusOf(diary);
  const status = useStore(store);

  async function report(work: Promise<HealthStatus>): Promise<void> {
    store.setState(await work.catch((): HealthStatus => 'failed'));
  }

  async function copy(how: typeof copyAllHealth): Promise<HealthStatus> {
    return (await how(diary, health)) ? 'shared' : 'empty';
  }

  async function askAndCopy(): Promise<HealthStatus> {
    store.setState('asking');
    const erased = diary.untilErased();
    if (!(await health.askForAccess())) return 'noStore';
    const isOn = !erased.aborted && write(() => changeSettings(diary, { healthAccess: true }));
    return isOn ? copy(copyAllHealth) : 'unread';
  }

  function switchOff(): void {
    if (write(() => changeSettings(diary, { healthAccess: false }))) store.setState('unread');
  }

  async function refresh(): Promise<void> {
    // Closing the phone's question counts as a return to the app.
    const isAsking = store.getState() === 'asking';
    if (readSettings(diary).healthAccess && !isAsking) await report(copy(copyNewHealth));
  }

  return {
    status,
    isOn: healthAccess || status === 'asking',
    showsRows: healthAccess && status !== 'empty',
    switchOn: () => report(askAndCopy()),
    switchOff,
    refresh,
  };
}
