/** A scheduler that runs its task only when a test wakes it. */
export function fakePlaceRetry() {
  let task: (() => Promise<void>) | undefined;
  let isScheduled = false;

  return {
    define: (work: () => Promise<void>) => void (task = work),
    setScheduled: async (isWanted: boolean) => void (isScheduled = isWanted),
    isScheduled: () => isScheduled,
    wake: async () => (isScheduled ? task?.() : undefined),
  };
}
