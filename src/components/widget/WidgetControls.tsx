import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONE_COLORS } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import type {
  IconPosition,
  WidgetBadge,
  WidgetButton,
  WidgetHeader,
  WidgetMetrics,
} from '../../widgets/WidgetModel';
import { Icon } from '../Icon';
import { TapTarget } from './TapTarget';
import { WidgetText } from './WidgetText';

/** The largest size at which two labels fit side by side in a small widget. */
const LABEL_ONLY_FONT_SIZE = 11;

export function BadgeView({
  badge,
  metrics,
}: {
  badge: WidgetBadge;
  metrics: WidgetMetrics;
}) {
  const colors = usePalette();
  const { foreground, container } = TONE_COLORS[badge.tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <WidgetText
        size={metrics.captionFontSize}
        font="semibold"
        color={foreground}
      >
        {badge.label}
      </WidgetText>
    </View>
  );
}

interface ButtonViewProps {
  button: WidgetButton;
  metrics: WidgetMetrics;
  iconPosition?: IconPosition;
  style: StyleProp<ViewStyle>;
}

export function ButtonView({
  button,
  metrics,
  iconPosition = 'left',
  style,
}: ButtonViewProps) {
  const colors = usePalette();
  const { foreground, container } = TONE_COLORS[button.tone];
  const isLabelOnly = iconPosition === 'none';
  return (
    <TapTarget
      tap={button.tap}
      aria-label={button.accessibilityLabel}
      style={[
        styles.button,
        iconPosition === 'top' && styles.stackedButton,
        { backgroundColor: colors[container] },
        style,
      ]}
    >
      {!isLabelOnly && (
        <Icon
          name={button.icon}
          color={foreground}
          size={metrics.titleFontSize}
        />
      )}
      {!!button.label && (
        <WidgetText
          size={
            isLabelOnly ? LABEL_ONLY_FONT_SIZE : metrics.captionFontSize + 1
          }
          font="semibold"
          color={foreground}
        >
          {button.label}
        </WidgetText>
      )}
    </TapTarget>
  );
}

export function HeaderButtonView({
  button,
  metrics,
}: Pick<ButtonViewProps, 'button' | 'metrics'>) {
  const size = metrics.headerHeight;
  const style = [
    styles.pill,
    { height: size, minWidth: size },
    !!button.label && styles.labelledPill,
  ];
  return <ButtonView button={button} metrics={metrics} style={style} />;
}

export function HeaderView({
  header,
  metrics,
}: {
  header: WidgetHeader;
  metrics: WidgetMetrics;
}) {
  return (
    <View style={[styles.header, { height: metrics.headerHeight }]}>
      <TapTarget
        tap={header.titleTap}
        aria-label={header.accessibilityLabel}
        style={styles.title}
      >
        <WidgetText size={metrics.titleFontSize} font="bold" color="primary">
          {header.title}
        </WidgetText>
        {header.titleTap && (
          <Icon
            name="switchView"
            color="primary"
            size={metrics.titleFontSize - 1}
          />
        )}
      </TapTarget>
      {header.countLabel !== null && (
        <WidgetText size={metrics.titleFontSize} font="bold">
          {header.countLabel}
        </WidgetText>
      )}
      {header.button && (
        <HeaderButtonView button={header.button} metrics={metrics} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  stackedButton: { flexDirection: 'column' },
  pill: { borderRadius: radius.pill },
  labelledPill: { paddingHorizontal: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 4,
  },
});
