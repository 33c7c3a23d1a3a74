import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import type { View as TaskView } from '../../core/views/types';
import { summarizeView } from '../../i18n/viewLabels';
import { spacing } from '../../theme/metrics';
import { useIsStackedLayout } from '../../theme/useLayout';
import { DragHandle } from './reorder/DragHandle';
import type { ViewCommand } from './viewCommands';
import { getViewIcon } from './viewIcon';

interface ViewCardHeaderProps {
  view: TaskView;
  /** `null` if the view is invalid or its tasks are not read yet. */
  taskCount: number | null;
  commands: readonly ViewCommand[];
  onCommand: (command: ViewCommand) => void;
}

export function ViewCardHeader({
  view,
  taskCount,
  commands,
  onCommand,
}: ViewCardHeaderProps) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const summary = summarizeView(view);
  const countLabel =
    taskCount !== null && t('tasks.count', { count: taskCount });
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={[view.name, countLabel, summary].filter(Boolean).join(', ')}
        accessibilityHint={t('viewList.card.editHint')}
        accessibilityActions={commands.map(command => ({
          name: command,
          label: t(`viewList.options.${command}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onCommand(nativeEvent.actionName as ViewCommand)
        }
        onPress={() => onCommand('edit')}
        style={styles.button}
      >
        {!isStacked && <IconTile icon={getViewIcon(view)} />}
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {view.name}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={isStacked ? 2 : 1}
          >
            {summary}
          </AppText>
        </View>
        {taskCount !== null && <AppText variant="heading">{taskCount}</AppText>}
      </Touchable>
      <DragHandle />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -14 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
