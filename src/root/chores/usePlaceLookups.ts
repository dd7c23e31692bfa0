import { useEffect, useSyncExternalStore } from 'react';
import { lookUpPlace, lookUpQueuedPlaces } from '@/diary/places/lookUpPlaces';
import { hasLookupsToRetry, readPlaceQueue } from '@/diary/places/placeQueue';
import { useDiary } from '@/shared/providers/DiaryContext';
import { useServices } from '@/shared/providers/ServicesContext';

/** The meal itself is saved, so a name that could not be written is not worth a message. */
const leaveUnnamed = (): void => {};

/** Works the queue at launch, then looks up each meal once its Save is over. */
export function usePlaceLookups(): void {
  const diary = useDiary();
  const services = useServices();
  const newMealId = useSyncExternalStore(
    diary.subscribe,
    () => readPlaceQueue(diary).find(({ attempts }) => attempts === 0)?.mealId,
  );
  const needsRetry = useSyncExternalStore(diary.subscribe, () => hasLookupsToRetry(diary));

  useEffect(() => {
    lookUpQueuedPlaces(diary, services).catch(leaveUnnamed);
  }, [diary, services]);

  useEffect(() => {
    if (!newMealId) return;
    lookUpPlace(diary, services, { mealId: newMealId, attempts: 0 }).catch(leaveUnnamed);
  }, [diary, services, newMealId]);

  useEffect(() => {
    void services.placeRetry.setScheduled(needsRetry);
  }, [services, needsRetry]);
}
