import type { IsoDate } from '../../core/dates/types';
import { getTaskDate, isTaskOpen } from '../../core/tasks/taskDate';
import type { Task } from '../../core/tasks/types';
import { truncateText } from '../../core/truncateText';
import { t } from '../../i18n';
import { formatRelativeDate } from '../../i18n/dateLabels';
import {
  describeTask,
  getDateBadge,
  getPriorityTone,
  getTaskTitle,
} from '../../i18n/taskLabels';
import { createIntentTap } from '../intents';
import { createRowReference } from '../rowReference';
import type { WidgetBadge, WidgetRow } from '../WidgetModel';
import type { DisplayRow } from './displayRows';
import type { PaneSource } from './PaneSource';

/** Longer than any widget's line. It bounds the memory of a timeline. */
const MAX_TEXT_LENGTH = 200;

export interface RowContext {
  source: PaneSource;
  revision: number;
  today: IsoDate;
}

export function truncateLabel(text: string): string {
  return truncateText(text, MAX_TEXT_LENGTH);
}

export function getRowText(task: Task): string {
  return truncateLabel(getTaskTitle(task));
}

/** `headingDate`: a badge for this date would repeat the row's group heading. */
export function getRowBadge(
  { task, action, isQueued }: DisplayRow,
  { source, today }: RowContext,
  headingDate: IsoDate | null,
): WidgetBadge | null {
  if (isQueued) {
    const isWaitingForApp =
      source.vaultStatus === 'delegated' && !action?.problem;
    const key = isWaitingForApp ? 'appNotRunning' : 'queued';
    return { label: t(`widgets.badges.${key}`), tone: 'warning' };
  }
  const change = action?.journal?.change;
  if (change?.hasUnreadableRecurrence) {
    return { label: t('widgets.badges.unreadableRecurrence'), tone: 'warning' };
  }
  if (change?.nextOccurrenceDate) {
    const date = formatRelativeDate(change.nextOccurrenceDate, today);
    return { label: t('widgets.nextDate', { date }), tone: 'neutral' };
  }
  if (action && !isTaskOpen(task)) return null;
  return getTaskDate(task) === headingDate ? null : getDateBadge(task, today);
}

export function createTaskRow(
  row: DisplayRow,
  { source: { origin }, revision, today }: RowContext,
  badge: WidgetBadge | null,
): WidgetRow {
  const { task, targetTask } = row;
  const text = getRowText(task);
  const reference = targetTask && createRowReference(targetTask, revision);
  return {
    kind: 'task',
    id: `${row.groupKey}/${row.taskKey}`,
    text,
    accessibilityLabel: describeTask(task, today, text),
    status: task.status,
    circleTone: getPriorityTone(task.priority),
    isQueued: row.isQueued,
    badge,
    circleTap:
      reference &&
      createIntentTap(origin, {
        kind: 'changeTask',
        reference,
        command: { kind: 'complete' },
      }),
    rowTap:
      reference && createIntentTap(origin, { kind: 'openPanel', reference }),
  };
}
