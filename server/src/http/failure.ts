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
  const { status, message } =
    error instanceof HTTPException ? error : new Failure(500, 'The server failed');
  return c.json({ error: { status, message } }, status);
}
