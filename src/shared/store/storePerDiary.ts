import { createStore, type StoreApi } from 'zustand';
import type { Diary } from '@/diary/Diary';

/** For the state of work that outlasts the screen that began it. Delete everything resets it. */
export function storePerDiary<State>(first: State): (diary: Diary) => StoreApi<State> {
  const stores = new WeakMap<Diary, StoreApi<State>>();
  return (diary) => {
    const store = stores.get(diary) ?? erasableStore(diary, first);
    stores.set(diary, store);
    return store;
  };
}

function erasableStore<State>(diary: Diary, first: State): StoreApi<State> {
  const store = createStore(() => first);
  let erased = diary.untilErased();
  diary.subscribe(() => {
    if (erased.aborted) store.setState(first, true);
    erased = diary.untilErased();
  });
  return store;
}
