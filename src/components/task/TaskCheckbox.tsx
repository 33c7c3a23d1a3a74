import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { isTaskOpen } from '../../core/tasks/taskDate';
import type { Priority, TaskStatus } from '../../core/tasks/types';
import { getPriorityTone } from '../../i18n/taskLabels';
import { durations, sizes, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { Touchable } from '../Touchable';
import { TaskCircle } from './TaskCircle';

interface TaskCheckboxProps {
  label: string;
  status: TaskStatus;
  priority: Priority;
  onPress: () => void;
}

/** Above and below a row's text: one line makes a full touch target. */
export const ROW_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

/** The touch target extends to the left edge of the enclosing card. */
export function TaskCheckbox({
  label,
  status,
  priority,
  onPress,
}: TaskCheckboxProps) {
  const { fontScale } = useWindowDimensions();
  const firstLineOffset = (typography.body.lineHeight * (fontScale - 1)) / 2;
  const isFinished = !isTaskOpen({ status });
  const tone = getPriorityTone(priority);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(isFinished ? 1 : 0, { duration: durations.short }) },
    ],
  }));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFinished}
      aria-label={label}
      onPress={onPress}
      style={[styles.checkbox, { paddingTop: ROW_PADDING + firstLineOffset }]}
    >
      <View>
        <TaskCircle
          status={isFinished ? 'todo' : status}
          tone={isFinished ? 'neutral' : tone}
        />
        <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
          {isFinished && <TaskCircle status={status} tone={tone} />}
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: 50,
    minHeight: sizes.touchTarget,
    marginLeft: -spacing.lg,
    paddingLeft: spacing.lg,
    alignItems: 'flex-start',
  },
});
