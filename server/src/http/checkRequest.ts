import type { MiddlewareHandler } from 'hono';
import { ValidationError, type Schema } from 'yup';
import { Failure } from './failure';

const DEPTH_LIMIT = 6;

/** Hono takes a body of any other type for an empty one, and a good field would get the blame. */
export const requireJson: MiddlewareHandler = (c, next) => {
  if (c.req.header('Content-Type')?.toLowerCase().startsWith('application/json')) return next();
  throw new Failure(400, 'Content-Type must be application/json');
};

export function checkRequest<Sent>(schema: Schema<Sent>, body: unknown): Sent {
  // yup prints a value of the wrong type with indentation, so depth would multiply its size.
  if (isDeeperThan(DEPTH_LIMIT, body)) throw new Failure(400, 'The request is nested too deeply');
  try {
    return schema.validateSync(body, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fault = error.type === 'exact' ? 'has an unknown field' : 'is missing or not valid';
    throw new Failure(400, `${error.path || 'The request'} ${fault}`);
  }
}

function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}
