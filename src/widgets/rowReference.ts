import * as z from 'zod/mini';
import type { Task } from '../core/tasks/types';
import type { AppGroupStore } from '../vault/AppGroupStore';
import { getIndexSignature } from '../vault/index/manifest';
import { getShardIndex, visitShard } from '../vault/index/shard';
import type { VaultConfig } from '../vault/settings/vaultConfig';

/** Identifies a rendered row in a payload whose size does not grow with the task. */
export const rowReferenceSchema = z.object({
  path: z.string(),
  line: z.number(),
  lineHash: z.string(),
  /** The index revision that the row was rendered from. */
  revision: z.number(),
});
export type RowReference = z.infer<typeof rowReferenceSchema>;

export function createRowReference(
  { path, line, lineHash }: Task,
  revision: number,
): RowReference {
  return { path, line, lineHash, revision };
}

/** Finds the task at its line, or at another line if no second task equals it. */
export async function findTask(
  store: AppGroupStore,
  config: VaultConfig,
  { path, line, lineHash }: RowReference,
): Promise<Task | null> {
  const signature = getIndexSignature(config);
  const equalTasks: Task[] = [];
  await visitShard(store, { signature }, getShardIndex(path), {
    lineHash,
    addTasks: tasks =>
      equalTasks.push(
        ...tasks.filter(
          task => task.lineHash === lineHash && task.path === path,
        ),
      ),
  });
  const task =
    equalTasks.length === 1
      ? equalTasks[0]
      : equalTasks.find(candidate => candidate.line === line);
  return task ?? null;
}
