import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' };

/** Serves the browser preview on loopback until this process ends, and gives its address. */
export async function startPreview(): Promise<string> {
  const port = String(await freePort());
  const command = [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', port];
  const expo = spawn(process.execPath, command, {
    env: { ...process.env, ...OFFLINE },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  expo.unref();
  process.on('exit', () => expo.kill());

  const address = `http://localhost:${port}`;
  while (!(await isAnswering(address))) {
    if (expo.exitCode !== null) throw new Error('The preview did not start');
    await sleep(500);
  }
  return address;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, 'localhost');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

function isAnswering(address: string): Promise<boolean> {
  return fetch(address).then(
    (response) => response.ok,
    () => false,
  );
}
