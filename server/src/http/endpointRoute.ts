import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { validator } from 'hono/validator';
import type { Locale } from '@/domain/food';
import type { Endpoint } from '@/domain/remote/endpoints';
import type { ServerConfig } from '../config';
import type { Upstream } from '../upstream/upstream';
import { checkRequest, requireJson } from './checkRequest';
import { Failure } from './failure';
import { limitAtOnce, limitPerMinute } from './throttle';

interface RouteOptions<Sent, Reply> {
  endpoint: Endpoint<Sent, Reply>;
  upstream: Upstream<Sent, Reply> | undefined;
  /** Requests from everyone. */
  atOnce: number;
}

/** The cheap refusals come first, before any of the body is read. */
export function endpointRoute<Sent, Reply extends object>(
  { proxyHops, upstreamTimeLimit }: ServerConfig,
  { endpoint, upstream, atOnce }: RouteOptions<Sent, Reply>,
): Hono {
  const { path, maxBodyBytes, perMinute, request, reply } = endpoint;
  if (!upstream) {
    return new Hono().post(path, () => {
      throw new Failure(503, `This server is not set up for ${path}`);
    });
  }

  return new Hono().post(
    path,
    limitPerMinute(perMinute, proxyHops),
    requireJson,
    limitAtOnce(atOnce),
    bodyLimit({
      maxSize: maxBodyBytes,
      onError: () => {
        throw new Failure(413, `The request is over ${maxBodyBytes} bytes`);
      },
    }),
    validator('json', (body: unknown) => ({ sent: checkRequest(request, body) })),
    async (c) => {
      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(), upstreamTimeLimit);
      const signal = AbortSignal.any([c.req.raw.signal, deadline.signal]);
      const language = c.get('language') as Locale;
      try {
        const answer = await upstream(c.req.valid('json').sent, { language, signal });
        return c.json(reply.validateSync(answer, { strict: true }));
      } catch (error) {
        if (signal.aborted) throw new Failure(504, 'The upstream took too long');
        throw error instanceof Failure
          ? error
          : new Failure(502, 'The upstream gave no usable answer');
      } finally {
        clearTimeout(timer);
      }
    },
  );
}
