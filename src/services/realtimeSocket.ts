import {
  HEARTBEAT_INTERVAL_MS,
  REALTIME_PATH,
  SOCKET_CLOSE_CODES,
  type ClientFrame,
  type ServerFrame,
} from '@unfurl/contract';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10_000;

interface RealtimeSocketOptions {
  serverUrl: string;
  token: string;
  onFrame: (frame: ServerFrame) => void;
  /** A connection failed or was lost, and the next attempt is scheduled. */
  onDisconnect: () => void;
  /** The server refused `token`. The socket does not reconnect. */
  onUnauthenticated: () => void;
}

interface RealtimeSocket {
  /** Drops `frame` unless the socket is ready. Send state again after each `ready` frame. */
  sendFrame(frame: ClientFrame): void;
  /** Connects at once if a reconnection is scheduled. */
  skipBackoff(): void;
  close(): void;
}

/** Half of the delay is random, so that phones do not all reconnect at once after a restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Opens the server's WebSocket and keeps it open until `close` is called. */
export function openRealtimeSocket({
  serverUrl,
  token,
  onFrame,
  onDisconnect,
  onUnauthenticated,
}: RealtimeSocketOptions): RealtimeSocket {
  let socket: WebSocket;
  let state: 'connecting' | 'ready' | 'waiting' | 'closed';
  let failureCount = 0;
  // Each state has one deadline: the connect timeout, the idle timeout or the reconnect delay.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close(): void {
    state = 'closed';
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    close();
    state = 'waiting';
    restartTimer(connectSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
    onDisconnect();
  }

  function handleFrame(frame: ServerFrame): void {
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    if (frame.type === 'ready') state = 'ready';
    // A socket that the server closes right after `ready` must keep backing off.
    if (frame.type === 'heartbeat') failureCount = 0;
    onFrame(frame);
  }

  function handleClose(code: number | undefined): void {
    if (code !== SOCKET_CLOSE_CODES.unauthenticated) return scheduleReconnect();
    close();
    onUnauthenticated();
  }

  function connectSocket(): void {
    state = 'connecting';
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
    socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + REALTIME_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = event => handleFrame(JSON.parse(event.data));
    socket.onclose = event => handleClose(event.code);
  }

  connectSocket();
  return {
    sendFrame(frame) {
      if (state === 'ready') socket.send(JSON.stringify(frame));
    },
    skipBackoff() {
      if (state === 'waiting') connectSocket();
    },
    close,
  };
}
