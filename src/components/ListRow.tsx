import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { useIsStackedLayout } from '../theme/useLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  icon?: IconName;
  /** A second line below the label. */
  detail?: string;
  /** The current value, at the end of the row. */
  value?: string;
  /** A control at the end of a row that has no `onPress`. */
  control?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button, with a check mark when selected. */
  isSelected?: boolean;
  /** Defaults to a chevron on a row that navigates. */
  trailingIcon?: IconName | null;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  icon,
  detail,
  value,
  control,
  onPress,
  isSelected,
  trailingIcon = onPress && isSelected === undefined ? 'chevronRight' : null,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps) {
  const isStacked = useIsStackedLayout();
  const content = (
    <>
      {icon && (
        <Icon
          name={icon}
          color={isDestructive ? 'error' : 'onSurfaceVariant'}
        />
      )}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View
          style={[
            styles.labels,
            !!value && !isStacked && styles.labelsBesideValue,
          ]}
        >
          <AppText color={isDestructive ? 'error' : 'onSurface'}>
            {label}
          </AppText>
          {!!detail && (
            <AppText variant="caption" color="onSurfaceVariant">
              {detail}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            numberOfLines={2}
            style={isStacked ? styles.stackedValue : styles.value}
          >
            {value}
          </AppText>
        )}
        {control}
      </View>
      {isSelected && <Icon name="check" color="primary" strokeWidth={2.5} />}
      {trailingIcon && <Icon name={trailingIcon} color="outline" size={18} />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={[label, detail, value].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: 6,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  labels: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  labelsBesideValue: { flexGrow: 0, maxWidth: '70%' },
  value: { flex: 1, textAlign: 'right' },
  stackedValue: { maxWidth: '100%' },
  disabled: { opacity: 0.5 },
});
