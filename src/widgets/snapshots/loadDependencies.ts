import * as z from 'zod/mini';
import { hashText } from '../../core/hash';
import {
  addDependencies,
  createDependencyIndex,
  type DependencyIndex,
} from '../../core/views/dependencies';
import type { AppGroupStore } from '../../vault/AppGroupStore';
import type { IndexManifest } from '../../vault/index/manifest';
import { visitShard } from '../../vault/index/shard';
import { readJsonEntry, writeCacheEntry } from '../jsonEntry';

const DEPENDENCIES_KEY = 'widgets/dependencies.json';

const entrySchema = z.object({
  signature: z.string(),
  shards: z.array(
    z.object({
      version: z.number(),
      openIds: z.array(z.string()),
      awaitedIds: z.array(z.string()),
    }),
  ),
});

interface Dependencies {
  index: DependencyIndex;
  /** A change can block or unblock a task in any shard. */
  hash: string;
}

/** For "is blocked" and "is blocking". `null` if a shard is unusable. */
export async function loadDependencies(
  store: AppGroupStore,
  manifest: IndexManifest,
): Promise<Dependencies | null> {
  const { signature, shardVersions } = manifest;
  const entry = await readJsonEntry(store, DEPENDENCIES_KEY, entrySchema);
  const shards = entry?.signature === signature ? entry.shards : [];
  let hasChanged = false;
  for (const [shardIndex, version] of shardVersions.entries()) {
    if (shards[shardIndex]?.version === version) continue;
    const shardDependencies = createDependencyIndex();
    const shard = await visitShard(store, manifest, shardIndex, {
      addTasks: tasks => addDependencies(shardDependencies, tasks),
    });
    if (shard === null) return null;
    shards[shardIndex] = {
      version: shard.version,
      openIds: [...shardDependencies.openIds],
      awaitedIds: [...shardDependencies.awaitedIds],
    };
    hasChanged = true;
  }
  if (hasChanged) {
    await writeCacheEntry(store, DEPENDENCIES_KEY, { signature, shards });
  }
  const openIds = shards.flatMap(shard => shard.openIds).sort();
  const awaitedIds = shards.flatMap(shard => shard.awaitedIds).sort();
  return {
    index: { openIds: new Set(openIds), awaitedIds: new Set(awaitedIds) },
    hash: hashText(JSON.stringify([openIds, awaitedIds])),
  };
}
