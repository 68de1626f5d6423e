import type { EventMode, ScheduleSummary } from '@unfurl/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subDays } from 'date-fns/subDays';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { addCalendarDays, formatWallTime } from '../../utils/timeZones.ts';
import type { Viewer } from '../../views/viewer.ts';
import { selectActiveEntries } from './scheduleEntries.ts';

// Covers the longest event, and the start of this month in every zone.
const LOOKBACK_DAYS = 33;

// Keeps the nights of a retreat out of the total.
const MAX_PRACTICE_MINUTES_PER_DAY = 8 * 60;

interface EntryRow {
  isTeaching: boolean;
  mode: EventMode;
  startAt: Date;
  endAt: Date;
  startLocal: string;
  endLocal: string;
}

/** An in-person event is dated in its venue's zone and an online event in the phone's. */
function getDisplayedTimes(entry: EntryRow, phoneZone: string): { start: string; end: string } {
  if (entry.mode === 'in_person') return { start: entry.startLocal, end: entry.endLocal };
  return {
    start: formatWallTime(entry.startAt, phoneZone),
    end: formatWallTime(entry.endAt, phoneZone),
  };
}

function listCoveredDates(entry: EntryRow, phoneZone: string): string[] {
  const { start, end } = getDisplayedTimes(entry, phoneZone);
  const dates: string[] = [];
  for (let date = start.slice(0, 10); `${date}T00:00` < end; date = addCalendarDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

function countPracticeMinutes(entry: EntryRow, phoneZone: string): number {
  const dayCount = listCoveredDates(entry, phoneZone).length;
  return Math.min(
    differenceInMinutes(entry.endAt, entry.startAt),
    dayCount * MAX_PRACTICE_MINUTES_PER_DAY,
  );
}

export async function getScheduleSummary(
  db: Queryable,
  viewer: Viewer,
  phoneZone: string,
): Promise<ScheduleSummary> {
  const entries = await db.query<EntryRow>(sql`
    SELECT event.teacher_id IS NOT DISTINCT FROM ${viewer.userId} AS "isTeaching", event.mode,
      event.start_at AS "startAt", event.end_at AS "endAt",
      event.start_local AS "startLocal", event.end_local AS "endLocal"
    FROM ${selectActiveEntries(viewer)} entry JOIN events event ON event.id = entry.event_id
    WHERE entry.start_at > ${subDays(viewer.now, LOOKBACK_DAYS)}`);

  const month = formatWallTime(viewer.now, phoneZone).slice(0, 7);
  const upcoming = entries.filter(entry => entry.endAt > viewer.now);
  const attended = entries
    .filter(entry => entry.endAt <= viewer.now && !entry.isTeaching)
    .filter(entry => getDisplayedTimes(entry, phoneZone).start.startsWith(month));

  return {
    bookedDates: [...new Set(upcoming.flatMap(entry => listCoveredDates(entry, phoneZone)))].sort(),
    attendedThisMonth: {
      eventCount: attended.length,
      minutes: attended.reduce((total, entry) => total + countPracticeMinutes(entry, phoneZone), 0),
    },
  };
}
