import { YOGA_STYLES, type YogaStyle } from '@unfurl/contract';
import sql, { type Sql } from 'sql-template-tag';
import {
  buildCircleCondition,
  computeBoundingBox,
  listGridCells,
  type Circle,
} from './geometry.ts';

/** Mirrors encode_bit_mask in the migrations. An empty selection sets every bit. */
export function encodeBitMask<Value>(selected: Value[] | undefined, allValues: Value[]): number {
  if (!selected?.length) return -1;
  return selected.reduce((mask, value) => mask | (1 << allValues.indexOf(value)), 0);
}

export function buildStyleCondition(styles: YogaStyle[] | undefined): Sql {
  return sql`style_mask & ${encodeBitMask(styles, YOGA_STYLES)} <> 0`;
}

export function buildUnblockedCondition(viewerId: string): Sql {
  return sql`teacher_id <> ALL (ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}))`;
}

/** The circle test, in a form that the index on `cell` serves. */
export function buildNearbyCondition(circle: Circle): Sql {
  const cells = listGridCells(computeBoundingBox(circle));
  return sql`cell = ANY (${cells}::int[]) AND ${buildCircleCondition(circle)}`;
}
