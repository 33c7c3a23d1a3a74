import type { Task } from '../../core/tasks/types';
import type { CompiledView } from '../../core/views/CompiledView';
import type { DependencyIndex } from '../../core/views/dependencies';
import { arrangeTasks } from '../../core/views/evaluateView';
import {
  createViewCollector,
  type ViewCollector,
} from '../../core/views/viewCollector';
import { getShardIndex, type Shard } from '../../vault/index/shard';
import {
  createEmptySnapshot,
  SNAPSHOT_ROW_COUNT,
  type Snapshot,
} from './Snapshot';
import { flattenGroups, getRowTasks, type ViewRow } from './ViewContent';

/**
 * Whether one shard's rows can be replaced without reading the other shards.
 * With a limit and groups, a task outside the first rows decides what they are.
 */
function isMergeable({ limit, groupLimit, groupers }: CompiledView): boolean {
  return groupLimit === null && (limit === null || groupers.length === 0);
}

function findStaleShards(snapshot: Snapshot, shardVersions: number[]) {
  return new Set(
    [...shardVersions.keys()].filter(
      index => shardVersions[index] !== snapshot.shardVersions[index],
    ),
  );
}

/** Replaces the rows and counts that a snapshot has from outdated shards. */
export class SnapshotUpdater {
  readonly staleShardIndexes: Set<number>;
  private readonly base: Snapshot;
  private readonly rowOrder: CompiledView;
  private readonly collector: ViewCollector;
  private readonly shardVersions: number[];
  private readonly shardMatchCounts: number[];

  constructor(
    private readonly view: CompiledView,
    private readonly dependencies: DependencyIndex,
    snapshot: Snapshot,
    indexedShardVersions: number[],
  ) {
    const isCurrent =
      findStaleShards(snapshot, indexedShardVersions).size === 0;
    this.base =
      isCurrent || isMergeable(view)
        ? snapshot
        : createEmptySnapshot(snapshot.date);
    this.staleShardIndexes = findStaleShards(this.base, indexedShardVersions);
    this.shardVersions = [...this.base.shardVersions];
    this.shardMatchCounts = [...this.base.shardMatchCounts];
    this.rowOrder = isMergeable(view) ? { ...view, limit: null } : view;
    this.collector = createViewCollector(
      { ...this.rowOrder, filter: () => true },
      SNAPSHOT_ROW_COUNT + 1,
      dependencies,
    );
  }

  addShard(shardIndex: number, { version, tasks }: Shard): void {
    const { filter } = this.view;
    const { dependencies } = this;
    const matchingTasks = tasks.filter(task => filter(task, dependencies));
    this.collector.addTasks(matchingTasks);
    this.shardVersions[shardIndex] = version;
    this.shardMatchCounts[shardIndex] = matchingTasks.length;
  }

  /** Call it after `addShard` for each of `staleShardIndexes`. */
  getSnapshot(): Snapshot {
    if (this.staleShardIndexes.size === 0) return this.base;
    const { taskCount, groups } = this.collector.getMatches();
    const addedRows = flattenGroups(groups);
    const canMerge = isMergeable(this.view);
    const knownRows = canMerge
      ? this.mergeTasks(getRowTasks(addedRows))
      : addedRows;
    const rows = knownRows.slice(0, SNAPSHOT_ROW_COUNT);
    return {
      date: this.base.date,
      shardVersions: this.shardVersions,
      shardMatchCounts: this.shardMatchCounts,
      taskCount: canMerge ? this.sumMatchCounts() : taskCount,
      rows,
      boundaryRow:
        knownRows.length > rows.length
          ? (rows.at(-1) ?? null)
          : this.base.boundaryRow,
    };
  }

  private sumMatchCounts(): number {
    const matchCount = this.shardMatchCounts.reduce(
      (sum, count) => sum + count,
    );
    return Math.min(matchCount, this.view.limit ?? Infinity);
  }

  /** Rows past the boundary are dropped: an unread shard may precede them. */
  private mergeTasks(addedTasks: Task[]): ViewRow[] {
    const { rows, boundaryRow } = this.base;
    const keptTasks = getRowTasks(rows).filter(
      task => !this.staleShardIndexes.has(getShardIndex(task.path)),
    );
    // The sort is stable, so the sentinel follows the task that it copies.
    const sentinel = boundaryRow && { ...boundaryRow.task };
    const tasks = [
      ...keptTasks,
      ...addedTasks,
      ...(sentinel ? [sentinel] : []),
    ];
    const mergedRows = flattenGroups(arrangeTasks(this.rowOrder, tasks).groups);
    if (boundaryRow === null) return mergedRows;
    const boundaryIndex = mergedRows.findIndex(
      row => row.task === sentinel && row.groupKey === boundaryRow.groupKey,
    );
    return mergedRows
      .slice(0, boundaryIndex)
      .filter(row => row.task !== sentinel);
  }
}
