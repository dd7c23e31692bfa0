import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `work` at launch, and each time that the user returns to the app. */
export function useOnForeground(work: () => void): void {
  const run = useEffectEvent(work);

  useEffect(() => {
    run();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') run();
    });
    return () => appState.remove();
  }, []);
}
