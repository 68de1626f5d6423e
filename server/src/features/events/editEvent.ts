import { isDeepStrictEqual } from 'node:util';
import type { ServerContext } from '../../context.ts';
import { createFieldError } from '../../http/httpError.ts';
import { resolveEventDetails } from './eventDetails.ts';
import { saveEventDetails } from './eventRows.ts';
import { assertEventIsOpen, assertPublishedEditIsAllowed } from './eventRules.ts';
import { applySeriesEdit, mergeEventPatch, type EventPatch } from './mergeEventPatch.ts';
import { modifyOwnEvents, type EventSelection } from './modifyOwnEvents.ts';
import { recordEventChange } from './recordEventChange.ts';
import { replaceRepeats } from './weeklySeries.ts';

/** Edits every selected event, or none of them when one breaks a rule. */
export function editEvent(
  context: ServerContext,
  selection: EventSelection,
  patch: EventPatch,
): Promise<void> {
  return modifyOwnEvents(context, selection, async ({ transaction, teacher, events, now }) => {
    const [target] = events;
    assertEventIsOpen(target);
    const input = mergeEventPatch(target, patch);
    const isDraft = target.status === 'draft';
    if (input.repeatWeeklyUntil && !isDraft) {
      throw createFieldError('repeatWeeklyUntil', 'Duplicate a published event to repeat it');
    }
    const details = await resolveEventDetails(transaction, teacher, input);

    for (const event of events) {
      const edited =
        event === target ? details : applySeriesEdit(event.details, target.details, details);
      if (isDeepStrictEqual(edited, event.details)) continue;
      if (!isDraft) assertPublishedEditIsAllowed(context, teacher, event, edited);
      await saveEventDetails(transaction, event.id, edited, now);
      await recordEventChange(transaction, event, edited, now);
    }

    if (isDraft && input.repeatWeeklyUntil !== undefined) {
      const viewer = { userId: teacher.id, now };
      await replaceRepeats(
        transaction,
        viewer,
        { id: target.id, details },
        input.repeatWeeklyUntil,
      );
    }
  });
}
