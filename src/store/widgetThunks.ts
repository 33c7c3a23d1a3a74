import { drainQueue } from '../widgets/queue/drainQueue';
import { updateSnapshots } from '../widgets/snapshots/updateSnapshots';
import type { WidgetEnvironment } from '../widgets/WidgetEnvironment';
import { createNotifyingThunk } from './createAppThunk';
import { noticeShown } from './feedbackSlice';
import type { ThunkExtra } from './runtime';

function createWidgetEnvironment(extra: ThunkExtra): WidgetEnvironment {
  const { appGroupStore, clock, runtime, vaultPicker } = extra;
  return {
    appGroupStore,
    clock,
    getVaultAccess: async () =>
      runtime.vault
        ? { status: 'ready', vault: runtime.vault }
        : vaultPicker.restoreVault(),
  };
}

export const syncWidgets = createNotifyingThunk(
  'widgets/sync',
  (_: void, { extra }) =>
    extra.runtime.requestWidgetSync(async () => {
      await updateSnapshots(createWidgetEnvironment(extra));
      await extra.widgetReloader.reloadWidgets();
    }),
);

/** Applies the widget taps that could not reach the vault. */
export const applyQueuedActions = createNotifyingThunk(
  'widgets/applyQueuedActions',
  async (_: void, { dispatch, extra }) => {
    const { errorMessage } = await drainQueue(createWidgetEnvironment(extra));
    if (errorMessage) dispatch(noticeShown({ message: errorMessage }));
  },
);
