import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { remoteServices } from '@/adapters/remote/remoteServices';
import { readConfig } from '../../server/src/config';
import { ENGLISH, payloadWith, serve, stalling } from './serve';
import { answers, finds } from './upstreamMock';

describe('settings', () => {
  it('listens on loopback and has no upstream until told otherwise', () => {
    expect(readConfig({})).toMatchObject({
      host: '127.0.0.1',
      model: undefined,
      geocoderUrl: undefined,
    });
  });

  it('stays on loopback when HOST is blank', () => {
    expect(readConfig({ HOST: ' ' }).host).toBe('127.0.0.1');
  });

  it('takes a model on localhost that has no key', () => {
    const { model } = readConfig({ MODEL_BASE_URL: 'http://localhost:8080/v1\r', MODEL_NAME: 'm' });

    expect(model).toEqual({ baseUrl: 'http://localhost:8080/v1', name: 'm' });
  });

  it.each([
    [{ PORT: 'eighty' }, 'PORT must be a number'],
    [{ GEOCODER_URL: 'localhost:8080' }, 'GEOCODER_URL must be an http'],
    [{ MODEL_NAME: 'm' }, 'must be set together'],
    [{ UPSTREAM_TIMEOUT_MS: '30000' }, 'UPSTREAM_TIMEOUT_MS must be less than 30000'],
  ])('says what is wrong with %j', (variables, message) => {
    expect(() => readConfig(variables)).toThrow(message);
  });

  it('finds a geocoder that lives under a path', async () => {
    const { upstreamUrl, received } = await serve(finds('Cafe'));
    const { place } = await serve(finds('Cafe'), { GEOCODER_URL: `${upstreamUrl}/nominatim/` });

    await place.lookup(1, 2, ENGLISH);

    expect(received[0].url.pathname).toBe('/nominatim/reverse');
  });
});

describe('the process', () => {
  let child;
  afterEach(() => child.kill('SIGKILL'));

  async function start(behave) {
    const { upstreamUrl } = await serve(behave);
    child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
      cwd: path.resolve('server'),
      env: { PORT: '0', GEOCODER_URL: upstreamUrl, MODEL_BASE_URL: upstreamUrl, MODEL_NAME: 'm' },
    });
    const [greeting] = await once(child.stdout, 'data');
    let printed = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (printed += text));
    const stop = async () => {
      child.kill('SIGTERM');
      await once(child, 'close');
      return printed;
    };
    const url = `http://127.0.0.1:${/port (\d+)/.exec(greeting)[1]}`;
    return { ...remoteServices(url), url, stop };
  }

  it('prints only route, status and time, whatever goes wrong', async () => {
    const { url, reading, place, stop } = await start(answers({ error: { message: 'milk' } }, 500));

    await expect(reading.run(payloadWith('milk'), ENGLISH)).rejects.toThrow();
    await expect(place.lookup(37.57, 127, ENGLISH)).rejects.toThrow();
    await fetch(`${url}/photo`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: 'milk',
    });
    await fetch(`${url}/milk?food=milk`);

    expect((await stop()).replace(/\d+ms/g, '…')).toBe(
      '/reading 502 …\n/place 502 …\n/photo 400 …\n/* 404 …\n',
    );
  });

  it('answers the requests under way before it stops', async () => {
    const geocoder = stalling();
    const { place, stop } = await start(geocoder.behave);
    const lookup = place.lookup(1, 2, ENGLISH);
    const [response] = await geocoder.reached;

    const stopped = stop();
    finds('Cafe')(response);

    expect(await lookup).toEqual({ name: 'Cafe' });
    await stopped;
  });
});
