import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Received {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Behaviour = (response: ServerResponse, received: Received) => void;

export interface UpstreamMock {
  url: string;
  close: () => void;
}

export async function startUpstreamMock(behave: Behaviour): Promise<UpstreamMock> {
  const server = createServer(async (request, response) => {
    const { url: path = '', headers } = request;
    behave(response, { url: new URL(path, url), headers, body: await text(request) });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, close: () => server.close().closeAllConnections() };
}

export function answers(body: unknown, status = 200): Behaviour {
  return (response) => {
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  };
}

/** A chat completion in OpenAI's format. */
export function completes(message: object, finishReason = 'stop'): Behaviour {
  return answers({
    id: 'chatcmpl-1',
    object: 'chat.completion',
    created: 1_772_000_000,
    model: 'test-model',
    choices: [
      { index: 0, message: { role: 'assistant', ...message }, finish_reason: finishReason },
    ],
    usage: { prompt_tokens: 900, completion_tokens: 90, total_tokens: 990 },
  });
}

export function writes(answer: object, finishReason?: string): Behaviour {
  return completes({ content: JSON.stringify(answer) }, finishReason);
}

/** A match in Nominatim's jsonv2 format. */
export function finds(name: string | null, address: object = { city: 'Seoul' }): Behaviour {
  return answers({ place_id: 1, osm_type: 'node', lat: '37.5701', lon: '126.9996', name, address });
}

export const THREE_PARAGRAPHS = {
  before: 'A loose movement followed 3 of 3 meals with milk.',
  notBefore: 'None followed rice.',
  tryNext: 'Try a week without milk.',
};
