import { raw, type Sql } from 'sql-template-tag';

/** The `PersonSummary` JSON of the `users` row named `alias`. */
export function selectPersonJson(alias: string): Sql {
  return raw(`json_build_object(
    'id', ${alias}.id,
    'displayName', ${alias}.display_name,
    'photoUrl', format_photo_url(${alias}.photo_id))`);
}
