import type { Task } from '../../core/tasks/types';
import { t } from '../../i18n';
import { createIntentTap, type TapOrigin } from '../intents';
import { createLinkTap, createOpenNoteUrl } from '../links';
import { MOVE_TARGETS, type TaskCommand } from '../queue/PendingAction';
import { createRowReference } from '../rowReference';
import type {
  WidgetButton,
  WidgetIcon,
  WidgetTap,
  WidgetTone,
} from '../WidgetModel';

const MOVE_ICONS = {
  today: 'today',
  tomorrow: 'tomorrow',
  next_week: 'nextWeek',
} as const;

export function createButton(
  label: string,
  icon: WidgetIcon,
  tone: WidgetTone,
  tap: WidgetTap,
): WidgetButton {
  return { label, accessibilityLabel: label, icon, tone, tap };
}

export function removeLabel(button: WidgetButton): WidgetButton {
  return { ...button, label: '' };
}

export function createTaskButtons(
  origin: TapOrigin,
  task: Task,
  revision: number,
) {
  const reference = createRowReference(task, revision);
  function createCommandTap(command: TaskCommand) {
    return createIntentTap(origin, { kind: 'changeTask', reference, command });
  }
  return {
    completeButton: createButton(
      t('widgets.actions.complete'),
      'allDone',
      'primary',
      createCommandTap({ kind: 'complete' }),
    ),
    moveButtons: MOVE_TARGETS.map(target => ({
      ...createButton(
        t(`widgets.moveLabels.${target}`),
        MOVE_ICONS[target],
        'primary',
        createCommandTap({ kind: 'reschedule', target }),
      ),
      accessibilityLabel: t(`widgets.moveDescriptions.${target}`),
    })),
    otherButtons: [
      createButton(
        t('widgets.actions.cancel'),
        'cancel',
        'error',
        createCommandTap({ kind: 'cancel' }),
      ),
      createButton(
        t('widgets.actions.openNote'),
        'note',
        'neutral',
        createLinkTap(createOpenNoteUrl(task)),
      ),
    ],
  };
}
