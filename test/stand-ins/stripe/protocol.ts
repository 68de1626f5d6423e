import type { ErrorRequestHandler, RequestHandler } from 'express';
import { randomBytes } from 'node:crypto';

/** Becomes one of Stripe's JSON error responses. */
class StripeRefusal extends Error {
  constructor(
    message: string,
    readonly details: { status?: number; code?: string; type?: string } = {},
  ) {
    super(message);
  }
}

export function requireCondition(
  condition: unknown,
  message: string,
  details?: StripeRefusal['details'],
): asserts condition {
  if (!condition) throw new StripeRefusal(message, details);
}

export function rejectUnknownParameters(parameters: object, knownNames: string[]) {
  for (const name of Object.keys(parameters)) {
    requireCondition(knownNames.includes(name), `Received unknown parameter: ${name}`, {
      code: 'parameter_unknown',
    });
  }
}

export function generateId(prefix: string) {
  return `${prefix}_${randomBytes(8).toString('hex')}`;
}

/** Replays the first response of each key and refuses a key whose parameters have changed. */
export function createIdempotencyMiddleware(): RequestHandler {
  const responses = new Map<string, { parameters: string; status: number; json: string }>();
  return (request, response, next) => {
    if (request.method !== 'POST') return next();
    const key = `${request.get('stripe-account')}:${request.get('idempotency-key')}`;
    const parameters = JSON.stringify([request.path, request.body]);
    const stored = responses.get(key);
    if (stored) {
      requireCondition(stored.parameters === parameters, 'The key was used with other parameters', {
        type: 'idempotency_error',
      });
      return response.status(stored.status).type('json').send(stored.json);
    }

    const sendJson = response.json.bind(response);
    response.json = body => {
      const status = response.statusCode;
      // Version 1 also replays server errors, while version 2 runs a failed request again.
      const isStored = status < 400 || (status >= 500 && request.originalUrl.startsWith('/v1'));
      if (isStored) responses.set(key, { parameters, status, json: JSON.stringify(body) });
      return sendJson(body);
    };
    next();
  };
}

export const sendRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof StripeRefusal)) return next(error);
  const { status = 400, code, type = 'invalid_request_error' } = error.details;
  response.status(status).json({ error: { type, code, message: error.message } });
};
