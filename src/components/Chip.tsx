import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { radius, sizes, spacing } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  /** A chip without `label` shows only its icon and needs `accessibilityLabel`. */
  label?: string;
  icon?: IconName;
  tone?: Tone;
  onPress: () => void;
  accessibilityLabel?: string;
  /** Adds a close button with this screen-reader label. */
  dismissAction?: { label: string; onPress: () => void };
}

export const CHIP_GAP = 6;
const CHIP_HEIGHT = 36;
const VERTICAL_MARGIN = (sizes.touchTarget - CHIP_HEIGHT) / 2;
const HIT_SLOP = {
  top: VERTICAL_MARGIN,
  bottom: VERTICAL_MARGIN,
  left: CHIP_GAP / 2,
  right: CHIP_GAP / 2,
};
const DISMISS_WIDTH = 32;
const DISMISS_HIT_SLOP = {
  ...HIT_SLOP,
  left: sizes.touchTarget - DISMISS_WIDTH - HIT_SLOP.right,
};

export function Chip({
  label,
  icon,
  tone = 'neutral',
  onPress,
  accessibilityLabel = label,
  dismissAction,
}: ChipProps) {
  const colors = usePalette();
  const { foreground, container } = TONE_COLORS[tone];
  const color = tone === 'neutral' ? 'onSurface' : foreground;
  return (
    <View style={[styles.chip, { backgroundColor: colors[container] }]}>
      <Touchable
        aria-label={accessibilityLabel}
        hitSlop={HIT_SLOP}
        onPress={onPress}
        style={[styles.body, dismissAction && styles.dismissibleBody]}
      >
        {icon && <Icon name={icon} color={color} size={16} />}
        {!!label && (
          <AppText
            variant="label"
            color={color}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </Touchable>
      {dismissAction && (
        <Touchable
          aria-label={dismissAction.label}
          hitSlop={DISMISS_HIT_SLOP}
          onPress={dismissAction.onPress}
          style={styles.dismissButton}
        >
          <Icon name="close" color={color} size={14} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    maxWidth: '100%',
    marginVertical: VERTICAL_MARGIN,
    borderRadius: radius.control,
  },
  body: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget - CHIP_GAP,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  dismissibleBody: { paddingRight: 0 },
  label: { flexShrink: 1 },
  dismissButton: {
    width: DISMISS_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
