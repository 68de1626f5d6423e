import { IDEMPOTENCY_KEY_HEADER, isUuid } from '@unfurl/contract';
import type { Request, Response } from 'express';
import { createFieldError, HttpError } from './httpError.ts';

export interface Session {
  sessionId: string;
  userId: string;
}

export type SessionLookup = (token: string) => Promise<Session | null>;

export interface PublicCall {
  request: Request;
  response: Response;
}

export type UserCall = PublicCall & Session;

/** Such as `GET /events/:id`. */
export type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface RouteOptions {
  /** The status of a successful JSON response. Defaults to 200. */
  status?: number;
  /** How `request.body` is parsed. Defaults to `json`; `unparsed` leaves the stream unread. */
  bodyFormat?: 'json' | 'form' | 'buffer' | 'unparsed';
}

/**
 * `handle` resolves to the JSON response. When it resolves to undefined, the response is a 204,
 * unless `handle` has sent one itself.
 */
export type Route = RouteOptions & { endpoint: Endpoint } & (
    | { access: 'user'; handle: (call: UserCall) => unknown }
    | { access: 'public'; handle: (call: PublicCall) => unknown }
  );

/** Defines a route that answers 401 without a valid session. */
export function defineRoute(
  endpoint: Endpoint,
  handle: (call: UserCall) => unknown,
  options: RouteOptions = {},
): Route {
  return { access: 'user', endpoint, handle, ...options };
}

export function definePublicRoute(
  endpoint: Endpoint,
  handle: (call: PublicCall) => unknown,
  options: RouteOptions = {},
): Route {
  return { access: 'public', endpoint, handle, ...options };
}

/** Returns a uuid path parameter. A malformed one is a 404, like an unknown one. */
export function getIdParam(request: Request, name = 'id'): string {
  const value = request.params[name];
  if (isUuid(value)) return value.toLowerCase();
  throw new HttpError('not_found', 'This link is not valid.', {
    fields: { [name]: 'This is not a valid id' },
  });
}

export function getIdempotencyKey(request: Request): string | null {
  const key = request.get(IDEMPOTENCY_KEY_HEADER);
  if (key && key.length > 200) {
    throw createFieldError('Idempotency-Key', 'Use at most 200 characters');
  }
  return key || null;
}
