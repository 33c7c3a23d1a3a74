import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { TaskStatus } from '../../core/tasks/types';
import type { Tone } from '../../theme/colors';
import { getTaskCircleShapes } from '../../theme/taskCircle';
import { usePalette } from '../../theme/usePalette';

interface TaskCircleProps {
  status: TaskStatus;
  /** Shows the priority of an open task. */
  tone: Tone;
  size?: number;
}

/** Draws the circle only. The control that contains it has the `checkbox` role. */
export function TaskCircle({ status, tone, size = 22 }: TaskCircleProps) {
  const colors = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 22 22">
        {getTaskCircleShapes(status, tone, colors).map(shape => (
          <Path
            key={shape.d}
            {...shape}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
