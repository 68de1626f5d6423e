import * as yup from 'yup';
import { createIntegerField, createTextField } from './fields.ts';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export interface PagedList<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = yup.object({
  cursor: createTextField({ noun: 'a cursor', max: 1000 }),
  limit: createIntegerField(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = yup.InferType<typeof pageQuerySchema>;
