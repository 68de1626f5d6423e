import { YOGA_STYLES, type YogaStyle } from '@unfurl/contract';
import sql, { type Sql } from 'sql-template-tag';
import {
  buildCircleCondition,
  computeBoundingBox,
  listGridCells,
  type Circle,
} from './geometry.ts';

/** The bits are those of encode_style_mask in the migrations. No selection means every style. */
export function buildStyleCondition(styles: YogaStyle[] = []): Sql {
  const mask = styles.reduce((bits, style) => bits | (1 << YOGA_STYLES.indexOf(style)), 0);
  return sql`style_mask & ${mask || -1} <> 0`;
}

export function buildUnblockedCondition(viewerId: string): Sql {
  return sql`teacher_id <> ALL (ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}))`;
}

/** The circle test, in a form that the index on `cell` serves. */
export function buildNearbyCondition(circle: Circle): Sql {
  const cells = listGridCells(computeBoundingBox(circle));
  return sql`cell = ANY (${cells}::int[]) AND ${buildCircleCondition(circle)}`;
}
