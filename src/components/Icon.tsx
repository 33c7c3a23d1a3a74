import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { ICONS } from '../theme/icons';
import { usePalette } from '../theme/usePalette';

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control that contains an icon carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'onSurfaceVariant',
  strokeWidth = 2,
}: IconProps) {
  const colors = usePalette();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
