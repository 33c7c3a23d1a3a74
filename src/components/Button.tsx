import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radius, sizes, spacing } from '../theme/metrics';
import {
  COMPACT_MAX_FONT_SCALE,
  PINNED_MAX_FONT_SCALE,
} from '../theme/typography';
import { useIsStackedLayout } from '../theme/useLayout';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'neutral' | 'destructive' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; container: ColorName | null }
> = {
  filled: { foreground: 'onPrimary', container: 'primary' },
  tonal: { foreground: 'onPrimaryContainer', container: 'primaryContainer' },
  neutral: { foreground: 'onSurface', container: 'surfaceVariant' },
  destructive: { foreground: 'error', container: 'errorContainer' },
  text: { foreground: 'primary', container: null },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = usePalette();
  const variantColors = VARIANT_COLORS[variant];
  const foreground = isDisabled ? 'onSurfaceVariant' : variantColors.foreground;
  const container =
    variantColors.container &&
    (isDisabled ? 'surfaceVariant' : variantColors.container);
  const isCompact = size === 'compact';
  // Large text needs the icon's width.
  const hasIconSpace = !useIsStackedLayout() || isCompact;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? spacing.xs : 0}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        container ? { backgroundColor: colors[container] } : styles.text,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && hasIconSpace && (
        <Icon name={icon} color={foreground} size={isCompact ? 18 : 20} />
      )}
      <AppText
        variant="bodyStrong"
        color={foreground}
        maxFontSizeMultiplier={
          isCompact ? COMPACT_MAX_FONT_SCALE : PINNED_MAX_FONT_SCALE
        }
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: 40, paddingHorizontal: 18 },
  text: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  compactLabel: { fontSize: 15 },
});
