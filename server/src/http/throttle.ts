import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import { MINUTE } from '@/domain/time';
import { Failure } from './failure';

/** An address is forgotten a minute after its first request, whether or not another comes. */
export function limitPerMinute(limit: number, proxyHops: number): MiddlewareHandler {
  const counts = new Map<string, number>();
  return async (c, next) => {
    const caller = callerOf(c, proxyHops);
    const count = counts.get(caller) ?? 0;
    if (count >= limit) {
      c.header('Retry-After', '60');
      throw new Failure(429, `One address may send ${limit} of these a minute`);
    }
    if (count === 0) setTimeout(() => counts.delete(caller), MINUTE).unref();
    counts.set(caller, count + 1);
    await next();
  };
}

/** Refuses and never queues, so memory is bounded by `limit` bodies. */
export function limitAtOnce(limit: number): MiddlewareHandler {
  let underWay = 0;
  return async (c, next) => {
    if (underWay >= limit) {
      c.header('Retry-After', '5');
      throw new Failure(429, 'The server is busy');
    }
    underWay += 1;
    try {
      await next();
    } finally {
      underWay -= 1;
    }
  };
}

/** Each of our proxies adds one address. Anything before those is only the caller's claim. */
function callerOf(c: Context, proxyHops: number): string {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const chain = [...forwarded, getConnInfo(c).remote.address ?? ''];
  return (chain.at(-1 - proxyHops) ?? chain[0]).trim();
}
