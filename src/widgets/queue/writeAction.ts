import { resolveDestination } from '../../core/capture/destination';
import { writeCapture } from '../../vault/capture/writeCapture';
import { undoNoteEdit, writeTaskAction } from '../../vault/editNote';
import {
  createTaskContext,
  type VaultConfig,
} from '../../vault/settings/vaultConfig';
import type { VaultEnvironment } from '../../vault/VaultEnvironment';
import { VaultError } from '../../vault/VaultError';
import { readUndoTarget } from './ActionRecord';
import { countEqualTasks, createJournal } from './journal';
import type {
  CaptureAction,
  Journal,
  PendingAction,
  PendingTaskAction,
  UndoAction,
} from './PendingAction';

interface WriteContext extends VaultEnvironment {
  config: VaultConfig;
  afterRead: (path: string, content: string | null) => void;
  /** Runs before each write attempt; a rejection prevents the write. */
  storeJournal(path: string, journal: Journal): Promise<void>;
}

async function writeTaskChange(
  context: WriteContext,
  { path, payload: { command, task, today } }: PendingTaskAction,
): Promise<void> {
  if (task === null) throw new VaultError('task_changed', path);
  await writeTaskAction(
    context.vault,
    {
      task,
      action: command,
      context: createTaskContext(context.config, today),
    },
    {
      afterRead: context.afterRead,
      async beforeWrite({ edit, nextOccurrenceDate, warning }) {
        if (edit === null) return;
        const { beforeContentHash, afterContentHash } = edit;
        const hasUnreadableRecurrence = warning === 'unreadable_recurrence';
        await context.storeJournal(path, {
          beforeContentHash,
          afterContentHash,
          change: { edit, nextOccurrenceDate, hasUnreadableRecurrence },
        });
      },
    },
  );
}

/** Writes nothing for a target that was refused or is already undone. */
async function writeUndo(
  context: WriteContext,
  action: UndoAction,
): Promise<void> {
  const { path } = action;
  const record = await readUndoTarget(context.appGroupStore, action);
  const edit = record?.action.journal?.change?.edit;
  if (record?.action.state === 'queued') throw new VaultError('conflict', path);
  if (record?.action.state !== 'applied' || !edit) return;
  await undoNoteEdit(
    context.vault,
    { path, edit },
    {
      afterRead: context.afterRead,
      beforeWrite: (change, previousContent) =>
        context.storeJournal(
          path,
          createJournal(previousContent, change.content),
        ),
    },
  );
}

async function writeCapturedLine(
  context: WriteContext,
  action: CaptureAction,
): Promise<void> {
  const { path, createdAt, payload } = action;
  const { line, today } = payload;
  const { settings, dailyTemplatePath } = context.config;
  const { destination } = resolveDestination(settings.capture, today);
  if (destination === null) throw new VaultError('invalid_path', path);
  await writeCapture(
    context.vault,
    { line, destination, dailyTemplatePath, time: createdAt },
    {
      afterRead: context.afterRead,
      beforeWrite: (change, previousContent) =>
        context.storeJournal(change.path, {
          ...createJournal(previousContent, change.content),
          equalTaskCount: countEqualTasks(action, change.content) - 1,
          templateProblem: change.templateProblem ?? undefined,
        }),
    },
  );
}

export function writeAction(
  context: WriteContext,
  action: PendingAction,
): Promise<void> {
  switch (action.kind) {
    case 'undo':
      return writeUndo(context, action);
    case 'capture':
      return writeCapturedLine(context, action);
    default:
      return writeTaskChange(context, action);
  }
}
