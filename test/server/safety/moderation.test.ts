import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { saveTeacherProfile } from '../../../server/src/features/teachers/saveTeacherProfile.ts';
import { createEvent, createTeacher, createUser, uploadPhoto } from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { createPaidScenario, fetchBooking, reservePaidSeat } from '../../support/payments.ts';
import { findTextInDatabase, runModeration } from '../../support/safety.ts';
import { setUpTestServer } from '../../support/setUpTestServer.ts';
import { signInByEmail } from '../../support/signIn.ts';

const server = setUpTestServer();

const UNKNOWN_ID = '11111111-1111-4111-8111-111111111111';

describe('removing content', () => {
  test('removing an event refunds its bookings', async () => {
    const { student, event } = await createPaidScenario(server);
    const booking = await reservePaidSeat(student, event);

    await runModeration(server, 'remove-event', event.id);
    await server.runJobs();

    expect((await fetchBooking(student, booking)).status).toBe('refunded');
  });

  test('removing an event erases its text and photo', async () => {
    const teacher = await createTeacher(server);
    const event = await createEvent(teacher, { imageUrl: await uploadPhoto(teacher) });

    await runModeration(server, 'remove-event', event.id);

    const { body } = await teacher.get(`/events/${event.id}`);
    expect(body).toMatchObject({ status: 'cancelled', title: 'Vinyasa class', description: '' });
    expect((await server.anonymous.get(event.imageUrl)).status).toBe(404);
  });

  test('removing a series erases every date', async () => {
    const fields = { description: 'Miracle cure', repeatWeeklyUntil: '2027-03-20' };
    const event = await createEvent(await createTeacher(server), fields);
    expect(event.seriesId).not.toBeNull();

    await runModeration(server, 'remove-series', event.id);

    expect(await findTextInDatabase(server, [fields.description])).toEqual([]);
  });

  test('removing a message deletes it and its photo', async () => {
    const teacher = await createTeacher(server);
    const input = { audience: 'followers', text: 'Spam', imageUrl: await uploadPhoto(teacher) };
    const message = await getBody(teacher.post('/messages', input));

    await runModeration(server, 'remove-message', message.id);

    expect((await teacher.get(`/messages/${message.id}`)).status).toBe(404);
    expect((await server.anonymous.get(input.imageUrl)).status).toBe(404);
  });
});

describe('suspension', () => {
  test('refunds the bookings of the teacher’s events', async () => {
    const { teacher, student, event } = await createPaidScenario(server);
    const booking = await reservePaidSeat(student, event);

    await runModeration(server, 'suspend', teacher.email);
    await server.runJobs();

    expect((await fetchBooking(student, booking)).status).toBe('refunded');
  });

  test('hides the teacher’s profile', async () => {
    const teacher = await createTeacher(server);
    const student = await createUser(server);

    await runModeration(server, 'suspend', teacher.email);

    expect((await student.get(`/teachers/${teacher.id}`)).status).toBe(404);
  });

  test('refuses a new sign-in', async () => {
    const { email } = await createUser(server);

    await runModeration(server, 'suspend', ` ${email.toUpperCase()}`);

    await expect(signInByEmail(server, email)).rejects.toThrow('account_suspended');
  });

  test('ends when the account is restored', async () => {
    const { id, email } = await createUser(server);
    await runModeration(server, 'suspend', email);

    await runModeration(server, 'restore', email);

    expect((await signInByEmail(server, email)).user.id).toBe(id);
  });
});

describe('the command line', () => {
  test('`npm run moderate` signs a suspended user out of a running server', async () => {
    const user = await createUser(server);
    const { mailFrom, secretKey } = server.context.settings;
    const env = {
      ...process.env,
      ...server.environment,
      MAIL_FROM: mailFrom,
      SECRET_KEY: secretKey,
    };
    const args = ['run', 'moderate', '-w', 'server', '--', 'suspend', user.email];

    const { stdout } = await promisify(execFile)('npm', args, { env });

    expect(stdout).toContain(`Suspended account ${user.email}.`);
    expect((await user.get('/me')).status).toBe(401);
  });

  test.each([
    [[], 'Usage'],
    [['suspend'], 'Usage'],
    [['erase', UNKNOWN_ID], 'Usage'],
    [['remove-event', '42'], 'expects a UUID'],
    [['remove-event', UNKNOWN_ID], 'There is no event'],
    [['remove-message', UNKNOWN_ID], 'There is no message'],
    [['close-report', UNKNOWN_ID], 'There is no report'],
    [['retry-refund', UNKNOWN_ID], 'There is no refund'],
    [['mark-repaid', UNKNOWN_ID], 'There is no refund'],
    [['suspend', 'nobody@example.com'], 'There is no account'],
  ])('the arguments %j fail with "%s"', async (args, message) => {
    await expect(runModeration(server, ...args)).rejects.toThrow(message);
  });
});

test('a suspension revokes the calendar address, which reveals links and private addresses', async () => {
  const user = await createUser(server);
  const { url } = await getBody(user.put('/me/calendar'));

  await runModeration(server, 'suspend', user.email);

  expect((await server.anonymous.get(url)).status).toBe(404);
});

test('a profile save that overlaps a suspension leaves teacher mode off', async () => {
  const teacher = await createTeacher(server);
  const profile = await getBody(teacher.get('/me/teacher'));

  await runModeration(server, 'suspend', teacher.email);

  expect((await saveTeacherProfile(server.db, teacher.id, profile)).isTeacher).toBe(false);
});
