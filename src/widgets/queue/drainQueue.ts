import { formatErrorMessage } from '../../i18n/errorMessages';
import {
  readCachedConfig,
  type VaultConfig,
} from '../../vault/settings/vaultConfig';
import type { VaultEnvironment } from '../../vault/VaultEnvironment';
import type { WidgetEnvironment } from '../WidgetEnvironment';
import { readActionRecords, type ActionRecord } from './ActionRecord';
import { attemptAction } from './attemptAction';
import { deleteOldActions } from './deleteOldActions';
import { isTaskAction, type PendingAction } from './PendingAction';

/** After this long, the process that claimed an action is taken to have crashed. */
export const CLAIM_TIMEOUT_MS = 10_000;

export interface DrainResult {
  /** The number of actions that this call applied or refused. */
  changedCount: number;
  queuedCount: number;
  /** In the user's words, why an action is still queued. */
  errorMessage: string | null;
}

function selectQueued(records: ActionRecord[], vaultId: string) {
  return records.filter(
    ({ action }) => action.state === 'queued' && action.vaultId === vaultId,
  );
}

function isClaimed({ action: { claimedAt } }: ActionRecord, time: number) {
  return claimedAt !== null && Math.abs(time - claimedAt) < CLAIM_TIMEOUT_MS;
}

/**
 * A queued action blocks later ones on its note, which would change the content
 * that its journal is compared with. Until its write begins, a capture does not,
 * because it can wait indefinitely, nor does an undo, which waits for its target.
 */
function isBlocking(action: PendingAction): boolean {
  return isTaskAction(action) || action.journal !== null;
}

/** Attempts each record in order, and resolves to the number that left the queue. */
async function attemptActions(
  environment: VaultEnvironment,
  config: VaultConfig,
  records: ActionRecord[],
): Promise<number> {
  const blockedPaths = new Set<string>();
  let changedCount = 0;
  for (const record of records) {
    if (blockedPaths.has(record.action.path)) continue;
    if (!isClaimed(record, environment.clock.getTime())) {
      await attemptAction(environment, config, record);
    }
    const { action } = record;
    if (action.state !== 'queued') changedCount++;
    else if (isBlocking(action)) blockedPaths.add(action.path);
  }
  return changedCount;
}

/**
 * Applies the current vault's queued actions, if this process can access the
 * vault, and deletes old records. Several processes may call it at once.
 */
export async function drainQueue(
  environment: WidgetEnvironment,
): Promise<DrainResult> {
  const { appGroupStore, clock } = environment;
  const config = await readCachedConfig(appGroupStore);
  if (config === null) {
    return { changedCount: 0, queuedCount: 0, errorMessage: null };
  }
  const { vaultId } = config;
  const records = await readActionRecords(appGroupStore);
  const actions = records.map(record => record.action);
  await deleteOldActions(appGroupStore, actions, vaultId, clock.getTime());

  let queuedRecords = selectQueued(records, vaultId);
  let changedCount = 0;
  const access =
    queuedRecords.length > 0 && (await environment.getVaultAccess());
  if (access && access.status === 'ready' && access.vault.id === vaultId) {
    const vaultEnvironment = { vault: access.vault, appGroupStore, clock };
    // Another process may have queued an action behind one that this one claimed.
    let passChangedCount: number;
    do {
      passChangedCount = await attemptActions(
        vaultEnvironment,
        config,
        queuedRecords,
      );
      changedCount += passChangedCount;
      queuedRecords = selectQueued(
        await readActionRecords(appGroupStore),
        vaultId,
      );
    } while (passChangedCount > 0 && queuedRecords.length > 0);
  }
  const problem = queuedRecords.find(({ action }) => action.problem)?.action
    .problem;
  return {
    changedCount,
    queuedCount: queuedRecords.length,
    errorMessage: problem ? formatErrorMessage(problem) : null,
  };
}
