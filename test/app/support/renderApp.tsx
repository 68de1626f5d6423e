import { render } from '@testing-library/react-native';
import { SERVER_TIME_HEADER, type ServerConfig, type ServerFrame } from '@unfurl/contract';
import axios from 'axios';
import { App } from '../../../App';
import type { Device } from '../../../src/types/device';

/** Response bodies by route, as in `{ 'GET /me': user }`. Any other route responds with 404. */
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

/** Never connects, so that a component test opens no socket. */
class IdleWebSocket {
  static latest: IdleWebSocket;

  constructor() {
    IdleWebSocket.latest = this;
  }

  send() {}
  close() {}
}

export function emitServerFrame(frame: ServerFrame) {
  IdleWebSocket.latest.onmessage({ data: JSON.stringify(frame) });
}

function mockNetwork(responseBodies: ResponseBodies) {
  Object.assign(globalThis, { WebSocket: IdleWebSocket });
  requestedRoutes.length = 0;
  axios.defaults.adapter = async config => {
    const route = `${config.method?.toUpperCase()} ${config.url?.replace(SERVER_URL, '')}`;
    requestedRoutes.push(route);
    return {
      config,
      status: route in responseBodies ? 200 : 404,
      statusText: '',
      headers: { [SERVER_TIME_HEADER]: String(Date.now()) },
      data: responseBodies[route],
    };
  };
}

export function renderApp(device: Device, responseBodies: ResponseBodies = {}) {
  // The query cache's garbage collection timers would keep the Jest process alive for minutes.
  jest.useFakeTimers();
  mockNetwork({ 'GET /config': serverConfig, ...responseBodies });
  const settings = { serverUrl: SERVER_URL, version: '1.0.0', mapTiles: null };
  return render(<App device={device} settings={settings} />);
}
