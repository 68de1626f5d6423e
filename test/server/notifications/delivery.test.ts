import sql from 'sql-template-tag';
import { afterEach, expect, test, vi } from 'vitest';
import { PUSH_BATCH_SIZE } from '../../../server/src/features/notifications/delivery.ts';
import { messageCreatedJob } from '../../../server/src/jobs/domainJobs.ts';
import { enqueueJobs } from '../../../server/src/jobs/job.ts';
import { RecipientRejectedError } from '../../../server/src/ports/mailer.ts';
import { createEvent, createTeacher } from '../../support/factories.ts';
import {
  createAttendee,
  listFeedIds,
  messageAttendees,
  messageFollowers,
} from '../../support/messages.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

/** Sends a message to three attendees and leaves its jobs queued. */
async function queueAttendeeMessage() {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher);
  const attendees = await Promise.all([1, 2, 3].map(() => createAttendee(teacher, event)));
  await server.runJobs();
  return { attendees, message: await messageAttendees(teacher, event) };
}

const countMails = user =>
  server.getMailsTo(user).filter(mail => mail.text.includes('blanket')).length;
const countPushes = user => server.getPushesTo(user).filter(push => push.data.messageId).length;

async function attemptJobsRepeatedly(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await server.attemptJobs();
}

test('a failing push is retried three times', async () => {
  await queueAttendeeMessage();
  const send = vi.spyOn(server.context.pushSender, 'send').mockRejectedValue(new Error('down'));
  await attemptJobsRepeatedly(6);

  expect(send).toHaveBeenCalledTimes(4);
});

test('a failing push leaves the message in Feed and its mail sent once', async () => {
  const { attendees, message } = await queueAttendeeMessage();
  vi.spyOn(server.context.pushSender, 'send').mockRejectedValue(new Error('down'));
  await attemptJobsRepeatedly(4);

  expect(await listFeedIds(attendees[0])).toEqual([message.id]);
  expect(attendees.map(countMails)).toEqual([1, 1, 1]);
});

test('one failed mail is retried without repeating the other mails or the push', async () => {
  const { attendees } = await queueAttendeeMessage();
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('451 try later'));
  await attemptJobsRepeatedly(2);

  expect(attendees.map(countMails)).toEqual([1, 1, 1]);
  expect(attendees.map(countPushes)).toEqual([1, 1, 1]);
});

test('an SMTP outage delays mail but not pushes, and loses none', async () => {
  const { attendees } = await queueAttendeeMessage();
  const send = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
  await attemptJobsRepeatedly(5);
  expect(attendees.map(countPushes)).toEqual([1, 1, 1]);

  send.mockRestore();
  await server.runJobs();
  expect(attendees.map(countMails)).toEqual([1, 1, 1]);
});

test('a permanently rejected recipient is not retried', async () => {
  await queueAttendeeMessage();
  const send = vi
    .spyOn(server.context.mailer, 'send')
    .mockRejectedValueOnce(new RecipientRejectedError());
  await attemptJobsRepeatedly(2);

  expect(send).toHaveBeenCalledTimes(3);
});

test('a job that runs twice notifies once', async () => {
  const { attendees, message } = await queueAttendeeMessage();
  await enqueueJobs(server.db, messageCreatedJob, [{ messageId: message.id }]);
  await server.runJobs();

  expect(attendees.map(countPushes)).toEqual([1, 1, 1]);
});

test('queued jobs hold no name, address or text', async () => {
  await queueAttendeeMessage();
  vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('down'));
  vi.spyOn(server.context.pushSender, 'send').mockRejectedValue(new Error('down'));
  expect(await server.attemptJobs()).toHaveLength(4);

  const jobs = await server.db.query(sql`SELECT payload FROM graphile_worker._private_jobs`);
  expect(JSON.stringify(jobs)).not.toMatch(/Mira|Slow flow|blanket|@/);
});

test('followers are pushed in batches, each follower once', async () => {
  const teacher = await createTeacher(server);
  const now = server.clock.now();
  await server.db.query(sql`
    WITH follower AS (
      INSERT INTO users (email, created_at)
      SELECT gen_random_uuid() || '@example.com', ${now}
      FROM generate_series(0, ${PUSH_BATCH_SIZE}::int) RETURNING id
    )
    INSERT INTO follows SELECT id, ${teacher.id}, ${now} FROM follower`);
  const message = await messageFollowers(teacher);
  await server.runJobs();

  const batches = server.context.pushSender.sent
    .filter(push => push.data.messageId === message.id)
    .map(push => push.userIds);
  expect(batches.map(batch => batch.length)).toEqual([PUSH_BATCH_SIZE, 1]);
  expect(new Set(batches.flat()).size).toBe(PUSH_BATCH_SIZE + 1);
});
