import type { TaskStatus } from '../core/tasks/types';
import { TONE_COLORS, type Palette, type Tone } from './colors';

/** An SVG path in a 22 × 22 view box, with round caps and joins. */
export interface CircleShape {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

const LEFT_HALF_PATH = 'M11 1a10 10 0 0 0 0 20';
const CIRCLE_PATH = `${LEFT_HALF_PATH}a10 10 0 0 0 0-20z`;
const MARK_PATHS = {
  done: 'M6.6 11.3l3 3 5.8-6.2',
  cancelled: 'M7.6 7.6l6.8 6.8m0-6.8l-6.8 6.8',
};

/** `tone` shows the priority of an open task. */
export function getTaskCircleShapes(
  status: TaskStatus,
  tone: Tone,
  colors: Palette,
): CircleShape[] {
  const statusColor =
    status === 'todo' || status === 'cancelled'
      ? colors.outline
      : colors.primary;
  if (status === 'done' || status === 'cancelled') {
    return [
      {
        d: CIRCLE_PATH,
        fill: statusColor,
        stroke: statusColor,
        strokeWidth: 2,
      },
      {
        d: MARK_PATHS[status],
        fill: 'none',
        stroke: colors.onPrimary,
        strokeWidth: 2.2,
      },
    ];
  }
  const { foreground, container } = TONE_COLORS[tone];
  const stroke = tone === 'neutral' ? statusColor : colors[foreground];
  const fill = tone === 'neutral' ? 'none' : colors[container];
  const circle = { d: CIRCLE_PATH, fill, stroke, strokeWidth: 2 };
  const leftHalf = { d: LEFT_HALF_PATH, fill: stroke, stroke, strokeWidth: 0 };
  return status === 'in_progress' ? [circle, leftHalf] : [circle];
}
