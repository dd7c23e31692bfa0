import { ENGLISH, KOREAN, serve, stalling } from './serve';
import { answers, finds } from './upstreamMock';

it('names the place where I ate', async () => {
  const { place } = await serve(finds('광장시장'));

  expect(await place.lookup(37.57, 126.9996, KOREAN)).toEqual({ name: '광장시장' });
});

it('tells the geocoder my position and language, and nothing more', async () => {
  const { place, received } = await serve(finds('광장시장'));

  await place.lookup(37.57, 126.9996, KOREAN);

  const { pathname, search } = received[0].url;
  expect(pathname + search).toBe(
    '/reverse?format=jsonv2&lat=37.57000&lon=126.99960&accept-language=ko',
  );
});

it('keeps my address from the geocoder', async () => {
  const { post, received } = await serve(finds('Cafe'), { PROXY_HOPS: '1' });

  await post('/place', { lat: 1, lng: 2 }, { 'X-Forwarded-For': '192.0.2.7' });

  expect(JSON.stringify(received[0])).not.toContain('192.0.2.7');
});

it.each(['', ' ', null])('gives the road when the nearest thing is named %p', async (name) => {
  const { place } = await serve(finds(name, { city: 'Seoul', road: 'Jong-ro' }));

  expect(await place.lookup(37.57, 127, ENGLISH)).toEqual({ name: 'Jong-ro' });
});

it('gives the village where there is no road', async () => {
  const { place } = await serve(finds('', { country: 'South Korea', village: 'Hahoe' }));

  expect(await place.lookup(36.54, 128.52, ENGLISH)).toEqual({ name: 'Hahoe' });
});

it.each([
  ['an error with HTTP 200', answers({ error: 'Unable to geocode' })],
  ['a refusal', answers({ name: 'Blocked' }, 403)],
  ['a web page', (response) => response.end('<html>Welcome</html>')],
  ['nothing and hangs up', (response) => response.destroy()],
])('gives no name when the geocoder sends %s', async (_, behave) => {
  const { place } = await serve(behave);

  await expect(place.lookup(0, -30, ENGLISH)).rejects.toThrow('502');
});

it('gives up on a geocoder that stalls', async () => {
  const { place } = await serve(stalling().behave, { UPSTREAM_TIMEOUT_MS: '50' });

  await expect(place.lookup(37.57, 127, ENGLISH)).rejects.toThrow('504');
});
