import type { CompiledView } from '../../core/views/CompiledView';
import type { DependencyIndex } from '../../core/views/dependencies';
import type { AppGroupStore } from '../../vault/AppGroupStore';
import type { IndexManifest } from '../../vault/index/manifest';
import { readShard, SHARD_COUNT } from '../../vault/index/shard';
import { createEmptySnapshot, type Snapshot } from './Snapshot';
import { getRetention } from './retention';
import { SnapshotUpdater } from './SnapshotUpdater';

interface ViewDay {
  compiledView: CompiledView;
  snapshot: Snapshot;
}

interface SnapshotSource {
  store: AppGroupStore;
  manifest: IndexManifest;
  dependencies: DependencyIndex;
}

/** Holds one shard at a time, and reads none that every snapshot already has. */
async function mergeStaleShards(
  { store, manifest, dependencies }: SnapshotSource,
  days: ViewDay[],
): Promise<ViewDay[] | null> {
  const updates = days.map(({ compiledView, snapshot }) => ({
    compiledView,
    updater: new SnapshotUpdater(
      compiledView,
      dependencies,
      snapshot,
      manifest.shardVersions,
    ),
  }));
  for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
    const staleUpdates = updates.filter(({ updater }) =>
      updater.staleShardIndexes.has(shardIndex),
    );
    if (staleUpdates.length === 0) continue;
    const shard = await readShard(store, manifest, shardIndex);
    if (shard === null) return null;
    for (const { updater } of staleUpdates) updater.addShard(shardIndex, shard);
  }
  return updates.map(({ compiledView, updater }) => ({
    compiledView,
    snapshot: updater.getSnapshot(),
  }));
}

/**
 * Brings snapshots up to date with the index, and rebuilds those left with fewer
 * than `minSpareRowCount` spare rows. A current snapshot keeps its identity.
 * Resolves to `null` if a shard is unusable.
 */
export async function refreshSnapshots(
  source: SnapshotSource,
  days: ViewDay[],
  minSpareRowCount: number,
): Promise<ViewDay[] | null> {
  function hasEnoughRows({ compiledView, snapshot }: ViewDay): boolean {
    const { requiredRowCount } = getRetention(compiledView);
    return (
      snapshot.boundaryRow === null ||
      snapshot.rows.length >= requiredRowCount + minSpareRowCount
    );
  }

  const mergedDays = await mergeStaleShards(source, days);
  if (mergedDays === null || mergedDays.every(hasEnoughRows)) return mergedDays;
  return mergeStaleShards(
    source,
    mergedDays.map(day =>
      hasEnoughRows(day)
        ? day
        : { ...day, snapshot: createEmptySnapshot(day.snapshot.date) },
    ),
  );
}
