import sql from 'sql-template-tag';
import type { Database } from '../../../server/src/db/database.ts';

const SCHEMA_STATEMENT = sql`
  DO $$ BEGIN
    PERFORM pg_advisory_xact_lock(hashtext('payment stand-in schema'));
    IF EXISTS (SELECT FROM pg_namespace WHERE nspname = 'payment_stand_in') THEN RETURN; END IF;

    CREATE SCHEMA payment_stand_in;
    CREATE TABLE payment_stand_in.accounts (
      id text PRIMARY KEY DEFAULT gen_random_uuid(),
      idempotency_key text NOT NULL UNIQUE,
      status text NOT NULL DEFAULT 'pending',
      needs_details boolean NOT NULL DEFAULT true,
      return_url text
    );
    CREATE TABLE payment_stand_in.checkouts (
      id text PRIMARY KEY,
      account_id text NOT NULL,
      amount_minor int NOT NULL,
      currency text NOT NULL,
      description text NOT NULL,
      return_url text NOT NULL,
      back_url text NOT NULL,
      status text NOT NULL DEFAULT 'open',
      is_disputed boolean NOT NULL DEFAULT false
    );
    CREATE TABLE payment_stand_in.refunds (
      id serial PRIMARY KEY,
      checkout_id text NOT NULL REFERENCES payment_stand_in.checkouts,
      idempotency_key text,
      amount_minor int NOT NULL,
      status text NOT NULL,
      UNIQUE (checkout_id, idempotency_key)
    );
    CREATE TABLE payment_stand_in.faults (settings jsonb NOT NULL);
    INSERT INTO payment_stand_in.faults VALUES ('{}');
    CREATE TABLE payment_stand_in.scheduled_failures (
      id serial PRIMARY KEY,
      operation text NOT NULL,
      payment_id text,
      takes_effect boolean NOT NULL
    );
  END $$`;

/**
 * Creates the stand-in's own tables. Processes that start together wait for one another, which on a
 * busy machine can exceed the timeouts that requests have.
 */
export function createSchema(db: Database): Promise<void> {
  return db.runTransaction(async transaction => {
    await transaction.query(sql`SET LOCAL lock_timeout = 0`);
    await transaction.query(sql`SET LOCAL statement_timeout = 0`);
    await transaction.query(SCHEMA_STATEMENT);
  });
}
