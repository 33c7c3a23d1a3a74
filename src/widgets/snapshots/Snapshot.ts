import * as z from 'zod/mini';
import type { IsoDate } from '../../core/dates/types';
import { shardNumbersSchema } from '../../vault/index/manifest';
import { SHARD_COUNT } from '../../vault/index/shard';
import { createObjectSchema } from '../objectSchema';
import type { ViewRow } from './ViewContent';

/**
 * One view on one date. It names the shard versions that it was computed from,
 * so any process can tell which shards to read to bring it up to date.
 */
export const snapshotSchema = z.object({
  date: z.string(),
  shardVersions: shardNumbersSchema,
  shardMatchCounts: shardNumbersSchema,
  taskCount: z.number(),
  rows: z.custom<ViewRow[]>(Array.isArray),
  /** `rows` has every row up to this one; `null` if it has all of the view's. */
  boundaryRow: z.nullable(createObjectSchema<ViewRow>()),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export function createEmptySnapshot(date: IsoDate): Snapshot {
  return {
    date,
    shardVersions: Array<number>(SHARD_COUNT).fill(-1),
    shardMatchCounts: Array<number>(SHARD_COUNT).fill(0),
    taskCount: 0,
    rows: [],
    boundaryRow: null,
  };
}
