import type { PagedList, TeacherSuggestion, TeacherSuggestionsQuery } from '@unfurl/contract';
import sql, { join, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { buildPage, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { selectTeacherJson } from '../../views/teacherJson.ts';
import {
  buildCircleCondition,
  getCircle,
  selectDistanceKm,
  selectSquaredChord,
} from './geometry.ts';
import { buildNearbyCondition } from './listingConditions.ts';

const HAS_FAVOURITE_STYLE = sql`(style_mask & (SELECT favourite_mask FROM viewer) <> 0)`;
const POPULARITY_ORDER = sql`popularity DESC, teacher_id`;

export async function suggestTeachers(
  db: Queryable,
  viewerId: string,
  query: TeacherSuggestionsQuery,
): Promise<JsonText<PagedList<TeacherSuggestion>>> {
  const circle = getCircle(query);
  const isNearby = circle ? sql`(${buildCircleCondition(circle)})` : sql`false`;
  const distanceKm = circle ? selectDistanceKm(selectSquaredChord(circle)) : undefined;

  const selectTier = (condition: Sql, order: Sql): Sql => sql`(
    SELECT teacher_id, x, y, z, popularity, ${HAS_FAVOURITE_STYLE} AS has_favourite_style
    FROM teacher_listings WHERE is_listed AND ${condition} AND teacher_id NOT IN (TABLE excluded_ids)
    ORDER BY ${order} LIMIT ${query.limit}
  )`;
  // A tier runs only if those before it leave the page short.
  const tiers = [
    circle &&
      selectTier(buildNearbyCondition(circle), sql`has_favourite_style DESC, ${POPULARITY_ORDER}`),
    selectTier(
      sql`NOT ${isNearby} AND (SELECT favourite_mask <> 0 FROM viewer) AND ${HAS_FAVOURITE_STYLE}`,
      POPULARITY_ORDER,
    ),
    selectTier(sql`NOT ${isNearby} AND NOT ${HAS_FAVOURITE_STYLE}`, POPULARITY_ORDER),
  ].filter(tier => tier !== null);

  const rows = await db.query<PageRow>(sql`
    WITH viewer AS (
      SELECT styles, encode_style_mask(styles) AS favourite_mask
      FROM users WHERE id = ${viewerId}
    ), excluded_ids AS (
      SELECT ${viewerId}::uuid
      UNION ALL SELECT teacher_id FROM follows WHERE follower_id = ${viewerId}
      UNION ALL SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
      UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
    )
    SELECT json_build_object(
      'teacher', ${selectTeacherJson(viewerId, sql`match.teacher_id`, distanceKm)}::json,
      'nearby', is_nearby,
      'matchedStyles', ARRAY(
        SELECT style FROM teacher_profiles profile, unnest(profile.styles) style, viewer
        WHERE profile.user_id = match.teacher_id AND style = ANY (viewer.styles)
      )
    )::text AS json
    FROM (${join(tiers, ' UNION ALL ')} LIMIT ${query.limit}) match,
      LATERAL (SELECT ${isNearby} AS is_nearby) distance
    ORDER BY is_nearby DESC, has_favourite_style DESC, ${POPULARITY_ORDER}`);
  return buildPage(rows, query.limit);
}
