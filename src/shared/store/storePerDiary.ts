import { createStore, type StoreApi } from 'zustand';
import type { Diary } from '@/diary/Diary';

/** For the state of work that outlasts the screen that began it. It lasts until the app closes. */
export function storePerDiary<State>(first: State): (diary: Diary) => StoreApi<State> {
  const stores = new WeakMap<Diary, StoreApi<State>>();
  return (diary) => {
    const store = stores.get(diary) ?? createStore(() => first);
    stores.set(diary, store);
    return store;
  };
}
