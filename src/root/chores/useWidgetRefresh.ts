import { useEffect } from 'react';
import { AppState } from 'react-native';
import { readWidgetFace } from '@/features/outside/readWidgetFace';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';

/** Finding the top drink waits this long after a save, so that no tap waits for it. */
const QUIET_MS = 2000;

export function useWidgetRefresh(): void {
  const diary = useDiary();
  const { widgets, region } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refresh = (): void => {
      clearTimeout(timer);
      try {
        widgets.show(readWidgetFace(diary, region().language));
      } catch {
        // On a full disk the widgets keep their last face, and the next change tries again.
      }
    };
    const refreshSoon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(refresh, QUIET_MS);
    };

    refreshSoon();
    const stopWatchingDiary = diary.subscribe(refreshSoon);
    // Timers stand still once the app is left, which is just when the widgets come into view.
    const appState = AppState.addEventListener('change', (state) =>
      state === 'active' ? refreshSoon() : refresh(),
    );

    return () => {
      clearTimeout(timer);
      stopWatchingDiary();
      appState.remove();
    };
  }, [diary, region, widgets]);
}
