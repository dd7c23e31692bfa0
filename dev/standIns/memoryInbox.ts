import type { Inbox } from '@/services/Inbox';

export interface MemoryInbox extends Inbox {
  setAsideNames: Set<string>;
}

export function memoryInbox(): MemoryInbox {
  const files = new Map<string, string>();
  const setAsideNames = new Set<string>();
  const listeners = new Set<() => void>();

  return {
    setAsideNames,
    list: () => [...files.keys()],
    read: (name) => files.get(name) ?? '',
    add: (id, content) => {
      files.set(id, content);
      // A phone reports a new file a moment later, too.
      for (const listener of listeners) setTimeout(listener, 100);
    },
    remove: (name) => void files.delete(name),
    setAside: (name) => {
      files.delete(name);
      setAsideNames.add(name);
    },
    watch: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    clear: () => {
      files.clear();
      setAsideNames.clear();
    },
  };
}
