import type { SeriesScope } from '@unfurl/contract';
import type { Infrastructure } from '../../context.ts';
import type { Queryable } from '../../db/database.ts';
import { createViewer } from '../../views/viewer.ts';
import { requireTeacher, type ActiveTeacher } from '../teachers/requireTeacher.ts';
import { lockOwnEvents, type LockedEvent } from './eventRows.ts';

export interface EventSelection {
  teacherId: string;
  eventId: string;
  scope: SeriesScope;
}

interface EventTransaction {
  transaction: Queryable;
  teacher: ActiveTeacher;
  /** The selected event, then the later ones in scope. */
  events: [LockedEvent, ...LockedEvent[]];
  now: Date;
}

/** Runs `modify` in a transaction that holds the events' locks, then tells open sockets. */
export async function modifyOwnEvents(
  context: Infrastructure,
  { teacherId, eventId, scope }: EventSelection,
  modify: (eventTransaction: EventTransaction) => Promise<void>,
): Promise<void> {
  const viewer = createViewer(context, teacherId);
  const modifiedEvents = await context.db.runTransaction(async transaction => {
    const teacher = await requireTeacher(transaction, teacherId);
    const events = await lockOwnEvents(transaction, viewer, eventId, scope);
    await modify({ transaction, teacher, events, now: viewer.now });
    return events;
  });
  for (const { id } of modifiedEvents)
    context.changes.publish({ type: 'event.updated', eventId: id });
}
