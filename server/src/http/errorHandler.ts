import { ERROR_STATUSES, type ErrorBody } from '@unfurl/contract';
import type { Response } from 'express';
import type { Logger } from 'pino';
import { DatabaseUnavailableError } from '../db/database.ts';
import { createUnavailableError, HttpError } from './httpError.ts';
import { sendJson } from './jsonText.ts';

function toHttpError(error: unknown, logger: Logger): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof DatabaseUnavailableError) {
    logger.warn({ err: error }, 'database unavailable');
    return createUnavailableError();
  }

  // Express and its body parsers mark client errors with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new HttpError('too_large', 'This is too large to send.', {
      fields: { body: 'The body is too large' },
    });
  }
  if (status >= 400 && status < 500) {
    const field = error instanceof URIError ? 'path' : 'body';
    return new HttpError('bad_request', 'This request could not be read.', {
      fields: { [field]: `The ${field} is malformed` },
    });
  }

  logger.error({ err: error }, 'request failed');
  return new HttpError('internal_error', 'Something went wrong on our side. Try again.');
}

export function sendError(response: Response, error: unknown, logger: Logger): void {
  const { code, message, details } = toHttpError(error, logger);
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (details.retryAfterSeconds) response.setHeader('retry-after', details.retryAfterSeconds);
  const body: ErrorBody = { error: { code, message, ...details } };
  sendJson(response, ERROR_STATUSES[code], body);
}
