import { act, render } from '@testing-library/react-native';
import {
  ERROR_STATUSES,
  SERVER_TIME_HEADER,
  type ServerConfig,
  type ServerFrame,
} from '@unfurl/contract';
import axios from 'axios';
import { App } from '../../../App';
import type { Device } from '../../../src/types/device';

/**
 * Response bodies by route, as in `{ 'GET /me': user }`, or functions that return one for a query.
 * An error body gets the status of its code. Any other route responds with 404.
 */
type ResponseBodies = Record<string, unknown>;

const SERVER_URL = 'https://unfurl.test';

const serverConfig: ServerConfig = {
  signInProviders: [],
  paymentsEnabled: true,
  termsUrl: null,
  privacyUrl: null,
  supportEmail: null,
};

/** The route of each request since the latest `renderApp`. */
export const requestedRoutes: string[] = [];

/** Opens no connection. A test plays the server's part. */
class FakeWebSocket {
  static latest: FakeWebSocket;
  static autoConnect: boolean;

  constructor() {
    FakeWebSocket.latest = this;
    if (FakeWebSocket.autoConnect) setTimeout(() => emitServerFrame({ type: 'ready' }));
  }

  send() {}
  close() {}
}

export function emitServerFrame(frame: ServerFrame) {
  FakeWebSocket.latest.onmessage?.({ data: JSON.stringify(frame) });
}

export function dropSocket() {
  FakeWebSocket.latest.onclose({ code: 1006 });
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A response can mount a component that sends another request, so this takes several passes. */
export async function flushRequests() {
  for (let pass = 0; pass < 5; pass++) await advanceTime(50);
}

function mockNetwork(responseBodies: ResponseBodies) {
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  requestedRoutes.length = 0;
  axios.defaults.adapter = async config => {
    const route = `${config.method?.toUpperCase()} ${config.url?.replace(SERVER_URL, '')}`;
    requestedRoutes.push(route);
    const body = responseBodies[route];
    const data = typeof body === 'function' ? await body(config.params) : body;
    const defaultStatus = route in responseBodies ? 200 : 404;
    return {
      config,
      status: ERROR_STATUSES[data?.error?.code] ?? defaultStatus,
      statusText: '',
      headers: { [SERVER_TIME_HEADER]: String(Date.now()) },
      data,
    };
  };
}

/** Without `autoConnect`, the socket is not ready until the test emits that frame. */
export function renderApp(
  device: Device,
  responseBodies: ResponseBodies = {},
  { autoConnect = true } = {},
) {
  // The query cache's garbage collection timers would keep the Jest process alive for minutes.
  jest.useFakeTimers();
  FakeWebSocket.autoConnect = autoConnect;
  mockNetwork({ 'GET /config': serverConfig, ...responseBodies });
  const settings = { serverUrl: SERVER_URL, version: '1.0.0', mapTiles: null };
  return render(<App device={device} settings={settings} />);
}
