import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

test('a transaction that loses a deadlock runs again', async () => {
  let attemptCount = 0;
  const lockInOrder = (firstKey, secondKey) =>
    server.db.runTransaction(async transaction => {
      await transaction.query(sql`SELECT pg_advisory_xact_lock(${firstKey})`);
      attemptCount += 1;
      await vi.waitUntil(() => attemptCount >= 2, { timeout: 4000 });
      await transaction.query(sql`SELECT pg_advisory_xact_lock(${secondKey})`);
    });

  await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);

  expect(attemptCount).toBe(3);
});
