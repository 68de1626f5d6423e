import { runAsAdmin } from '../../../dev/localDatabase.ts';
import { createEvent, createTeacher } from '../../support/factories.ts';
import { createAttendee, createFollower } from '../../support/messages.ts';
import { startServerProcess } from '../../support/serverProcess.ts';
import { test as base, expect } from '../support/fixtures.ts';
import { getNotification, restartApp } from '../support/phone.ts';
import { recordSocketFrames, turnOnNotifications } from '../support/realtime.ts';

const test = base.extend({
  /** Shares the first server's database, and runs the jobs. */
  secondServer: async ({ server }, use) => {
    server.clock.setTime(new Date());
    const secondServer = await startServerProcess(server.environment);
    await use(secondServer);
    await secondServer.stop();
  },
});

function dropDatabaseConnections(server) {
  const databaseName = /unfurl_test_\w+/.exec(server.environment.DATABASE_URL)[0];
  return runAsAdmin(admin =>
    admin.query('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
      databaseName,
    ]),
  );
}

async function sendToFollowers(page, text) {
  await page.getByRole('button', { name: 'Write a message' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send to followers' }).click();
}

test('changes cross server processes, also after every database connection is dropped', async ({
  server,
  secondServer,
  openApp,
  openSecondApp,
}) => {
  const teacher = await createTeacher(server);
  const event = await createEvent(teacher, { capacity: 3 });
  const teacherPage = await openSecondApp(teacher);
  const followerPage = await openApp(await createFollower(teacher));
  await turnOnNotifications(followerPage);
  await followerPage.addInitScript(url => (window.UNFURL_SERVER_URL = url), secondServer.url);
  const { waitForFrame } = recordSocketFrames(followerPage);
  const [socket] = await Promise.all([
    followerPage.waitForEvent('websocket'),
    restartApp(followerPage),
  ]);
  expect(new URL(socket.url()).port).toBe(new URL(secondServer.url).port);
  await waitForFrame('ready');

  async function expectLiveUpdates(text, seatsLabel) {
    await createAttendee(teacher, event);
    await expect(followerPage.getByText(seatsLabel)).toBeVisible();
    await sendToFollowers(teacherPage, text);
    await getNotification(followerPage, text).click();
    await followerPage.getByRole('button', { name: 'Back' }).click();
    await followerPage.getByRole('button', { name: 'New posts' }).click();
    await expect(followerPage.getByText(text)).toBeVisible();
  }

  await expectLiveUpdates('Before the drop', '2 places left');
  await dropDatabaseConnections(server);
  await waitForFrame('resync');
  await expectLiveUpdates('After the drop', '1 place left');
});
