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
    const { condition, startsAfter } = createEventCriteria(viewer, query, text);
    return db.query<EventGroup>(sql`
      WITH tile_series AS (
        SELECT floor(lat / ${tileSize.lat}) AS tile_row, floor(lng / ${tileSize.lng}) AS tile_column,
          min(first_style_index) AS style_index,
          max(lat) AS north, min(lat) AS south, max(lng) AS east, min(lng) AS west
        FROM event_listings WHERE start_at > ${startsAfter} AND ${condition}
        GROUP BY coalesce(series_id, event_id), tile_row, tile_column
      )
      SELECT concat(tile_row, ' ', tile_column) AS "tileKey",
        (list_yoga_styles())[style_index] AS style,
        count(*)::int AS count, avg(north) AS lat, avg(east) AS lng,
        max(north) AS north, min(south) AS south, max(east) AS east, min(west) AS west
      FROM tile_series GROUP BY tile_row, tile_column, style_index
      ORDER BY tile_row, tile_column`);
  });
  return { items: clusterEventGroups(rows, tileSize), nextCursor: null };
}
