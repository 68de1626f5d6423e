import pg from 'pg';
import type { Infrastructure } from '../context.ts';
import { CHANGE_CHANNEL, type Change } from './changePublisher.ts';

const MIN_RECONNECT_DELAY_MS = 100;
const MAX_RECONNECT_DELAY_MS = 2000;
const PROBE_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 5000;

interface ChangeHandlers {
  onChange(change: Change): void;
  /** PostgreSQL does not replay the changes that were published during the gap. */
  onReconnect(): void;
}

/** Listens on a dedicated connection, which it keeps open until the returned function is called. */
export async function startChangeListener(
  { settings, logger }: Infrastructure,
  { onChange, onReconnect }: ChangeHandlers,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let isStopped = false;
  // The next probe while connected; otherwise the next attempt to connect.
  let timer: NodeJS.Timeout | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(callback, delayMs);
  }

  function logFailure(err: unknown): void {
    logger.warn({ err }, 'change listener failed');
  }

  function handleNotification({ payload = '' }: pg.Notification): void {
    try {
      onChange(JSON.parse(payload) as Change);
    } catch (error) {
      logFailure(error);
    }
  }

  /** Repeating LISTEN is harmless, and reveals a peer that vanished without closing. */
  async function sendListen(): Promise<void> {
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
    restartTimer(() => void sendListen().catch(() => client.end()), PROBE_INTERVAL_MS);
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      connectionString: settings.databaseUrl,
      application_name: 'unfurl-change-listener',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', logFailure);
    client.on('notification', handleNotification);
    await client.connect();
    await sendListen();
    client.once('end', () => scheduleReconnect(MIN_RECONNECT_DELAY_MS));
  }

  function scheduleReconnect(delayMs: number): void {
    restartTimer(() => {
      connectClient().then(onReconnect, (error: unknown) => {
        logFailure(error);
        void client.end();
        scheduleReconnect(Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS));
      });
    }, delayMs);
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(timer);
    await client.end();
  };
}
