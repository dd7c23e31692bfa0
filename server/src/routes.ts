import { Hono } from 'hono';
import { languageDetector } from 'hono/language';
import { routePath } from 'hono/route';
import { LOCALES } from '@/domain/food';
import { PHOTO_ENDPOINT, PLACE_ENDPOINT, READING_ENDPOINT } from '@/domain/remote/endpoints';
import type { ServerConfig } from './config';
import { endpointRoute } from './http/endpointRoute';
import { answerFailure, Failure } from './http/failure';
import { chatModel } from './upstream/chatModel';
import { photoReader } from './upstream/photoReader';
import { placeNamer } from './upstream/placeNamer';
import { readingWriter } from './upstream/readingWriter';

export type Log = (line: string) => void;

export function createRoutes(config: ServerConfig, log: Log): Hono {
  const model = config.model && chatModel(config.model);
  const place = endpointRoute(config, {
    endpoint: PLACE_ENDPOINT,
    upstream: config.geocoderUrl ? placeNamer(config.geocoderUrl) : undefined,
    atOnce: 128,
  });
  const reading = endpointRoute(config, {
    endpoint: READING_ENDPOINT,
    upstream: model && readingWriter(model),
    atOnce: 16,
  });
  const photo = endpointRoute(config, {
    endpoint: PHOTO_ENDPOINT,
    upstream: model && photoReader(model),
    atOnce: 16,
  });

  const app = new Hono();
  app.use(async (c, next) => {
    const start = performance.now();
    await next();
    // The matched route, since the path that was asked for is the caller's own text.
    log(`${routePath(c, -1)} ${c.res.status} ${Math.round(performance.now() - start)}ms`);
  });
  app.use(languageDetector({ order: ['header'], supportedLanguages: [...LOCALES], caches: false }));
  app.get('/health', (c) => c.json({ status: 'ok' }));
  for (const route of [place, reading, photo]) app.route('/', route);
  app.notFound((c) => answerFailure(new Failure(404, 'There is no such route'), c));
  app.onError(answerFailure);
  return app;
}
