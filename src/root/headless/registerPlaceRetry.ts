import { lookUpQueuedPlaces } from '@/diary/places/lookUpPlaces';
import { hasLookupsToRetry } from '@/diary/places/placeQueue';
import type { Launch } from '../launch';

export function registerPlaceRetry({ diary, services }: Launch): void {
  services.placeRetry.define(async () => {
    await lookUpQueuedPlaces(diary(), services);
    await services.placeRetry.setScheduled(hasLookupsToRetry(diary()));
  });
}
