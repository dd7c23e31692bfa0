import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import { MINUTE } from '@/domain/time';
import { i18nFor } from '@/i18n/i18nFor';
import { AmbientContext, readAmbient } from '../store/ambient';
import { useDiary } from './DiaryContext';
import { useServices } from './ServicesContext';

/** Reads the settings and the clock again each minute, on each write and on return to the app. */
export function AmbientProvider({ children }: PropsWithChildren): ReactElement {
  const diary = useDiary();
  const { region } = useServices();
  const [store] = useState(() => createStore(() => readAmbient(diary, region())));
  const language = useStore(store, (ambient) => ambient.language);

  useEffect(() => {
    let nextMinute: ReturnType<typeof setTimeout> | undefined;
    const refresh = (): void => {
      store.setState(readAmbient(diary, region()));
      clearTimeout(nextMinute);
      nextMinute = setTimeout(refresh, MINUTE - (diary.clock.now() % MINUTE));
    };
    refresh();
    const stopWatchingDiary = diary.subscribe(refresh);
    const appState = AppState.addEventListener('change', refresh);

    return () => {
      clearTimeout(nextMinute);
      stopWatchingDiary();
      appState.remove();
    };
  }, [diary, region, store]);

  return (
    <AmbientContext value={store}>
      <I18nextProvider i18n={i18nFor(language)}>{children}</I18nextProvider>
    </AmbientContext>
  );
}
