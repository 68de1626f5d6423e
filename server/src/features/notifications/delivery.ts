import sql, { type Sql } from 'sql-template-tag';
import type { Infrastructure, ServerContext } from '../../context.ts';
import { enqueueJobs, handleJob, type JobHandler, type JobType } from '../../jobs/job.ts';
import { composeMail } from '../../mail/composeMail.ts';
import { RecipientRejectedError } from '../../ports/mailer.ts';
import type { Notice } from './notice.ts';
import { excludeMutedUsers } from './preferences.ts';

export const PUSH_BATCH_SIZE = 500;
const PUSH_RETRY_COUNT = 3;
const LOW_PRIORITY = 10;

interface PushPayload<Source> {
  source: Source;
  userIds: string[];
}

interface MailPayload<Source> {
  source: Source;
  userId: string;
}

interface NoticeRequest<Source> {
  source: Source;
  /** A second request for the same notice with this key is ignored. */
  deduplicationKey: string;
  /** A query whose only column holds user ids. */
  recipients: Sql;
}

function getPushJobType<Source>(notice: Notice<Source>): JobType<PushPayload<Source>> {
  return {
    name: `push_${notice.name}`,
    maxAttempts: 1 + PUSH_RETRY_COUNT,
    priority: notice.isBroadcast ? LOW_PRIORITY : 0,
  };
}

function getMailJobType<Source>(notice: Notice<Source>): JobType<MailPayload<Source>> {
  return { name: `mail_${notice.name}` };
}

/** Adds a job per push batch and per mail, so that each fails and retries on its own. */
export function enqueueNotice<Source>(
  { db, clock }: Infrastructure,
  notice: Notice<Source>,
  { source, deduplicationKey, recipients }: NoticeRequest<Source>,
): Promise<void> {
  return db.runTransaction(async transaction => {
    const [inserted] = await transaction.query<{ userIds: string[] }>(sql`
      INSERT INTO enqueued_notices (key, created_at)
      VALUES (${`${notice.name}:${deduplicationKey}`}, ${clock.now()})
      ON CONFLICT DO NOTHING
      RETURNING to_json(array_remove(ARRAY(${recipients}), NULL)) AS "userIds"`);
    if (!inserted) return;

    const { userIds } = inserted;
    const pushPayloads: PushPayload<Source>[] = [];
    for (let start = 0; start < userIds.length; start += PUSH_BATCH_SIZE) {
      pushPayloads.push({ source, userIds: userIds.slice(start, start + PUSH_BATCH_SIZE) });
    }
    await enqueueJobs(transaction, getPushJobType(notice), pushPayloads);

    if (notice.renderMail) {
      const mailPayloads = userIds.map(userId => ({ source, userId }));
      await enqueueJobs(transaction, getMailJobType(notice), mailPayloads);
    }
  });
}

async function deliverPush<Source>(
  context: ServerContext,
  notice: Notice<Source>,
  { source, userIds }: PushPayload<Source>,
): Promise<void> {
  const recipientIds = notice.preference
    ? await excludeMutedUsers(context.db, userIds, notice.preference)
    : userIds;
  if (recipientIds.length === 0) return;
  const push = await notice.renderPush(context, source);
  if (push) await context.pushSender.send(recipientIds, push.title, push.body, push.target);
}

async function deliverMail<Source>(
  context: ServerContext,
  notice: Notice<Source>,
  { source, userId }: MailPayload<Source>,
): Promise<void> {
  const [user] = await context.db.query<{ email: string }>(
    sql`SELECT email FROM users WHERE id = ${userId}`,
  );
  if (!user) return;
  const body = await notice.renderMail?.(context, source, userId);
  if (!body) return;
  try {
    await context.mailer.send(composeMail({ to: user.email, ...body }));
  } catch (err) {
    context.logger.warn({ err, userId }, 'sending mail failed');
    if (err instanceof RecipientRejectedError) return;
    // The job table keeps the error's message, and an SMTP reply can quote the recipient.
    throw new Error('Sending mail failed', { cause: err });
  }
}

export function createDeliveryHandlers<Source>(
  context: ServerContext,
  notice: Notice<Source>,
): JobHandler[] {
  const pushHandler = handleJob(getPushJobType(notice), payload =>
    deliverPush(context, notice, payload),
  );
  if (!notice.renderMail) return [pushHandler];
  const mailHandler = handleJob(getMailJobType(notice), payload =>
    deliverMail(context, notice, payload),
  );
  return [pushHandler, { ...mailHandler, isSlow: true }];
}
