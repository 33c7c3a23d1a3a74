import { TONE_COLORS } from '../../../theme/colors';
import type { WidgetBadge } from '../../../widgets/WidgetModel';
import { Text } from './Text';
import type { WidgetTheme } from './widgetTheme';

export function Badge({
  badge,
  theme: { colors, metrics },
}: {
  badge: WidgetBadge;
  theme: WidgetTheme;
}) {
  const { foreground, container } = TONE_COLORS[badge.tone];
  return (
    <Text
      text={badge.label}
      size={metrics.captionFontSize}
      font="semibold"
      color={colors[foreground]}
      style={{
        marginLeft: 8,
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: 6,
        backgroundColor: colors[container],
      }}
    />
  );
}
