import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { TaskStatus } from '../../core/tasks/types';
import { TONE_COLORS, type Tone } from '../../theme/colors';
import { usePalette } from '../../theme/usePalette';

interface TaskCircleProps {
  status: TaskStatus;
  /** Shows the priority of an open task. */
  tone: Tone;
  size?: number;
}

const MARK_PATHS = {
  done: 'M6.6 11.3l3 3 5.8-6.2',
  cancelled: 'M7.6 7.6l6.8 6.8m0-6.8l-6.8 6.8',
};
const LEFT_HALF_PATH = 'M11 1a10 10 0 0 0 0 20z';

/** Draws the circle only. The control that contains it has the `checkbox` role. */
export function TaskCircle({ status, tone, size = 22 }: TaskCircleProps) {
  const colors = usePalette();
  const isFinished = status === 'done' || status === 'cancelled';
  const statusColor =
    status === 'todo' || status === 'cancelled'
      ? colors.outline
      : colors.primary;
  const hasPriorityColor = !isFinished && tone !== 'neutral';
  const { foreground, container } = TONE_COLORS[tone];
  const stroke = hasPriorityColor ? colors[foreground] : statusColor;
  const openFill = hasPriorityColor ? colors[container] : 'none';
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 22 22">
        <Circle
          cx={11}
          cy={11}
          r={10}
          stroke={stroke}
          strokeWidth={2}
          fill={isFinished ? stroke : openFill}
        />
        {status === 'in_progress' && <Path d={LEFT_HALF_PATH} fill={stroke} />}
        {isFinished && (
          <Path
            d={MARK_PATHS[status]}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
