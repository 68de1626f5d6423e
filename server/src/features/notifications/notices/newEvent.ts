import type { Infrastructure, ServerContext } from '../../../context.ts';
import { eventPublishedJob } from '../../../jobs/domainJobs.ts';
import { handleJob, type JobHandler } from '../../../jobs/job.ts';
import { createDeliveryHandlers, enqueueNotice } from '../delivery.ts';
import type { Notice } from '../notice.ts';
import { findEvent, selectFollowerIds } from './queries.ts';
import { formatStart, getTeacherName } from './formatting.ts';

const newEventNotice: Notice<{ eventId: string }> = {
  name: 'new_event',
  preference: 'newEvents',
  isBroadcast: true,

  async renderPush(context, { eventId }) {
    const event = await findEvent(context, eventId);
    if (event?.status !== 'published') return null;
    const noun = event.type === 'other' ? 'event' : event.type;
    const start = event.seriesId ? `Weekly from ${formatStart(event)}` : formatStart(event);
    return {
      title: `New ${noun} from ${getTeacherName(event)}`,
      body: `${event.title} · ${start}`,
      target: { eventId },
    };
  },
};

async function announceEvent(context: Infrastructure, eventId: string): Promise<void> {
  const event = await findEvent(context, eventId);
  if (!event?.teacherId) return;
  await enqueueNotice(context, newEventNotice, {
    source: { eventId },
    deduplicationKey: event.seriesId ?? eventId,
    recipients: selectFollowerIds(event.teacherId),
  });
}

export function createNewEventHandlers(context: ServerContext): JobHandler[] {
  return [
    handleJob(eventPublishedJob, ({ eventId }) => announceEvent(context, eventId)),
    ...createDeliveryHandlers(context, newEventNotice),
  ];
}
