import type { Task } from '../../core/tasks/types';
import type { AppGroupStore } from '../AppGroupStore';
import { mapConcurrently } from '../concurrency';
import type { VaultConfig } from '../settings/vaultConfig';
import { readIndexManifest, type IndexManifest } from './manifest';
import { readShard, type Shard } from './shard';

export interface TaskIndex {
  manifest: IndexManifest;
  shards: Shard[];
}

/**
 * Loads the whole index, which only the app has the memory for. Unchanged shards
 * and tasks of `previousIndex` keep their identity. Resolves to `null` if the
 * index needs a full `refreshIndex`.
 */
export async function loadIndex(
  store: AppGroupStore,
  config: VaultConfig,
  previousIndex: TaskIndex | null,
): Promise<TaskIndex | null> {
  const manifest = await readIndexManifest(store, config);
  if (manifest === null) return null;
  const previous =
    previousIndex?.manifest.signature === manifest.signature
      ? previousIndex
      : null;
  if (JSON.stringify(previous?.manifest) === JSON.stringify(manifest)) {
    return previous;
  }

  const shards = await mapConcurrently(
    [...manifest.shardVersions.entries()],
    async ([shardIndex, version]) => {
      const previousShard = previous?.shards[shardIndex];
      if (previousShard?.version === version) return previousShard;
      const shard = await readShard(store, manifest, shardIndex);
      return shard && previousShard
        ? { ...shard, tasks: reuseTasks(previousShard.tasks, shard.tasks) }
        : shard;
    },
  );
  return shards.every(shard => shard !== null) ? { manifest, shards } : null;
}

/** `id` covers the path, the line index and the line; the rest is its context. */
function reuseTasks(previousTasks: Task[], tasks: Task[]): Task[] {
  const previousById = new Map(previousTasks.map(task => [task.id, task]));
  const reusedTasks = tasks.map(task => {
    const previous = previousById.get(task.id);
    const isUnchanged =
      previous?.rawLine === task.rawLine &&
      previous.heading === task.heading &&
      previous.isSubItem === task.isSubItem;
    return isUnchanged ? previous : task;
  });
  const isSameList =
    reusedTasks.length === previousTasks.length &&
    reusedTasks.every((task, index) => task === previousTasks[index]);
  return isSameList ? previousTasks : reusedTasks;
}
