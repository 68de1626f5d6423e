import { beforeEach, expect, test } from 'vitest';
import { listOpenReports } from '../../../server/src/features/safety/reports.ts';
import {
  createDraft,
  createEvent,
  createTeacher,
  createUser,
  followTeacher,
} from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { postReport, runModeration } from '../../support/safety.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';

const SUPPORT_EMAIL = 'support@example.com';
const server = setUpTestServer({ environment: { SUPPORT_EMAIL } });
let teacher;
let student;

beforeEach(async () => {
  teacher = await createTeacher(server);
  student = await createUser(server);
});

async function listReportsOf(target) {
  const reports = await listOpenReports(server.context);
  return reports.filter(report => report.targetId === target.id);
}

function postMessage(text) {
  return getBody(teacher.post('/messages', { audience: 'followers', text }));
}

test('the operator sees a report’s target, author, reason and details', async () => {
  const event = await createEvent(teacher);
  await postReport(student, 'event', event, { reason: 'fraud', details: 'No such venue' });

  const output = await runModeration(server, 'reports');

  for (const text of [event.id, teacher.email, 'Scam or misleading', 'No such venue']) {
    expect(output).toContain(text);
  }
});

test('users’ text cannot add lines to the operator’s list', async () => {
  await postReport(student, 'teacher', teacher, { details: 'Spam\nReport forged' });

  expect(await runModeration(server, 'reports')).toContain('Spam\\nReport forged');
});

test('a closed report leaves the list', async () => {
  await postReport(student, 'teacher', teacher);
  const [report] = await listReportsOf(teacher);

  await runModeration(server, 'close-report', report.id);

  expect(await listReportsOf(teacher)).toEqual([]);
});

test('a report keeps the text of a message that its author then deletes', async () => {
  await followTeacher(student, teacher);
  const message = await postMessage('Buy my crystals');
  await postReport(student, 'message', message);

  await getBody(teacher.delete(`/messages/${message.id}`));

  expect(await listReportsOf(message)).toMatchObject([{ targetText: 'Buy my crystals' }]);
});

test('a report stays open, anonymised, after the reporter’s deletion', async () => {
  await postReport(student, 'teacher', teacher, { details: 'From Sam' });

  await student.delete('/me');

  expect(await listReportsOf(teacher)).toMatchObject([{ reporterEmail: null, details: '' }]);
});

test('reporting again updates the open report', async () => {
  await postReport(student, 'teacher', teacher);
  await postReport(student, 'teacher', teacher, { reason: 'unsafe' });

  expect(await listReportsOf(teacher)).toMatchObject([{ reason: 'unsafe' }]);
});

test('the support address gets one mail per report', async () => {
  await postReport(student, 'teacher', teacher);
  await postReport(student, 'teacher', teacher);
  const [report] = await listReportsOf(teacher);

  await server.runJobs();

  const mails = server.getMailsTo({ email: SUPPORT_EMAIL });
  expect(mails.filter(mail => mail.text.includes(report.id))).toHaveLength(1);
});

test('another teacher’s draft cannot be reported', async () => {
  expect((await postReport(student, 'event', await createDraft(teacher))).status).toBe(404);
});

test('a message that the reporter may not read cannot be reported', async () => {
  expect((await postReport(student, 'message', await postMessage('Hello'))).status).toBe(404);
});

test('users cannot report themselves', async () => {
  expect((await postReport(teacher, 'teacher', teacher)).status).toBe(422);
});

test('the 21st report in an hour is refused', async () => {
  for (let count = 0; count < 20; count++) await getBody(postReport(student, 'teacher', teacher));

  expect((await postReport(student, 'teacher', teacher)).status).toBe(429);
});
