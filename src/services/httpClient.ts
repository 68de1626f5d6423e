import { IDEMPOTENCY_KEY_HEADER, SERVER_TIME_HEADER, type ErrorBody } from '@unfurl/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse, type Method } from 'axios';
import { REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from '../config/network';
import { RequestError } from './requestError';

/** A proxy sends these statuses when it cannot reach the server. */
const GATEWAY_STATUSES = [502, 504];

export interface RequestOptions {
  /** An array becomes a repeated key. Null and undefined values are omitted. */
  query?: object;
  signal?: AbortSignal;
  /** Replaces the current session's token for this request. */
  token?: string;
  idempotencyKey?: string;
  responseType?: 'json' | 'text';
  /** Defaults to `REQUEST_TIMEOUT_MS`, or to `UPLOAD_TIMEOUT_MS` for a FormData body. */
  timeoutMs?: number;
  /** Receives the uploaded fraction, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

/** Each method resolves to the response body or rejects with a `RequestError`. */
export interface HttpClient {
  get<Result>(path: string, options?: RequestOptions): Promise<Result>;
  post<Result = void>(path: string, body?: object, options?: RequestOptions): Promise<Result>;
  put<Result = void>(path: string, body?: object, options?: RequestOptions): Promise<Result>;
  patch<Result = void>(path: string, body?: object, options?: RequestOptions): Promise<Result>;
  delete<Result = void>(path: string, options?: RequestOptions): Promise<Result>;
}

interface HttpClientOptions {
  serverUrl: string;
  getToken: () => string | null;
  /** Called when the server rejects the token that `getToken` currently returns. */
  onUnauthenticated: () => void;
  /** Called for every response that carries the server's clock, with its epoch milliseconds. */
  onServerResponse: (serverTimeMs: number) => void;
  onNoResponse: () => void;
}

async function sendWithTimeout(
  config: AxiosRequestConfig,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<AxiosResponse> {
  // The `timeout` option of axios is an idle timer on iOS and reports a network error on Android.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await axios.request({
      ...config,
      signal: controller.signal,
      validateStatus: status => !GATEWAY_STATUSES.includes(status),
    });
  } catch {
    throw new RequestError(controller.signal.aborted && !signal?.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

export function createHttpClient(clientOptions: HttpClientOptions): HttpClient {
  const { serverUrl, getToken, onUnauthenticated, onServerResponse, onNoResponse } = clientOptions;

  async function sendRequest<Result>(
    method: Method,
    path: string,
    body?: object,
    options: RequestOptions = {},
  ): Promise<Result> {
    const { query, signal, idempotencyKey, responseType, timeoutMs, onUploadProgress } = options;
    const token = options.token ?? getToken();
    const config: AxiosRequestConfig = {
      method,
      url: `${serverUrl}${path}`,
      params: query,
      paramsSerializer: { indexes: null },
      data: body,
      responseType,
      headers: {
        Authorization: token && `Bearer ${token}`,
        [IDEMPOTENCY_KEY_HEADER]: idempotencyKey,
      },
      onUploadProgress: onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
    };
    const defaultTimeoutMs = body instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;

    let response: AxiosResponse;
    try {
      response = await sendWithTimeout(config, timeoutMs ?? defaultTimeoutMs, signal);
    } catch (error) {
      if (!signal?.aborted) onNoResponse();
      throw error;
    }

    const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverTimeMs > 0) onServerResponse(serverTimeMs);
    if (response.status < 400) return response.data as Result;

    // A late 401 for a previous session must not end the current one.
    if (response.status === 401 && token !== null && token === getToken()) onUnauthenticated();
    const errorBody = response.data as Partial<ErrorBody> | null;
    throw new RequestError('http', response.status, errorBody?.error);
  }

  return {
    get: (path, options) => sendRequest('GET', path, undefined, options),
    post: (path, body, options) => sendRequest('POST', path, body, options),
    put: (path, body, options) => sendRequest('PUT', path, body, options),
    patch: (path, body, options) => sendRequest('PATCH', path, body, options),
    delete: (path, options) => sendRequest('DELETE', path, undefined, options),
  };
}
