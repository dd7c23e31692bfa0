import { readConfig } from './config';
import { listen } from './listen';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const { server, port } = await listen(config, console.log);
  console.log(`Listening on ${config.host} port ${port}`);
  if (!config.geocoderUrl) console.log('GEOCODER_URL is not set: /place answers 503');
  if (!config.model) console.log('MODEL_BASE_URL is not set: /reading and /photo answer 503');

  // Requests under way get their answers, and then the process ends by itself.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
}

main().catch((error: Error) => {
  console.error(`The server did not start: ${error.message}`);
  process.exitCode = 1;
});
