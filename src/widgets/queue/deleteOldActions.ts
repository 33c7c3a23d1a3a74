import type { AppGroupStore } from '../../vault/AppGroupStore';
import { deleteAction } from './ActionRecord';
import { hasQueuedUndo, type PendingAction } from './PendingAction';

const HOUR_MS = 60 * 60_000;
const MONTH_MS = 30 * 24 * HOUR_MS;

function getRetentionMs(action: PendingAction, vaultId: string): number {
  switch (action.state) {
    case 'applied':
    case 'undone':
      return HOUR_MS;
    case 'refused':
      return MONTH_MS;
    case 'queued':
      return action.vaultId === vaultId || action.kind === 'capture'
        ? Infinity
        : MONTH_MS;
  }
}

/** `vaultId` is the current vault; the actions of another wait for its return. */
export async function deleteOldActions(
  store: AppGroupStore,
  actions: PendingAction[],
  vaultId: string,
  time: number,
): Promise<void> {
  for (const action of actions) {
    const isOld = time - action.createdAt > getRetentionMs(action, vaultId);
    if (isOld && !hasQueuedUndo(actions, action)) {
      await deleteAction(store, action.id);
    }
  }
}
