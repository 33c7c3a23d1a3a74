import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTaskDate, isTaskOpen } from '../../core/tasks/taskDate';
import type { Task, TaskAction } from '../../core/tasks/types';
import { getTaskTitle } from '../../i18n/taskLabels';
import { useAppDispatch } from '../../store/hooks';
import { openNote, shareNotePath } from '../../store/noteThunks';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { DateSheet } from '../sheet/DateSheet';
import { Sheet } from '../sheet/Sheet';
import { isSafeUrl, OpenLinkRow } from './OpenLinkRow';
import { RescheduleButtons } from './RescheduleButtons';
import { TaskSummary } from './TaskSummary';

interface TaskActionSheetProps {
  /** `null` closes the sheet. */
  task: Task | null;
  onAction: (task: Task, action: TaskAction) => void;
  onClose: () => void;
}

export function TaskActionSheet({
  task,
  onAction,
  onClose,
}: TaskActionSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [taskToMove, setTaskToMove] = useState<Task | null>(null);
  const pathToShare = useRef<string | null>(null);

  function submitAction(selectedTask: Task, action: TaskAction) {
    onClose();
    onAction(selectedTask, action);
  }

  /** iOS would dismiss the system's share sheet together with this one. */
  function shareSelectedPath() {
    if (pathToShare.current !== null) {
      void dispatch(shareNotePath(pathToShare.current));
      pathToShare.current = null;
    }
  }

  const isOpen = task !== null && isTaskOpen(task);
  return (
    <>
      <Sheet
        isOpen={task !== null}
        title={task ? getTaskTitle(task) : ''}
        isTitleHidden
        onClose={onClose}
        onHidden={shareSelectedPath}
      >
        {task && (
          <TaskSummary
            task={task}
            onToggle={() =>
              submitAction(task, { kind: isOpen ? 'complete' : 'reopen' })
            }
          />
        )}
        {isOpen && (
          <RescheduleButtons
            onSelect={target =>
              submitAction(task, { kind: 'reschedule', target })
            }
          />
        )}
        {task && (
          <ListCard isFlush>
            {isOpen && (
              <ListRow
                icon="calendar"
                label={t('tasks.actions.pickDate')}
                trailingIcon={null}
                onPress={() => {
                  onClose();
                  setTaskToMove(task);
                }}
              />
            )}
            <ListRow
              icon="note"
              label={t('tasks.actions.openNote')}
              trailingIcon="external"
              onPress={() => {
                onClose();
                void dispatch(
                  openNote({ path: task.path, heading: task.heading }),
                );
              }}
            />
            {isSafeUrl(task.link) && (
              <OpenLinkRow url={task.link} onPress={onClose} />
            )}
            <ListRow
              icon="share"
              label={t('tasks.actions.sharePath')}
              trailingIcon={null}
              onPress={() => {
                pathToShare.current = task.path;
                onClose();
              }}
            />
            <ListRow
              icon={isOpen ? 'cancel' : 'restore'}
              label={t(`tasks.actions.${isOpen ? 'cancel' : 'reopen'}`)}
              trailingIcon={null}
              isDestructive={isOpen}
              onPress={() =>
                submitAction(task, { kind: isOpen ? 'cancel' : 'reopen' })
              }
            />
          </ListCard>
        )}
      </Sheet>
      <DateSheet
        isOpen={taskToMove !== null}
        title={t('tasks.actions.pickDate')}
        value={taskToMove && getTaskDate(taskToMove)}
        onClose={() => setTaskToMove(null)}
        onSelect={date =>
          taskToMove &&
          onAction(taskToMove, { kind: 'reschedule', target: 'date', date })
        }
      />
    </>
  );
}
