import * as z from 'zod/mini';
import type { NoteEdit } from '../../core/tasks/noteEdit';
import type { Task } from '../../core/tasks/types';
import type { TemplateProblem } from '../../vault/capture/createDailyNoteContent';
import { UNDO_DURATION_MS } from '../../vault/editNote';
import type { VaultProblem } from '../../vault/VaultError';
import { createObjectSchema } from '../objectSchema';

export const MOVE_TARGETS = ['today', 'tomorrow', 'next_week'] as const;

export const taskCommandSchema = z.union([
  z.object({ kind: z.enum(['complete', 'cancel']) }),
  z.object({ kind: z.literal('reschedule'), target: z.enum(MOVE_TARGETS) }),
]);
export type TaskCommand = z.infer<typeof taskCommandSchema>;

/** Stored before the note is written, so that a retry can tell if it was. */
const journalSchema = z.object({
  beforeContentHash: z.nullable(z.string()),
  afterContentHash: z.string(),
  /** Present for a task action, which Undo can reverse. */
  change: z.nullable(
    z.object({
      edit: createObjectSchema<NoteEdit>(),
      nextOccurrenceDate: z.nullable(z.string()),
      hasUnreadableRecurrence: z.boolean(),
    }),
  ),
  /** Present for a capture: how many tasks had its text before the write. */
  equalTaskCount: z.optional(z.number()),
  /** Present for a capture that created its daily note without the template. */
  templateProblem: z.optional(z.custom<TemplateProblem>()),
});
export type Journal = z.infer<typeof journalSchema>;

const commonShape = {
  id: z.string(),
  vaultId: z.string(),
  /** The note that the action writes. */
  path: z.string(),
  /** The pane that shows the action's Undo or refusal; `null` for a capture. */
  paneKey: z.nullable(z.string()),
  /** The time of the tap. */
  createdAt: z.number(),
  state: z.enum(['queued', 'applied', 'refused', 'undone']),
  /** When a process began the write that it has not yet finished. */
  claimedAt: z.nullable(z.number()),
  journal: z.nullable(journalSchema),
  /** Why the action was refused, or why its last attempt failed. */
  problem: z.nullable(createObjectSchema<VaultProblem>()),
};

export const pendingActionSchema = z.union([
  z.object({
    ...commonShape,
    kind: z.enum(['complete', 'cancel', 'reschedule']),
    payload: z.object({
      command: taskCommandSchema,
      /** `null` if the index no longer had the tapped task. */
      task: z.nullable(createObjectSchema<Task>()),
      /** The local date of the tap. */
      today: z.string(),
    }),
  }),
  z.object({
    ...commonShape,
    kind: z.literal('undo'),
    // A tap after an Undo reuses the id, so the time identifies the target too.
    payload: z.object({ targetId: z.string(), targetCreatedAt: z.number() }),
  }),
  z.object({
    ...commonShape,
    kind: z.literal('capture'),
    // The destination is resolved for each attempt, so correcting it in the
    // settings lets a capture that keeps failing through.
    payload: z.object({ line: z.string(), today: z.string() }),
  }),
]);

export type PendingAction = z.infer<typeof pendingActionSchema>;
export type UndoAction = Extract<PendingAction, { kind: 'undo' }>;
export type CaptureAction = Extract<PendingAction, { kind: 'capture' }>;
export type PendingTaskAction = Exclude<
  PendingAction,
  UndoAction | CaptureAction
>;

export const INITIAL_PROGRESS = {
  state: 'queued',
  claimedAt: null,
  journal: null,
  problem: null,
} as const;

export function isTaskAction(
  action: PendingAction,
): action is PendingTaskAction {
  return action.kind !== 'undo' && action.kind !== 'capture';
}

export function getUndoEndTime(action: PendingAction): number {
  return action.createdAt + UNDO_DURATION_MS;
}

/** An applied action that found nothing to change has no journal. */
export function isUndoable(action: PendingTaskAction, time: number): boolean {
  const hasEffect =
    action.state === 'queued' ||
    (action.state === 'applied' && action.journal !== null);
  return hasEffect && time < getUndoEndTime(action);
}

export function isUndoOf(
  { payload }: UndoAction,
  target: PendingAction,
): boolean {
  return (
    payload.targetId === target.id &&
    payload.targetCreatedAt === target.createdAt
  );
}

export function hasQueuedUndo(
  actions: PendingAction[],
  target: PendingAction,
): boolean {
  return actions.some(
    action =>
      action.kind === 'undo' &&
      action.state === 'queued' &&
      isUndoOf(action, target),
  );
}
