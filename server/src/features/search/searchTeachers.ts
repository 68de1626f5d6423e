import { isUuid, type PagedList, type Teacher, type TeacherSearchQuery } from '@unfurl/contract';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { createCursorError, type PageRow } from '../../db/paging.ts';
import type { JsonText } from '../../http/jsonText.ts';
import { selectTeacherJson } from '../../views/teacherJson.ts';
import {
  getCircle,
  parseSquaredChord,
  selectDistanceKm,
  selectSquaredChord,
  type Circle,
} from './geometry.ts';
import {
  buildNearbyCondition,
  buildStyleCondition,
  buildUnblockedCondition,
} from './listingConditions.ts';
import type { TextQuery } from './textQuery.ts';
import { searchPage } from './textSearch.ts';

const DISTANCE_KM = selectDistanceKm(sql`match.sort_key`);

/** A cursor is the teacher's id and the sort key: a squared chord around a point, else a name. */
function buildKeysetCondition(cursor: string, sortKey: Sql, circle: Circle | null): Sql {
  const [, key = '', id] = /^(.*)_([^_]+)$/s.exec(cursor) ?? [];
  if (!isUuid(id)) throw createCursorError();
  return sql`AND (${sortKey}, teacher_id) > (${circle ? parseSquaredChord(key) : key}, ${id}::uuid)`;
}

function selectCandidates(text: TextQuery | null, circle: Circle | null): Sql {
  // OFFSET 0 stops the planner from walking the name index and evaluating the words row by row.
  if (text) {
    return sql`(
      SELECT * FROM teacher_listings WHERE ${text.indexCondition} AND ${text.filterCondition} OFFSET 0
    )`;
  }
  if (circle) return sql`(SELECT * FROM teacher_listings WHERE ${buildNearbyCondition(circle)})`;
  return sql`teacher_listings`;
}

export function searchTeachers(
  db: Queryable,
  viewerId: string,
  query: TeacherSearchQuery,
): Promise<JsonText<PagedList<Teacher>>> {
  const circle = getCircle(query);
  const sortKey = circle ? selectSquaredChord(circle) : sql`sort_name`;
  const teacherJson = selectTeacherJson(
    viewerId,
    sql`match.teacher_id`,
    circle ? DISTANCE_KM : undefined,
  );

  return searchPage(db, query, (text, cursor) =>
    db.query<PageRow>(sql`
      SELECT ${teacherJson} AS json, concat(match.sort_key, '_', match.teacher_id) AS cursor
      FROM (
        SELECT teacher_id, ${sortKey} AS sort_key FROM ${selectCandidates(text, circle)} candidate
        WHERE is_listed AND ${buildStyleCondition(query.styles)}
          AND ${buildUnblockedCondition(viewerId)}
          ${cursor ? buildKeysetCondition(cursor, sortKey, circle) : empty}
        ORDER BY sort_key, teacher_id LIMIT ${query.limit + 1}
      ) match
      ORDER BY match.sort_key, match.teacher_id`),
  );
}
