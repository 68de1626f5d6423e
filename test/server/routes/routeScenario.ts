import {
  createDraft,
  createEvent,
  createTeacher,
  followTeacher,
  reserveSeat,
  uploadPhoto,
} from '../../support/factories.ts';
import { getBody } from '../../support/httpClient.ts';
import { messageAttendees } from '../../support/messages.ts';
import { createPaidScenario, createProviderRefund } from '../../support/payments.ts';
import type { TestServer } from '../../support/testServer.ts';

/** Creates one resource of each kind, owned by `teacher` or `student`, and an unrelated teacher. */
async function createRouteScenario(server: TestServer) {
  const {
    teacher,
    student,
    event: paidEvent,
  } = await createPaidScenario(server, {
    address: 'Private Lane 7, Berlin',
    addressPrivate: true,
    lat: 52.523456,
  });
  await getBody(teacher.patch('/me', { homeLat: 52.498765, homeLng: 13.4 }));
  await followTeacher(student, teacher);
  await createProviderRefund(student, paidEvent, 'failed');
  const event = await createEvent(teacher, { mode: 'online' });
  const draft = await createDraft(teacher, { title: 'Slow unpublished plan' });
  const booking = await reserveSeat(student, event);
  const message = await messageAttendees(teacher, event);
  const calendarUrl = (await getBody(student.put('/me/calendar'))).url;

  return {
    server,
    teacher,
    student,
    stranger: await createTeacher(server),
    event,
    paidEvent,
    draft,
    booking,
    message,
    refund: (await getBody(student.get(`/events/${paidEvent.id}`))).myBooking.refund,
    photoUrl: await uploadPhoto(teacher),
    /** No response to anyone but `teacher` and `student` may contain any of these. */
    privateValues: [
      teacher.email,
      student.email,
      student.id,
      '52.498765',
      '52.523456',
      paidEvent.address,
      event.onlineUrl,
      draft.title,
      message.text,
      calendarUrl,
    ],
  };
}

export type RouteScenario = Awaited<ReturnType<typeof createRouteScenario>>;

const DESTRUCTIVE_ENDPOINT_PATTERN = /^DELETE |^POST \/(blocks|refunds)|\/(cancel|publish)$/;

/** A route that ends or hides one of the resources gets its own scenario. The others share one. */
export function createScenarioLoader(server: TestServer) {
  let sharedScenario: Promise<RouteScenario> | undefined;
  return (endpoint: string) =>
    DESTRUCTIVE_ENDPOINT_PATTERN.test(endpoint)
      ? createRouteScenario(server)
      : (sharedScenario ??= createRouteScenario(server));
}
