import { expect, test } from '../browser/support/fixtures.ts';
import { createUser, reserveSeat } from '../support/factories.ts';
import { createFollower, listFeedIds } from '../support/messages.ts';
import { createPaidScenario, reservePaidSeat } from '../support/payments.ts';

const TEXT = 'We are in the garden room today.';

test('Message to attendees', async ({ server, openApp, openSecondApp }) => {
  const { teacher, event, student: attendee } = await createPaidScenario(server);
  await reservePaidSeat(attendee, event);
  const follower = await createFollower(teacher);
  const unpaidStudent = await createUser(server);
  await reserveSeat(unpaidStudent, event);
  const formerAttendee = await createUser(server);
  await formerAttendee.delete(`/bookings/${(await reservePaidSeat(formerAttendee, event)).id}`);

  const teacherPage = await openApp(teacher);
  await teacherPage.getByRole('button', { name: 'Write a message' }).click();
  await teacherPage.getByRole('radio', { name: 'Attendees of an event' }).click();
  await teacherPage.getByRole('dialog').getByText('Slow flow').click();
  await expect(teacherPage.getByRole('radio', { name: 'Attendees of an event' })).toContainText(
    'Reaches 1 person',
  );
  await teacherPage.getByRole('textbox', { name: 'Message' }).fill(TEXT);
  await teacherPage.getByRole('button', { name: 'Send to attendees' }).click();
  await expect(teacherPage.getByText('Message sent')).toBeVisible();
  await server.runJobs();

  const pushes = server.context.pushSender.sent.filter(push => push.body === TEXT);
  expect(pushes.flatMap(push => push.userIds)).toEqual([attendee.id]);

  const attendeePage = await openSecondApp(attendee);
  await expect(attendeePage.getByText(TEXT)).toBeVisible();

  const followerPage = await openSecondApp(follower);
  await expect(followerPage.getByText('Slow flow')).toBeVisible();
  await expect(followerPage.getByText(TEXT)).toBeHidden();
  expect(await listFeedIds(unpaidStudent)).toEqual([]);
  expect(await listFeedIds(formerAttendee)).toEqual([]);
});
