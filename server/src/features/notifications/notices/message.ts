import type { Message } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure, ServerContext } from '../../../context.ts';
import { messageCreatedJob } from '../../../jobs/domainJobs.ts';
import { handleJob, type JobHandler } from '../../../jobs/job.ts';
import { selectMessageJson } from '../../../views/messageJson.ts';
import { createDeliveryHandlers, enqueueNotice } from '../delivery.ts';
import type { Notice, PushContent } from '../notice.ts';
import { findEvent, selectFollowerIds, selectStudentIds } from './queries.ts';
import { createEventLink, formatPeriod } from './formatting.ts';

// Apple's and Google's push services refuse a payload over 4 kB.
const MAX_PREVIEW_LENGTH = 240;

interface MessageSource {
  messageId: string;
}

async function findMessage({ db }: Infrastructure, messageId: string): Promise<Message | null> {
  const { message } = await db.queryOne<{ message: Message | null }>(sql`
    SELECT ${selectMessageJson(sql`${messageId}`)}::json AS message`);
  return message;
}

function createPreview(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_PREVIEW_LENGTH) return text;
  return `${characters.slice(0, MAX_PREVIEW_LENGTH - 1).join('')}…`;
}

async function renderPush(
  context: Infrastructure,
  { messageId }: MessageSource,
): Promise<PushContent | null> {
  const message = await findMessage(context, messageId);
  if (!message) return null;
  const { author, eventTitle } = message;
  return {
    title: eventTitle ? `${author.displayName} · ${eventTitle}` : author.displayName,
    body: createPreview(message.text),
    target: { messageId },
  };
}

const followerMessageNotice: Notice<MessageSource> = {
  name: 'follower_message',
  preference: 'followerMessages',
  isBroadcast: true,
  renderPush,
};

const attendeeMessageNotice: Notice<MessageSource> = {
  name: 'attendee_message',
  preference: 'attendeeMessages',
  renderPush,

  async renderMail(context, { messageId }) {
    const message = await findMessage(context, messageId);
    const event = message?.eventId && (await findEvent(context, message.eventId));
    if (!event) return null;
    return {
      subject: `Message about ${event.title}`,
      heading: `A message from ${message.author.displayName}`,
      blocks: [
        message.text,
        ...(message.imageUrl ? [{ label: 'See the photo', url: message.imageUrl }] : []),
        {
          rows: [
            ['Event', event.title],
            ['When', formatPeriod(event)],
          ],
        },
        createEventLink(context, event.id),
      ],
    };
  },
};

async function announceMessage(context: Infrastructure, messageId: string): Promise<void> {
  const [message] = await context.db.query<
    Pick<Message, 'authorId' | 'audience'> & { bookingIds: string[] }
  >(sql`
    SELECT author_id AS "authorId", audience, notified_booking_ids AS "bookingIds"
    FROM messages WHERE id = ${messageId}`);
  if (!message) return;
  const isForAttendees = message.audience === 'event';
  await enqueueNotice(context, isForAttendees ? attendeeMessageNotice : followerMessageNotice, {
    source: { messageId },
    deduplicationKey: messageId,
    recipients: isForAttendees
      ? selectStudentIds(message.bookingIds)
      : selectFollowerIds(message.authorId),
  });
}

export function createMessageHandlers(context: ServerContext): JobHandler[] {
  return [
    handleJob(messageCreatedJob, ({ messageId }) => announceMessage(context, messageId)),
    ...createDeliveryHandlers(context, followerMessageNotice),
    ...createDeliveryHandlers(context, attendeeMessageNotice),
  ];
}
