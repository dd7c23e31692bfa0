import { connect } from 'node:net';
import { text as readAll } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { PHOTO_BYTE_LIMIT } from '@/domain/remote/endpoints';
import { jpegOf } from './diaryToRead';
import { payloadWith, serve } from './serve';
import { answers, finds } from './upstreamMock';

const MILK = payloadWith('milk');
const withEntry = (entry) => ({ ...MILK, entries: [entry] });

const photoHead = (length) =>
  `POST /photo HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: ${length}\r\n\r\n`;

async function expectRefusal(response, status, message) {
  expect(await response.json()).toEqual({ error: { status, message } });
  expect(response.status).toBe(status);
}

it.each([
  ['broken JSON', '/place', '{"lat": 37.5', 'Malformed JSON in request body'],
  ['null', '/place', 'null', 'The request is missing or not valid'],
  ['a latitude off the globe', '/place', { lat: 91, lng: 0 }, 'lat is missing or not valid'],
  ['a number as text', '/place', { lat: 1, lng: '2' }, 'lng is missing or not valid'],
  ['an unknown field', '/place', { lat: 1, lng: 2, id: 3 }, 'The request has an unknown field'],
  [
    "a meal's text",
    '/reading',
    withEntry({ ...MILK.entries[0], text: 'at home' }),
    'entries[0] has an unknown field',
  ],
  ['an empty entry', '/reading', withEntry(null), 'entries[0] is missing or not valid'],
  [
    '401 entries',
    '/reading',
    { ...MILK, entries: Array(401).fill(MILK.entries[0]) },
    'entries is missing or not valid',
  ],
  [
    'deep nesting',
    '/photo',
    '['.repeat(50_000) + ']'.repeat(50_000),
    'The request is nested too deeply',
  ],
])('answers %s with 400', async (_, path, body, message) => {
  const { post } = await serve(finds('Cafe'));

  await expectRefusal(await post(path, body), 400, message);
});

it.each([
  ['/place', { lat: 1, lng: 2, padding: 'x'.repeat(1024) }],
  ['/reading', { ...MILK, entries: Array(2000).fill(MILK.entries[0]) }],
  ['/photo', { photo: jpegOf(PHOTO_BYTE_LIMIT + 1024) }],
])('answers too large a request to %s with 413', async (path, body) => {
  const { post } = await serve(finds('Cafe'));

  await expectRefusal(await post(path, body), 413, expect.stringMatching(/over \d+ bytes/));
});

it.each([
  [200, '{"lat": 1, "lng": 2}'],
  [413, ' '.repeat(2000)],
])('answers %i by the real size of a body that states none', async (status, text) => {
  const { url } = await serve(finds('Cafe'));

  const response = await fetch(`${url}/place`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: new Blob([text]).stream(),
    duplex: 'half',
  });

  expect(response.status).toBe(status);
});

it.each([
  [413, {}],
  [503, { MODEL_BASE_URL: '', MODEL_NAME: '' }],
])('lets a slow phone finish its upload and then hear %i', async (status, variables) => {
  const { server } = await serve(finds('Cafe'), variables);
  const phone = connect(server.address().port, '127.0.0.1');
  const half = Buffer.alloc(8_000_000);

  await pipeline(async function* upload() {
    yield photoHead(2 * half.length);
    yield half;
    await pause(700);
    yield half;
  }, phone);

  expect(await readAll(phone)).toContain(`HTTP/1.1 ${status}`);
});

describe('an upload that stalls', () => {
  async function stall() {
    const { server, log } = await serve(finds('Cafe'));
    Object.assign(server, { headersTimeout: 100, requestTimeout: 100 });
    const phone = connect(server.address().port, '127.0.0.1');
    phone.write(`${photoHead(1000)}{"photo": "/9j/`);
    const [head, body] = (await readAll(phone)).split('\r\n\r\n');
    return { head, body, log };
  }

  it('gets 408, in the same shape', async () => {
    const { head, body } = await stall();

    expect(head).toContain('HTTP/1.1 408');
    expect(JSON.parse(body)).toEqual({
      error: { status: 408, message: 'The upload took too long' },
    });
  });

  it('is not logged as a bad request', async () => {
    const { log } = await stall();
    while (log.length === 0) await pause(10);

    expect(log).toEqual([expect.stringContaining('/photo 408')]);
  });
});

it('names the header when good JSON is sent as a form, as curl does', async () => {
  const { post } = await serve(finds('Cafe'));
  const asForm = { 'Content-Type': 'application/x-www-form-urlencoded' };

  const response = await post('/place', { lat: 1, lng: 2 }, asForm);

  await expectRefusal(response, 400, 'Content-Type must be application/json');
});

describe('with no upstreams', () => {
  const NONE = { GEOCODER_URL: '', MODEL_BASE_URL: '', MODEL_NAME: '' };

  it.each(['/place', '/reading', '/photo'])('answers %s with 503', async (path) => {
    const { post } = await serve(finds('Cafe'), NONE);

    await expectRefusal(await post(path, {}), 503, `This server is not set up for ${path}`);
  });

  it('is still healthy', async () => {
    const { url } = await serve(finds('Cafe'), NONE);

    expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
  });
});

it('answers an unknown route with 404', async () => {
  const { post } = await serve(finds('Cafe'));

  await expectRefusal(await post('/diary', {}), 404, 'There is no such route');
});

it("passes on an upstream's status but not its words", async () => {
  const { post } = await serve(answers({ error: { message: 'Wrong key: a-key' } }, 401));

  await expectRefusal(await post('/reading', MILK), 502, 'The model server answered 401');
});
