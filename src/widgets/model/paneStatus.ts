import { t } from '../../i18n';
import { formatErrorMessage } from '../../i18n/errorMessages';
import { createIntentTap } from '../intents';
import { createLinkTap, HOME_URL } from '../links';
import {
  getUndoEndTime,
  hasQueuedUndo,
  isTaskAction,
  isUndoable,
  type PendingAction,
  type PendingTaskAction,
} from '../queue/PendingAction';
import type { WidgetButton } from '../WidgetModel';
import { createButton } from './buttons';
import type { PaneSource } from './PaneSource';
import { getRowText } from './taskRow';

export type PaneStatus =
  | { kind: 'undo' | 'notice'; button: WidgetButton }
  /** `cause` explains any refusal other than that of a changed task. */
  | { kind: 'refusal'; button: WidgetButton; cause: string | null };

function createUndoStatus(
  { origin }: PaneSource,
  { id, payload: { task } }: PendingTaskAction,
): PaneStatus {
  const tap = createIntentTap(origin, { kind: 'undo', actionId: id });
  const text = task ? getRowText(task) : '';
  const button = {
    ...createButton(t('widgets.undo'), 'undo', 'inverse', tap),
    accessibilityLabel: t('widgets.undoChange', { text }),
  };
  return { kind: 'undo', button };
}

function createRefusalStatus(
  { origin }: PaneSource,
  { problem }: PendingAction,
): PaneStatus {
  const isTaskChanged =
    problem?.code === 'task_changed' || problem?.code === 'undo_conflict';
  const label = t(
    isTaskChanged ? 'errors.task_changed' : 'widgets.notices.refused',
  );
  const tap = createIntentTap(origin, { kind: 'refresh' });
  return {
    kind: 'refusal',
    button: createButton(label, 'refresh', 'error', tap),
    cause: isTaskChanged ? null : formatErrorMessage(problem),
  };
}

function createNoticeButton(source: PaneSource): WidgetButton | null {
  const { origin, actions, vaultStatus } = source;
  const openAppTap = createLinkTap(HOME_URL);
  if (vaultStatus === 'unreachable') {
    const label = t('widgets.states.vaultUnreachable.title');
    return createButton(label, 'warning', 'warning', openAppTap);
  }
  if (!actions.some(action => action.state === 'queued')) return null;
  if (vaultStatus === 'delegated') {
    const label = t('widgets.notices.appNotRunning');
    return createButton(label, 'queued', 'warning', openAppTap);
  }
  const retryTap = createIntentTap(origin, { kind: 'refresh' });
  return createButton(
    t('widgets.notices.retry'),
    'queued',
    'warning',
    retryTap,
  );
}

/**
 * The Undo or the refusal of the pane's latest action, else a notice about the
 * vault. A refusal stays until the user taps it.
 */
export function getPaneStatus(
  source: PaneSource,
  time: number,
): PaneStatus | null {
  const { origin, actions } = source;
  for (const action of [...actions].reverse()) {
    if (action.paneKey !== origin.paneKey) continue;
    if (action.state === 'refused') return createRefusalStatus(source, action);
    if (
      isTaskAction(action) &&
      isUndoable(action, time) &&
      !hasQueuedUndo(actions, action)
    ) {
      return createUndoStatus(source, action);
    }
  }
  const button = createNoticeButton(source);
  return button && { kind: 'notice', button };
}

export function getUndoEndTimes(
  { origin, actions }: PaneSource,
  time: number,
): number[] {
  return actions
    .filter(isTaskAction)
    .filter(
      action => action.paneKey === origin.paneKey && isUndoable(action, time),
    )
    .map(getUndoEndTime);
}
