import { View } from 'react-native';
import { radius, shadows, sizes, spacing } from '../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { createStyleHook } from '../theme/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    accessibilityLabel?: string;
  }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its label instead of dividing the full width. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isCompact && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.control + 3,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  equalWidth: { flex: 1, paddingHorizontal: spacing.xs },
  selected: {
    backgroundColor: colors.selectedSegment,
    boxShadow: shadows.control,
  },
  label: { textAlign: 'center' },
}));
