import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { ANSWER_TIME_LIMIT } from '@/domain/remote/endpoints';
import type { ServerConfig } from './config';
import { answerClientError } from './http/failure';
import { createRoutes, type Log } from './routes';

interface Listening {
  server: Server;
  port: number;
}

export async function listen(config: ServerConfig, log: Log): Promise<Listening> {
  // Hono's own clean-up hangs up half a second after refusing a request. A phone that is still
  // uploading would take that for being offline, so the rest of the body is read and dropped.
  const answer = getRequestListener(createRoutes(config, log).fetch, {
    autoCleanupIncoming: false,
  });
  const server = createServer(
    // By Node's defaults, an upload that has stalled would keep its place for five minutes.
    { requestTimeout: ANSWER_TIME_LIMIT, connectionsCheckingInterval: 1000 },
    async (request, response) => {
      await answer(request, response);
      request.removeAllListeners('data').resume();
    },
  );
  server.on('clientError', answerClientError);
  await once(server.listen(config.port, config.host), 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}
