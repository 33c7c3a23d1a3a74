import { toIsoDate } from '../../core/dates/isoDate';
import { hashText } from '../../core/hash';
import type { VaultConfig } from '../../vault/settings/vaultConfig';
import { findTask, type RowReference } from '../rowReference';
import type { WidgetEnvironment } from '../WidgetEnvironment';
import { ActionRecord, insertAction } from './ActionRecord';
import {
  INITIAL_PROGRESS,
  isTaskAction,
  isUndoable,
  type CaptureAction,
  type PendingAction,
  type TaskCommand,
} from './PendingAction';

/** A refusal with a journal follows an interrupted write, which may have happened. */
function isUnresolved({ state, journal }: PendingAction): boolean {
  return state === 'queued' || (state === 'refused' && journal !== null);
}

/**
 * The id derives from the rendered row, so a double tap is one action. After
 * an Undo or a refusal, the same tap replaces the record and is a new action.
 */
export async function enqueueTaskAction(
  { appGroupStore, clock }: WidgetEnvironment,
  config: VaultConfig,
  tap: { paneKey: string; reference: RowReference; command: TaskCommand },
): Promise<void> {
  const { paneKey, reference, command } = tap;
  const createdAt = clock.getTime();
  const task = await findTask(appGroupStore, config, reference);
  const rowHash = hashText(
    JSON.stringify([config.vaultId, reference, command]),
  );
  await insertAction(
    appGroupStore,
    {
      ...INITIAL_PROGRESS,
      id: `${command.kind}-${reference.revision}-${rowHash}`,
      vaultId: config.vaultId,
      path: reference.path,
      paneKey,
      createdAt,
      kind: command.kind,
      payload: { command, task, today: toIsoDate(createdAt) },
    },
    action => action.state === 'applied' || isUnresolved(action),
  );
}

/** Cancels a target whose write has not begun. Ignores one that has expired. */
export async function enqueueUndo(
  { appGroupStore, clock }: WidgetEnvironment,
  targetId: string,
): Promise<void> {
  const createdAt = clock.getTime();
  const record = await ActionRecord.read(appGroupStore, targetId);
  if (record === null) return;
  const target = record.action;
  if (!isTaskAction(target) || !isUndoable(target, createdAt)) return;
  if (target.journal === null && (await record.update({ state: 'undone' }))) {
    return;
  }
  await insertAction(
    appGroupStore,
    {
      ...INITIAL_PROGRESS,
      id: `undo-${targetId}-${target.createdAt}`,
      vaultId: target.vaultId,
      path: target.path,
      paneKey: target.paneKey,
      createdAt,
      kind: 'undo',
      payload: { targetId, targetCreatedAt: target.createdAt },
    },
    isUnresolved,
  );
}

/** Resolves to the action's id. */
export async function enqueueCapture(
  { appGroupStore, clock }: WidgetEnvironment,
  capture: Pick<CaptureAction, 'vaultId' | 'path' | 'payload'>,
): Promise<string> {
  const createdAt = clock.getTime();
  const id = `capture-${createdAt}-${hashText(JSON.stringify(capture))}`;
  await insertAction(
    appGroupStore,
    {
      ...INITIAL_PROGRESS,
      ...capture,
      id,
      paneKey: null,
      createdAt,
      kind: 'capture',
    },
    () => true,
  );
  return id;
}
