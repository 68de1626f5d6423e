import type { MessageFrame } from '@unfurl/contract';
import type { Logger } from 'pino';
import sql from 'sql-template-tag';
import type { Queryable } from '../db/database.ts';

export const CHANGE_CHANNEL = 'unfurl_changes';

const COALESCING_DELAY_MS = 100;

/** A committed change that open sockets should hear about. It carries ids only. */
export type Change =
  | { type: 'event.updated'; eventId: string }
  | MessageFrame
  | { type: 'push.created'; pushId: string }
  /** Some of the user's sessions were revoked. */
  | { type: 'sessions.revoked'; userId: string };

export interface ChangePublisher {
  /** Call it after the commit: NOTIFY inside a transaction serialises all commits. */
  publish(change: Change): void;
  flush(): Promise<void>;
}

export function createChangePublisher(db: Queryable, logger: Logger): ChangePublisher {
  const pendingPayloads = new Set<string>();
  let timer: NodeJS.Timeout | undefined;

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const payloads = [...pendingPayloads];
    pendingPayloads.clear();
    if (payloads.length === 0) return;
    try {
      await db.query(sql`SELECT pg_notify(${CHANGE_CHANNEL}, unnest(${payloads}::text[]))`);
    } catch (err) {
      logger.warn({ err }, 'publishing changes failed');
    }
  }

  function publish(change: Change): void {
    pendingPayloads.add(JSON.stringify(change));
    timer ??= setTimeout(() => void flush(), COALESCING_DELAY_MS);
  }

  return { publish, flush };
}
