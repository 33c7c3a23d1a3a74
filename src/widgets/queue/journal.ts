import { hashText } from '../../core/hash';
import { parseNote } from '../../core/tasks/parseNote';
import { VaultError } from '../../vault/VaultError';
import type { CaptureAction, Journal, PendingAction } from './PendingAction';

function hashContent(content: string | null): string | null {
  return content === null ? null : hashText(content);
}

export function createJournal(
  previousContent: string | null,
  content: string,
): Journal {
  return {
    beforeContentHash: hashContent(previousContent),
    afterContentHash: hashText(content),
    change: null,
  };
}

/** Counts by description, which a captured task keeps when it is completed or moved. */
export function countEqualTasks(
  { path, payload: { line, today } }: CaptureAction,
  content: string | null,
): number {
  const context = {
    globalFilter: null,
    defaultFormat: 'emoji',
    today,
  } as const;
  const [capturedTask] = parseNote(path, line, context);
  return parseNote(path, content ?? '', context).filter(
    task => task.text === capturedTask?.text,
  ).length;
}

/**
 * Whether `content` has the write of the attempt that stored the action's
 * journal. Throws `task_changed` if that is unknown.
 */
export function hasJournaledWrite(
  action: PendingAction,
  content: string | null,
): boolean {
  const { journal, path } = action;
  if (journal === null) return false;
  const contentHash = hashContent(content);
  if (contentHash === journal.afterContentHash) return true;
  if (contentHash === journal.beforeContentHash) return false;
  // Refusing a capture would lose the user's text.
  if (action.kind === 'capture') {
    return countEqualTasks(action, content) > (journal.equalTaskCount ?? 0);
  }
  throw new VaultError('task_changed', path);
}
