import { MAX_SERIES_WEEKS } from '@unfurl/contract';
import { daysInWeek } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { createFieldError } from '../../http/httpError.ts';
import { countCalendarDays } from '../../utils/timeZones.ts';
import type { Viewer } from '../../views/viewer.ts';
import type { EventDetails } from './eventDetails.ts';
import { insertDraft } from './eventRows.ts';
import { shiftEventTimes, type TimeDetails } from './eventTimes.ts';

/** Returns the times of each repeat after the first date, up to and including `untilDate`. */
function listRepeatTimes(times: TimeDetails, untilDate: string): TimeDetails[] {
  const repeatCount = Math.floor(countCalendarDays(times.startLocal, untilDate) / daysInWeek);
  if (repeatCount < 1) {
    throw createFieldError('repeatWeeklyUntil', 'Choose a date at least a week after the start');
  }
  if (repeatCount > MAX_SERIES_WEEKS) {
    throw createFieldError('repeatWeeklyUntil', `Repeat for at most ${MAX_SERIES_WEEKS} weeks`);
  }
  if (countCalendarDays(times.startLocal, times.endLocal) >= daysInWeek) {
    throw createFieldError('repeatWeeklyUntil', 'An event of a week or more cannot repeat weekly');
  }
  return Array.from({ length: repeatCount }, (_, index) =>
    shiftEventTimes(times, (index + 1) * daysInWeek),
  );
}

/** Makes the draft the first date of a series that runs until `untilDate`, or a single event. */
export async function replaceRepeats(
  transaction: Queryable,
  viewer: Viewer,
  draft: { id: string; details: EventDetails },
  untilDate: string | null,
): Promise<void> {
  await transaction.query(sql`
    DELETE FROM events
    WHERE series_id = (SELECT series_id FROM events WHERE id = ${draft.id})
      AND id <> ${draft.id} AND status = 'draft'`);

  const seriesId = untilDate ? randomUUID() : undefined;
  await transaction.query(sql`UPDATE events SET series_id = ${seriesId} WHERE id = ${draft.id}`);
  if (!untilDate) return;
  for (const times of listRepeatTimes(draft.details.times, untilDate)) {
    await insertDraft(transaction, viewer, { ...draft.details, times }, { seriesId });
  }
}
