import { toIsoDate } from '../../core/dates/isoDate';
import { t } from '../../i18n';
import { HOME_URL } from '../links';
import { findDay, type DayContent } from '../snapshots/ViewContent';
import type { LockScreenFamily, LockScreenModel } from '../WidgetModel';
import { createBlockingPane, getStateUrl } from './messagePanes';
import type { BlockingState } from './PaneSource';
import { getRowText } from './taskRow';

const LOCK_SCREEN_TASK_COUNT = 2;

export function formatDueTitle(taskCount: number): string {
  return taskCount === 0
    ? t('widgets.due.none')
    : t('widgets.due.title', { taskCount });
}

export function createBlockedLockScreenModel(
  family: LockScreenFamily,
  state: BlockingState,
): LockScreenModel {
  const { icon, title } = createBlockingPane(state);
  return {
    kind: 'lockScreen',
    family,
    icon,
    countLabel: '',
    countCaption: '',
    title,
    inlineText: title,
    taskTexts: [],
    accessibilityLabel: title,
    url: getStateUrl(state),
  };
}

export function createLockScreenModel(
  family: LockScreenFamily,
  days: DayContent[],
  time: number,
): LockScreenModel {
  const day = findDay(days, toIsoDate(time));
  if (!day) return createBlockedLockScreenModel(family, 'loading');
  const { taskCount } = day;
  const title = formatDueTitle(taskCount);
  const taskTexts = day.rows
    .slice(0, LOCK_SCREEN_TASK_COUNT)
    .map(row => getRowText(row.task));
  const [text] = taskTexts;
  return {
    kind: 'lockScreen',
    family,
    icon: null,
    countLabel: String(taskCount),
    countCaption: t('widgets.due.caption'),
    title,
    inlineText: text ? t('widgets.due.inline', { taskCount, text }) : title,
    taskTexts,
    accessibilityLabel: title,
    url: HOME_URL,
  };
}
