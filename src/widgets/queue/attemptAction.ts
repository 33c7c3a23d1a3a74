import { hashText } from '../../core/hash';
import { indexNote } from '../../vault/index/indexNote';
import { readTextIfExists } from '../../vault/readText';
import type { VaultConfig } from '../../vault/settings/vaultConfig';
import type { VaultEnvironment } from '../../vault/VaultEnvironment';
import {
  toVaultProblem,
  VaultError,
  type VaultErrorCode,
  type VaultProblem,
} from '../../vault/VaultError';
import type { VaultFs } from '../../vault/VaultFs';
import { ActionRecord } from './ActionRecord';
import type { PendingAction } from './PendingAction';
import { writeAction } from './writeAction';

const RETRY_DURATION_MS = 24 * 60 * 60_000;

const TRANSIENT_ERROR_CODES: VaultErrorCode[] = [
  'conflict',
  'already_exists',
  'not_downloaded',
  'permission_denied',
  'disk_full',
  'io_error',
];

/** Another process applied, claimed or cancelled the action meanwhile. */
class ConcurrentUpdateError extends Error {}

/** Whether an interrupted attempt wrote the note. Rejects if that is unknown. */
async function isAlreadyWritten(
  fs: VaultFs,
  action: PendingAction,
): Promise<boolean> {
  const { journal, path } = action;
  if (journal === null) return false;
  const content = await readTextIfExists(fs, path);
  const contentHash = content === null ? null : hashText(content);
  if (contentHash === journal.afterContentHash) return true;
  if (contentHash === journal.beforeContentHash) return false;
  // Refusing a capture would lose the user's text.
  if (action.kind === 'capture') {
    return content?.includes(action.payload.line) ?? false;
  }
  throw new VaultError('task_changed', path);
}

export function isTransientProblem({ code }: VaultProblem): boolean {
  return TRANSIENT_ERROR_CODES.includes(code);
}

/** A capture is never refused: it has no row to show the refusal on. */
function shouldRetry(
  action: PendingAction,
  problem: VaultProblem,
  time: number,
) {
  return (
    action.kind === 'capture' ||
    (isTransientProblem(problem) && time - action.createdAt < RETRY_DURATION_MS)
  );
}

async function writeWithJournal(
  environment: VaultEnvironment,
  config: VaultConfig,
  record: ActionRecord,
): Promise<void> {
  const { action } = record;
  if (await isAlreadyWritten(environment.vault.fs, action)) return;
  await writeAction(
    {
      ...environment,
      config,
      async storeJournal(path, journal) {
        const hasEarlierAttemptWritten =
          journal.beforeContentHash === action.journal?.afterContentHash;
        const claimedAt = environment.clock.getTime();
        if (
          hasEarlierAttemptWritten ||
          !(await record.update({ path, journal, claimedAt }))
        ) {
          throw new ConcurrentUpdateError(`Action "${action.id}" has changed`);
        }
      },
    },
    action,
  );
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
    const target = await ActionRecord.read(
      environment.appGroupStore,
      action.payload.targetId,
    );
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
    const isUnwritten =
      action.journal !== earlierJournal && problem.code !== 'io_error';
    const canRetry = shouldRetry(action, problem, environment.clock.getTime());
    await record.update({
      state: canRetry ? 'queued' : 'refused',
      claimedAt: null,
      journal: isUnwritten ? null : action.journal,
      problem,
    });
    return;
  }
  await markApplied(environment, config, record);
}
