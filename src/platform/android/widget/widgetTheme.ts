import type { Palette } from '../../../theme/colors';
import type { WidgetMetrics } from '../../../widgets/WidgetModel';

/** The library calls components as plain functions, so they cannot use a context. */
export interface WidgetTheme {
  colors: Palette;
  metrics: WidgetMetrics;
  paneHeight: number;
  isNarrow: boolean;
}

// `flex` is a LinearLayout weight, which divides only the space left after measuring.
export const FILL_WIDTH = {
  flex: 1,
  width: 0,
  height: 'match_parent',
} as const;
export const FILL_HEIGHT = {
  flex: 1,
  width: 'match_parent',
  height: 0,
} as const;
export const CENTERED_ROW = {
  flexDirection: 'row',
  alignItems: 'center',
} as const;
export const CENTERED_CONTENT = {
  alignItems: 'center',
  justifyContent: 'center',
} as const;
