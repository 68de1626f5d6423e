import type { Logger } from 'pino';
import { createDatabase, type Database } from './db/database.ts';
import { createLogger } from './logger.ts';
import type { Clock } from './ports/clock.ts';
import type { IdentityProvider } from './ports/identityProvider.ts';
import type { Mailer } from './ports/mailer.ts';
import type { PaymentProvider } from './ports/paymentProvider.ts';
import type { PushSender } from './ports/pushSender.ts';
import { createChangePublisher, type ChangePublisher } from './realtime/changePublisher.ts';
import type { ServerSettings } from './settings.ts';

/** What exists before any adapter does. Operator commands need nothing more. */
export interface Infrastructure {
  settings: ServerSettings;
  clock: Clock;
  logger: Logger;
  db: Database;
  changes: ChangePublisher;
}

/** The infrastructure plus the adapters that the entry point chose. */
export interface ServerContext extends Infrastructure {
  mailer: Mailer;
  pushSender: PushSender;
  /** Null when no card processor is configured: only free events can be published. */
  paymentProvider: PaymentProvider | null;
  identityProviders: IdentityProvider[];
}

export function createInfrastructure(settings: ServerSettings, clock: Clock): Infrastructure {
  const logger = createLogger(settings.logLevel);
  const db = createDatabase(settings, logger);
  return { settings, clock, logger, db, changes: createChangePublisher(db, logger) };
}

export async function closeInfrastructure({ changes, db }: Infrastructure): Promise<void> {
  await changes.flush();
  await db.close();
}
