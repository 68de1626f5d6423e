import type { ErrorCode, ErrorDetails } from '@unfurl/contract';

/** A refusal that reaches the client. `message` is shown to the app's user. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function createInputError(fields: Record<string, string>): HttpError {
  const [firstMessage, ...otherMessages] = Object.values(fields);
  const message =
    firstMessage && otherMessages.length === 0 ? firstMessage : 'Check the marked fields';
  return new HttpError('invalid_input', message, { fields });
}

export function createFieldError(field: string, message: string): HttpError {
  return createInputError({ [field]: message });
}

/** Also used for a resource that exists but is hidden from the caller. */
export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError('not_found', `This ${resourceName} is not available.`);
}

export function createUnauthenticatedError(): HttpError {
  return new HttpError('unauthenticated', 'Sign in to continue.');
}

export function createRateLimitError(retryAfterMs: number): HttpError {
  const retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const delay = minutes <= 1 ? 'a minute' : `${minutes} minutes`;
  return new HttpError('rate_limited', `Too many tries. Try again in ${delay}.`, {
    retryAfterSeconds,
  });
}

export function createUnavailableError(): HttpError {
  return new HttpError('unavailable', 'Unfurl is busy right now. Try again in a moment.', {
    retryAfterSeconds: 2,
  });
}
