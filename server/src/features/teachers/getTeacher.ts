import type { Teacher } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../../db/database.ts';
import { createNotFoundError } from '../../http/httpError.ts';
import { JsonText } from '../../http/jsonText.ts';
import { selectTeacherJson } from '../../views/teacherJson.ts';

export async function getTeacher(
  db: Queryable,
  viewerId: string,
  teacherId: string,
): Promise<JsonText<Teacher>> {
  const [row] = await db.query<{ json: string }>(sql`
    SELECT ${selectTeacherJson(viewerId, sql`target.user_id`)} AS json
    FROM teacher_profiles target WHERE target.user_id = ${teacherId} AND target.is_active`);
  if (!row) throw createNotFoundError('teacher');
  return new JsonText(row.json);
}
