import { buildReadingPayload } from '@/domain/remote/buildReadingPayload';
import { remoteServices } from '@/adapters/remote/remoteServices';
import { readConfig } from '../../server/src/config';
import { listen } from '../../server/src/listen';
import { diaryOf, everyMorning, TODAY } from './diaryToRead';
import { startUpstreamMock } from './upstreamMock';

export const ENGLISH = { language: 'en', signal: new AbortController().signal };
export const KOREAN = { ...ENGLISH, language: 'ko' };

export const payloadWith = (...foods) =>
  buildReadingPayload(diaryOf(everyMorning(3, foods, 6)), TODAY);

const closers = [];
afterEach(() => closers.splice(0).forEach((close) => close()));

/** The real server on loopback, the app's adapters before it, and one mock as both upstreams. */
export async function serve(behave, variables = {}) {
  const received = [];
  const log = [];
  const upstream = await startUpstreamMock((response, request) => {
    received.push(request);
    behave(response, request);
  });
  const config = readConfig({
    PORT: '0',
    GEOCODER_URL: upstream.url,
    MODEL_BASE_URL: `${upstream.url}/v1`,
    MODEL_NAME: 'test-model',
    ...variables,
  });
  const { server, port } = await listen(config, (line) => log.push(line));
  closers.push(upstream.close, () => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${port}`;
  const post = (path, body, headers = {}) =>
    fetch(url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  return { ...remoteServices(url), url, upstreamUrl: upstream.url, server, post, received, log };
}

/** An upstream that never answers. `reached` gives its open responses once `count` have come. */
export function stalling(count = 1) {
  const open = [];
  let behave;
  const reached = new Promise((resolve) => {
    behave = (response) => open.push(response) === count && resolve(open);
  });
  return { behave, reached };
}
