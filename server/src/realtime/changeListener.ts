import pg from 'pg';
import type { Infrastructure } from '../context.ts';
import { CHANGE_CHANNEL, type Change } from './changePublisher.ts';

const MIN_RECONNECT_DELAY_MS = 100;
const MAX_RECONNECT_DELAY_MS = 5000;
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
  let reconnectTimer: NodeJS.Timeout | undefined;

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

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', logFailure);
    client.on('notification', handleNotification);
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
    client.once('end', () => scheduleReconnect(MIN_RECONNECT_DELAY_MS));
  }

  function scheduleReconnect(delayMs: number): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      connectClient().then(onReconnect, (error: unknown) => {
        logFailure(error);
        void client.end();
        scheduleReconnect(Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS));
      });
    }, delayMs);
  }

  /** A connection that only listens would never notice that its peer has vanished. */
  function probeConnection(): void {
    const probedClient = client;
    probedClient.query('SELECT').catch(() => probedClient.end());
  }

  await connectClient();
  const probeTimer = setInterval(probeConnection, PROBE_INTERVAL_MS);

  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    clearInterval(probeTimer);
    await client.end();
  };
}
