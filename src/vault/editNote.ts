import { applyTaskAction } from '../core/tasks/applyTaskAction';
import { revertNoteEdit, type NoteEdit } from '../core/tasks/noteEdit';
import type { Task, TaskAction, TaskContext } from '../core/tasks/types';
import { updateFile, type WriteHooks } from './updateFile';
import { VaultError } from './VaultError';
import type { Vault } from './VaultFs';

export const UNDO_DURATION_MS = 60_000;

export type TaskChange = Extract<
  ReturnType<typeof applyTaskAction>,
  { ok: true }
>;

/** Rejects with `task_changed` if the note no longer has the task's line. */
export function writeTaskAction(
  vault: Vault,
  request: { task: Task; action: TaskAction; context: TaskContext },
  hooks?: WriteHooks<TaskChange>,
): Promise<TaskChange> {
  const { task, action, context } = request;
  return updateFile(vault, task.path, {
    computeChange(content) {
      if (content === null) throw new VaultError('task_changed', task.path);
      const result = applyTaskAction(content, task, action, context);
      if (!result.ok) throw new VaultError(result.errorCode, task.path);
      return result;
    },
    ...hooks,
  });
}

/** Rejects with `undo_conflict` if the edited lines have changed since. */
export function undoNoteEdit(
  vault: Vault,
  { path, edit }: { path: string; edit: NoteEdit },
  hooks?: WriteHooks<{ content: string }>,
): Promise<{ content: string }> {
  return updateFile(vault, path, {
    computeChange(content) {
      if (content === null) throw new VaultError('not_found', path);
      const result = revertNoteEdit(content, edit);
      if (!result.ok) throw new VaultError('undo_conflict', path);
      return result;
    },
    ...hooks,
  });
}
