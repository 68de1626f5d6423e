import {
  formatPlainAmount,
  formatRegistrationName,
  formatRegistrationStatus,
  type Registration,
} from '@unfurl/contract';
import { stringify } from 'csv-stringify/sync';
import type { Queryable } from '../../db/database.ts';
import { formatWallTime } from '../../utils/timeZones.ts';
import type { Viewer } from '../../views/viewer.ts';
import { getEvent } from '../events/getEvent.ts';
import { listRegistrations } from './registrations.ts';

const BATCH_SIZE = 1000;

async function listAllRegistrations(
  db: Queryable,
  viewer: Viewer,
  eventId: string,
): Promise<Registration[]> {
  const registrations: Registration[] = [];
  let cursor: string | undefined;
  do {
    const page = await listRegistrations(db, viewer, eventId, { q: '', cursor, limit: BATCH_SIZE });
    const { items, nextCursor } = page.parse();
    registrations.push(...items);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return registrations;
}

/** Returns CSV for Excel: one BOM, CRLF, every cell quoted, and no cell read as a formula. */
export async function renderRegistrationsCsv(
  db: Queryable,
  viewer: Viewer,
  eventId: string,
): Promise<string> {
  const registrations = await listAllRegistrations(db, viewer, eventId);
  const { timezone, zoneLabel } = (await getEvent(db, viewer, eventId)).parse();

  const header = ['Name', 'Status', `Booked (${zoneLabel})`, 'Amount', 'Currency', 'Checked in'];
  const rows = registrations.map(registration => [
    formatRegistrationName(registration),
    formatRegistrationStatus(registration),
    formatWallTime(new Date(registration.createdAt), timezone).replace('T', ' '),
    formatPlainAmount(registration.amountMinor, registration.currency),
    registration.currency,
    registration.checkedIn ? 'Yes' : 'No',
  ]);
  return stringify([header, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted: true,
    escape_formulas: true,
  });
}
