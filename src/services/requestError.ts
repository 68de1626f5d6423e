import type { ErrorBody, ErrorCode, ErrorDetails } from '@unfurl/contract';

/** `http` is an error response from the server. With the other kinds, the server did not respond. */
type RequestErrorKind = 'http' | 'network' | 'timeout';

const DEFAULT_MESSAGES: Record<RequestErrorKind, string> = {
  http: 'Something went wrong. Please try again.',
  network: 'We can’t reach Unfurl. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
};

/** Holds no reference to the axios error, whose request headers contain the session token. */
export class RequestError extends Error {
  readonly kind: RequestErrorKind;
  readonly status: number | null;
  readonly code: ErrorCode | null;
  readonly details: ErrorDetails;

  constructor(kind: RequestErrorKind, status?: number, body?: Partial<ErrorBody['error']>) {
    const { code, message, ...details } = body ?? {};
    super(message ?? DEFAULT_MESSAGES[kind]);
    this.name = 'RequestError';
    this.kind = kind;
    this.status = status ?? null;
    this.code = code ?? null;
    this.details = details;
  }
}

export function hasErrorCode<Code extends ErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is RequestError & { code: Code } {
  return error instanceof RequestError && codes.some(code => code === error.code);
}

/** Returns text for the user. The message of any other error type is technical, so it is hidden. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) return DEFAULT_MESSAGES.http;
  const [firstFieldMessage] = Object.values(error.details.fields ?? {});
  return firstFieldMessage ?? error.message;
}
