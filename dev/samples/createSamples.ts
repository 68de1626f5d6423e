import { subHours } from 'date-fns/subHours';
import pMap from 'p-map';
import sql from 'sql-template-tag';
import { followTeacher } from '../../server/src/features/follows/follows.ts';
import { sendMessage } from '../../server/src/features/messages/sendMessage.ts';
import { formatWallTime } from '../../server/src/utils/timeZones.ts';
import type { DevContext } from '../devContext.ts';
import { createSampleDraft, publishSampleEvent, type Attendees } from './createEvents.ts';
import { createNamedUser, createSampleStudent, createSampleTeacher } from './createPeople.ts';
import sampleEvents from './events.json' with { type: 'json' };
import { importSampleTowns } from './importSampleTowns.ts';
import { MESSAGES } from './messages.ts';
import { FOLLOWED_TEACHER_KEYS, OTHER_STUDENT_NAMES, TEACHERS, type TeacherKey } from './people.ts';
import { SAMPLE_TIME_ZONE } from './venues.ts';

const TEACHER_KEYS = Object.keys(TEACHERS) as TeacherKey[];

/** Returns a context whose clock runs `hours` behind, so that use cases can create history. */
function rewindClock(context: DevContext, hours: number): DevContext {
  return { ...context, clock: { now: () => subHours(context.clock.now(), hours) } };
}

async function createTeacherWithContent(
  context: DevContext,
  key: TeacherKey,
  attendees: Attendees,
): Promise<void> {
  const teacherId = await createSampleTeacher(context, TEACHERS[key]);

  const followerIds = attendees.otherStudentIds.slice(TEACHER_KEYS.indexOf(key));
  if (FOLLOWED_TEACHER_KEYS.includes(key)) followerIds.push(attendees.sampleStudentId);
  for (const [index, followerId] of followerIds.entries()) {
    await followTeacher(rewindClock(context, 5 + index * 40), followerId, teacherId);
  }

  const today = formatWallTime(context.clock.now(), SAMPLE_TIME_ZONE).slice(0, 10);
  for (const [index, sample] of sampleEvents.entries()) {
    if (sample.teacher !== key) continue;
    // Spreads publish times over a week, and puts them before the first date.
    const hoursAgo = 3 + ((index * 37) % 168) + Math.max(0, 1 - sample.dayOffset) * 24;
    const pastContext = rewindClock(context, hoursAgo);
    const id = await createSampleDraft(pastContext, teacherId, sample, today);
    if (!sample.isDraft)
      await publishSampleEvent(pastContext, { id, teacherId }, sample, attendees);
  }

  for (const { hoursAgo, text } of MESSAGES.filter(message => message.author === key)) {
    const input = { audience: 'followers', eventId: null, text, imageUrl: null } as const;
    await sendMessage(rewindClock(context, hoursAgo), teacherId, input);
  }
}

async function createSamples(context: DevContext): Promise<void> {
  await importSampleTowns(context.db);
  const attendees = {
    sampleStudentId: await createSampleStudent(context),
    otherStudentIds: await pMap(OTHER_STUDENT_NAMES, name => createNamedUser(context, name)),
  };
  await pMap(TEACHER_KEYS, key => createTeacherWithContent(context, key, attendees), {
    concurrency: 4,
  });

  // The queued notices are about the past, and would print hundreds of mails.
  await context.db.query(sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`);
}

/** Call it before the job runner starts. */
export function createSamplesIfMissing(context: DevContext): Promise<void> {
  // The transaction only holds the lock that makes other dev servers wait.
  return context.db.runTransaction(async transaction => {
    await transaction.query(sql`
      SELECT set_config(name, '0', true)
      FROM unnest('{lock_timeout, statement_timeout, idle_in_transaction_session_timeout}'::text[]) name`);
    await transaction.query(sql`SELECT pg_advisory_xact_lock(hashtext('unfurl samples'))`);
    const [sampleUser] = await transaction.query(sql`
      SELECT id FROM users WHERE email LIKE '%@unfurl.example' LIMIT 1`);
    if (!sampleUser) await createSamples(context);
  });
}
