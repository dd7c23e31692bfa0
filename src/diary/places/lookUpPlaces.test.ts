import { addMeal, aDiary } from '@test/aDiary';
import { fakeRemote } from '@test/fakes/fakeRemote';
import { PLACE_NAME_LIMIT } from '@/domain/meal';
import { OfflineError } from '@/services/remote';
import { readMeal } from '../meals/readMeals';
import { removeMeal, saveMeal } from '../meals/writeMeals';
import { changeSettings } from '../settings';
import { lookUpQueuedPlaces } from './lookUpPlaces';
import { readPlaceQueue, switchPlaceLookup } from './placeQueue';

const POSITION = { lat: 37.5665, lng: 126.978 };

async function aMealToName() {
  const { diary } = await aDiary();
  const remote = fakeRemote();
  switchPlaceLookup(diary, true);
  const id = addMeal(diary, '2026-03-10 12:00', 'pizza', POSITION);
  const meal = () => readMeal(diary, id);
  return {
    diary,
    meal,
    lookup: remote.place.lookup,
    run: () => lookUpQueuedPlaces(diary, { remote, region: () => ({ language: 'en' }) }),
    edit(change) {
      const { day, follower, ...saved } = meal();
      saveMeal(diary, id, { ...saved, ...change });
    },
  };
}

describe('a place lookup', () => {
  it('names the meal', async () => {
    const { meal, run } = await aMealToName();
    await run();

    expect(meal().placeName).toBe('Corner café');
  });

  it('asks in the interface language', async () => {
    const { diary, lookup, run } = await aMealToName();
    changeSettings(diary, { language: 'ko' });
    await run();

    expect(lookup.mock.calls).toMatchObject([[37.5665, 126.978, { language: 'ko' }]]);
  });

  it('is sent once when a launch and the background task meet', async () => {
    const { diary, lookup, run } = await aMealToName();
    addMeal(diary, '2026-03-10 08:00', 'toast', { lat: 1, lng: 2 });
    await Promise.all([run(), run()]);

    expect(lookup.mock.calls.map(([lat]) => lat).sort()).toEqual([1, 37.5665]);
  });

  it('leaves the coordinates and no name when it is refused', async () => {
    const { meal, lookup, run } = await aMealToName();
    lookup.mockRejectedValue(new Error('The server answered /place with 502'));
    await run();

    expect(meal()).toMatchObject({ ...POSITION, placeName: null });
  });

  it('is not sent again after a refusal, even when the meal is edited', async () => {
    const { lookup, run, edit } = await aMealToName();
    lookup.mockRejectedValue(new Error('The server answered /place with 502'));
    await run();
    edit({ text: 'pizza and salad' });
    await run();

    expect(lookup).toHaveBeenCalledTimes(1);
  });

  it('is retried only once while the phone stays offline', async () => {
    const { lookup, run } = await aMealToName();
    lookup.mockRejectedValue(new OfflineError());
    await run();
    await run();
    await run();

    expect(lookup).toHaveBeenCalledTimes(2);
  });

  it('stays queued when there are more than the server takes in a minute', async () => {
    const { diary, lookup, run } = await aMealToName();
    for (let meal = 0; meal < 60; meal++) addMeal(diary, '2026-03-09 12:00', 'rice', POSITION);
    await run();

    expect(lookup).toHaveBeenCalledTimes(30);
    expect(readPlaceQueue(diary)).toHaveLength(31);
  });

  it('is not sent for a meal that was given a name while it waited', async () => {
    const { lookup, run, edit } = await aMealToName();
    edit({ placeName: 'Home' });
    await run();

    expect(lookup).not.toHaveBeenCalled();
  });

  it('never overwrites a name that was typed while it was under way', async () => {
    const { meal, run, edit } = await aMealToName();
    const running = run();
    edit({ placeName: 'Home' });
    await running;

    expect(meal().placeName).toBe('Home');
  });

  it('does not name a meal whose coordinates changed while it was under way', async () => {
    const { meal, run, edit } = await aMealToName();
    const running = run();
    edit({ lat: 51.5, lng: -0.12 });
    await running;

    expect(meal().placeName).toBeNull();
  });

  it('is not queued again for a meal that was deleted while it was under way', async () => {
    const { diary, meal, lookup, run } = await aMealToName();
    lookup.mockRejectedValue(new OfflineError());
    const running = run();
    removeMeal(diary, meal().id);
    await running;

    expect(readPlaceQueue(diary)).toEqual([]);
  });

  it('cuts a name that the editor would refuse', async () => {
    const { meal, lookup, run } = await aMealToName();
    lookup.mockResolvedValue({ name: 'a'.repeat(255) });
    await run();

    expect(meal().placeName).toHaveLength(PLACE_NAME_LIMIT);
  });

  it('is forgotten when the feature is switched off, even if it comes on again', async () => {
    const { diary, lookup, run } = await aMealToName();
    switchPlaceLookup(diary, false);
    switchPlaceLookup(diary, true);
    await run();

    expect(lookup).not.toHaveBeenCalled();
  });

  it('checks the setting at the moment of sending', async () => {
    const { diary, lookup, run } = await aMealToName();
    changeSettings(diary, { placeLookup: false });
    await run();

    expect(lookup).not.toHaveBeenCalled();
  });
});
