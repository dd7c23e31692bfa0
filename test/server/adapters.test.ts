import { remoteServices } from '@/adapters/remote/remoteServices';
import { PHOTO_BYTE_LIMIT } from '@/domain/remote/endpoints';
import { OfflineError } from '@/services/remote';
import { jpegOf } from './diaryToRead';
import { ENGLISH, payloadWith, serve, stalling } from './serve';
import { answers, finds } from './upstreamMock';

const outcomeOf = (request) =>
  request.then(
    () => 'answered',
    (error) => (error instanceof OfflineError ? 'offline' : 'failed'),
  );

afterEach(() => jest.useRealTimers());

it('says that I am offline when no connection holds', async () => {
  const { place, server } = await serve(finds('Cafe'));
  server.on('connection', (socket) => socket.once('data', () => socket.destroy()));

  expect(await outcomeOf(place.lookup(1, 2, ENGLISH))).toBe('offline');
});

it('does not take a refusal for being offline', async () => {
  const { place } = await serve(finds('Cafe'), { GEOCODER_URL: '' });

  expect(await outcomeOf(place.lookup(1, 2, ENGLISH))).toBe('failed');
});

it('does not take my cancelling for being offline', async () => {
  const { place } = await serve(finds('Cafe'));

  const lookup = place.lookup(1, 2, { ...ENGLISH, signal: AbortSignal.abort() });

  expect(await outcomeOf(lookup)).toBe('failed');
});

it.each([
  [29_999, 'answered'],
  [30_000, 'failed'],
])('counts a server that takes %i ms as having %s', async (wait, outcome) => {
  const slowServer = stalling();
  const { upstreamUrl } = await serve(slowServer.behave);
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  const lookup = outcomeOf(remoteServices(upstreamUrl).place.lookup(1, 2, ENGLISH));
  const [response] = await slowServer.reached;

  jest.advanceTimersByTime(wait);
  response.end('{"name": "Cafe"}');

  expect(await lookup).toBe(outcome);
});

it('does not take an answer of another shape for a place', async () => {
  const { upstreamUrl } = await serve(answers({ login: 'Sign in to this Wi-Fi' }));

  expect(await outcomeOf(remoteServices(upstreamUrl).place.lookup(1, 2, ENGLISH))).toBe('failed');
});

it('finds a server whose address ends in a slash', async () => {
  const { url } = await serve(finds('Cafe'));

  expect(await remoteServices(`${url}/`).place.lookup(1, 2, ENGLISH)).toEqual({ name: 'Cafe' });
});

it('keeps a payload on the phone if anything was added to it', async () => {
  const { reading, log } = await serve(finds('Cafe'));

  await expect(reading.run({ ...payloadWith('milk'), weightKg: 70 }, ENGLISH)).rejects.toThrow(
    'weightKg',
  );
  expect(log).toEqual([]);
});

it('does not upload a photo that is over the limit', async () => {
  const { photoRead, log } = await serve(finds('Cafe'));

  await expect(photoRead.suggest(jpegOf(PHOTO_BYTE_LIMIT + 1), ENGLISH)).rejects.toThrow('at most');
  expect(log).toEqual([]);
});
