import { and, eq, isNull } from 'drizzle-orm';
import { PLACE_NAME_LIMIT } from '@/domain/meal';
import { PLACE_ENDPOINT, type PlaceRequest } from '@/domain/remote/endpoints';
import { languageFor } from '@/domain/settings';
import { OfflineError } from '@/services/remote';
import type { Services } from '@/services/Services';
import type { Diary } from '../Diary';
import { meals } from '../schema';
import { readSettings } from '../settings';
import { queueLookup, readPlaceQueue, takeLookup, type QueuedLookup } from './placeQueue';

type LookupServices = Pick<Services, 'remote' | 'region'>;

/** A refused lookup is lost, so a long queue waits rather than meet the server's limit. */
const LOOKUPS_A_RUN = PLACE_ENDPOINT.perMinute / 2;

/** What a launch and the background task both do. One at a time, to spare the geocoder. */
export async function lookUpQueuedPlaces(diary: Diary, services: LookupServices): Promise<void> {
  const lookups = readPlaceQueue(diary).slice(0, LOOKUPS_A_RUN);
  for (const lookup of lookups) await lookUpPlace(diary, services, lookup);
}

/**
 * The lookup leaves the queue before it is sent, so that neither a second caller nor a crash can
 * send it again. Rejects only when the diary cannot be written.
 */
export async function lookUpPlace(
  diary: Diary,
  { remote, region }: LookupServices,
  { mealId, attempts }: QueuedLookup,
): Promise<void> {
  if (!takeLookup(diary, { mealId, attempts })) return;
  const settings = readSettings(diary);
  const sent = readUnnamedPosition(diary, mealId);
  if (!remote || !settings.placeLookup || !sent) return;

  const options = {
    language: languageFor(settings, region().language),
    signal: diary.untilErased(),
  };
  const isStillWanted = (): boolean => {
    const position = readUnnamedPosition(diary, mealId);
    return !options.signal.aborted && position?.lat === sent.lat && position.lng === sent.lng;
  };

  try {
    const { name } = await remote.place.lookup(sent.lat, sent.lng, options);
    if (isStillWanted()) namePlace(diary, mealId, name);
  } catch (error) {
    const isWorthARetry = error instanceof OfflineError && attempts === 0;
    if (isWorthARetry && isStillWanted()) queueLookup(diary, { mealId, attempts: 1 });
  }
}

function readUnnamedPosition({ db }: Diary, mealId: string): PlaceRequest | undefined {
  return db
    .select({ lat: meals.lat, lng: meals.lng })
    .from(meals)
    .where(and(eq(meals.id, mealId), isNull(meals.placeName)))
    .all()
    .flatMap(({ lat, lng }) => (lat === null || lng === null ? [] : { lat, lng }))
    .at(0);
}

/** The name is cut to what the editor accepts, so that the meal can still be saved there. */
function namePlace(diary: Diary, mealId: string, name: string): void {
  const change = { placeName: name.slice(0, PLACE_NAME_LIMIT), updatedAt: diary.clock.now() };
  diary.write(() => diary.db.update(meals).set(change).where(eq(meals.id, mealId)).run());
}
