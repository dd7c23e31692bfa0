import type { PlaceRetry } from '@/services/PlaceRetry';

/** A closed tab runs nothing, so in the preview a reload is the only retry. */
export function browserPlaceRetry(): PlaceRetry {
  return { define: () => {}, setScheduled: async () => {} };
}
