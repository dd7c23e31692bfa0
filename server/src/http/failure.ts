import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** Its message goes to the caller, so it quotes neither the request nor an upstream. */
export class Failure extends HTTPException {
  constructor(status: ContentfulStatusCode, message: string) {
    super(status, { message });
  }
}

/** Takes the place of Hono's handler, which logs the error and with it a piece of the diary. */
export function answerFailure(error: Error, c: Context): Response {
  const failure = failureOf(error, c);
  return c.json(bodyOf(failure), failure.status);
}

function failureOf(error: Error, c: Context): HTTPException {
  // Nobody hears this answer, but the log must not blame the request or the upstream.
  if (c.req.raw.signal.aborted) return new Failure(408, 'The caller left');
  return error instanceof HTTPException ? error : new Failure(500, 'The server failed');
}

/** Takes the place of Node's own refusals, which have no body. */
export function answerClientError({ code }: NodeJS.ErrnoException, socket: Duplex): void {
  const failure =
    code === 'ERR_HTTP_REQUEST_TIMEOUT'
      ? new Failure(408, 'The upload took too long')
      : new Failure(400, 'The request is not valid HTTP, or its headers are too large');
  const body = JSON.stringify(bodyOf(failure));
  const head = [
    `HTTP/1.1 ${failure.status} ${STATUS_CODES[failure.status]}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

function bodyOf({ status, message }: HTTPException): object {
  return { error: { status, message } };
}
