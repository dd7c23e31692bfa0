import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { PlaceRetry } from '@/services/PlaceRetry';

const TASK = 'place-retry';

/** The shortest that the phones allow. Both also wait for a network. */
const INTERVAL_MINUTES = 15;

export function phonePlaceRetry(): PlaceRetry {
  return {
    define: (work) =>
      defineTask(TASK, () =>
        work().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      ),

    async setScheduled(isScheduled) {
      try {
        if (isScheduled) await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
        else await unregisterTaskAsync(TASK);
      } catch {
        // The queue is in the diary, so the next launch finds it.
      }
    },
  };
}
