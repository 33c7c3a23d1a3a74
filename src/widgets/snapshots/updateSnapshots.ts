import { toIsoDate } from '../../core/dates/isoDate';
import { hashText } from '../../core/hash';
import { readCachedConfig } from '../../vault/settings/vaultConfig';
import { readCacheEntry } from '../../vault/updateEntry';
import { createDueView } from '../dueView';
import { postponeScan } from '../scanVault';
import type { WidgetEnvironment } from '../WidgetEnvironment';
import { MAX_ROW_COUNT } from '../widgetPrefs';
import { loadViewContent } from './loadViewContent';
import { deleteOtherSnapshotFiles } from './snapshotFile';
import type { ViewContent } from './ViewContent';

const VISIBLE_HASH_KEY = 'widgets/visible-content-hash';

/** Omits line indexes: a task that only moved within its note draws the same. */
function selectVisibleContent(content: ViewContent): unknown {
  if (content.status !== 'ready') return content;
  return content.days.map(({ date, taskCount, rows }) => [
    date,
    taskCount,
    rows
      .slice(0, MAX_ROW_COUNT)
      .map(({ groupKey, task }) => [
        groupKey,
        task.path,
        task.heading,
        task.lineHash,
        task.status,
      ]),
  ]);
}

/**
 * Brings every view's snapshots up to date after a write to the index or the
 * settings. `hasVisibleChange` compares with the previous call in any process.
 */
export async function updateSnapshots(
  environment: WidgetEnvironment,
): Promise<{ hasVisibleChange: boolean }> {
  const { appGroupStore: store, clock } = environment;
  const config = await readCachedConfig(store);
  if (config === null) return { hasVisibleChange: false };

  const views = [createDueView(), ...config.settings.views];
  const today = toIsoDate(clock.getTime());
  const visibleContents: unknown[] = [config.vaultId];
  for (const view of views) {
    const content = await loadViewContent(
      { store, config, today, shouldRefill: true },
      view,
    );
    visibleContents.push(view.id, view.name, selectVisibleContent(content));
  }
  await deleteOtherSnapshotFiles(store, config, views);
  await postponeScan(environment);

  const hash = hashText(JSON.stringify(visibleContents));
  const previousHash = await readCacheEntry(store, VISIBLE_HASH_KEY);
  if (hash !== previousHash) await store.writeEntry(VISIBLE_HASH_KEY, hash);
  return { hasVisibleChange: hash !== previousHash };
}
