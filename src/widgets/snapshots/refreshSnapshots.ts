import type { CompiledView } from '../../core/views/CompiledView';
import type { DependencyIndex } from '../../core/views/dependencies';
import type { AppGroupStore } from '../../vault/AppGroupStore';
import type { IndexManifest } from '../../vault/index/manifest';
import { SHARD_COUNT, visitShard } from '../../vault/index/shard';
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

/** Holds one batch of tasks at a time, and reads no shard that every snapshot already has. */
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
    const updaters = updates
      .map(({ updater }) => updater)
      .filter(updater => updater.staleShardIndexes.has(shardIndex));
    if (updaters.length === 0) continue;
    const shard = await visitShard(store, manifest, shardIndex, {
      addTasks(tasks) {
        for (const updater of updaters) updater.addTasks(shardIndex, tasks);
      },
    });
    if (shard === null) return null;
    for (const updater of updaters)
      updater.setVersion(shardIndex, shard.version);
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
