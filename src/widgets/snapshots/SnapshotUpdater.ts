import type { Task } from '../../core/tasks/types';
import type { CompiledView } from '../../core/views/CompiledView';
import type { DependencyIndex } from '../../core/views/dependencies';
import { arrangeTasks } from '../../core/views/evaluateView';
import {
  createViewCollector,
  type ViewCollector,
} from '../../core/views/viewCollector';
import { getShardIndex } from '../../vault/index/shard';
import { getRetention, SPARE_ROW_COUNT, type Retention } from './retention';
import { createEmptySnapshot, type Snapshot } from './Snapshot';
import { flattenGroups, getRowTasks, type ViewRow } from './ViewContent';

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
  private readonly retention: Retention;
  private readonly rowCapacity: number;
  private readonly collector: ViewCollector;
  private readonly shardVersions: number[];
  private readonly shardMatchCounts: number[];

  constructor(
    private readonly view: CompiledView,
    private readonly dependencies: DependencyIndex,
    snapshot: Snapshot,
    indexedShardVersions: number[],
  ) {
    this.retention = getRetention(view);
    this.rowCapacity = this.retention.requiredRowCount + SPARE_ROW_COUNT;
    const isCurrent =
      findStaleShards(snapshot, indexedShardVersions).size === 0;
    this.base =
      isCurrent || this.retention.isMergeable
        ? snapshot
        : createEmptySnapshot(snapshot.date);
    this.staleShardIndexes = findStaleShards(this.base, indexedShardVersions);
    this.shardVersions = [...this.base.shardVersions];
    this.shardMatchCounts = this.base.shardMatchCounts.map((count, index) =>
      this.staleShardIndexes.has(index) ? 0 : count,
    );
    this.collector = createViewCollector(
      { ...this.retention.rowOrder, filter: () => true },
      this.rowCapacity + 1,
      dependencies,
    );
  }

  addTasks(shardIndex: number, tasks: Task[]): void {
    const { filter } = this.view;
    const { dependencies } = this;
    const matchingTasks = tasks.filter(task => filter(task, dependencies));
    if (matchingTasks.length === 0) return;
    this.collector.addTasks(matchingTasks);
    this.shardMatchCounts[shardIndex] =
      (this.shardMatchCounts[shardIndex] ?? 0) + matchingTasks.length;
  }

  setVersion(shardIndex: number, version: number): void {
    this.shardVersions[shardIndex] = version;
  }

  /** Call it after adding the tasks and version of each of `staleShardIndexes`. */
  getSnapshot(): Snapshot {
    if (this.staleShardIndexes.size === 0) return this.base;
    const { taskCount, groups } = this.collector.getMatches();
    const addedRows = flattenGroups(groups);
    const { isMergeable } = this.retention;
    const knownRows = isMergeable
      ? this.mergeTasks(getRowTasks(addedRows))
      : addedRows;
    const rows = knownRows.slice(0, this.rowCapacity);
    return {
      date: this.base.date,
      shardVersions: this.shardVersions,
      shardMatchCounts: this.shardMatchCounts,
      taskCount: isMergeable ? this.sumMatchCounts() : taskCount,
      rows,
      boundaryRow:
        knownRows.length > rows.length
          ? (rows.at(-1) ?? null)
          : this.base.boundaryRow,
    };
  }

  private sumMatchCounts(): number {
    return this.shardMatchCounts.reduce((sum, count) => sum + count);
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
    const mergedRows = flattenGroups(
      arrangeTasks(this.retention.rowOrder, tasks).groups,
    );
    if (boundaryRow === null) return mergedRows;
    const boundaryIndex = mergedRows.findIndex(
      row => row.task === sentinel && row.groupKey === boundaryRow.groupKey,
    );
    return mergedRows
      .slice(0, boundaryIndex)
      .filter(row => row.task !== sentinel);
  }
}
