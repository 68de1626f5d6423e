import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { lockEvents } from '../../../server/src/db/locks.ts';
import { createDraft, createTeacher } from '../../support/factories.ts';
import { postReport } from '../../support/safety.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

function waitForBlockedQueries(expectedCount) {
  return vi.waitUntil(
    async () => {
      const rows = await server.db.query(sql`
        SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
      return rows.length === expectedCount;
    },
    { timeout: 4000 },
  );
}

/** Pauses a teacher's deletion on an event lock, and resumes it once the request waits for it. */
async function sendDuringDeletion(sendRequest) {
  const teacher = await createTeacher(server);
  const otherTeacher = await createTeacher(server);
  const draft = await createDraft(teacher);
  const requests = await server.db.runTransaction(async transaction => {
    await lockEvents(transaction, [draft.id], server.clock.now());
    const deletion = teacher.delete('/me');
    await waitForBlockedQueries(1);
    const request = sendRequest(teacher, otherTeacher);
    await waitForBlockedQueries(2);
    return [deletion, request];
  });
  return (await Promise.all(requests)).map(response => response.status);
}

test.each([
  ['a calendar subscription', user => user.put('/me/calendar')],
  ['a preference', user => user.patch('/me/notifications', { newEvents: false })],
])('saving %s during the deletion of the own account is a 401', async (_name, sendRequest) => {
  expect(await sendDuringDeletion(sendRequest)).toEqual([204, 401]);
});

test.each([
  ['following', (teacher, user) => user.post('/follows', { teacherId: teacher.id })],
  ['reporting', (teacher, user) => postReport(user, 'teacher', teacher)],
])('%s a teacher who is being deleted is a 404', async (_name, sendRequest) => {
  expect(await sendDuringDeletion(sendRequest)).toEqual([204, 404]);
});
