import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { ANSWER_TIME_LIMIT } from '@/domain/remote/endpoints';
import type { ServerConfig } from './config';
import { createRoutes, type Log } from './routes';

interface Listening {
  server: Server;
  port: number;
}

export async function listen(config: ServerConfig, log: Log): Promise<Listening> {
  const server = createServer(
    // By Node's defaults, an upload that has stalled would keep its seat for five minutes.
    { requestTimeout: ANSWER_TIME_LIMIT, connectionsCheckingInterval: 1000 },
    getRequestListener(createRoutes(config, log).fetch),
  );
  await once(server.listen(config.port, config.host), 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}
