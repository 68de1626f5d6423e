import type { EventPin, EventPinsQuery, PagedList } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import type { Viewer } from '../../views/viewer.ts';
import { createEventCriteria } from './eventCriteria.ts';
import { clusterEventGroups, computeTileSize, type EventGroup } from './pinClusters.ts';
import { searchWithCorrection } from './textSearch.ts';

export async function listEventPins(
  db: Queryable,
  viewer: Viewer,
  query: EventPinsQuery,
): Promise<PagedList<EventPin>> {
  const tileSize = computeTileSize(query);
  const { rows } = await searchWithCorrection(db, query.q, text => {
    const { condition, startsAfter, startsBefore } = createEventCriteria(viewer, query, text);
    // `venues` groups in the order of the position index, so the matches are never sorted.
    return db.query<EventGroup>(sql`
      WITH venues AS (
        SELECT lat, lng,
          floor(lat / ${tileSize.lat}) AS tile_row, floor(lng / ${tileSize.lng}) AS tile_column,
          mode() WITHIN GROUP (ORDER BY first_style_index) AS style_index,
          count(DISTINCT series_id) + count(*) FILTER (WHERE series_id IS NULL) AS event_count
        FROM event_listings
        WHERE start_at > ${startsAfter} AND start_at < ${startsBefore} AND ${condition}
        GROUP BY type_index, lat, lng
      )
      SELECT concat(tile_row, ' ', tile_column) AS "tileKey",
        (list_yoga_styles())[style_index] AS style,
        sum(event_count)::int AS count, avg(lat) AS lat, avg(lng) AS lng,
        max(lat) AS north, min(lat) AS south, max(lng) AS east, min(lng) AS west
      FROM venues GROUP BY tile_row, tile_column, style_index
      ORDER BY tile_row, tile_column`);
  });
  return { items: clusterEventGroups(rows, tileSize), nextCursor: null };
}
