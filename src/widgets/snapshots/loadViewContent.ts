import { addDays } from '../../core/dates/isoDate';
import type { IsoDate } from '../../core/dates/types';
import type { CompiledView } from '../../core/views/CompiledView';
import { compileView } from '../../core/views/compileView';
import { createDependencyIndex } from '../../core/views/dependencies';
import type { View } from '../../core/views/types';
import type { AppGroupStore } from '../../vault/AppGroupStore';
import { readIndexManifest } from '../../vault/index/manifest';
import {
  createTaskContext,
  type VaultConfig,
} from '../../vault/settings/vaultConfig';
import { loadDependencies } from './loadDependencies';
import { refreshSnapshots } from './refreshSnapshots';
import { resolveSnapshot, SPARE_ROW_COUNT } from './retention';
import { createEmptySnapshot } from './Snapshot';
import {
  readSnapshotFile,
  writeSnapshotFile,
  type SnapshotFile,
} from './snapshotFile';
import { findDay, type ViewContent } from './ViewContent';

const DAY_COUNT = 3;

interface ContentRequest {
  store: AppGroupStore;
  config: VaultConfig;
  today: IsoDate;
  /** Rebuilds a snapshot that runs low, so that the next taps do not have to. */
  shouldRefill: boolean;
}

interface CompiledDay {
  date: IsoDate;
  compiledView: CompiledView;
}

/** Today and the next days, for which a timeline has entries. */
export function getCoveredDates(today: IsoDate): IsoDate[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, index));
}

/** Resolves to `null` if the index is unusable. */
async function refreshFile(
  { store, config, shouldRefill }: ContentRequest,
  days: CompiledDay[],
  storedFile: SnapshotFile | null,
): Promise<SnapshotFile | null> {
  const manifest = await readIndexManifest(store, config);
  if (manifest === null) return null;
  const dependencies = days.some(day => day.compiledView.needsDependencies)
    ? await loadDependencies(store, manifest)
    : { index: createDependencyIndex(), hash: '' };
  if (dependencies === null) return null;

  const sourceSignature = `${manifest.signature}/${dependencies.hash}`;
  const storedSnapshots =
    storedFile?.sourceSignature === sourceSignature ? storedFile.snapshots : [];
  const refreshedDays = await refreshSnapshots(
    { store, manifest, dependencies: dependencies.index },
    days.map(({ date, compiledView }) => ({
      compiledView,
      snapshot:
        storedSnapshots.find(snapshot => snapshot.date === date) ??
        createEmptySnapshot(date),
    })),
    shouldRefill ? SPARE_ROW_COUNT / 2 : 0,
  );
  if (refreshedDays === null) return null;
  const snapshots = refreshedDays.map(day => day.snapshot);
  return snapshots.every(snapshot => storedSnapshots.includes(snapshot))
    ? storedFile
    : { sourceSignature, revision: manifest.revision, snapshots };
}

/**
 * Reads a view's snapshots from the app group, first updating them from the
 * index. While the index is unusable, the last snapshots stand in.
 */
export async function loadViewContent(
  request: ContentRequest,
  view: View,
): Promise<ViewContent> {
  const { store, config, today } = request;
  const compiledDays: CompiledDay[] = [];
  for (const date of getCoveredDates(today)) {
    const result = compileView(view, createTaskContext(config, date));
    if (!result.ok) return { status: 'invalid', errors: result.errors };
    compiledDays.push({ date, compiledView: result.compiledView });
  }

  const storedFile = await readSnapshotFile(store, config, view);
  const file =
    (await refreshFile(request, compiledDays, storedFile)) ?? storedFile;
  if (file === null) return { status: 'loading' };
  if (file !== storedFile) await writeSnapshotFile(store, config, view, file);

  const days = compiledDays.map(({ date, compiledView }) => {
    const snapshot = findDay(file.snapshots, date) ?? createEmptySnapshot(date);
    return { date, compiledView, ...resolveSnapshot(compiledView, snapshot) };
  });
  return { status: 'ready', revision: file.revision, days };
}
