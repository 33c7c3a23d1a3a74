import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IsoDate } from '../../core/dates/types';
import type { Task } from '../../core/tasks/types';
import { getNoteName } from '../../core/views/taskProperties';
import { formatDayAndMonth } from '../../i18n/dateLabels';
import { getPriorityLabel } from '../../i18n/taskLabels';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface TaskDetailsProps {
  task: Task;
  /** Tags that this text contains are not repeated. */
  displayText: string;
  nextOccurrenceDate: IsoDate | null;
}

export function TaskDetails({
  task,
  displayText,
  nextOccurrenceDate,
}: TaskDetailsProps) {
  const { t } = useTranslation();
  const tags = task.tags.filter(tag => !displayText.includes(tag));
  return (
    <View style={styles.details}>
      <Detail icon="note" text={getNoteName(task)} />
      {task.priority !== 'none' && (
        <Detail icon="priority" text={getPriorityLabel(task.priority)} />
      )}
      {task.recurrence !== null && (
        <Detail
          icon="repeat"
          text={
            nextOccurrenceDate &&
            t('tasks.nextOccurrence', {
              date: formatDayAndMonth(nextOccurrenceDate),
            })
          }
        />
      )}
      {tags.length > 0 && (
        <AppText
          variant="caption"
          color="primary"
          numberOfLines={1}
          style={styles.text}
        >
          {tags.join(' ')}
        </AppText>
      )}
    </View>
  );
}

function Detail({ icon, text }: { icon: IconName; text: string | null }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={typography.caption.fontSize * fontScale} />
      {text !== null && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
