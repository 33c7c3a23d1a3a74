import { ok } from 'node:assert';
import type { PendingAction } from '../../src/widgets/queue/PendingAction';
import type { Device } from './createDevice';
import { toEdit, type Edit } from './EditLog';

function countEqualEdits(edits: Edit[], { name, kind }: Edit): number {
  return edits.filter(edit => edit.name === name && edit.kind === kind).length;
}

/** A refusal with a journal follows a write whose process did not finish. */
function isOutcomeUnknown({ state, journal }: PendingAction): boolean {
  return state === 'refused' && journal !== null;
}

/** Logs each action as the widgets report it. */
export function logQueueOutcomes(device: Device, actions: PendingAction[]) {
  const { editLog, requests, state } = device;
  for (const action of actions.filter(({ journal }) => journal !== null)) {
    const isUnknown = isOutcomeUnknown(action);
    if (action.kind === 'undo') {
      const target = actions.find(({ id }) => id === action.payload.targetId);
      if (isUnknown) editLog.addOutcome(toEdit(target), -1, false);
      continue;
    }
    const edit = toEdit(action);
    if (action.state === 'applied' || isUnknown) {
      editLog.addOutcome(edit, 1, !isUnknown);
    }
    if (!state.hasInterruptedWrite) continue;
    // Recovery sees only bytes. It takes the app's equal edit for the write,
    // and an undo that restores the earlier content for the absence of the write.
    if (countEqualEdits(requests, edit) > 1)
      editLog.addOutcome(edit, -1, false);
    if (editLog.hasUndo(edit) || action.state === 'undone')
      editLog.addOutcome(edit, 1, false);
  }
}

/** Checks that each tap is one action, which only a competing edit refuses. */
export function checkQueue(device: Device, actions: PendingAction[]) {
  const { requests, storedRequests, undoTaps } = device;
  const edits = actions.map(toEdit);
  // A tap on a row that the index no longer has is stored without its task.
  const hasUnknownTask = actions.some(({ payload }) => payload.task === null);
  for (const request of storedRequests) {
    ok(
      hasUnknownTask || countEqualEdits(edits, request) > 0,
      `No action for ${JSON.stringify(request)}`,
    );
  }
  for (const action of actions) {
    const edit = toEdit(action);
    if (edit.name === '' || edit.kind === 'add') continue;
    ok(
      countEqualEdits(edits, edit) <= countEqualEdits(requests, edit),
      `More actions than taps for ${JSON.stringify(edit)}`,
    );
    const isContested =
      requests.filter(({ name }) => name === edit.name).length > 1;
    ok(
      action.state !== 'refused' || isContested || isOutcomeUnknown(action),
      `Refusal without a competing edit for ${JSON.stringify(edit)}`,
    );
  }
  for (const { actionId, time } of undoTaps) {
    const target = actions.find(({ id }) => id === actionId);
    const isRefused = actions.some(
      ({ payload, state }) =>
        payload.targetId === actionId && state === 'refused',
    );
    const isIgnored =
      target.state === 'applied' &&
      target.journal !== null &&
      target.createdAt <= time &&
      !isRefused;
    ok(!isIgnored, `Undo ignored for action "${actionId}"`);
  }
}
