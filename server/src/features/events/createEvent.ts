import type { EventInput } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import { resolvePhotoId } from '../photos/photoUrls.ts';
import { requireTeacher } from '../teachers/requireTeacher.ts';
import { resolveEventTimes } from './eventTimes.ts';

/** Saves a draft and returns its id. */
export function createEvent(
  { db, clock }: Infrastructure,
  teacherId: string,
  input: EventInput,
): Promise<string> {
  return db.runTransaction(async transaction => {
    await requireTeacher(transaction, teacherId);
    const times = resolveEventTimes(input);
    const photoId = await resolvePhotoId(transaction, teacherId, input.imageUrl, 'imageUrl');
    const venue = input.mode === 'in_person' ? input : null;
    const now = clock.now();
    const event = await transaction.queryOne<{ id: string }>(sql`
      INSERT INTO events (
        teacher_id, title, type, styles, start_at, end_at, timezone, zone_label, start_local,
        end_local, mode, venue_name, address, address_private, lat, lng, online_url, capacity,
        price_minor, currency, description, photo_id, created_at, updated_at
      ) VALUES (
        ${teacherId}, ${input.title}, ${input.type}, ${input.styles}, ${times.startAt},
        ${times.endAt}, ${times.timezone}, ${times.zoneLabel}, ${times.startLocal},
        ${times.endLocal}, ${input.mode}, ${venue?.venueName}, ${venue?.address},
        ${venue?.addressPrivate ?? false}, ${venue?.lat}, ${venue?.lng},
        ${venue ? null : input.onlineUrl}, ${input.capacity}, ${input.priceMinor},
        ${input.currency}, ${input.description}, ${photoId}, ${now}, ${now}
      ) RETURNING id`);
    return event.id;
  });
}
