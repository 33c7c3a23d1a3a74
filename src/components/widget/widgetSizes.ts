import type { WidgetFamily } from '../../widgets/WidgetModel';

/** Sizes in points on a large iPhone, and for `extraLarge` on an iPad. */
export const WIDGET_SIZES: Record<
  WidgetFamily,
  { width: number; height: number }
> = {
  small: { width: 170, height: 170 },
  medium: { width: 364, height: 170 },
  large: { width: 364, height: 382 },
  extraLarge: { width: 772, height: 382 },
  extraLargePortrait: { width: 364, height: 594 },
  inline: { width: 156, height: 24 },
  rectangular: { width: 156, height: 68 },
  circular: { width: 66, height: 66 },
};
