import { MAX_EVENT_DAYS, type SchedulePeriod } from '@unfurl/contract';
import { subHours } from 'date-fns/subHours';
import sql, { raw, type Sql } from 'sql-template-tag';

/**
 * The condition for events that have not ended (`upcoming`) or have (`past`). The bound on the start
 * is implied by the bound on the end; it lets an index on the start limit the scan.
 */
export function filterByPeriod(
  [startColumn, endColumn]: [string, string],
  period: SchedulePeriod,
  now: Date,
): Sql {
  if (period === 'past') return sql`${raw(startColumn)} < ${now} AND ${raw(endColumn)} <= ${now}`;
  const earliestStart = subHours(now, MAX_EVENT_DAYS * 24);
  return sql`${raw(startColumn)} > ${earliestStart} AND ${raw(endColumn)} > ${now}`;
}
