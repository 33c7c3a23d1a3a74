import { indexNote } from '../../vault/index/indexNote';
import { readTextIfExists } from '../../vault/readText';
import type { VaultConfig } from '../../vault/settings/vaultConfig';
import type { VaultEnvironment } from '../../vault/VaultEnvironment';
import {
  isTransientProblem,
  toVaultProblem,
  type VaultProblem,
} from '../../vault/VaultError';
import { readUndoTarget, type ActionRecord } from './ActionRecord';
import { hasJournaledWrite } from './journal';
import type { Journal, PendingAction } from './PendingAction';
import { writeAction } from './writeAction';

const RETRY_DURATION_MS = 24 * 60 * 60_000;

/** Another process applied, claimed or cancelled the action meanwhile. */
class ConcurrentUpdateError extends Error {}

/** The note has the write of an earlier attempt. */
class AlreadyWrittenError extends Error {}

/** A capture is never refused: it has no row to show the refusal on. */
function shouldRetry(
  action: PendingAction,
  problem: VaultProblem,
  time: number,
) {
  return (
    action.kind === 'capture' ||
    problem.code === 'vault_unreachable' ||
    (isTransientProblem(problem) && time - action.createdAt < RETRY_DURATION_MS)
  );
}

async function writeWithJournal(
  environment: VaultEnvironment,
  config: VaultConfig,
  record: ActionRecord,
): Promise<void> {
  const { action } = record;
  // A suspended process can finish its write at any time, so each read is checked.
  function afterRead(path: string, content: string | null) {
    if (path === action.path && hasJournaledWrite(action, content)) {
      throw new AlreadyWrittenError(`Action "${action.id}" is already written`);
    }
  }
  async function storeJournal(path: string, journal: Journal) {
    const claimedAt = environment.clock.getTime();
    if (!(await record.update({ path, journal, claimedAt }))) {
      throw new ConcurrentUpdateError(`Action "${action.id}" has changed`);
    }
  }

  try {
    // The settings may name another destination than the earlier attempt had.
    if (action.kind === 'capture' && action.journal !== null) {
      const { fs } = environment.vault;
      afterRead(action.path, await readTextIfExists(fs, action.path));
    }
    await writeAction(
      { ...environment, config, afterRead, storeJournal },
      action,
    );
  } catch (error) {
    if (!(error instanceof AlreadyWrittenError)) throw error;
  }
}

async function markApplied(
  environment: VaultEnvironment,
  config: VaultConfig,
  record: ActionRecord,
): Promise<void> {
  const { action } = record;
  // The note is written; the next scan repairs an index update that fails.
  await indexNote(environment, config, action.path).catch(() => undefined);
  if (action.kind === 'undo') {
    const target = await readUndoTarget(environment.appGroupStore, action);
    if (target?.action.state === 'applied') {
      await target.update({ state: 'undone' });
    }
  }
  await record.update({ state: 'applied', claimedAt: null, problem: null });
}

/** Tries to apply a queued action. `record.action` then has the outcome. */
export async function attemptAction(
  environment: VaultEnvironment,
  config: VaultConfig,
  record: ActionRecord,
): Promise<void> {
  const earlierJournal = record.action.journal;
  try {
    await writeWithJournal(environment, config, record);
  } catch (error) {
    if (error instanceof ConcurrentUpdateError) return;
    const { action } = record;
    const problem = toVaultProblem(error, action.path);
    // A write that ends with `io_error`, such as a timeout, may have happened.
    const journal =
      problem.code === 'io_error' ? action.journal : earlierJournal;
    const canRetry = shouldRetry(action, problem, environment.clock.getTime());
    await record.update({
      state: canRetry ? 'queued' : 'refused',
      claimedAt: null,
      journal,
      problem,
    });
    return;
  }
  await markApplied(environment, config, record);
}
